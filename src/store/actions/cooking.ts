import { atom, type Getter } from 'jotai/vanilla';

import { applyCookingAction, restoreSnapshot } from '../../domain/cooking';
import type { CookingAction } from '../../domain/cooking/types';
import { MAX_UNDO_ENTRY_COUNT } from '../../domain/limits';
import { isMealInPlanning, refreshDish } from '../../domain/schedule';
import type { Meal } from '../../domain/schedule/types';
import type { Timestamp } from '../../domain/time';
import { mealsByIdAtom } from '../atoms/meals';
import { recipesByIdAtom } from '../atoms/recipes';
import { servicesAtom } from '../atoms/runtime';
import { TABLE_ATOMS } from '../atoms/tables';
import { commitChangesAtom } from '../persistence/commit';
import { putRow } from '../persistence/tables';
import type { UndoEntry } from '../types';
import {
  createSnapshot,
  deleteUndoEntries,
  expandSnapshot,
  getUndoEntries,
  getUndoEntryId,
} from '../undoEntries';
import { getMealEditChanges } from './meals';

interface CookingRequest {
  mealId: string;
  action: CookingAction;
}

/** An action that does not apply writes nothing and adds no undo step. */
export const dispatchCookingActionAtom = atom(
  null,
  (get, set, { mealId, action }: CookingRequest) => {
    const meal = get(mealsByIdAtom).get(mealId);
    const now = get(servicesAtom).clock.getNow();
    const nextMeal = meal && applyCookingAction(meal, action, now);
    const snapshot = nextMeal ? createSnapshot(meal, nextMeal) : {};
    if (!nextMeal || Object.keys(snapshot).length === 0) {
      return;
    }
    const changes = [putRow('meal', mealId, nextMeal)];
    if (action.type !== 'dismissAlarm') {
      const entries = getUndoEntries(get(TABLE_ATOMS.undoEntry), mealId);
      const entry: UndoEntry = {
        mealId,
        sequenceNumber: (entries.at(-1)?.sequenceNumber ?? 0) + 1,
        action,
        snapshot,
        createdAt: now,
      };
      changes.push(
        putRow('undoEntry', getUndoEntryId(entry), entry),
        ...deleteUndoEntries(
          [...entries, entry].slice(0, -MAX_UNDO_ENTRY_COUNT),
        ),
      );
    }
    set(commitChangesAtom, changes);
  },
);

/** A cooking meal ignores recipe edits, so it applies them when Undo returns it to planning. */
function refreshEditedDishes(get: Getter, meal: Meal, since: Timestamp): Meal {
  return meal.dishes
    .flatMap(dish => get(recipesByIdAtom).get(dish.recipeId) ?? [])
    .filter(recipe => recipe.updatedAt > since)
    .reduce(refreshDish, meal);
}

export const undoCookingActionAtom = atom(null, (get, set, mealId: string) => {
  const meal = get(mealsByIdAtom).get(mealId);
  const entry = getUndoEntries(get(TABLE_ATOMS.undoEntry), mealId).at(-1);
  if (!meal || !entry) {
    return;
  }
  const restoredMeal = restoreSnapshot(
    meal,
    expandSnapshot(meal, entry.snapshot),
    get(servicesAtom).clock.getNow(),
  );
  set(commitChangesAtom, [
    putRow('meal', mealId, restoredMeal),
    ...deleteUndoEntries([entry]),
  ]);
  if (!isMealInPlanning(meal) && isMealInPlanning(restoredMeal)) {
    const refreshedMeal = refreshEditedDishes(
      get,
      restoredMeal,
      entry.createdAt,
    );
    set(commitChangesAtom, getMealEditChanges(get, refreshedMeal));
  }
});
