import { buildCookingMeal, buildMeal } from '../../../test/builders/meal';
import { cancelMeal } from '../schedule';
import {
  combineDayAndTime,
  getDefaultServeAt,
  getWeek,
  groupMealsByDay,
} from '.';

const getTime = (day: number, hours = 0, minutes = 0) =>
  new Date(2027, 0, day, hours, minutes).getTime();
const buildMealOn = (day: number) =>
  buildMeal(undefined, { serveAt: getTime(day, 18) });
const today = getTime(15);

test.each([
  ['in the afternoon', getTime(15, 14), getTime(15, 18, 30)],
  ['in the evening', getTime(15, 18, 20), getTime(15, 19, 30)],
])('the default serve time %s leaves time to cook', (_name, now, expected) => {
  expect(getDefaultServeAt(today, now)).toBe(expected);
});

test('combineDayAndTime keeps the wall-clock time on the new day', () => {
  expect(combineDayAndTime(getTime(20, 9), getTime(15, 18, 30))).toBe(
    getTime(20, 18, 30),
  );
});

test('the week is today and the next six calendar days', () => {
  expect(getWeek([], today).map(({ day }) => new Date(day).getDate())).toEqual([
    15, 16, 17, 18, 19, 20, 21,
  ]);
});

test('a meal three weeks away is among the later meals', () => {
  const holiday = buildMealOn(36);
  expect(groupMealsByDay([holiday], today, today).laterMeals).toEqual([
    holiday,
  ]);
});

test('a meal that is cooking past midnight stays on today', () => {
  const meal = buildCookingMeal(undefined, { serveAt: getTime(14, 23, 50) });
  expect(groupMealsByDay([meal], today, today).dayMeals).toEqual([meal]);
});

test('missed and cancelled meals are past meals, newest first', () => {
  const meals = [buildMealOn(10), cancelMeal(buildMealOn(16))];
  expect(groupMealsByDay(meals, today, today).pastMeals).toEqual([
    meals[1],
    meals[0],
  ]);
});
