import { buildRecipe } from '../../../../test/builders/recipe';
import { findRecipeByLink } from './findRecipeByLink';

const buildLibrary = (sourceUrl: string) => [
  buildRecipe({ sourceUrl: null }),
  buildRecipe({ sourceUrl }),
];

test.each([
  ['https://a.example/cake?utm_source=x', 'http://www.a.example/cake/'],
  ['https://a.example/cr%C3%A8me', 'https://a.example/crème'],
  ['https://a.example/?p=12', 'https://A.example?p=12'],
  ['https://youtu.be/abcdefghijk', 'https://youtube.com/watch?v=abcdefghijk'],
])('%s finds the recipe saved from %s', (url, sourceUrl) => {
  const recipes = buildLibrary(sourceUrl);
  expect(findRecipeByLink(recipes, url)).toBe(recipes[1]);
});

test.each([
  ['https://a.example/cake', 'https://b.example/cake'],
  ['https://a.example/cake', 'https://a.example/cake-pops'],
  ['https://a.example/?p=12', 'https://a.example/?p=13'],
])('%s does not find the recipe saved from %s', (url, sourceUrl) => {
  expect(findRecipeByLink(buildLibrary(sourceUrl), url)).toBeUndefined();
});
