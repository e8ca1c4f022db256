import { getFollowingText, getPrecedingText } from './amountContext';
import type { Amount } from './types';

const CLAUSE_END_PATTERN =
  /[,;:!?]|\.\s|\s(?:(?:and|then|until|while)\b|for \d)/i;
/** The period of "tbsp." does not end the clause, unless a capitalized word follows. */
const ABBREVIATION_PERIOD_PATTERN = /^\.(?!\s[A-Z][a-z])/;
/** In "3 eggs one at a time", the phrase has its own quantity. */
const OWN_INCREMENT_PATTERN =
  /(?<!\bor)\s(?:one|two|an?|[\d¼-¾][\d/]*)(?:\s(?:little|bit|few|\w*spoon\w*|cup\w*|tbsp|tsp|ladle\w*|handful))?\sat a time/i;
const PER_PIECE_PREFIX_PATTERN = /\b(?:per|every|for each)\s$/i;
/** A verb that takes one portion: "scoop out about". */
const PORTIONING_PREFIX_PATTERN =
  /\b(?:scoop|take|place|put|spoon|pour|ladle|drop|roll|shape|pinch)\s(?:(?:out|off|in|about|roughly|around|approximately)\s|~\s?){0,2}$/i;
/** "Scoop 1 tbsp and roll into a ball" describes the first of many. */
const SINGLE_PIECE_SUFFIX_PATTERN =
  /^\.?[^.]*\b(?:into (?:an? )?(?:ball|patt)|(?:cent(?:er|re)|middle) of (?:an?|one) (?!\w* ?(?:pan|dish|bowl|plate)))|\brepeat\b/i;
const SENTENCE_START_PATTERN = /[.;!?]\s|\b(?:then|until|minutes?)\b/i;
const PER_PIECE_SUFFIX_PATTERN =
  /\b(?:per|each|every|apiece|at a time)\b(?!\s(?:addition|time))/i;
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

/** "Drop by ¼ cupfuls", "Pour ¼ cup into the pan and repeat". */
function isPortioningAmount(text: string, amount: Amount): boolean {
  const prefix = getPrecedingText(text, amount);
  return /\bby\s$/i.test(prefix)
    ? /fuls?$/i.test(text.slice(amount.startIndex, amount.endIndex))
    : PORTIONING_PREFIX_PATTERN.test(prefix) &&
        SINGLE_PIECE_SUFFIX_PATTERN.test(getFollowingText(text, amount));
}

/** Whether a step's amount applies to each piece or repetition, and so never scales. */
export function isPerPieceAmount(text: string, amount: Amount): boolean {
  const suffix = getFollowingText(text, amount);
  const prefix = getPrecedingText(text, amount);
  const [clause = ''] = suffix
    .replace(ABBREVIATION_PERIOD_PATTERN, '')
    .replace(OWN_INCREMENT_PATTERN, '')
    .split(CLAUSE_END_PATTERN, 1);
  const sentence = prefix.split(SENTENCE_START_PATTERN).pop() ?? '';
  // In "fry in 2 tbsp oil 3 minutes per side", "per" belongs to the time.
  const isTimeClause = /\b(?:mins?|minutes?|secs?|seconds?|hours?)\b/i.test(
    clause,
  );
  return (
    (PER_PIECE_SUFFIX_PATTERN.test(clause) &&
      !isTimeClause &&
      !LISTING_EACH_PATTERN.test(suffix)) ||
    DETACHED_SUFFIX_PATTERN.test(suffix) ||
    PER_PIECE_PREFIX_PATTERN.test(prefix) ||
    isPortioningAmount(text, amount) ||
    LEADING_EACH_PATTERN.test(sentence) ||
    EACH_WITH_PATTERN.test(sentence)
  );
}
