import { MINUTE_MS, type Timestamp } from '../time';
import { findConflicts } from './conflicts';
import { setServeAt } from './meal';
import { getDishSteps, getServeTime, getStartTime, moveStep } from './plan';
import type { Meal } from './types';

/** Moves whole dishes earlier, one at a time, until each fits beside the previous ones. */
export function resolveConflicts(meal: Meal, now: Timestamp): Meal {
  let placed: Meal = { ...meal, steps: [] };
  for (const dish of meal.dishes) {
    const steps = getDishSteps(meal, dish);
    const shift = (shiftMs: number) => ({
      ...placed,
      steps: [
        ...placed.steps,
        ...steps.map(step => moveStep(step, step.plannedStart - shiftMs)),
      ],
    });
    const limitMs = steps.every(step => step.state === 'pending')
      ? Math.min(...steps.map(step => step.plannedStart)) - now
      : 0;
    let shiftMs = 0;
    for (;;) {
      const conflict = findConflicts(shift(shiftMs)).find(({ entries }) =>
        entries.some(entry => entry.dish === dish),
      );
      if (!conflict || shiftMs > limitMs) {
        break;
      }
      shiftMs += conflict.end - conflict.start;
    }
    placed = shift(shiftMs > limitMs ? 0 : shiftMs);
  }
  return placed.steps.some((step, index) => step !== meal.steps[index])
    ? placed
    : meal;
}

export function resolveConflictsWithDelay(meal: Meal, now: Timestamp): Meal {
  if (meal.steps.some(step => step.state !== 'pending')) {
    return meal;
  }
  const resolvedMeal = resolveConflicts(meal, -Infinity);
  const delayMin = Math.ceil((now - getStartTime(resolvedMeal)) / MINUTE_MS);
  return resolvedMeal !== meal && delayMin > 0
    ? setServeAt(resolvedMeal, getServeTime(meal) + delayMin * MINUTE_MS)
    : resolvedMeal;
}
