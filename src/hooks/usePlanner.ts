import { useSetAtom, useStore } from 'jotai';
import { useMemo, useState } from 'react';

import { getDefaultServeAt } from '../domain/calendar';
import { MAX_DISH_COUNTS } from '../domain/limits';
import {
  createMeal,
  hasMovedSteps,
  setMealMode,
  type AddDishError,
  type Meal,
  type MealMode,
} from '../domain/schedule';
import type { Timestamp } from '../domain/time';
import {
  addLibraryDataAtom,
  deleteMealAtom,
  groceryItemsAtom,
  recipesByIdAtom,
  saveMealAtom,
} from '../store';
import { useOpenEditor } from './useOpenEditor';
import { useStoredMeal } from './useStoredMeal';
import { useStatusTime } from './useTime';
import { useShowToast } from './useToast';

export function describeAddDishError(error: AddDishError, meal: Meal): string {
  if (error === 'duplicate') {
    return 'This recipe is already in the meal.';
  }
  const { dinner, holiday } = MAX_DISH_COUNTS;
  return meal.mode === 'dinner'
    ? `A dinner holds up to ${dinner} recipes. Switch to Holiday for up to ${holiday}.`
    : `A holiday meal holds up to ${holiday} recipes.`;
}

/** Every edit is saved at once. A meal that was never edited is never stored. */
export function usePlanner(mealId: string, day?: Timestamp) {
  const store = useStore();
  const now = useStatusTime();
  const showToast = useShowToast();
  const openEditor = useOpenEditor();

  const deleteMeal = useSetAtom(deleteMealAtom);
  const storedMeal = useStoredMeal(mealId);
  const [serveAt] = useState(() => getDefaultServeAt(day ?? now, now));
  // A double tap on "Plan a dinner" changes `mealId` after the mount.
  const unsavedMeal = useMemo(
    () => createMeal({ id: mealId, serveAt }),
    [mealId, serveAt],
  );
  const meal = storedMeal ?? unsavedMeal;

  function saveMeal(editedMeal: Meal) {
    store.set(saveMealAtom, editedMeal);
    if (hasMovedSteps(meal) && !hasMovedSteps(editedMeal)) {
      showToast({ tone: 'warning', message: 'This change reset “Fix it”.' });
    }
  }

  return {
    meal,
    isStored: storedMeal !== undefined,
    saveMeal,
    changeMode(mode: MealMode) {
      const result = setMealMode(meal, mode);
      if (result === 'limitReached') {
        showToast({
          tone: 'warning',
          message: `A dinner holds up to ${MAX_DISH_COUNTS.dinner} recipes. Remove some first.`,
        });
      } else {
        saveMeal(result);
      }
    },
    reviewRecipe(recipeId: string) {
      const recipe = store.get(recipesByIdAtom).get(recipeId);
      if (recipe) {
        openEditor({ recipe, isNew: false }, { focusesUnconfirmedStep: true });
      }
    },
    deleteMeal() {
      const groceryItems = store
        .get(groceryItemsAtom)
        .filter(item => item.mealId === mealId);
      deleteMeal(mealId);
      showToast({
        message: 'Meal deleted',
        action: {
          label: 'Undo',
          onPress: () =>
            store.set(addLibraryDataAtom, { meals: [meal], groceryItems }),
        },
      });
    },
  };
}

export type Planner = ReturnType<typeof usePlanner>;
