import { MINUTE_MS, type Timestamp } from '../time';
import { type Conflict, findConflicts } from './conflicts';
import { setServeAt } from './meal';
import { getDishSteps, getServeTime, getStartTime, moveStep } from './plan';
import { createDishModel } from './resolve/dishModel';
import { findShifts } from './resolve/search';
import type { Meal } from './types';

/** The length of each conflict times its number of steps, summed. */
function getSeverity(conflicts: Conflict[]): number {
  return conflicts.reduce(
    (total, { start, end, entries }) => total + (end - start) * entries.length,
    0,
  );
}

function moveStepsEarlier(meal: Meal, now: Timestamp): Meal {
  const severity = getSeverity(findConflicts(meal));
  if (severity === 0) {
    return meal;
  }
  const dishSteps = meal.dishes.map(dish => getDishSteps(meal, dish));
  const shifts = findShifts({
    dishes: dishSteps.map(steps =>
      createDishModel(steps, getServeTime(meal), now),
    ),
    capacities: { hands: meal.cookCount, ovens: meal.ovenCount },
  });
  const steps = shifts.flatMap((dishShifts, dishIndex) =>
    dishSteps[dishIndex]!.map((step, index) =>
      moveStep(step, step.plannedStart - dishShifts[index]! * MINUTE_MS),
    ),
  );
  const resolvedMeal = { ...meal, steps };
  return getSeverity(findConflicts(resolvedMeal)) < severity
    ? resolvedMeal
    : meal;
}

function hasStartedStep(meal: Meal): boolean {
  return meal.steps.some(step => step.state !== 'pending');
}

/**
 * Moves pending steps earlier, never before `now`, to remove conflicts with the
 * least waiting. Returns `meal` itself when no move reduces its conflicts.
 */
export function resolveConflicts(meal: Meal, now: Timestamp): Meal {
  if (!hasStartedStep(meal)) {
    // This plan does not depend on `now`, so it stays the same while its preview is open.
    const resolvedMeal = moveStepsEarlier(meal, -Infinity);
    if (getStartTime(resolvedMeal) >= now) {
      return resolvedMeal;
    }
  }
  return moveStepsEarlier(meal, now);
}

/** Resolves every conflict of a meal with no started step, serving later if it would start before `now`. */
export function resolveConflictsWithDelay(meal: Meal, now: Timestamp): Meal {
  if (hasStartedStep(meal)) {
    return meal;
  }
  const resolvedMeal = moveStepsEarlier(meal, -Infinity);
  const delayMin = Math.ceil((now - getStartTime(resolvedMeal)) / MINUTE_MS);
  return resolvedMeal !== meal && delayMin > 0
    ? setServeAt(resolvedMeal, getServeTime(meal) + delayMin * MINUTE_MS)
    : resolvedMeal;
}
