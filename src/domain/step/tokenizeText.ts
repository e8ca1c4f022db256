export interface Token {
  /** Lower case, without diacritics; dashes, quotes and slashes are in their ASCII forms. */
  text: string;
  type: 'number' | 'word' | 'symbol';
  startIndex: number;
  endIndex: number;
}

/** Token indexes; `end` is exclusive. */
export interface TokenRange {
  start: number;
  end: number;
}

// Explicit ranges, because an interpreted \p{L} is several times slower.
const TOKEN_PATTERN =
  /([a-zA-Z]+(?![a-zA-Z\u00c0-\u024f\u0300-\u036f]))|(\d+(?:[.,]\d+)?)|([a-zA-Z\u00c0-\u024f\u0300-\u1fff\u3040-\ud7ff]+)|[^\s\u200b\u00ad]/g;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const ASCII_SYMBOLS = new Map([
  ['–', '-'],
  ['—', '-'],
  ['‑', '-'],
  ['‐', '-'],
  ['−', '-'],
  ['⁄', '/'],
  ['’', "'"],
  ['‘', "'"],
  ['”', '"'],
  ['“', '"'],
  ['[', '('],
  [']', ')'],
]);

export function tokenizeText(source: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (
    let match = TOKEN_PATTERN.exec(source);
    match;
    match = TOKEN_PATTERN.exec(source)
  ) {
    let text = match[0];
    let type: Token['type'] = 'word';
    if (match[1]) {
      text = text.toLowerCase();
    } else if (match[2]) {
      type = 'number';
    } else if (match[3]) {
      text = text.toLowerCase().normalize('NFD').replace(DIACRITIC_PATTERN, '');
    } else {
      type = 'symbol';
      text = ASCII_SYMBOLS.get(text) ?? text;
    }
    tokens.push({
      text,
      type,
      startIndex: match.index,
      endIndex: TOKEN_PATTERN.lastIndex,
    });
  }
  return tokens;
}

/** Empty when `index` is out of range. */
export function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** The token at `index` and the next word, joined as the word lists join phrases. Skips a hyphen. */
export function getPair(tokens: readonly Token[], index: number): string {
  const next = getText(tokens, index + 1);
  return `${getText(tokens, index)}_${
    next === '-' ? getText(tokens, index + 2) : next
  }`;
}

/** True when no space separates the token at `index` from the previous one. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && tokens[index]?.startIndex === tokens[index - 1]?.endIndex;
}

export function hasWord(
  tokens: readonly Token[],
  { start, end }: TokenRange,
  words: ReadonlySet<string>,
): boolean {
  for (let index = start; index < end; index += 1) {
    if (words.has(tokens[index]?.text ?? '')) return true;
  }
  return false;
}

export function hasPair(
  tokens: readonly Token[],
  { start, end }: TokenRange,
  pairs: ReadonlySet<string>,
): boolean {
  for (let index = start; index < end - 1; index += 1) {
    if (pairs.has(getPair(tokens, index))) return true;
  }
  return false;
}
