import { useStore } from 'jotai';

import {
  copyMeal,
  formatTimelineText,
  getServeTime,
  type Meal,
} from '../domain/schedule';
import type { Timestamp } from '../domain/time';
import {
  createId,
  isLibraryLoadedAtom,
  recipesByIdAtom,
  saveMealAtom,
  waitForAtom,
} from '../store';
import { useDateFormats } from './useDateFormats';
import { useSystemActions } from './useSystemActions';

/** What the planner and Cooking both offer for a meal. */
export function useMealActions(meal: Meal) {
  const store = useStore();
  const { shareText } = useSystemActions();
  const { formatTimeWithDay } = useDateFormats();
  return {
    shareTimeline: () =>
      shareText(
        formatTimelineText(meal, time =>
          formatTimeWithDay(time, getServeTime(meal)),
        ),
      ),
    /** Returns the id of the copy. */
    async copyMealTo(serveAt: Timestamp): Promise<string> {
      await waitForAtom(store, isLibraryLoadedAtom);
      const recipes = meal.dishes.flatMap(
        dish => store.get(recipesByIdAtom).get(dish.recipeId) ?? [],
      );
      const copy = copyMeal(meal, { id: createId(), serveAt }, recipes);
      store.set(saveMealAtom, copy);
      return copy.id;
    },
  };
}
