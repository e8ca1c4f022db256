import { parseServings } from './parseServings';

test.each([
  ['Serves 6 (3 fritters each)', 6],
  ['4–6', 4],
  ['4 to 6 servings', 4],
  ['Makes 2 dozen', 24],
  ['Makes 1½ dozen', 18],
  ['Makes a dozen rolls', 12],
  ['half a dozen', 6],
  ['SERVES FOUR', 4],
  ['Servings:\u00A012', 12],
  ['12 rolls (6 servings)', 6],
  ['One 9-inch pie, serves 8', 8],
  ['2 loaves', 2],
  ['Für 4 Personen', 4],
  ['100', 100],
])('parseServings reads %j as %d', (text, expected) => {
  expect(parseServings(text)).toBe(expected);
});

test.each([
  '',
  'a crowd',
  '0',
  '101',
  '2 cups',
  '1/2 cup',
  '500 g',
  '9-inch pie',
])('parseServings finds no serving count in %j', text => {
  expect(parseServings(text)).toBeNull();
});
