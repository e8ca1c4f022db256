import {
  getFollowingText,
  isEquivalentOf,
  isUtensilOrPortionSize,
} from './amountContext';
import { findAmounts } from './findAmounts';
import { findFoodName } from './foodName';
import { isScalableNote } from './ingredientNotes';
import { matchAt } from './patterns';
import { getIngredientLine, type IngredientLine } from './readIngredientLine';
import { type ScalableAmount, scaleAmounts } from './scaleAmount';
import { applyTextEdits, joinSegments } from './textEdits';
import type { TextSegment } from './types';
import { isMeasuredUnit } from './units';

/** Signs of an amount in a line from which none was read. */
const UNREAD_AMOUNT_PATTERNS = [
  // A leading number, other than that of "2% milk", "5-spice" or "7Up"; or a misread "l/2".
  /^[^\w¼-¾]{0,8}(?:[1-9¼-¾⅐-⅞](?!\d?[\s-]{0,8}(?:%|spice|up\b))|[lI]\/\d)/i,
  /[\s(][1-9]\)?$/,
  /\b(?:few|couple|several|dozen)\b/i,
];
/** "1 egg per person", but not "per package directions". */
const PER_PIECE_PATTERN =
  /,?\s{1,8}\(?(?:per|for\s{1,8}(?:each|every))\s{1,8}(?!\s|package|recipe|instruction|direction|taste|the|your)/iy;
/** "11/2" is probably 1 1/2 with its space lost. */
const MISREAD_FRACTION_PATTERN = /^\d\d\/\d(?!\d)/;

/** Whether the line's main amount is no total: it is per piece, a pan's size, misread or uncounted. */
export function hasFixedAmount(
  text: string,
  { amount, name }: IngredientLine,
): boolean {
  if (!amount) {
    return false;
  }
  const amountText = text.slice(amount.startIndex, amount.endIndex);
  const isUncountedPlural =
    !amount.quantity && amount.unitMatch !== null && /[^s]s$/i.test(amountText);
  return (
    matchAt(PER_PIECE_PATTERN, text, name.endIndex) !== null ||
    MISREAD_FRACTION_PATTERN.test(amountText) ||
    isUncountedPlural ||
    (!amount.quantity && isUtensilOrPortionSize(text, amount))
  );
}

function findScalableAmounts(text: string, line: IngredientLine) {
  const { amount } = line;
  const isVague = amount?.quantity
    ? amount.quantity.notation === 'article' &&
      amount.unitMatch?.unit.kind === 'informal'
    : !amount?.size;
  if (!amount || isVague || hasFixedAmount(text, line)) {
    return [];
  }
  const amounts: ScalableAmount[] = [{ amount, name: line.name }];
  let previous = { amount, isScalable: false };
  for (const note of findAmounts(text, amount.endIndex)) {
    // In "(170 g/6 oz each)" both amounts scale, or neither does.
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
  const line = getIngredientLine(text);
  const amounts = findScalableAmounts(text, line);
  return {
    segments: applyTextEdits(text, scaleAmounts(text, amounts, factor)),
    isUnscaled:
      factor !== 1 &&
      amounts.length === 0 &&
      (line.amount !== null ||
        UNREAD_AMOUNT_PATTERNS.some(pattern => pattern.test(text))),
  };
}

export const scaleIngredientText = (text: string, factor: number) =>
  joinSegments(segmentIngredientText(text, factor).segments);
