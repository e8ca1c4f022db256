import { getFollowingText, getPrecedingText } from './amountContext';
import type { Amount } from './types';

const CLAUSE_END_PATTERN =
  /[,;:!?]|\.\s[A-Z]|\s(?:and|then|until|while|for \d)/;
const SENTENCE_START_PATTERN = /[.;!?]\s|\b(?:then|until|minutes?)\b/i;
const PER_PIECE_SUFFIX_PATTERN =
  /\b(?:per|each|every|apiece|at a time)\b(?!\s(?:addition|time|\d))/i;
const DETACHED_SUFFIX_PATTERN = /^[^,.;]{0,30},\s(?:at a time|apiece|per\s)/i;
/** "1 tsp each salt and pepper" lists several foods. */
const LISTING_EACH_PATTERN =
  /^\.?\seach\s(?!(?:and|in|into|on|onto|to|then|for|with)\b)[a-z]/i;
/** "For each pancake, pour", "Per person, allow". */
const LEADING_EACH_PATTERN =
  /^\W*(?:(?:for|on|onto|in|into|to|over)\s(?:each|every)|per)\s/i;
/** "Top each bowl with", "each should weigh", unless another verb follows. */
const EACH_WITH_PATTERN =
  /(?<!(?:tsp|tbsp|spoons?|cups?)\.?\s)\b(?:each|every)\s(?!addition|other|time)[^,]*?\b(?:with|gets?|has|holds?|weigh\w*|about|contains?|should)\b(?!.*\b(?:add|stir|mix|pour|heat)\b)/i;

/** Whether a step's amount applies to each piece or repetition, and so never scales. */
export function isPerPieceAmount(text: string, amount: Amount): boolean {
  const suffix = getFollowingText(text, amount);
  const clause = suffix.split(CLAUSE_END_PATTERN, 1)[0] ?? '';
  const sentence =
    getPrecedingText(text, amount).split(SENTENCE_START_PATTERN).pop() ?? '';
  // In "fry in 2 tbsp oil 3 minutes per side", "per" belongs to the time.
  const isTimeClause = /\b(?:mins?|minutes?|secs?|seconds?|hours?)\b/i.test(
    clause,
  );
  return (
    (PER_PIECE_SUFFIX_PATTERN.test(clause) &&
      !isTimeClause &&
      !LISTING_EACH_PATTERN.test(suffix)) ||
    DETACHED_SUFFIX_PATTERN.test(suffix) ||
    LEADING_EACH_PATTERN.test(sentence) ||
    EACH_WITH_PATTERN.test(sentence)
  );
}
