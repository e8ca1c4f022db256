import { atom, type Getter } from 'jotai/vanilla';

import { syncItemsWithMeal } from '../../domain/grocery';
import type { Meal } from '../../domain/schedule/types';
import { groceryItemsAtom } from '../atoms/grocery';
import { mealsByIdAtom } from '../atoms/meals';
import { TABLE_ATOMS } from '../atoms/tables';
import { commitChangesAtom } from '../persistence/commit';
import { deleteRow, putRow, type RowChange } from '../persistence/tables';
import {
  deleteUndoEntries,
  getUndoEntries,
  isUndoSafeEdit,
} from '../undoEntries';
import { getGroceryRowChanges } from './grocery';

const clearUndoHistory = (get: Getter, mealId: string) =>
  deleteUndoEntries(getUndoEntries(get(TABLE_ATOMS.undoEntry), mealId));

function getMealItemChanges(get: Getter, meal: Pick<Meal, 'id' | 'dishes'>) {
  const { changedItems, deletedIds } = syncItemsWithMeal(
    get(groceryItemsAtom),
    meal,
  );
  return getGroceryRowChanges({ put: changedItems, deleteIds: deletedIds });
}

/** The rows that change when `meal` is saved after an edit other than a cooking action. */
export function getMealEditChanges(get: Getter, meal: Meal): RowChange[] {
  const previous = get(mealsByIdAtom).get(meal.id);
  const keepsHistory = !previous || isUndoSafeEdit(previous, meal);
  return [
    putRow('meal', meal.id, meal),
    ...getMealItemChanges(get, meal),
    ...(keepsHistory ? [] : clearUndoHistory(get, meal.id)),
  ];
}

export const saveMealAtom = atom(null, (get, set, meal: Meal) =>
  set(commitChangesAtom, getMealEditChanges(get, meal)),
);

/** Also deletes the meal's grocery items. */
export const deleteMealAtom = atom(null, (get, set, mealId: string) =>
  set(commitChangesAtom, [
    deleteRow('meal', mealId),
    ...getMealItemChanges(get, { id: mealId, dishes: [] }),
    ...clearUndoHistory(get, mealId),
  ]),
);
