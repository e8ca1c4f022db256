import { readAction } from './readAction';
import { getText, type Token, type TokenRange } from './tokenizeText';
import { CAUSATIVE_VERBS, type Action } from './words/actions';
import { createWordSet } from './words/createWordSet';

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

const ABBREVIATIONS = createWordSet(
  'approx appr ca tbsp tbs tsp oz lb lbs deg pkg qt',
);
const UNIT_ABBREVIATIONS = createWordSet('min mins hr hrs sec secs');

function isSentenceEnd(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  if (text !== '.') return text === '!' || text === '?';
  const previous = getText(tokens, index - 1);
  if (!UNIT_ABBREVIATIONS.has(previous)) return !ABBREVIATIONS.has(previous);
  // Case is not consulted, so that text in capitals reads the same.
  return (
    readAction(tokens, index + 1, {
      isSentenceStart: true,
      followsCausative: false,
    }) !== null
  );
}

export function splitSentences(tokens: readonly Token[]): Sentence[] {
  const sentences: Sentence[] = [];
  let clauses: Clause[] = [];
  const context = { isSentenceStart: true, followsCausative: false };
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
    if (match)
      context.followsCausative = CAUSATIVE_VERBS.has(match.action.verb);
    if (isWord) context.isSentenceStart = false;
    else if (getText(tokens, index) === ':') context.isSentenceStart = true;
    if (end >= tokens.length || (!isWord && isSentenceEnd(tokens, index))) {
      sentences.push({ start, end, clauses });
      clauses = [];
      start = end;
      context.isSentenceStart = true;
      context.followsCausative = false;
    }
    index = end;
  }
  return sentences;
}

/** The text of the sentence's first word. */
export function getFirstWord(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): string {
  let index = start;
  while (index < end && tokens[index]?.type !== 'word') index += 1;
  return index < end ? getText(tokens, index) : '';
}
