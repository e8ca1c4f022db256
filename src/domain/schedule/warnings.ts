import { MINUTE_MS, type Timestamp } from '../time';
import { isMealInPlanning } from './mealState';
import {
  getDishServeTime,
  getDishSteps,
  getServeTime,
  getStartTime,
} from './plan';
import { getTimeline } from './timeline';
import type { Dish, Meal, TimelineEntry } from './types';

export type PlanWarning =
  /** `serveAtEarliestTime` moves the meal to `laterServeTime`. */
  | { type: 'startsInPast'; laterServeTime: Timestamp }
  /** The first step that starts at night, in the device's time zone. */
  | ({ type: 'nightStart' } & TimelineEntry)
  | { type: 'longWait'; dish: Dish; waitMin: number };

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;
const MAX_WAIT_MIN = 120;

function getPastStartWarnings(meal: Meal, now: Timestamp): PlanWarning[] {
  // A step that starts in the current minute is on time.
  const overdueMin = Math.floor((now - getStartTime(meal)) / MINUTE_MS);
  const laterServeTime = getServeTime(meal) + overdueMin * MINUTE_MS;
  return overdueMin > 0 ? [{ type: 'startsInPast', laterServeTime }] : [];
}

function getNightStartWarnings(meal: Meal): PlanWarning[] {
  const entry = getTimeline(meal).find(({ step }) => {
    const hour = new Date(step.plannedStart).getHours();
    return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  });
  return entry ? [{ type: 'nightStart', ...entry }] : [];
}

function getLongWaitWarnings(meal: Meal, dish: Dish): PlanWarning[] {
  // A closing step of zero length, such as "Enjoy!", does not make the dish finish later.
  const ends = getDishSteps(meal, dish)
    .filter((step, index) => index === 0 || step.durationMin)
    .map(step => step.plannedEnd);
  const servedAt = Math.max(getServeTime(meal), getDishServeTime(meal, dish));
  const waitMin = Math.round((servedAt - Math.max(...ends)) / MINUTE_MS);
  return ends.length > 0 && waitMin > MAX_WAIT_MIN
    ? [{ type: 'longWait', dish, waitMin }]
    : [];
}

/** Empty unless the meal is in planning and has steps. */
export function getPlanWarnings(meal: Meal, now: Timestamp): PlanWarning[] {
  if (!isMealInPlanning(meal) || meal.steps.length === 0) {
    return [];
  }
  return [
    ...getPastStartWarnings(meal, now),
    ...getNightStartWarnings(meal),
    ...meal.dishes.flatMap(dish => getLongWaitWarnings(meal, dish)),
  ];
}
