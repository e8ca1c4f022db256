import { type Action } from '../words/actions';
import { ABBREVIATIONS, UNIT_ABBREVIATIONS } from '../words/times';
import { CAUSATIVE_VERBS } from '../words/verbs';
import {
  classifySentences,
  type Sentence,
  type UnclassifiedSentence,
} from './classifySentences';
import { readAction } from './readAction';
import { getText, type Token, type TokenRange } from './tokenizeText';

/** An instruction verb and the tokens up to the next one. */
export interface Clause extends TokenRange {
  /** Null for the tokens before a sentence's first verb. */
  action: Action | null;
  /** The index after the verb. */
  objectStart: number;
}

const createVerbContext = () => ({
  isSentenceStart: true,
  hasVerb: false,
  followsCausative: false,
});

function isSentenceEnd(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  if (text !== '.') {
    return text === '!' || text === '?';
  }
  const previous = getText(tokens, index - 1);
  if (!UNIT_ABBREVIATIONS.has(previous)) {
    return !ABBREVIATIONS.has(previous);
  }
  // Case is not consulted, so that text in capitals reads the same.
  const next = getText(tokens, index + 1);
  return (
    tokens[index + 1]?.type === 'word' &&
    !['or', 'per', 'on', 'each', 'until', 'and', 'to'].includes(next)
  );
}

export function splitSentences(tokens: readonly Token[]): Sentence[] {
  const sentences: UnclassifiedSentence[] = [];
  let clauses: Clause[] = [];
  let clause: Clause | null = null;
  let context = createVerbContext();
  let start = 0;
  for (let index = 0; index < tokens.length; ) {
    const token = tokens[index];
    const isWord = token?.type === 'word';
    const match = isWord ? readAction(tokens, index, context) : null;
    const end: number = match ? match.end : index + 1;
    if (clause && !match) {
      clause.end = end;
    } else {
      clause = {
        start: index,
        end,
        action: match?.action ?? null,
        objectStart: match?.end ?? index,
      };
      clauses.push(clause);
    }
    if (match) {
      context.hasVerb = true;
      context.followsCausative = CAUSATIVE_VERBS.has(match.action.verb);
    }
    if (isWord) {
      context.isSentenceStart = false;
    } else if (token?.text === ':') {
      context.isSentenceStart = true;
    }
    if (end >= tokens.length || (!isWord && isSentenceEnd(tokens, index))) {
      sentences.push({ start, end, clauses });
      clauses = [];
      clause = null;
      context = createVerbContext();
      start = end;
    }
    index = end;
  }
  return classifySentences(tokens, sentences);
}
