import pluralize from 'pluralize';

import { removeAccents } from '../text/plainText';
import { createWordSet, splitList } from '../text/wordSets';
import { COUNTABLE_NOUNS } from './countableNouns';
import { memoizeByText } from './memoizeByText';
import { LETTERS } from './patterns';
import { IRREGULAR_NOUNS, UNCOUNTABLE_NOUNS } from './wordLists';

const WORD_PATTERN = new RegExp(`[${LETTERS}]+`, 'g');
const REGULAR_PLURAL_PATTERN = /[dgklmnprt]s$/;

const countableNouns = createWordSet(COUNTABLE_NOUNS);
const uncountableNouns = createWordSet(UNCOUNTABLE_NOUNS);
const irregularForms = new Map(
  splitList(IRREGULAR_NOUNS).flatMap(entry => {
    const forms = entry.split('/');
    return forms.map(form => [form, forms] as const);
  }),
);

export const isUncountableNoun = (word: string) =>
  uncountableNouns.has(word.toLowerCase());

/** `pluralize` is slow and turns "cookies" into "cooky", so known and regular nouns bypass it. */
function getSingularForm(plural: string): string {
  const stem = plural.slice(0, -1);
  return countableNouns.has(stem) || REGULAR_PLURAL_PATTERN.test(plural)
    ? stem
    : pluralize.singular(plural);
}

/** Keeps the case of the letters that do not change. */
export function inflectNoun(word: string, isPlural: boolean): string {
  const lowerCaseWord = word.toLowerCase();
  if (
    uncountableNouns.has(lowerCaseWord) ||
    (!isPlural && !/[^s]s$/.test(lowerCaseWord))
  ) {
    return word;
  }
  const form =
    irregularForms.get(lowerCaseWord)?.[isPlural ? 1 : 0] ??
    (isPlural ? pluralize(lowerCaseWord) : getSingularForm(lowerCaseWord));
  if (word === word.toUpperCase()) {
    return form.toUpperCase();
  }
  return word.charAt(0) + form.slice(1);
}

const getWordStem = memoizeByText(word => inflectNoun(word, false));

/** Lowercase, unaccented, singular words, for comparing the names of foods. */
export function getWordStems(text: string): string[] {
  const plainText = removeAccents(text).replace(/['’]/g, '').toLowerCase();
  return (plainText.match(WORD_PATTERN) ?? []).map(word =>
    word.endsWith('s') ? getWordStem(word) : word,
  );
}

/** Whether `text` ends in a known English noun that has a plural. */
export const endsWithCountableNoun = (text: string) =>
  countableNouns.has(getWordStems(text).pop() ?? '');
