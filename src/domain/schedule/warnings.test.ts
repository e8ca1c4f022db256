import { buildMeal, getTimeAt } from '../../../test/builders/meal';
import { getPlanWarnings, setDishServeOffset, setServeAt } from '.';

const meal = buildMeal();

test.each([
  [-11, []],
  [-9.5, []],
  [-3, [{ type: 'startsInPast', laterServeTime: getTimeAt(7) }]],
])('a 10-minute plan at minute %d', (offsetMin, expectedWarnings) => {
  expect(getPlanWarnings(meal, getTimeAt(offsetMin))).toEqual(expectedWarnings);
});

test.each([
  [21, 59, []],
  [22, 0, ['nightStart']],
  [5, 59, ['nightStart']],
  [6, 0, []],
])('a start at hour %d, minute %d', (hour, minute, expectedTypes) => {
  const serveAt = new Date(2027, 0, 15, hour, minute + 10).getTime();
  const warnings = getPlanWarnings(setServeAt(meal, serveAt), 0);
  expect(warnings.map(warning => warning.type)).toEqual(expectedTypes);
});

test.each([
  [-120, []],
  [-121, [{ type: 'longWait', waitMin: 121 }]],
  [180, []],
])('a serve offset of %d minutes', (offsetMin, expectedWarnings) => {
  const result = setDishServeOffset(meal, meal.dishes[0]!.recipeId, offsetMin);
  expect(getPlanWarnings(result, 0)).toMatchObject(expectedWarnings);
});
