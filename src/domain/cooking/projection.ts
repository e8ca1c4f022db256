import { getDependencies, getLatestStarts } from '../schedule/dependencies';
import {
  getDishServeTime,
  getDishSteps,
  getExpectedEnd,
  getServeTime,
  isMealClosed,
  isStepInProgress,
  moveStep,
} from '../schedule/plan';
import { getEarliestStarts } from '../schedule/progress';
import { getDurationMs } from '../schedule/tasks';
import type { Dish, Meal, ScheduledStep } from '../schedule/types';
import { MINUTE_MS, type Timestamp } from '../time';

export interface ServeProjection {
  /** The serve time plus `behindMin`: being ahead moves it only on request. */
  projectedServeTime: Timestamp;
  /** The shortest delay after which the remaining plan can be followed. */
  behindMin: number;
  /** How much earlier `serveAtEarliestTime` would serve. */
  aheadMin: number;
}

/**
 * The steps of `dish`, with the pending ones moved later by the time that steps
 * handled out of order have freed. Gaps that resolve conflicts are kept.
 */
export function compactSteps(meal: Meal, dish: Dish): ScheduledStep[] {
  const steps = getDishSteps(meal, dish);
  const dependencies = getDependencies(steps);
  const end = getDishServeTime(meal, dish);
  const remainingDurationsMs = steps.map(step =>
    step.state === 'pending' ? getDurationMs(step) : 0,
  );
  const fullStarts = getLatestStarts(dependencies, steps.map(getDurationMs), 0);
  const remainingStarts = getLatestStarts(
    dependencies,
    remainingDurationsMs,
    0,
  );
  const startLimits = steps.map((step, index) =>
    step.state === 'pending'
      ? step.plannedStart + remainingStarts[index]! - fullStarts[index]!
      : Infinity,
  );
  const starts = getLatestStarts(
    dependencies,
    remainingDurationsMs,
    end,
    startLimits,
  );
  return steps.map((step, index) => moveStep(step, starts[index]!));
}

function getDishLatenessMs(meal: Meal, dish: Dish, now: Timestamp): number {
  const steps = compactSteps(meal, dish);
  const earliestStarts = getEarliestStarts(steps, now);
  // The last timer of a dish that is due early delays the meal only past the serve time.
  const deadline = Math.max(getServeTime(meal), getDishServeTime(meal, dish));
  return steps.reduce((latenessMs, step, index) => {
    if (step.state === 'pending') {
      return Math.max(latenessMs, earliestStarts[index]! - step.plannedStart);
    }
    return isStepInProgress(step)
      ? Math.max(latenessMs, getExpectedEnd(step, now) - deadline)
      : latenessMs;
  }, -Infinity);
}

/** Whole minutes behind the plan; negative when ahead of it. */
export function getLatenessMin(meal: Meal, now: Timestamp): number {
  if (isMealClosed(meal)) {
    return 0;
  }
  const latenessMs = Math.max(
    ...meal.dishes.map(dish => getDishLatenessMs(meal, dish, now)),
  );
  if (latenessMs === -Infinity) {
    return 0;
  }
  // A serve time that is still ahead never moves into the past, even if only dessert remains.
  const minimumMs = Math.min(0, now - getServeTime(meal));
  return Math.trunc(Math.max(latenessMs, minimumMs) / MINUTE_MS);
}

export function getProjectedServeTime(
  meal: Meal,
  now: Timestamp,
): ServeProjection {
  const latenessMin = getLatenessMin(meal, now);
  const behindMin = Math.max(0, latenessMin);
  return {
    projectedServeTime: getServeTime(meal) + behindMin * MINUTE_MS,
    behindMin,
    aheadMin: Math.max(0, -latenessMin),
  };
}
