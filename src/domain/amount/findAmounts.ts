import { LETTERS } from './patterns';
import { FRACTION_CHARACTERS } from './quantity';
import { readAmount, readImpliedAmount } from './readAmount';
import type { Amount } from './types';
import { NUMBER_WORDS } from './wordLists';

const NUMBER_START_PATTERN = new RegExp(
  `(?=[\\d${FRACTION_CHARACTERS}]|\\.\\d|\\b(?:${Object.keys(NUMBER_WORDS).join(
    '|',
  )}|half|an?)\\b)` +
    `(?<![${LETTERS}\\d#$£€'’](?<![a-z]\\s{1,8}x)|\\d[.,:/]|\\b[lI]/).`,
  'gi',
);

const IMPLIED_ONE_PATTERN =
  /\b(?:another|remaining)\s{1,8}(?=(?:cup|t(?:able|ea)spoon|tbsp|tsp)\b)/gi;

/** Measures with an unwritten 1: "another cup", "the remaining tablespoon". */
export function findImpliedAmounts(text: string): Amount[] {
  const amounts: Amount[] = [];
  while (IMPLIED_ONE_PATTERN.test(text)) {
    const amount = readImpliedAmount(text, IMPLIED_ONE_PATTERN.lastIndex);
    amounts.push(...(amount ? [amount] : []));
  }
  return amounts;
}

/** Every amount with a number from `startIndex` on, including times and temperatures. */
export function findAmounts(text: string, startIndex = 0): Amount[] {
  const amounts: Amount[] = [];
  NUMBER_START_PATTERN.lastIndex = startIndex;
  let match;
  while ((match = NUMBER_START_PATTERN.exec(text))) {
    const amount = readAmount(text, match.index);
    if (amount) {
      amounts.push(amount);
      NUMBER_START_PATTERN.lastIndex = amount.endIndex;
    }
  }
  return amounts;
}
