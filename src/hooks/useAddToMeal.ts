import { useSetAtom } from 'jotai';

import { getDefaultServeAt } from '../domain/calendar';
import type { Recipe } from '../domain/recipe/types';
import {
  addDish,
  createMeal,
  setDishServings,
  type Meal,
} from '../domain/schedule';
import { createId, saveMealAtom } from '../store';
import { describeAddDishError } from './usePlanner';
import { useStatusTime } from './useTime';

export function useAddToMeal(recipe: Recipe, servings: number | null) {
  const now = useStatusTime();
  const saveMeal = useSetAtom(saveMealAtom);
  return {
    createNewMeal: () =>
      createMeal({ id: createId(), serveAt: getDefaultServeAt(now, now) }),
    /** Returns the message for the cook when `meal` rejects the recipe. */
    addToMeal(meal: Meal): string | null {
      const result = addDish(meal, recipe);
      if (typeof result === 'string') {
        return describeAddDishError(result, meal);
      }
      saveMeal(
        servings ? setDishServings(result, recipe.id, servings) : result,
      );
      return null;
    },
  };
}
