import { setServeAt } from '../schedule/meal';
import { deriveMealState, isMealInPlanning } from '../schedule/mealState';
import {
  getServeTime,
  isMealClosed,
  shiftPendingSteps,
} from '../schedule/plan';
import {
  resolveConflicts,
  resolveConflictsWithDelay,
} from '../schedule/resolveConflicts';
import type { Meal, ScheduledStep } from '../schedule/types';
import { MINUTE_MS, type Timestamp } from '../time';
import { compactSteps, getLatenessMin } from './projection';
import { applyStepAction, type StepAction } from './stepActions';
import type { CookingAction } from './types';

function updateState(meal: Meal): Meal {
  return { ...meal, state: deriveMealState(meal) };
}

function updateStep(meal: Meal, action: StepAction, now: Timestamp): Meal {
  if (meal.state !== 'cooking') {
    return meal;
  }
  const steps = meal.steps.map(step =>
    step.id === action.stepId ? applyStepAction(step, action, now) : step,
  );
  return steps.some((step, index) => step !== meal.steps[index])
    ? updateState({ ...meal, steps })
    : meal;
}

function skipSteps(meal: Meal, steps: ScheduledStep[], now: Timestamp): Meal {
  return steps.reduce(
    (result, { id }) =>
      updateStep(result, { type: 'skipStep', stepId: id }, now),
    meal,
  );
}

function applyDelay(meal: Meal, delayMin: number): Meal {
  if (!Number.isInteger(delayMin) || delayMin <= 0) {
    return meal;
  }
  const shiftedMeal = shiftPendingSteps(meal, delayMin * MINUTE_MS);
  return { ...shiftedMeal, delayMin: meal.delayMin + delayMin };
}

function serveAtEarliestTime(meal: Meal, now: Timestamp): Meal {
  const latenessMin = getLatenessMin(meal, now);
  if (latenessMin === 0) {
    return meal;
  }
  const steps = meal.dishes.flatMap(dish => compactSteps(meal, dish));
  const serveAt = getServeTime(meal) + latenessMin * MINUTE_MS;
  return latenessMin < 0 || isMealInPlanning(meal)
    ? setServeAt({ ...meal, steps }, serveAt)
    : applyDelay({ ...meal, steps }, latenessMin);
}

/** Returns `meal` itself when `action` does not apply. */
export function applyCookingAction(
  meal: Meal,
  action: CookingAction,
  now: Timestamp,
): Meal {
  if (isMealClosed(meal)) {
    return meal;
  }
  switch (action.type) {
    case 'startCooking':
      return meal.state === 'scheduled'
        ? updateState({ ...meal, state: 'cooking' })
        : meal;
    case 'skipDish':
      return skipSteps(
        meal,
        meal.steps.filter(step => step.recipeId === action.recipeId),
        now,
      );
    case 'finishMeal':
      return skipSteps(meal, meal.steps, now);
    case 'applyDelay':
      return applyDelay(meal, action.delayMin);
    case 'serveAtEarliestTime':
      return serveAtEarliestTime(meal, now);
    case 'resolveConflicts':
      return resolveConflicts(meal, now);
    case 'resolveConflictsWithDelay':
      return resolveConflictsWithDelay(meal, now);
    default:
      return updateStep(meal, action, now);
  }
}
