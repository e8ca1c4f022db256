import { buildRecipe } from '../../test/builders/recipe';
import { searchRecipes, sortRecipes } from './searchRecipes';

const TITLES = [
  'apple pie',
  'Crème Brûlée',
  'Éclairs',
  'Shepherd’s Pie',
  'Smørrebrød',
  'Stir-Fry (Quick)',
];
const recipes = sortRecipes(
  [...TITLES].reverse().map(title => buildRecipe({ title })),
);

test.each([
  ['', TITLES],
  ['  ', TITLES],
  ['PIE', ['apple pie', 'Shepherd’s Pie']],
  ['brulee\u00a0creme', ['Crème Brûlée']],
  ['e\u0301clair', ['Éclairs']],
  ["shepherd's", ['Shepherd’s Pie']],
  ['shepherds pie', ['Shepherd’s Pie']],
  ['smorrebrod', ['Smørrebrød']],
  ['stir fry (', ['Stir-Fry (Quick)']],
  ['apple tart', []],
  ['.*', []],
])('the query %j finds %j', (query, expectedTitles) => {
  expect(searchRecipes(recipes, query).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
