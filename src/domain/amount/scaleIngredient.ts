import {
  getFollowingText,
  getPrecedingText,
  isCutResult,
  isEquivalentOf,
  isUtensilOrPortionSize,
} from './amountContext';
import { findAmounts } from './findAmounts';
import { findFoodName } from './foodName';
import { type IngredientLine, readIngredientLine } from './readIngredientLine';
import { type ScalableAmount, scaleAmounts } from './scaleAmount';
import { applyTextEdits, joinSegments } from './textEdits';
import type { Amount, TextSegment } from './types';
import { isFoodUnit, isMeasuredUnit } from './units';
import { PORTION_NOUNS } from './wordLists';
import { createAlternation } from './words';

const PER_PIECE_SUFFIX_PATTERN =
  /^\.?(?:\s?[/(]?\s?[\d¼-¾⅐-⅞][^\s,()]*(?:\s?(?:g|oz|lb|ml|kg)\b)?\)?){0,3}\s*(?:in weight\s)?(?:(?:each|apiece|a piece|ea)\b(?!\s(?:of\s)?[a-z]{4})|(?:per|to (?:a|the))\b|\/\s?(?:person|serving|lb|pound))/i;
const PER_PIECE_PREFIX_PATTERN = /\b(?:each|per|every)\b[^,;()]{0,24}$/i;
const COUNT_PREFIX_PATTERN =
  /(?:[(+]|\b(?:about|approx\.?|approximately|around|roughly|or|plus|and|from|of|with|use))\s*$/i;
const NON_COUNT_SUFFIX_PATTERN =
  /^(?:[-/+]|\s?(?:[x×]|by)[\s\d]|[a-z]|\s(?:of|spice|servings?|people|persons?|portions?)\b)/i;
const PORTION_PATTERN = new RegExp(
  `${createAlternation(PORTION_NOUNS)}s$`,
  'i',
);
const MIN_PORTION_GRAMS = 85;
const UNSCALED_AMOUNT_PATTERN =
  /^\W*[\d¼-¾⅐-⅞]|\b(?:few|couple|several|dozen)\b/i;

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
function isScalableNote(text: string, note: Amount, line: IngredientLine) {
  const { quantity, unitMatch } = note;
  const prefix = getPrecedingText(text, note);
  const suffix = getFollowingText(text, note);
  const isMeasured = isMeasuredUnit(unitMatch?.unit);
  if (
    !quantity ||
    (unitMatch && !isFoodUnit(unitMatch.unit)) ||
    (quantity.notation === 'article' && !isMeasured) ||
    (quantity.notation === 'words' &&
      !unitMatch &&
      !/(?:\(|about |or )$/.test(prefix)) ||
    PER_PIECE_SUFFIX_PATTERN.test(suffix) ||
    PER_PIECE_PREFIX_PATTERN.test(
      prefix.replace(/\beach\s(?=[a-z]{4})(?!about|weigh)/i, ''),
    ) ||
    /\b(?:to the|ratio of)\s$/.test(prefix) ||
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

function findScalableAmounts(text: string, line: IngredientLine) {
  const { amount } = line;
  if (!amount || !(amount.quantity ?? amount.size)) {
    return [];
  }
  if (!amount.quantity && isUtensilOrPortionSize(text, amount)) {
    return [];
  }
  const isVague =
    amount.quantity?.notation === 'article' &&
    amount.unitMatch?.unit.kind === 'informal';
  if (isVague) {
    return [];
  }
  const amounts: ScalableAmount[] = [{ amount, name: line.name }];
  let previous = { amount, isScalable: false };
  for (const note of findAmounts(text, amount.endIndex)) {
    // In "(170 g/6 oz each)" the two amounts stand or fall together.
    const isScalable: boolean =
      previous.amount !== amount &&
      isMeasuredUnit(previous.amount.unitMatch?.unit) &&
      isMeasuredUnit(note.unitMatch?.unit) &&
      isEquivalentOf(text, note, previous.amount)
        ? previous.isScalable
        : isScalableNote(text, note, line);
    if (isScalable) {
      const hasName = /^\s[a-z]/i.test(getFollowingText(text, note));
      const name = hasName ? findFoodName(text, note.endIndex) : null;
      amounts.push({ amount: note, name });
    }
    previous = { amount: note, isScalable };
  }
  return amounts;
}

/** `isUnscaled` marks a line that holds an amount which `factor` could not change. */
export function segmentIngredientText(
  text: string,
  factor: number,
): { segments: TextSegment[]; isUnscaled: boolean } {
  const line = readIngredientLine(text);
  const amounts = findScalableAmounts(text, line);
  return {
    segments: applyTextEdits(text, scaleAmounts(text, amounts, factor)),
    isUnscaled:
      factor !== 1 &&
      amounts.length === 0 &&
      (line.amount !== null || UNSCALED_AMOUNT_PATTERN.test(text)),
  };
}

export const scaleIngredientText = (text: string, factor: number) =>
  joinSegments(segmentIngredientText(text, factor).segments);
