import type { TextSpan } from './types';
import {
  DESCRIPTIVE_WORDS,
  LISTED_ADJECTIVES,
  NAME_TERMINATORS,
  PREPARATION_WORDS,
} from './wordLists';
import { createAlternation, createWordSet, skipPattern } from './words';

/** Bounds the work per line; no food has a longer name. */
const MAX_NAME_LENGTH = 200;
const NAME_PREFIX_PATTERN =
  /(?:[\s.,:-]|\([^()]{0,80}\)|(?:of|each)\s){0,12}/iy;
const NAME_END_PATTERN = new RegExp(
  `[,;:()[\\]*]|\\s(?:[-–—+]\\s|${createAlternation(
    NAME_TERMINATORS,
  )}(?![^\\s,:]))|$`,
  'gi',
);
const adjectives = createWordSet(
  `${LISTED_ADJECTIVES} ${DESCRIPTIVE_WORDS} ${PREPARATION_WORDS}`,
);

const isAdjectiveList = (text: string) =>
  text
    .trim()
    .toLowerCase()
    .split(/[\s,]+/)
    .every(word => adjectives.has(word) || /.-(?:in|on)$/.test(word));

/** The name of the food that follows `index`, without the notes after it. */
export function findFoodName(text: string, index: number): TextSpan {
  const startIndex = skipPattern(NAME_PREFIX_PATTERN, text, index);
  const candidate = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  let length = -1;
  do {
    NAME_END_PATTERN.lastIndex = length + 1;
    length = NAME_END_PATTERN.exec(candidate)?.index ?? candidate.length;
  } while (
    /[,(]/.test(candidate.charAt(length)) &&
    isAdjectiveList(candidate.slice(0, length))
  );
  const name = candidate.slice(0, length).trimEnd();
  const endIndex = startIndex + name.length - (name.endsWith('.') ? 1 : 0);
  return { startIndex, endIndex };
}
