import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

import { hasAlarms } from '../../domain/cooking/status';
import type { CookingAction } from '../../domain/cooking/types';
import type { Meal } from '../../domain/schedule/types';
import type { UndoEntry } from '../types';
import { TABLE_ATOMS } from './tables';

export const mealsAtom = atom(get => get(TABLE_ATOMS.meal));

/** The meals that can have alarms and status transitions. */
export const activeMealsAtom = selectAtom(
  mealsAtom,
  (meals): readonly Meal[] => [...meals.values()].filter(hasAlarms),
  (left, right) =>
    left.length === right.length &&
    left.every((meal, index) => meal === right[index]),
);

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
