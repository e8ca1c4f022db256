import { readAction } from './readAction';
import { getText, type Token, type TokenRange } from './tokenizeText';
import { CAUSATIVE_VERBS, type Action } from './words/actions';
import { ABBREVIATIONS, UNIT_ABBREVIATIONS } from './words/times';

/** An instruction verb and the tokens up to the next one. */
export interface Clause extends TokenRange {
  /** Null for the tokens before a sentence's first verb. */
  action: Action | null;
  /** The index after the verb. */
  objectStart: number;
}

export interface Sentence extends TokenRange {
  clauses: Clause[];
}

const createVerbContext = () => ({
  isSentenceStart: true,
  hasVerb: false,
  followsCausative: false,
});

function isSentenceEnd(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  if (text !== '.') return text === '!' || text === '?';
  const previous = getText(tokens, index - 1);
  if (!UNIT_ABBREVIATIONS.has(previous)) return !ABBREVIATIONS.has(previous);
  // Case is not consulted, so that text in capitals reads the same.
  const next = getText(tokens, index + 1);
  return (
    tokens[index + 1]?.type === 'word' &&
    !['or', 'per', 'on', 'each', 'until', 'and', 'to'].includes(next)
  );
}

export function splitSentences(tokens: readonly Token[]): Sentence[] {
  const sentences: Sentence[] = [];
  let clauses: Clause[] = [];
  let context = createVerbContext();
  let start = 0;
  for (let index = 0; index < tokens.length; ) {
    const isWord = tokens[index]?.type === 'word';
    const match = isWord ? readAction(tokens, index, context) : null;
    const end = match?.end ?? index + 1;
    const clause = clauses[clauses.length - 1];
    if (match || !clause) {
      clauses.push({
        start: index,
        end,
        action: match?.action ?? null,
        objectStart: match?.end ?? index,
      });
    } else {
      clause.end = end;
    }
    if (match) {
      context.hasVerb = true;
      context.followsCausative = CAUSATIVE_VERBS.has(match.action.verb);
    }
    if (isWord) context.isSentenceStart = false;
    else if (getText(tokens, index) === ':') context.isSentenceStart = true;
    if (end >= tokens.length || (!isWord && isSentenceEnd(tokens, index))) {
      sentences.push({ start, end, clauses });
      clauses = [];
      context = createVerbContext();
      start = end;
    }
    index = end;
  }
  return sentences;
}

/** Empty when the range has no word. */
export function getFirstWord(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): string {
  let index = start;
  while (index < end && tokens[index]?.type !== 'word') index += 1;
  return index < end ? getText(tokens, index) : '';
}
