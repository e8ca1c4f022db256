import { splitSentences } from './grammar/splitSentences';
import { getText, tokenizeText } from './grammar/tokenizeText';
import {
  AMBIGUOUS_VERBS,
  INTRODUCTORY_WORDS,
  OBJECT_OPENERS,
} from './words/verbs';

/** A direction's first verb is within this many characters. */
const OPENING_LENGTH = 160;
/** "Brown sugar" is an ingredient; "Brown onions in a wide pan" is longer than any name. */
const MIN_AMBIGUOUS_TOKEN_COUNT = 5;

/** True when `text` starts like a direction: a verb, or an introduction such as "In a bowl," and a verb. */
export function isInstructionText(text: string): boolean {
  const tokens = tokenizeText(text.slice(0, OPENING_LENGTH));
  const start = tokens.findIndex(token => token.type !== 'symbol');
  if (tokens[start]?.type !== 'word') {
    return false;
  }
  const words = tokens.slice(start);
  const sentence = splitSentences(words)[0];
  const clause = sentence?.clauses.find(({ action }) => action);
  if (!sentence || !clause?.action) {
    return false;
  }
  const { firstWord } = sentence;
  if (clause.start > 0) {
    // "For serving" and "To garnish" head ingredients.
    const hasContent =
      words.length - clause.objectStart > 1 || clause.start > 2;
    return (
      hasContent &&
      (INTRODUCTORY_WORDS.has(firstWord) || firstWord.endsWith('ly'))
    );
  }
  if (!AMBIGUOUS_VERBS.has(firstWord)) {
    return true;
  }
  const next = getText(words, 1);
  if (clause.action.category === 'minor') {
    return (
      ['the', 'a', 'an', 'your', 'each'].includes(next) ||
      ((firstWord === 'taste' || sentence.clauses.length > 1) &&
        words.length > MIN_AMBIGUOUS_TOKEN_COUNT &&
        getText(words, sentence.end - 1) === '.')
    );
  }
  return (
    firstWord === 'heat' ||
    (next !== 'of' &&
      next !== ',' &&
      (words.length >= MIN_AMBIGUOUS_TOKEN_COUNT ||
        (next !== 'for' && OBJECT_OPENERS.has(next))))
  );
}
