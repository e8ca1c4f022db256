import { splitList } from './wordSets';

/** The cardinals that every parser reads. Amounts and durations each add larger ones. */
export const SMALL_NUMBER_WORDS: ReadonlyMap<string, number> = new Map(
  splitList(
    'one two three four five six seven eight nine ten eleven twelve',
  ).map((word, index) => [word, index + 1]),
);

export const SMALL_NUMBER_ALTERNATION = [...SMALL_NUMBER_WORDS.keys()].join(
  '|',
);
