import pluralize from 'pluralize';

import { memoizeByText } from './memoizeByText';
import { IRREGULAR_NOUNS, UNCOUNTABLE_NOUNS } from './wordLists';

/** For use inside a character class: Latin letters and combining accents. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ž\\u0300-\\u036f';

const WORD_PATTERN = new RegExp(`[${LETTERS}]+`, 'g');

export const splitList = (list: string) => list.split(/\s+/);

export const createWordSet = (list: string) => new Set(splitList(list));

export const createAlternation = (list: string) =>
  `(?:${splitList(list).join('|')})`;

/** Runs a sticky `pattern` at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** The index after a sticky `pattern`, or `index` when it does not match there. */
export function skipPattern(pattern: RegExp, text: string, index: number) {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

const uncountableNouns = createWordSet(UNCOUNTABLE_NOUNS);
const irregularForms = new Map(
  splitList(IRREGULAR_NOUNS).flatMap(entry => {
    const forms = entry.split('/');
    return forms.map(form => [form, forms] as const);
  }),
);

export const isUncountableNoun = (word: string) =>
  uncountableNouns.has(word.toLowerCase());

/** Keeps the case of the letters that do not change. */
export function inflectNoun(word: string, isPlural: boolean): string {
  const lowerCaseWord = word.toLowerCase();
  if (
    uncountableNouns.has(lowerCaseWord) ||
    (!isPlural && !lowerCaseWord.endsWith('s'))
  ) {
    return word;
  }
  const form =
    irregularForms.get(lowerCaseWord)?.[isPlural ? 1 : 0] ??
    pluralize(lowerCaseWord, isPlural ? 2 : 1);
  if (word === word.toUpperCase()) {
    return form.toUpperCase();
  }
  return word.charAt(0) + form.slice(1);
}

const getSingular = memoizeByText(word => inflectNoun(word, false));

/** Lowercase, unaccented, singular words, for comparing the names of foods. */
export function getWordStems(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return (plainText.match(WORD_PATTERN) ?? []).map(getSingular);
}
