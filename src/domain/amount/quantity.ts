import { memoizeByText } from './memoizeByText';
import { LETTERS, matchAt } from './patterns';
import type { Quantity } from './types';
import { FRACTION_WORDS, NUMBER_WORDS } from './wordLists';

export const FRACTION_CHARACTERS = '¼-¾⅐-⅞';

// Every repetition is bounded, so that a long run of digits or spaces takes linear time.
const FRACTION = `(?:[${FRACTION_CHARACTERS}]|\\d{1,2}\\s{0,4}[/⁄∕]\\s{0,4}(?:16|32|10|[2-8])(?!\\d))`;
/** "1,000 g", "1.500 g" and "1 000 g", but not "1,250 kg", "1.125 cups" or "2 400 g tins". */
const THOUSANDS =
  '[1-9]\\d{0,2}(?:,\\d{3}(?!\\d|\\s{0,8}(?:k|l\\b|lit))|(?:\\.\\d|\\s{1,8}0)\\d\\d(?=\\s{0,8}(?:g|gr|grams?|ml)\\b))';
/** Most amounts are a whole number before a word, which needs none of the other patterns. */
const PLAIN_INTEGER_PATTERN = /[1-9]\d{0,3}(?= ?(?!to|or|and)[a-z])/iy;
const NUMBER_PATTERN = new RegExp(
  `(?:(\\d{1,6})(?:\\s{1,8}(?:(?:and|&)\\s{1,8})?|-|(?=[${FRACTION_CHARACTERS}])))?(${FRACTION})` +
    `|(${THOUSANDS})` +
    '|(\\d{0,6}[.,]\\d{1,4}|[1-9]\\d{0,6})(?!\\d)',
  'iy',
);
const CARDINAL = Object.keys(NUMBER_WORDS).join('|');
const NUMBER_WORD_PATTERN = new RegExp(
  `(?:(?:(${CARDINAL})\\s{1,8}and\\s{1,8})?(?:(a|one|two|three)[\\s-]{1,8})?(half|third|quarter|fourth)s?(?:(?:\\s{1,8}of)?\\s{1,8}(an?))?` +
    `|(${CARDINAL})|an?)(?![${LETTERS}'’])`,
  'iy',
);
/** "2-3", "2 to 3", "2- or 3", and the "and" of "between 2 and 3". */
export const RANGE_SEPARATOR_PATTERN =
  /\s{0,8}(?:-?\s{0,8}(?:to|or)[\s-]|[-‐‑–—~]|and\s(?<=between\s{1,8}\S{1,6}\s{1,8}and\s))\s{0,8}/iy;
/** "Half-and-half" and "half-fat" are foods. */
const HALF_FOOD_PATTERN = /[\s-]{1,8}(?:and|&|n)[\s-]|-fat/iy;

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

/** `match` is from `NUMBER_PATTERN`. It is indexed because destructuring is slow without a JIT. */
function parseNumber(match: RegExpExecArray): number {
  if (match[2]) {
    return Number(match[1] ?? 0) + parseFraction(match[2]);
  }
  return match[3]
    ? Number(match[3].replace(/\D/g, ''))
    : Number(match[0]) || Number(match[0].replace(',', '.'));
}

function readDigits(text: string, index: number): Quantity | null {
  const match = matchAt(NUMBER_PATTERN, text, index);
  return (
    match &&
    createQuantity(parseNumber(match), index, match[0].length, 'digits')
  );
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
  // A bare "quarter" or "third" is a verb or an ordinal.
  const isNumber =
    !matchAt(HALF_FOOD_PATTERN, text, index + phrase.length) &&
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
  const integer = matchAt(PLAIN_INTEGER_PATTERN, text, index)?.[0];
  if (integer) {
    return createQuantity(Number(integer), index, integer.length, 'digits');
  }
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
