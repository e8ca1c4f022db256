import { FRACTION_CHARACTERS } from './quantity';
import { readAmount } from './readAmount';
import type { Amount } from './types';
import { NUMBER_WORDS } from './wordLists';
import { LETTERS } from './words';

const NUMBER_START_PATTERN = new RegExp(
  `(?<![${LETTERS}\\d#$£€'’]|\\d[.,:/]|\\b[lI]/)(?:[\\d${FRACTION_CHARACTERS}]|\\.\\d|` +
    `(?:${Object.keys(NUMBER_WORDS).join('|')}|half|an?)\\b)`,
  'gi',
);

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
