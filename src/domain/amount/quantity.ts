import { memoizeByText } from './memoizeByText';
import type { Quantity } from './types';
import { FRACTION_WORDS, NUMBER_WORDS } from './wordLists';
import { LETTERS, matchAt } from './words';

export const FRACTION_CHARACTERS = '¼-¾⅐-⅞';

// Every repetition is bounded, so that a long run of digits or spaces takes linear time.
const FRACTION = `(?:[${FRACTION_CHARACTERS}]|\\d{1,2}\\s?[/⁄∕]\\s?(?:16|32|10|[2-8])(?!\\d))`;
const NUMBER_PATTERN = new RegExp(
  `(?:(\\d{1,6})(?:\\s{1,8}(?:and\\s|&\\s)?|-|(?=[${FRACTION_CHARACTERS}])))?(${FRACTION})` +
    '|([1-9]\\d{0,2},\\d{3}|\\d{0,6}[.,]\\d{1,4}|[1-9]\\d{0,6})(?!\\d)',
  'y',
);
const CARDINAL = Object.keys(NUMBER_WORDS).join('|');
const NUMBER_WORD_PATTERN = new RegExp(
  `(?:(?:(${CARDINAL})\\s{1,8}and\\s{1,8})?(?:(a|one|two|three)[\\s-]{1,8})?(half|third|quarter|fourth)s?(?:(?:\\s{1,8}of)?\\s{1,8}(an?))?` +
    `|(${CARDINAL})|an?)(?![${LETTERS}'’])`,
  'iy',
);
export const RANGE_SEPARATOR_PATTERN =
  /\s{0,8}(?:-?\s{0,8}(?:to|or)[\s-]|[-‐‑–—~])\s{0,8}/iy;

const THOUSANDS_PATTERN = /^[1-9]\d*,\d{3}$/;

function createQuantity(
  value: number,
  startIndex: number,
  length: number,
  notation: Quantity['notation'],
): Quantity | null {
  const endIndex = startIndex + length;
  return value > 0
    ? { value, maxValue: null, separator: '', notation, startIndex, endIndex }
    : null;
}

const parseFraction = memoizeByText(fraction => {
  const [numerator, denominator] = fraction.normalize('NFKD').split(/[/⁄∕]/);
  return Number(numerator) / Number(denominator);
});

function parseDecimal(decimal: string): number {
  return decimal.includes(',')
    ? Number(decimal.replace(',', THOUSANDS_PATTERN.test(decimal) ? '' : '.'))
    : Number(decimal);
}

function readDigits(text: string, index: number): Quantity | null {
  const match = matchAt(NUMBER_PATTERN, text, index);
  if (!match) {
    return null;
  }
  const value = match[2]
    ? Number(match[1] ?? 0) + parseFraction(match[2])
    : parseDecimal(match[3] ?? '');
  return createQuantity(value, index, match[0].length, 'digits');
}

const getWordValue = (word = '') => NUMBER_WORDS[word.toLowerCase()];

function readNumberWords(text: string, index: number): Quantity | null {
  const match = matchAt(NUMBER_WORD_PATTERN, text, index);
  if (!match) {
    return null;
  }
  const [phrase, whole, numerator, fraction, article, cardinal] = match;
  if (!fraction) {
    const notation = cardinal ? 'words' : 'article';
    const value = getWordValue(cardinal) ?? 1;
    return createQuantity(value, index, phrase.length, notation);
  }
  const remainder = text.slice(
    index + phrase.length,
    index + phrase.length + 6,
  );
  // "Half-and-half" is a food, and a bare "quarter" or "third" is a verb or an ordinal.
  const isNumber =
    !/^[\s-](?:and|&|n)[\s-]|^-fat/i.test(remainder) &&
    (numerator || article || fraction.toLowerCase() === 'half');
  const value =
    (getWordValue(whole) ?? 0) +
    (getWordValue(numerator) ?? 1) *
      (FRACTION_WORDS[fraction.toLowerCase()] ?? 0);
  return isNumber ? createQuantity(value, index, phrase.length, 'words') : null;
}

const isAsciiLetter = (character: string) =>
  (character >= 'a' && character <= 'z') ||
  (character >= 'A' && character <= 'Z');

const readNumber = (text: string, index: number) =>
  isAsciiLetter(text.charAt(index))
    ? readNumberWords(text, index)
    : readDigits(text, index);

/** Reads a number or a range that starts exactly at `index`. */
export function readQuantity(text: string, index: number): Quantity | null {
  const lower = readNumber(text, index);
  if (!lower) {
    return null;
  }
  const separator = matchAt(RANGE_SEPARATOR_PATTERN, text, lower.endIndex)?.[0];
  const upper =
    separator && readNumber(text, lower.endIndex + separator.length);
  return upper && upper.value > lower.value && upper.notation !== 'article'
    ? { ...lower, maxValue: upper.value, separator, endIndex: upper.endIndex }
    : lower;
}
