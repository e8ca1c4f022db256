import type { TextSpan } from './types';
import {
  DESCRIPTIVE_WORDS,
  LISTED_ADJECTIVES,
  NAME_TERMINATORS,
  PREPARATION_WORDS,
} from './wordLists';
import { createWordSet, skipPattern } from './words';

/** Bounds the work per line; no food has a longer name. */
const MAX_NAME_LENGTH = 200;
const NAME_PREFIX_PATTERN =
  /[\s.,:-]*(?:(?:\([^()]{0,80}\)|(?:of|each)\s)[\s.,:-]*){0,4}/iy;
const PHRASE_PATTERN = /[^,;:()[\]*]*/y;
const SEPARATOR_PATTERN = /,|\([^()]*\)/y;
const terminators = createWordSet(`${NAME_TERMINATORS} - – — +`);
const adjectives = createWordSet(
  `${LISTED_ADJECTIVES} ${DESCRIPTIVE_WORDS} ${PREPARATION_WORDS}`,
);

export const isAdjective = (word: string) =>
  adjectives.has(word.toLowerCase()) || /.-(?:in|on)$/i.test(word);

/** Continues past a comma or a bracket while there are only adjectives: "boneless, skinless thighs". */
function getNameLength(text: string): number {
  let index = 0;
  for (;;) {
    const phraseEndIndex = skipPattern(PHRASE_PATTERN, text, index);
    const words = text.slice(index, phraseEndIndex).split(/\s/);
    for (const word of words) {
      if (index > 0 && terminators.has(word.toLowerCase())) {
        return index;
      }
      index += word.length + 1;
    }
    const continues =
      phraseEndIndex < text.length &&
      words.every(word => word === '' || isAdjective(word));
    index = continues
      ? skipPattern(SEPARATOR_PATTERN, text, phraseEndIndex)
      : phraseEndIndex;
    if (index === phraseEndIndex) {
      return index;
    }
  }
}

/** The name of the food that follows `index`, without the notes after it. */
export function findFoodName(text: string, index: number): TextSpan {
  const startIndex = skipPattern(NAME_PREFIX_PATTERN, text, index);
  const candidate = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const name = candidate.slice(0, getNameLength(candidate)).trimEnd();
  const endIndex = startIndex + name.length - (name.endsWith('.') ? 1 : 0);
  return { startIndex, endIndex };
}
