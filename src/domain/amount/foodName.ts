import { createAlternation, createWordSet } from '../text/wordSets';
import { skipPattern } from './patterns';
import type { TextSpan } from './types';
import {
  DESCRIPTIVE_WORDS,
  LISTED_ADJECTIVES,
  NAME_TERMINATORS,
  PREPARATION_WORDS,
} from './wordLists';

const MAX_PHRASE_COUNT = 4;
const NAME_PREFIX_PATTERN =
  /[\s.,:-]*(?:(?:\([^()]{0,80}\)|(?:of|each)\s)[\s.,:-]*){0,4}/iy;
const WORD = '[^\\s,;:()[\\]*]{0,40}';
const TERMINATOR = `(?:${createAlternation(
  NAME_TERMINATORS,
)}|[-–—+])(?![^\\s,:])`;
/** Words up to punctuation or a terminator. The bounds limit the work per line. */
const PHRASE_PATTERN = new RegExp(
  `${WORD}(?:\\s{1,8}(?!\\s|${TERMINATOR})${WORD}){0,30}`,
  'iy',
);
const SPACED_WORD_PATTERN = /\s*\S*\s*/y;
const SEPARATOR_PATTERN = /,|\([^()]{0,80}\)/y;
const adjectives = createWordSet(
  `${LISTED_ADJECTIVES} ${DESCRIPTIVE_WORDS} ${PREPARATION_WORDS}`,
);

export const isAdjective = (word: string) => adjectives.has(word.toLowerCase());

export function getLastWord(text: string, { startIndex, endIndex }: TextSpan) {
  let index = endIndex;
  while (index > startIndex && text.charAt(index - 1).trim()) {
    index -= 1;
  }
  return text.slice(index, endIndex);
}

function isAdjectiveList(text: string, startIndex: number, endIndex: number) {
  let index = startIndex;
  while (index < endIndex) {
    const wordEndIndex = Math.min(
      endIndex,
      skipPattern(SPACED_WORD_PATTERN, text, index),
    );
    if (!isAdjective(text.slice(index, wordEndIndex).trim())) {
      return false;
    }
    index = wordEndIndex;
  }
  return true;
}

/** Continues past a comma or a bracket while there are only adjectives: "boneless, skinless thighs". */
function findNameEnd(text: string, startIndex: number): number {
  let index = startIndex;
  for (let count = 0; count < MAX_PHRASE_COUNT; count += 1) {
    const endIndex = skipPattern(PHRASE_PATTERN, text, index);
    const nextIndex =
      endIndex < text.length
        ? skipPattern(SEPARATOR_PATTERN, text, endIndex)
        : endIndex;
    if (nextIndex === endIndex || !isAdjectiveList(text, index, endIndex)) {
      return endIndex;
    }
    index = nextIndex;
  }
  return index;
}

/** The name of the food that follows `index`, without the notes after it. */
export function findFoodName(text: string, index: number): TextSpan {
  const startIndex = skipPattern(NAME_PREFIX_PATTERN, text, index);
  const name = text.slice(startIndex, findNameEnd(text, startIndex)).trimEnd();
  const endIndex = startIndex + name.length - (name.endsWith('.') ? 1 : 0);
  return { startIndex, endIndex };
}
