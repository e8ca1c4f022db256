import { createAlternation, createWordSet } from '../text/wordSets';
import { findAmounts } from './findAmounts';
import { findFoodName, getLastWord } from './foodName';
import { memoizeByText } from './memoizeByText';
import { endsWithCountableNoun, isUncountableNoun } from './nouns';
import { LETTERS, matchAt, skipPattern } from './patterns';
import { readAmount, readImpliedAmount } from './readAmount';
import { readMeasure } from './readMeasure';
import type { Amount, Measure, TextSpan, UnitMatch } from './types';
import { TRAILING_UNITS } from './unitData';
import { findUnit, isFoodUnit, isMeasuredUnit } from './units';
import { APPROXIMATION_WORDS, VAGUE_WORDS } from './wordLists';

export interface IngredientLine {
  amount: Amount | null;
  /** Measures that add to `amount`: "1 cup plus 2 tbsp", "1 lb 2 oz". */
  additions: Measure[];
  /** A unit that ends the name: "2 garlic cloves". */
  trailingUnit: UnitMatch | null;
  name: TextSpan;
}

const LINE_PREFIX_PATTERN = new RegExp(
  `(?:\\d{1,2}[.)]\\s|(?!\\d)(?:[^${LETTERS}\\d¼-¾⅐-⅞.(]|${createAlternation(
    APPROXIMATION_WORDS,
  )}\\b\\.?)){0,40}`,
  'iy',
);
const CONTINUATION_PATTERN =
  /\.?\s{0,8}(?:(\/|or\s)|(\+|plus\s|and\s)|(?=[\d¼-¾⅐-⅞]))\s{0,8}/iy;
const VAGUE_PATTERN = new RegExp(
  `\\s+(?:\\w+\\s+)?${createAlternation(VAGUE_WORDS)}\\b`,
  'iy',
);
/** "Juice of 1 lemon", "zest from about 2 limes". */
const SOURCE_PREFIX_PATTERN =
  /\b(?:juice|zest|rind|peel|skin|seeds|leaves|kernels|pulp|flesh|yolks?|whites?|segments)\s+(?:(?:of|from)\s+)?(?:about\s+)?$/i;
/** "Leaves from 2 sprigs", "Leaves of 1 bunch". */
const SOURCE_SUFFIX_PATTERN = /\s{1,8}(?:from\s|of\s{1,8}\d)/iy;
const LABEL_PREFIX_PATTERN = /[,:=–—-]\s*(?:about\s+)?$/i;
const MULTIPLIER_PREFIX_PATTERN = /\s[x×]\s{0,8}$/i;
const LINE_END_PATTERN = /\)?\s*$/y;
const NOTE_PREFIX_PATTERN = /\b(?:into|in|or|per|every)\s+(?:about\s+)?$/i;
const COUNT_SUFFIX_PATTERN = /\s*(?:$|[,(;]|large|medium|small)/iy;
/** Follows a number that counts nothing: "80/20", "9x13", "5-spice", "2nd". */
const NON_COUNT_PATTERN =
  /\/\d|\s{0,8}(?:[x×]\s{0,8}\d|(?:spice|up)\b)|-[a-z]|(?:st|nd|rd|th)\b/iy;
const NAME_ABSENT_PATTERN = /\s*(?:$|,|\([^()]{0,80}\)\s*$)/y;
const CONTEXT_LENGTH = 40;
const trailingUnits = createWordSet(TRAILING_UNITS);

function isFoodAmount(text: string, amount: Amount): boolean {
  const { quantity, unitMatch, size, endIndex } = amount;
  if (unitMatch) {
    return isFoodUnit(unitMatch.unit);
  }
  if (size) {
    return true;
  }
  if (quantity?.notation === 'article') {
    const noun = getLastWord(text, findFoodName(text, endIndex));
    return (
      Boolean(noun && !isUncountableNoun(noun)) &&
      !matchAt(VAGUE_PATTERN, text, endIndex)
    );
  }
  // The number belongs to a name or a list marker: "5-spice powder", "7Up", "1) salt".
  return !matchAt(NON_COUNT_PATTERN, text, endIndex);
}

function readTrailingUnit(text: string, name: TextSpan): UnitMatch | null {
  const word = getLastWord(text, name);
  const startIndex = name.endIndex - word.length;
  const unit = findUnit(word);
  if (!unit || startIndex <= name.startIndex || !trailingUnits.has(unit.name)) {
    return null;
  }
  // "Whole cloves" and "short ribs" are the foods themselves.
  const food = text.slice(name.startIndex, startIndex);
  const isFoodItself =
    (unit.name === 'clove' && !/garlic/i.test(food)) ||
    (unit.name === 'rib' && !/celery/i.test(food));
  return isFoodItself ? null : { unit, startIndex, endIndex: name.endIndex };
}

/** Reads the additions and equivalents ("/7oz") after `amount`, and the name after them. */
function readFromAmount(text: string, amount: Amount): IngredientLine {
  const additions: Measure[] = [];
  let index = amount.endIndex;
  let isEquivalent = false;
  let previousUnit = amount.unitMatch?.unit;
  while (previousUnit) {
    const connector = matchAt(CONTINUATION_PATTERN, text, index);
    const measure = connector && readMeasure(text, index + connector[0].length);
    const unit = measure?.unitMatch?.unit;
    if (!connector || !measure || !unit || !isFoodUnit(unit)) {
      break;
    }
    isEquivalent ||= Boolean(connector[1]);
    const isAddition =
      connector[2] || (isMeasuredUnit(unit) && unit.kind === previousUnit.kind);
    if (!isEquivalent && isAddition) {
      additions.push(measure);
    }
    index = measure.endIndex;
    previousUnit = unit;
  }
  const name = findFoodName(text, index);
  const trailingUnit = amount.unitMatch ? null : readTrailingUnit(text, name);
  return { amount, additions, trailingUnit, name };
}

/** "Onions 2" and "Eggs (3)", but not "flour type 55". */
const isTrailingCount = (text: string, prefix: string, endIndex: number) =>
  matchAt(LINE_END_PATTERN, text, endIndex) !== null &&
  endsWithCountableNoun(prefix);

/** Reads a line whose amount is not first: "Juice of 1 lemon", "Flour: 200 g", "Eggs, 2". */
function readLateAmount(text: string, index: number): IngredientLine {
  const name = findFoodName(text, index);
  for (const amount of findAmounts(text, index)) {
    const { startIndex, endIndex, quantity, unitMatch } = amount;
    if (!quantity || !isFoodAmount(text, amount)) {
      continue;
    }
    const prefix = text.slice(
      Math.max(0, startIndex - CONTEXT_LENGTH),
      startIndex,
    );
    if (SOURCE_PREFIX_PATTERN.test(prefix)) {
      return readFromAmount(text, amount);
    }
    const isLabelled = LABEL_PREFIX_PATTERN.test(prefix);
    const isLast = matchAt(COUNT_SUFFIX_PATTERN, text, endIndex) !== null;
    if (prefix.trimEnd().endsWith(':') && !isLast) {
      return readFromAmount(text, amount);
    }
    const isLineAmount = unitMatch
      ? !NOTE_PREFIX_PATTERN.test(prefix)
      : (isLast && isLabelled) ||
        MULTIPLIER_PREFIX_PATTERN.test(prefix) ||
        isTrailingCount(text, prefix, endIndex);
    if (isLineAmount && quantity.notation === 'digits') {
      const precedingText = text.slice(0, Math.min(name.endIndex, startIndex));
      name.endIndex = precedingText
        .replace(MULTIPLIER_PREFIX_PATTERN, '')
        .trimEnd().length;
      return name.endIndex > name.startIndex
        ? { amount, additions: [], trailingUnit: null, name }
        : readFromAmount(text, amount);
    }
  }
  const trailingUnit = readTrailingUnit(text, name);
  return { amount: null, additions: [], trailingUnit, name };
}

/** Locates the main amount and the food's name in an ingredient line. */
export function readIngredientLine(text: string): IngredientLine {
  const index = skipPattern(LINE_PREFIX_PATTERN, text, 0);
  const amount = readAmount(text, index);
  if (amount && isFoodAmount(text, amount)) {
    // In "6 whole cloves" the apparent unit is the food.
    const { quantity, unitMatch, endIndex } = amount;
    const isUnitFood =
      quantity &&
      unitMatch?.unit.kind === 'piece' &&
      matchAt(NAME_ABSENT_PATTERN, text, endIndex);
    return readFromAmount(
      text,
      isUnitFood
        ? { ...amount, unitMatch: null, endIndex: quantity.endIndex }
        : amount,
    );
  }
  const impliedAmount = readImpliedAmount(text, index);
  return impliedAmount &&
    !matchAt(NAME_ABSENT_PATTERN, text, impliedAmount.endIndex) &&
    !matchAt(SOURCE_SUFFIX_PATTERN, text, impliedAmount.endIndex)
    ? readFromAmount(text, impliedAmount)
    : readLateAmount(text, index);
}

/** The cached `readIngredientLine`, for lines that are scaled, matched and merged repeatedly. */
export const getIngredientLine = memoizeByText(readIngredientLine);
