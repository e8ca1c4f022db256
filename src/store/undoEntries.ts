import type { Meal } from '../domain/schedule/types';
import { deleteRow, type RowChange } from './persistence/tables';
import type { MealSnapshot, UndoEntry } from './types';

export const getUndoEntryId = ({ mealId, sequenceNumber }: UndoEntry) =>
  `${mealId}:${sequenceNumber}`;

export const getUndoEntryMealId = (entryId: string) =>
  entryId.slice(0, entryId.lastIndexOf(':'));

/** Oldest first. */
export function getUndoEntries(
  entries: ReadonlyMap<string, UndoEntry>,
  mealId: string,
): UndoEntry[] {
  return [...entries.values()]
    .filter(entry => entry.mealId === mealId)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export const deleteUndoEntries = (entries: UndoEntry[]): RowChange[] =>
  entries.map(entry => deleteRow('undoEntry', getUndoEntryId(entry)));

const isEqual = (left: unknown, right: unknown) =>
  left === right || JSON.stringify(left) === JSON.stringify(right);

/** Returns the values in `previous` that `next` changes; empty when the meals are equal. */
export function createSnapshot(previous: Meal, next: Meal): MealSnapshot {
  const { steps, ...fields } = previous;
  const snapshot: MealSnapshot = Object.fromEntries(
    Object.entries(fields).filter(
      ([key, value]) => !isEqual(value, next[key as keyof Meal]),
    ),
  );
  const changedSteps = steps.filter(
    (step, index) => !isEqual(step, next.steps[index]),
  );
  return changedSteps.length > 0 || steps.length !== next.steps.length
    ? { ...snapshot, steps: changedSteps }
    : snapshot;
}

/** The whole previous meal. Assumes that no step was added or removed, which holds for cooking actions. */
export function expandSnapshot(meal: Meal, snapshot: MealSnapshot): Meal {
  const previousSteps = new Map(snapshot.steps?.map(step => [step.id, step]));
  const steps = meal.steps.map(step => previousSteps.get(step.id) ?? step);
  return { ...meal, ...snapshot, steps };
}

/** No cooking action writes these fields, so no snapshot holds them. */
const UNDO_SAFE_FIELDS: readonly string[] = ['title', 'mode', 'dishes'];

/** False when undoing an earlier cooking action could revert or contradict the edit. */
export function isUndoSafeEdit(previous: Meal, next: Meal): boolean {
  return Object.keys(createSnapshot(previous, next)).every(field =>
    UNDO_SAFE_FIELDS.includes(field),
  );
}
