import type { Amount } from './types';
import { isMeasuredUnit } from './units';
import { SIZED_NOUNS } from './wordLists';
import { createAlternation } from './words';

const CONTEXT_LENGTH = 100;
const SIZED_NOUN_PATTERN = new RegExp(
  `^\\.?(?:\\s?[(/][^()]{0,20}?(?:\\)|(?=\\s[a-z]{3})))?[\\s-](?:(?:heavy|glass|deep|shallow|round|square|oval|mixing|large|small|sized?|liquid|ceramic|oven\\w*|non-?stick|pudding|pie|gratin|sauce|stock|soup)[\\s,-]+){0,3}` +
    `${createAlternation(
      SIZED_NOUNS,
    )}(?:e?s)?\\b(?!\\s(?:powder|soda|flour|chocolate|mix|juices?|drippings?|crumbs|sauce|spray|potato|apple|yeast|coffee|rice|oat|batter|espresso))`,
  'i',
);

export const getPrecedingText = (text: string, { startIndex }: Amount) =>
  text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);

export const getFollowingText = (text: string, { endIndex }: Amount) =>
  text.slice(endIndex, endIndex + CONTEXT_LENGTH);

/** "A 2 quart saucepan", "50 g balls". "2 cups cake flour" is not one. */
export const isUtensilOrPortionSize = (text: string, amount: Amount) =>
  (isMeasuredUnit(amount.unitMatch?.unit) || amount.quantity === null) &&
  SIZED_NOUN_PATTERN.test(getFollowingText(text, amount));

/** "Cut into 8 wedges": the result of a cut, not an amount to buy. */
export const isCutResult = (text: string, amount: Amount) =>
  /\b(?:into|(?:cut|sliced?|divided?|split|broken|torn)\sin)\s+(?:(?:about|approximately|roughly|at least)\s+)?$/i.test(
    getPrecedingText(text, amount),
  );

/** Whether only a slash or an opening bracket separates the two amounts. */
export const isEquivalentOf = (
  text: string,
  amount: Amount,
  previous: Amount,
) =>
  /^\.?\s*(?:[/([]\s*(?:(?:about|approx\w*\.?)\s*)?)?$/i.test(
    text.slice(previous.endIndex, amount.startIndex),
  );
