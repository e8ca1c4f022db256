import { createAlternation } from '../text/wordSets';
import {
  getFollowingText,
  getPrecedingText,
  isCutResult,
  isUtensilOrPortionSize,
} from './amountContext';
import type { IngredientLine } from './readIngredientLine';
import type { Amount } from './types';
import { isFoodUnit, isMeasuredUnit } from './units';
import { PORTION_NOUNS } from './wordLists';

/** Up to three equivalents of an amount: "/6 oz", " (170 g)". */
const EQUIVALENTS =
  /(?:\s?[/(]?\s?[\d¼-¾⅐-⅞][^\s,()]*(?:\s?(?:g|oz|lb|ml|kg)\b)?\)?){0,3}/
    .source;
/** "6 oz each", but not "1 tsp each salt and pepper". */
const EACH = /(?:each|apiece|a piece|ea)\b(?!\s(?:of\s)?[a-z]{4})/.source;
/** "Per person", "to the pound", "/serving". */
const RATE = /(?:per|to (?:a|the))\b|\/\s?(?:person|serving|lb|pound)/.source;
const PER_PIECE_SUFFIX_PATTERN = new RegExp(
  `^\\.?${EQUIVALENTS}\\s*(?:in weight\\s)?(?:${EACH}|${RATE})`,
  'i',
);
/** "Each weighing about 200 g", "a ratio of 2 cups". */
const PER_PIECE_PREFIX_PATTERN =
  /\b(?:each|per|every)\s(?:\w+\s)?(?:about\s|weighing\s|approx\w*\.?\s){0,2}$|\b(?:to the|ratio of)\s$/i;
/** Precedes a number with no unit that counts food: "(about 3)", "or 2 small". */
const COUNT_PREFIX_PATTERN =
  /(?:[(+]|\b(?:about|approx\.?|approximately|around|roughly|or|plus|and|from|of|with|use))\s*$/i;
/** Follows a dimension, a name or a yield: "9 x 13", "5-spice", "4 servings". */
const NON_COUNT_SUFFIX_PATTERN =
  /^(?:[-/+]|\s?(?:[x×]|by)[\s\d]|[a-z]|\s(?:of|spice|servings?|people|persons?|portions?)\b)/i;
const HALF_AND_HALF_PREFIX_PATTERN = /\s(?:1\/2|½)\s(?:and|&)\s$/i;
const PORTION_PATTERN = new RegExp(
  `${createAlternation(PORTION_NOUNS)}s$`,
  'i',
);
const MIN_PORTION_GRAMS = 85;

/** Whether an equivalent in the notes is the size of one item, though it does not say "each". */
function isItemSize(text: string, note: Amount, line: IngredientLine): boolean {
  const { amount, name } = line;
  if (!amount || !isMeasuredUnit(note.unitMatch?.unit)) {
    return false;
  }
  const prefix = getPrecedingText(text, note);
  if (
    /\b(?:or|plus|with|in|reserve|use)\s+(?:about\s+)?$|\btotal\b/i.test(
      prefix,
    ) ||
    /^[^,;]{0,24}\b(?:total|in all|altogether|reserved)\b/i.test(
      getFollowingText(text, note),
    )
  ) {
    return false;
  }
  if (amount.unitMatch?.unit.kind === 'package' || amount.size) {
    return true;
  }
  // "4 salmon fillets (6 oz)" cannot mean 1½ oz each.
  const count = amount.quantity?.value ?? 1;
  const grams =
    (note.quantity?.value ?? 1) * (note.unitMatch?.unit.baseValue ?? 1);
  return (
    !amount.unitMatch &&
    grams / count < MIN_PORTION_GRAMS &&
    PORTION_PATTERN.test(text.slice(name.startIndex, name.endIndex))
  );
}

/** Whether an amount after the main one follows the factor: an equivalent, alternative or addition. */
export function isScalableNote(
  text: string,
  note: Amount,
  line: IngredientLine,
) {
  const { quantity, unitMatch } = note;
  if (
    !quantity ||
    (unitMatch && !isFoodUnit(unitMatch.unit)) ||
    (quantity.notation === 'article' && !isMeasuredUnit(unitMatch?.unit))
  ) {
    return false;
  }
  const prefix = getPrecedingText(text, note);
  const suffix = getFollowingText(text, note);
  if (
    (quantity.notation === 'words' &&
      !unitMatch &&
      !/(?:\(|about |or )$/i.test(prefix)) ||
    HALF_AND_HALF_PREFIX_PATTERN.test(prefix) ||
    PER_PIECE_SUFFIX_PATTERN.test(suffix) ||
    PER_PIECE_PREFIX_PATTERN.test(prefix) ||
    isCutResult(text, note) ||
    isUtensilOrPortionSize(text, note) ||
    isItemSize(text, note, line)
  ) {
    return false;
  }
  return unitMatch
    ? true
    : COUNT_PREFIX_PATTERN.test(prefix) &&
        !NON_COUNT_SUFFIX_PATTERN.test(suffix);
}
