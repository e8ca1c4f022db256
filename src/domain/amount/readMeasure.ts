import { createWordSet } from '../text/wordSets';
import { matchAt, skipPattern } from './patterns';
import { RANGE_SEPARATOR_PATTERN, readQuantity } from './quantity';
import type { Measure, UnitMatch } from './types';
import { findUnit, isFoodUnit, readUnit } from './units';
import { UNIT_MODIFIERS } from './wordLists';

const MAX_MODIFIER_COUNT = 5;
const WORD_PATTERN = /[\s,-]{0,8}([A-Za-z]{1,16})\.?/y;
const modifiers = createWordSet(UNIT_MODIFIERS);

function readSingleMeasure(text: string, index: number): Measure | null {
  const quantity = readQuantity(text, index);
  if (!quantity) {
    return null;
  }
  const unitMatch = readUnit(text, quantity.endIndex, quantity.value);
  const { endIndex } = unitMatch ?? quantity;
  return { quantity, unitMatch, startIndex: index, endIndex };
}

/** Also reads a range that repeats its unit: "75g-110g". */
export function readMeasure(text: string, index: number): Measure | null {
  const lower = readSingleMeasure(text, index);
  if (!lower?.unitMatch) {
    return lower;
  }
  const upperIndex = skipPattern(RANGE_SEPARATOR_PATTERN, text, lower.endIndex);
  const upper =
    upperIndex > lower.endIndex && readSingleMeasure(text, upperIndex);
  if (
    !upper ||
    upper.unitMatch?.unit !== lower.unitMatch.unit ||
    upper.quantity.value <= lower.quantity.value
  ) {
    return lower;
  }
  const quantity = {
    ...lower.quantity,
    maxValue: upper.quantity.value,
    separator: text.slice(lower.quantity.endIndex, upperIndex),
    endIndex: upper.quantity.endIndex,
  };
  return { ...upper, quantity, startIndex: index };
}

/** Reads a unit of food at `index`, after any adjectives: "large cloves". */
export function readModifiedUnit(
  text: string,
  index: number,
): UnitMatch | null {
  let wordIndex = index;
  for (let count = 0; count <= MAX_MODIFIER_COUNT; count += 1) {
    const match = matchAt(WORD_PATTERN, text, wordIndex);
    const word = match?.[1] ?? '';
    if (!match || !modifiers.has(word.toLowerCase())) {
      const unitIndex = wordIndex + Number(text[wordIndex] === ',');
      const unitMatch = findUnit(word) && readUnit(text, unitIndex, 1);
      return unitMatch && isFoodUnit(unitMatch.unit) ? unitMatch : null;
    }
    wordIndex += match[0].length;
  }
  return null;
}
