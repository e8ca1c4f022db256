import {
  FRACTION_CHARACTERS,
  RANGE_SEPARATOR_PATTERN,
  readQuantity,
} from './quantity';
import type { Amount, Measure, Quantity, UnitMatch } from './types';
import { findUnit, isFoodUnit, isMeasuredUnit, readUnit } from './units';
import { UNIT_MODIFIERS } from './wordLists';
import { createWordSet, matchAt, skipPattern } from './words';

const MAX_MODIFIER_COUNT = 5;
const WORD_PATTERN = /[\s,-]{0,8}([A-Za-z]{1,16})\.?/y;
const SIZE_PREFIX_PATTERN =
  /\s{0,8}(?:[x×*]\s{0,8}|-\s)?(?:[([]\s?(?:about\s|approx\.?\s)?)?/iy;
const CLOSING_BRACKET_PATTERN = /[^()]{0,60}[)\]]/y;
/** Equivalents and dimensions that continue a size: "/14oz", " (400 g)", "-thick", " x 2-inch". */
const SIZE_SUFFIX_PATTERN = new RegExp(
  `\\.?(?:\\s{0,4}(?:[/x×]|-?by-?|-?\\sto\\s|(?<=lb)\\s)\\s{0,4}[\\d${FRACTION_CHARACTERS}][\\d${FRACTION_CHARACTERS}./-]{0,10}\\s{0,4}` +
    `(?:fl\\s{0,4})?(?:[kc]?g|[mc]?l|oz|lbs?|[cm]m|in|inch|ounces?|pounds?|grams?|pints?)\\b\\.?` +
    `|\\s{0,4}\\([^()]{0,40}\\)|[\\s-](?:thick|long|wide|diameter|square)\\b){0,4}`,
  'iy',
);
const SPLIT_COUNT_PATTERN = new RegExp(
  `(\\d+)\\s+(?=[${FRACTION_CHARACTERS}]|\\d/)`,
  'y',
);
const PLURAL_NAME_PATTERN = /[^,(.]{0,40}?[^s\s]s\b/iy;

const modifiers = createWordSet(UNIT_MODIFIERS);
const cookingMeasures = createWordSet('cup tbsp tsp');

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
function readModifiedUnit(text: string, index: number): UnitMatch | null {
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
  // "10 1/4-inch slices" is ten slices, while "1 1/2-inch piece" is one piece.
  const count = matchAt(SPLIT_COUNT_PATTERN, text, size.startIndex)?.[1];
  if (count && count !== '1' && matchAt(PLURAL_NAME_PATTERN, text, index)) {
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

/** Reads an amount whose number starts exactly at `index`. */
export function readAmount(text: string, index: number): Amount | null {
  const measure = readMeasure(text, index);
  if (!measure) {
    return null;
  }
  const { quantity, unitMatch, startIndex, endIndex } = measure;
  if (!unitMatch) {
    return readCountedAmount(text, quantity);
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
