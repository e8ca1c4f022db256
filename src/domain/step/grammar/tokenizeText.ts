import { removeAccents } from '../../text/plainText';
import type { PhraseSet } from '../../text/wordSets';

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
  /[a-zA-Z\u00c0-\u024f\u0300-\u1fff\u3040-\ud7ff]+|\d+(?:[.,]\d+)?|[^\s\u200b\u00ad]/g;
const NON_ASCII_LETTER_PATTERN = /[\u00c0-\u024f\u0300-\u1fff\u3040-\ud7ff]/;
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

function getType(text: string, hasNonAsciiLetter: boolean): Token['type'] {
  const code = text.charCodeAt(0);
  if ((code >= 97 && code <= 122) || (code >= 65 && code <= 90)) {
    return 'word';
  }
  if (code >= 48 && code <= 57) {
    return 'number';
  }
  return hasNonAsciiLetter && NON_ASCII_LETTER_PATTERN.test(text)
    ? 'word'
    : 'symbol';
}

export function tokenizeText(source: string): Token[] {
  // Lowering other letters can change the length, and with it the indexes, so they are lowered by token.
  const hasNonAsciiLetter = NON_ASCII_LETTER_PATTERN.test(source);
  const input = hasNonAsciiLetter ? source : source.toLowerCase();
  let endIndex = 0;
  return (input.match(TOKEN_PATTERN) ?? []).map(match => {
    const startIndex = input.indexOf(match, endIndex);
    endIndex = startIndex + match.length;
    const type = getType(match, hasNonAsciiLetter);
    let text = match;
    if (type === 'symbol') {
      text = ASCII_SYMBOLS.get(match) ?? match;
    } else if (hasNonAsciiLetter) {
      text = removeAccents(match.toLowerCase());
    }
    return { text, type, startIndex, endIndex };
  });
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
    if (words.has(tokens[index]?.text ?? '')) {
      return true;
    }
  }
  return false;
}

/** True when the token at `index` and the next word are in `phrases`. Skips a hyphen. */
export function isPairAt(
  tokens: readonly Token[],
  index: number,
  phrases: PhraseSet,
): boolean {
  const secondWords = phrases.get(tokens[index]?.text ?? '');
  if (!secondWords) {
    return false;
  }
  const next = getText(tokens, index + 1);
  return secondWords.has(next === '-' ? getText(tokens, index + 2) : next);
}

export function hasPair(
  tokens: readonly Token[],
  { start, end }: TokenRange,
  phrases: PhraseSet,
): boolean {
  for (let index = start; index < end - 1; index += 1) {
    if (
      phrases.has(tokens[index]?.text ?? '') &&
      isPairAt(tokens, index, phrases)
    ) {
      return true;
    }
  }
  return false;
}
