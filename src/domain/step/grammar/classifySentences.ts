import {
  ADVICE_OPENERS,
  DAY_WORDS,
  DESCRIPTION_OPENERS,
  METHOD_WORDS,
  NEXT_WORDS,
  OPTION_CONDITIONS,
  OPTION_OPENERS,
  VARIANT_OPENERS,
  VARIANT_PHRASES,
} from '../words/sentences';
import { findKeepingAdvice } from './findKeepingAdvice';
import type { Clause } from './splitSentences';
import {
  getText,
  hasPair,
  hasWord,
  type Token,
  type TokenRange,
} from './tokenizeText';

/**
 * Only an `instruction` is estimated. The role also decides whether a stated time counts:
 * - `instruction`, `description` ("This takes 5 minutes"): always.
 * - `variant` ("If using glass, bake 20 minutes", a sentence in parentheses): unless the step already has a time.
 * - `option` ("If too soft, chill 30 minutes"): unless the step already has an instruction.
 * - `advice` (storage, reheating, a tip, a second method): never.
 */
type SentenceRole =
  | 'instruction'
  | 'description'
  | 'variant'
  | 'option'
  | 'advice';

export interface UnclassifiedSentence extends TokenRange {
  clauses: Clause[];
}

export interface Sentence extends UnclassifiedSentence {
  /** Empty when the sentence has no word. */
  firstWord: string;
  role: SentenceRole;
}

/** The length of a label such as "Slow cooker method:" or a condition such as "if it is too soft", in tokens. */
const OPENING_LENGTH = 7;

function getOpening({ start, end }: TokenRange, length: number): TokenRange {
  return { start, end: Math.min(end, start + length) };
}

/** "Air fryer: …", "(For the slow cooker) …"; not "Heat the oven: …". */
function hasMethodLabel(
  tokens: readonly Token[],
  sentence: UnclassifiedSentence,
): boolean {
  if (
    sentence.clauses[0]?.action &&
    !METHOD_WORDS.has(getText(tokens, sentence.start))
  ) {
    return false;
  }
  const { start, end } = getOpening(sentence, OPENING_LENGTH);
  const delimiter = getText(tokens, start) === '(' ? ')' : ':';
  for (let index = start; index < end; index += 1) {
    if (tokens[index]?.text === delimiter) {
      return hasWord(tokens, { start, end: index }, METHOD_WORDS);
    }
  }
  return false;
}

/** `words` is the sentence from its first word on. */
function getRoleFromOpening(
  tokens: readonly Token[],
  words: TokenRange,
): SentenceRole {
  const firstWord = getText(tokens, words.start);
  if (ADVICE_OPENERS.has(firstWord)) {
    return 'advice';
  }
  if (
    OPTION_OPENERS.has(firstWord) ||
    (firstWord === 'if' &&
      hasWord(tokens, getOpening(words, OPENING_LENGTH), OPTION_CONDITIONS))
  ) {
    return 'option';
  }
  if (firstWord !== 'if' && hasWord(tokens, getOpening(words, 3), NEXT_WORDS)) {
    return 'instruction';
  }
  if (
    getText(tokens, words.start - 1) === '(' ||
    VARIANT_OPENERS.has(firstWord) ||
    hasPair(tokens, getOpening(words, 2), VARIANT_PHRASES)
  ) {
    return 'variant';
  }
  return DESCRIPTION_OPENERS.has(firstWord) &&
    !hasWord(tokens, getOpening(words, 3), DAY_WORDS)
    ? 'description'
    : 'instruction';
}

export function classifySentences(
  tokens: readonly Token[],
  sentences: readonly UnclassifiedSentence[],
): Sentence[] {
  let methodCount = 0;
  const adviceFlags = findKeepingAdvice(tokens, sentences);
  return sentences.map((sentence, index) => {
    const { start, end, clauses } = sentence;
    let wordIndex = start;
    while (wordIndex < end && tokens[wordIndex]?.type !== 'word') {
      wordIndex += 1;
    }
    const words = { start: wordIndex, end };
    if (hasMethodLabel(tokens, sentence)) {
      methodCount += 1;
    }
    const isAdvice = adviceFlags[index] || methodCount > 1;
    return {
      start,
      end,
      clauses,
      firstWord: wordIndex < end ? getText(tokens, wordIndex) : '',
      role: isAdvice ? 'advice' : getRoleFromOpening(tokens, words),
    };
  });
}
