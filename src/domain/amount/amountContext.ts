import { createAlternation } from '../text/wordSets';
import type { Amount, TextSpan } from './types';
import { isMeasuredUnit } from './units';
import { SIZED_NOUNS, UTENSIL_MODIFIERS } from './wordLists';

const CONTEXT_LENGTH = 100;
const SIZED_NOUN = `${createAlternation(SIZED_NOUNS)}(?:e?s)?`;
/** An equivalent in brackets or after a slash. */
const EQUIVALENT = '(?:\\s?\\([^()]{0,20}\\)|\\s?/\\S{1,12})';
const SIZED_NOUN_SUFFIX_PATTERN = new RegExp(
  `^\\.?${EQUIVALENT}?[\\s-]+(?:${createAlternation(
    UTENSIL_MODIFIERS,
  )}[\\s,-]+){0,3}` +
    `${SIZED_NOUN}(?![\\w-]|\\s(?:juices?|drippings?|sauce|liquid)\\b)`,
  'i',
);
/** "A scoop (about 2 tbsp)". */
const UTENSIL_PREFIX_PATTERN =
  /\b(?:scoop|ladle|ramekins?|cooker|dish)\s\((?:about\s)?$/i;
/** "Balls of 50 g", "holds at least 2 cups", "serving size: 1 cup". */
const SIZE_PREFIX_PATTERN =
  /\b(?:(?:balls|patties|pieces|portions)\s(?:of|weighing)|holds|capacity\sof|(?:serving|portion)\s(?:size:?|(?:size\s)?is))\s(?:about\s|at\sleast\s)?$/i;
/** "A large pot (6 quarts)". A smaller measure there is what goes into the pot. */
const VESSEL_PREFIX_PATTERN = new RegExp(
  `${SIZED_NOUN}\\s(?:\\(|of\\sat\\sleast\\s)(?:about\\s|at\\sleast\\s)?$`,
  'i',
);
const MIN_VESSEL_MILLILITERS = 960;

// Both contexts have single plain spaces, which keeps the patterns that read them simple.
export const getPrecedingText = (text: string, { startIndex }: TextSpan) =>
  text
    .slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex)
    .replace(/\s+/g, ' ');

export const getFollowingText = (text: string, { endIndex }: TextSpan) =>
  text.slice(endIndex, endIndex + CONTEXT_LENGTH).replace(/\s+/g, ' ');

const isVesselCapacity = (text: string, amount: Amount) =>
  amount.unitMatch?.unit.kind === 'volume' &&
  amount.unitMatch.unit.baseValue >= MIN_VESSEL_MILLILITERS &&
  VESSEL_PREFIX_PATTERN.test(getPrecedingText(text, amount));

/** "A 2 quart saucepan", "50 g balls". "2 cups cake flour" is not one. */
export const isUtensilOrPortionSize = (text: string, amount: Amount) =>
  (isMeasuredUnit(amount.unitMatch?.unit) || amount.quantity === null) &&
  (SIZED_NOUN_SUFFIX_PATTERN.test(getFollowingText(text, amount)) ||
    UTENSIL_PREFIX_PATTERN.test(getPrecedingText(text, amount)) ||
    SIZE_PREFIX_PATTERN.test(getPrecedingText(text, amount)) ||
    isVesselCapacity(text, amount));

/** "Cut into 8 wedges": the result of a cut, not an amount to buy. */
export const isCutResult = (text: string, amount: Amount) =>
  /\b(?:into|(?:cut|sliced?|divided?|split|broken|torn)\sin)\s+(?:(?:about|approximately|roughly|at least)\s+)?$/i.test(
    getPrecedingText(text, amount),
  );

/** "15 lbs pressure" and "chill to 4 C" only look like a weight and cups. */
export function isEquipmentSetting(text: string, amount: Amount): boolean {
  const suffix = getFollowingText(text, amount);
  const isCelsius =
    /\d\s*c$/i.test(text.slice(amount.startIndex, amount.endIndex)) &&
    /\b(?:to|at|below|above|under)\s(?:about\s|around\s)?$/i.test(
      getPrecedingText(text, amount),
    ) &&
    /^(?:\.?$|[,;)/]|\.\s|\s(?:\(|(?:for|and|or|until|in|overnight)\b))/i.test(
      suffix,
    );
  return isCelsius || /^\.?\s(?:of\s)?pressure\b/i.test(suffix);
}

/** Whether only a slash or an opening bracket separates the two amounts. */
export const isEquivalentOf = (
  text: string,
  amount: Amount,
  previous: Amount,
) =>
  /^\.?\s*(?:[/([]\s*(?:(?:about|approx\w*\.?)\s*)?)?$/i.test(
    text.slice(previous.endIndex, amount.startIndex),
  );
