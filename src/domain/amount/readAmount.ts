import { createWordSet } from '../text/wordSets';
import { matchAt, skipPattern } from './patterns';
import { FRACTION_CHARACTERS } from './quantity';
import { readMeasure, readModifiedUnit } from './readMeasure';
import type { Amount, Measure, Quantity, UnitMatch } from './types';
import { isMeasuredUnit } from './units';

/** Between a count and a size: "2 x 400 g", "2 (about 14 oz)". */
const SIZE_PREFIX_PATTERN =
  /\s{0,8}(?:[x×*–-]\s{0,8})?(?:[([]\s{0,8}(?:(?:about|approx\.?)\s{1,8})?)?/iy;
const CLOSING_BRACKET_PATTERN = /[^()]{0,60}[)\]]/y;
/** Equivalents and dimensions that continue a size: "/14oz", " (400 g)", "-thick", " x 2-inch". */
const SIZE_SUFFIX_PATTERN = new RegExp(
  `\\.?(?:\\s{0,4}(?:[/x×]|-?by-?|-?\\sto\\s|(?<=lb)\\s)\\s{0,4}[\\d${FRACTION_CHARACTERS}][\\d${FRACTION_CHARACTERS}./-]{0,10}\\s{0,4}` +
    `(?:fl\\s{0,4})?(?:[kc]?g|[mc]?l|oz|lbs?|[cm]m|in|inch|ounces?|pounds?|grams?|pints?)\\b\\.?` +
    `|\\s{0,4}\\((?![^()]{0,40}total)[^()]{0,40}\\)|[\\s-]{1,8}(?:thick|long|wide|diameter|square)\\b){0,4}`,
  'iy',
);
const SPLIT_COUNT_PATTERN = new RegExp(
  `(\\d+)\\s+(?=[${FRACTION_CHARACTERS}]|\\d/)`,
  'y',
);
const DASHED_COUNT_PATTERN = /\d+/y;
const ARTICLE_PATTERN = /\s{1,8}(?:of\s{1,8})?an?(?=\s)/iy;
const MAX_DASHED_PACKAGE_COUNT = 6;
const PLURAL_NAME_PATTERN = /[^,(.]{0,40}?[^s\s]s\b/iy;

const cookingMeasures = createWordSet('cup tbsp tsp');

const isSizeUnit = ({ unitMatch }: Measure) =>
  isMeasuredUnit(unitMatch?.unit) || unitMatch?.unit.kind === 'length';

const isHyphenated = (text: string, { quantity, unitMatch }: Measure) =>
  unitMatch !== null && /[-‐‑]/.test(text.charAt(quantity.endIndex));

/** Reads what follows a count: "(14 oz) cans", "x 200g tins", "large cloves". */
function readCountedAmount(text: string, quantity: Quantity): Amount {
  const sizeIndex = skipPattern(SIZE_PREFIX_PATTERN, text, quantity.endIndex);
  const measure = readMeasure(text, sizeIndex);
  const size = measure && isSizeUnit(measure) ? measure : null;
  const prefix = text.slice(quantity.endIndex, sizeIndex);
  let index = quantity.endIndex;
  if (/[([]/.test(prefix)) {
    index = skipPattern(CLOSING_BRACKET_PATTERN, text, sizeIndex);
  } else if (size) {
    index = skipPattern(SIZE_SUFFIX_PATTERN, text, size.endIndex);
  } else if (!measure && /[x×]\s/i.test(prefix)) {
    index = sizeIndex - 1;
  }
  const unitMatch = readModifiedUnit(text, index);
  const endIndex =
    unitMatch?.endIndex ??
    (size || !/[([]/.test(prefix) ? index : quantity.endIndex);
  const { startIndex } = quantity;
  // "9x13-inch pan" has two dimensions, while "2 x 5cm pieces" has a count.
  const isDimension =
    size?.unitMatch?.unit.kind === 'length' &&
    quantity.value > 1 &&
    /[x×]/i.test(prefix) &&
    !matchAt(PLURAL_NAME_PATTERN, text, index);
  return {
    quantity: isDimension ? null : quantity,
    unitMatch,
    size,
    startIndex,
    endIndex,
  };
}

/** Whether the apparent range of "2-8 oz packages" or "1-15 oz can" is a count and a size. */
function isDashedCount(
  text: string,
  { value, maxValue, separator }: Quantity,
  unitMatch: UnitMatch | null,
): boolean {
  return (
    unitMatch?.unit.kind === 'package' &&
    maxValue !== null &&
    /[-–]/.test(separator) &&
    Number.isInteger(value) &&
    value <= MAX_DASHED_PACKAGE_COUNT &&
    (value === 1
      ? maxValue > 2
      : /s/i.test(text.charAt(unitMatch.endIndex - 1)))
  );
}

/** The leading count that was read as part of `size`, if any. */
function findMergedCount(
  text: string,
  size: Measure,
  unitMatch: UnitMatch | null,
  nameIndex: number,
): string | undefined {
  if (isDashedCount(text, size.quantity, unitMatch)) {
    return matchAt(DASHED_COUNT_PATTERN, text, size.startIndex)?.[0];
  }
  // "10 1/4-inch slices" is ten slices, while "1 1/2-inch piece" is one piece.
  const count = matchAt(SPLIT_COUNT_PATTERN, text, size.startIndex)?.[1];
  return count !== '1' && matchAt(PLURAL_NAME_PATTERN, text, nameIndex)
    ? count
    : undefined;
}

/** Reads an amount that starts with its size: "400g tin", "3-pound chicken", "2-inch piece". */
function readSizedAmount(text: string, size: Measure): Amount | null {
  const index = skipPattern(SIZE_SUFFIX_PATTERN, text, size.endIndex);
  const unitMatch = readModifiedUnit(text, index);
  const isSingleItem =
    isHyphenated(text, size) ||
    size.unitMatch?.unit.kind === 'length' ||
    unitMatch?.unit.kind === 'package';
  if (!isSingleItem) {
    return null;
  }
  const count = findMergedCount(text, size, unitMatch, index);
  if (count) {
    return readCountedAmount(text, {
      ...size.quantity,
      value: Number(count),
      maxValue: null,
      endIndex: size.startIndex + count.length,
    });
  }
  const endIndex = unitMatch?.endIndex ?? index;
  const { startIndex } = size;
  return { quantity: null, unitMatch, size, startIndex, endIndex };
}

/** An article beside a fraction joins the quantity, so that scaling removes it: "½ a lemon", "a ½ cup". */
function readUnitlessAmount(text: string, quantity: Quantity): Amount {
  if (quantity.value < 1) {
    const endIndex = skipPattern(ARTICLE_PATTERN, text, quantity.endIndex);
    return readCountedAmount(text, { ...quantity, endIndex });
  }
  const amount = readCountedAmount(text, quantity);
  const { size, startIndex } = amount;
  return quantity.notation === 'article' &&
    !amount.unitMatch &&
    size &&
    size.quantity.value < 1 &&
    isMeasuredUnit(size.unitMatch?.unit) &&
    !isHyphenated(text, size)
    ? {
        ...size,
        quantity: { ...size.quantity, startIndex },
        size: null,
        startIndex,
      }
    : amount;
}

/** Reads an amount whose number starts exactly at `index`. */
export function readAmount(text: string, index: number): Amount | null {
  const measure = readMeasure(text, index);
  if (!measure) {
    return null;
  }
  const { quantity, unitMatch, startIndex, endIndex } = measure;
  if (!unitMatch) {
    return readUnitlessAmount(text, quantity);
  }
  // Packages are not labelled in cups or spoons: "2 tbsp jar pesto" is 2 tbsp.
  const canBeSize = cookingMeasures.has(unitMatch.unit.name)
    ? isHyphenated(text, measure)
    : isSizeUnit(measure);
  const sizedAmount = canBeSize && readSizedAmount(text, measure);
  return (
    sizedAmount || { quantity, unitMatch, size: null, startIndex, endIndex }
  );
}

/** Reads an amount that has no number at `index`: "small bunch", "Pinch". */
export function readImpliedAmount(text: string, index: number): Amount | null {
  const unitMatch = readModifiedUnit(text, index);
  if (!unitMatch || unitMatch.endIndex - unitMatch.startIndex === 1) {
    return null;
  }
  const { endIndex } = unitMatch;
  return { quantity: null, unitMatch, size: null, startIndex: index, endIndex };
}
