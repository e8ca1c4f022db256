import { isMealClosed, isStepFinished } from './plan';
import type { Meal, MealState } from './types';

export function isMealInPlanning(meal: Meal): boolean {
  return meal.state === 'draft' || meal.state === 'scheduled';
}

/** The `state` that follows from the dishes and steps of `meal`. */
export function deriveMealState(meal: Meal): MealState {
  if (isMealClosed(meal)) {
    return meal.state;
  }
  if (meal.dishes.length === 0) {
    return 'draft';
  }
  if (meal.state === 'cooking') {
    return meal.steps.every(isStepFinished) ? 'finished' : 'cooking';
  }
  return meal.dishes.some(dish => dish.unconfirmedStepNumbers.length > 0)
    ? 'draft'
    : 'scheduled';
}
