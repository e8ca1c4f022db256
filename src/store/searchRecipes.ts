import type { Recipe } from '../domain/recipe/types';
import { removeAccents } from '../domain/text/plainText';

/** Letters that NFD does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

function createSearchKey(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/['‘’"“”]/g, '')
    .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s,\-–—]+/g, ' ')
    .trim();
}

// Recipes are immutable, so each title is normalized once.
const titleKeys = new WeakMap<Recipe, string>();

function getTitleKey(recipe: Recipe): string {
  let key = titleKeys.get(recipe);
  if (key === undefined) {
    key = createSearchKey(recipe.title);
    titleKeys.set(recipe, key);
  }
  return key;
}

/** Compares normalized titles by code unit, because `localeCompare` is a native call on Hermes. */
export function sortRecipes(recipes: Iterable<Recipe>): Recipe[] {
  return [...recipes]
    .map(recipe => ({ recipe, key: `${getTitleKey(recipe)}\0${recipe.id}` }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ recipe }) => recipe);
}

/** Keeps the recipes whose title contains every word of `query`, ignoring case and accents. */
export function searchRecipes(
  sortedRecipes: readonly Recipe[],
  query: string,
): readonly Recipe[] {
  return createSearchKey(query)
    .split(' ')
    .filter(Boolean)
    .reduce(
      (matches, word) =>
        matches.filter(recipe => getTitleKey(recipe).includes(word)),
      sortedRecipes,
    );
}
