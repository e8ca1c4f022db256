import {
  applyCookingAction,
  type CookingAction,
} from '../../src/domain/cooking';
import {
  getLanes,
  getTimeline,
  setServeAt,
  type Meal,
} from '../../src/domain/schedule';
import { MINUTE_MS, type Timestamp } from '../../src/domain/time';
import { createSampleDinner, createSampleHoliday } from './library';

const TIME_TO_DINNER_MS = 52 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

function startMeal(meal: Meal, serveAt: Timestamp, now: Timestamp): Meal {
  return applyCookingAction(
    setServeAt(meal, serveAt),
    { type: 'startCooking' },
    now,
  );
}

/** The sample dinner, cooked exactly to plan until `now`. */
export function createDinnerInProgress(now: Timestamp): Meal {
  const serveAt =
    Math.round((now + TIME_TO_DINNER_MS) / ROUNDING_MS) * ROUNDING_MS;
  const startedMeal = startMeal(createSampleDinner(now), serveAt, now);
  const actions = getTimeline(startedMeal).flatMap(
    ({ step }): [CookingAction, Timestamp][] => [
      [{ type: 'startStep', stepId: step.id }, step.plannedStart],
      [{ type: 'completeStep', stepId: step.id }, step.plannedEnd],
    ],
  );
  return actions
    .filter(([, time]) => time <= now)
    .reduce(
      (meal, [action, time]) => applyCookingAction(meal, action, time),
      startedMeal,
    );
}

/** The sample holiday meal with the last step of every dish running. */
export function createMealWithEightTimers(now: Timestamp): Meal {
  const startedMeal = startMeal(
    createSampleHoliday(now),
    now + TIME_TO_DINNER_MS,
    now,
  );
  return getLanes(startedMeal)
    .flatMap(({ segments }) =>
      segments.filter(({ step }) => step.timers.length > 0).slice(-1),
    )
    .reduce(
      (meal, { step }) =>
        applyCookingAction(meal, { type: 'startStep', stepId: step.id }, now),
      startedMeal,
    );
}
