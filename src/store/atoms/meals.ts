import { atom } from 'jotai/vanilla';

import type { CookingAction } from '../../domain/cooking/types';
import type { Meal } from '../../domain/schedule/types';
import type { UndoEntry } from '../types';
import { activeMealIndexAtom, TABLE_ATOMS } from './tables';

export const mealsByIdAtom = atom(get => get(TABLE_ATOMS.meal));

/** The scheduled and cooking meals. */
export const activeMealsAtom = atom((get): readonly Meal[] => [
  ...get(activeMealIndexAtom).values(),
]);

/** By meal id, the action that `undoCookingActionAtom` would revert. */
export const undoableActionsAtom = atom(
  (get): ReadonlyMap<string, CookingAction> => {
    const latestEntries = new Map<string, UndoEntry>();
    get(TABLE_ATOMS.undoEntry).forEach(entry => {
      const latest = latestEntries.get(entry.mealId);
      if (!latest || entry.sequenceNumber > latest.sequenceNumber) {
        latestEntries.set(entry.mealId, entry);
      }
    });
    return new Map(
      [...latestEntries].map(([mealId, { action }]) => [mealId, action]),
    );
  },
);
