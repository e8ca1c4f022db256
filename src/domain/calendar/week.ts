import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { getServeTime, isMealClosed, type Meal } from '../schedule';
import type { Timestamp } from '../time';

export interface CalendarDay {
  /** Local midnight. */
  day: Timestamp;
  meals: Meal[];
}

const DAY_COUNT = 7;

/** A meal that is still cooking after midnight stays on `today`. */
function getMealDay(meal: Meal, today: Timestamp): Timestamp {
  const day = startOfDay(getServeTime(meal)).getTime();
  return meal.state === 'cooking' ? Math.max(day, today) : day;
}

const compareServeTimes = (left: Meal, right: Meal) =>
  getServeTime(left) - getServeTime(right);

/** `today` and the next six calendar days, each with the meals still to be cooked. */
export function getWeek(
  meals: readonly Meal[],
  today: Timestamp,
): CalendarDay[] {
  const openMeals = meals.filter(meal => !isMealClosed(meal));
  return Array.from({ length: DAY_COUNT }, (_, offset) => {
    const day = addDays(today, offset).getTime();
    return {
      day,
      meals: openMeals.filter(meal => getMealDay(meal, today) === day),
    };
  });
}

/** Finished, cancelled and missed meals are `pastMeals`, newest first. */
export function groupMealsByDay(
  meals: readonly Meal[],
  day: Timestamp,
  today: Timestamp,
) {
  const sortedMeals = [...meals].sort(compareServeTimes);
  const isPast = (meal: Meal) =>
    isMealClosed(meal) || getMealDay(meal, today) < today;
  const openMeals = sortedMeals.filter(meal => !isPast(meal));
  return {
    dayMeals: openMeals.filter(meal => getMealDay(meal, today) === day),
    laterMeals: openMeals.filter(meal => getMealDay(meal, today) > day),
    pastMeals: sortedMeals.filter(isPast).reverse(),
  };
}
