import {
  ADVICE_HEADINGS,
  AHEAD_HEADINGS,
  CHILLING_VERBS,
  KEEPING_WORDS,
  LEFTOVER_VERBS,
  REMARK_WORDS,
  SERVING_VERBS,
} from '../words/sentences';
import { TIME_WORDS } from '../words/times';
import type { UnclassifiedSentence } from './classifySentences';
import { getText, hasPair, hasWord, type Token } from './tokenizeText';

/** How far into its sentence a heading such as "To make ahead" ends, in tokens. */
const HEADING_LENGTH = 4;

function hasHeatAction({ clauses }: UnclassifiedSentence): boolean {
  return clauses.some(
    ({ action }) => action?.category === 'oven' || action?.category === 'stove',
  );
}

/** For each of `sentences`, whether it is advice on keeping or reheating the food. */
export function findKeepingAdvice(
  tokens: readonly Token[],
  sentences: readonly UnclassifiedSentence[],
): boolean[] {
  // Advice under a heading runs to the end of the step. After a remark, the method can resume.
  let section: 'method' | 'remark' | 'advice' = 'method';
  let isServed = false;
  let isCooked = false;
  return sentences.map((sentence, index) => {
    const { start, end, clauses } = sentence;
    const opening = { start, end: Math.min(end, start + HEADING_LENGTH) };
    const isRemark = hasWord(tokens, sentence, REMARK_WORDS);
    const isPlain = !isRemark && !hasWord(tokens, sentence, KEEPING_WORDS);
    const isPlainTime = isPlain && hasWord(tokens, sentence, TIME_WORDS);
    if (section === 'advice' || hasPair(tokens, opening, ADVICE_HEADINGS)) {
      section = 'advice';
    } else if (hasPair(tokens, opening, AHEAD_HEADINGS)) {
      const isRequired =
        index === 0 && isPlainTime && getText(tokens, start) !== 'to';
      const adviceSection = isRemark && !isCooked ? 'remark' : 'advice';
      section = isRequired ? 'method' : adviceSection;
    } else if (section === 'remark') {
      section = isPlain ? 'method' : 'advice';
    }
    const verb = (clauses[0]?.action ?? clauses[1]?.action)?.verb ?? '';
    const concernsLeftovers =
      isServed &&
      LEFTOVER_VERBS.has(verb) &&
      !(CHILLING_VERBS.has(verb) && isPlainTime);
    isServed ||= SERVING_VERBS.has(verb);
    isCooked ||= hasHeatAction(sentence);
    return section !== 'method' || concernsLeftovers;
  });
}
