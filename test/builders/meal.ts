import { applyCookingAction } from '../../src/domain/cooking';
import type { Recipe } from '../../src/domain/recipe/types';
import { addDish, createMeal, type Meal } from '../../src/domain/schedule';
import { MINUTE_MS, type Timestamp } from '../../src/domain/time';
import { buildRecipe, createTestId } from './recipe';

/** 18:00 in the local time zone. */
export const SERVE_AT: Timestamp = new Date(2027, 0, 15, 18).getTime();

/** The instant `offsetMin` after `SERVE_AT`; negative is before it. */
export function getTimeAt(offsetMin: number): Timestamp {
  return SERVE_AT + offsetMin * MINUTE_MS;
}

type MealOptions = Partial<Parameters<typeof createMeal>[0]>;

/** A meal of `recipes` that is served at `SERVE_AT`, in holiday mode if it needs to be. */
export function buildMeal(
  recipes: Recipe[] = [buildRecipe()],
  options: MealOptions = {},
): Meal {
  const emptyMeal = createMeal({
    id: createTestId(),
    serveAt: SERVE_AT,
    mode: recipes.length > 4 ? 'holiday' : 'dinner',
    ...options,
  });
  return recipes.reduce((meal, recipe) => {
    const result = addDish(meal, recipe);
    if (typeof result === 'string') {
      throw new Error(`addDish returned ${result} for recipe ${recipe.id}.`);
    }
    return result;
  }, emptyMeal);
}

/** `buildMeal` after `startCooking`, with every step pending. */
export function buildCookingMeal(
  recipes?: Recipe[],
  options?: MealOptions,
): Meal {
  const meal = buildMeal(recipes, options);
  return applyCookingAction(meal, { type: 'startCooking' }, meal.serveAt);
}
