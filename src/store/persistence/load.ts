import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { editorDraftAtom } from '../atoms/drafts';
import { activeMealsAtom, mealsByIdAtom } from '../atoms/meals';
import { runtimeAtom, servicesAtom } from '../atoms/runtime';
import {
  corruptRowsAtom,
  isHydratedAtom,
  isLibraryLoadedAtom,
  launchKeysAtom,
  loadStatusAtom,
  storedCorruptRowsAtom,
} from '../atoms/status';
import { TABLE_ATOMS } from '../atoms/tables';
import { refreshClockAtom } from '../atoms/time';
import {
  deleteUndoEntries,
  getUndoEntries,
  getUndoEntryMealId,
} from '../undoEntries';
import { applyChangesAtom, commitChangesAtom } from './commit';
import { type LaunchData, readLaunchData } from './readLaunchData';
import { readRows, type StoredRow, validateRows } from './readRows';
import { getRowIds, getRowKey, SCHEMA_VERSION, VERSION_KEY } from './tables';

/** Small enough that validating a batch delays a tap by about one frame. */
const LIBRARY_BATCH_SIZE = 25;

/** The ids that are left to load after hydration. */
const deferredIdsAtom = atom({ recipe: [] as string[], meal: [] as string[] });

/** Adds `storedRows` to memory, except those that were changed or deleted since launch. */
const addStoredRowsAtom = atom(null, (get, set, storedRows: StoredRow[]) => {
  const { writeQueue } = get(runtimeAtom);
  const { changes, corruptRows } = validateRows(
    storedRows.filter(
      ({ table, id }) => !writeQueue.modifiedKeys.has(getRowKey(table, id)),
    ),
  );
  set(applyChangesAtom, changes);
  changes
    .filter(({ row }) => row === null)
    .forEach(({ table, id }) =>
      writeQueue.enqueueRow(getRowKey(table, id), null),
    );
  if (corruptRows.length > 0) {
    set(storedCorruptRowsAtom, rows => [...rows, ...corruptRows]);
  }
});

/** A snapshot is relative to the entry after it, so one corrupt entry invalidates its meal's history. */
const discardBrokenHistoriesAtom = atom(null, (get, set) => {
  const corruptKeys = get(corruptRowsAtom).map(({ key }) => key);
  const entries = getRowIds(corruptKeys, 'undoEntry').flatMap(id =>
    getUndoEntries(get(TABLE_ATOMS.undoEntry), getUndoEntryMealId(id)),
  );
  set(commitChangesAtom, deleteUndoEntries(entries));
});

/** Puts first the recipes that an action can need before the library has loaded, such as copying a meal. */
function sortByLoadPriority(get: Getter, recipeIds: string[]): string[] {
  const meals = [...get(activeMealsAtom), ...get(mealsByIdAtom).values()];
  const draft = get(editorDraftAtom);
  const storedIds = new Set(recipeIds);
  const priorityIds = [
    ...(draft ? [draft.recipe.id] : []),
    ...meals.flatMap(meal => meal.dishes.map(dish => dish.recipeId)),
  ].filter(id => storedIds.has(id));
  return [...new Set([...priorityIds, ...recipeIds])];
}

const hydrateAtom = atom(null, (get, set, launchData: LaunchData) => {
  set(launchKeysAtom, launchData.keys);
  set(addStoredRowsAtom, launchData.rows);
  set(deferredIdsAtom, {
    recipe: sortByLoadPriority(get, getRowIds(launchData.keys, 'recipe')),
    meal: launchData.archivedMealIds,
  });
  set(refreshClockAtom);
  set(isHydratedAtom, true);
  set(discardBrokenHistoriesAtom);
});

async function loadDeferredRows(
  get: Getter,
  set: Setter,
  table: 'recipe' | 'meal',
) {
  const { services, tasks } = get(runtimeAtom);
  while (get(deferredIdsAtom)[table].length > 0 && !tasks.isStopped()) {
    const ids = get(deferredIdsAtom)[table];
    const batchIds = ids.slice(0, LIBRARY_BATCH_SIZE);
    set(addStoredRowsAtom, await readRows(services.storage, table, batchIds));
    set(deferredIdsAtom, deferredIds => ({
      ...deferredIds,
      [table]: ids.slice(batchIds.length),
    }));
  }
}

async function loadStoredData(get: Getter, set: Setter) {
  try {
    if (!get(isHydratedAtom)) {
      const texts = await get(servicesAtom).storage.getMany([VERSION_KEY]);
      if (Number(texts[VERSION_KEY]) > SCHEMA_VERSION) {
        set(loadStatusAtom, 'newerVersion');
        return;
      }
      set(hydrateAtom, await readLaunchData(get(servicesAtom)));
    }
    set(loadStatusAtom, 'ready');
    await loadDeferredRows(get, set, 'recipe');
    await loadDeferredRows(get, set, 'meal');
    set(isLibraryLoadedAtom, !get(runtimeAtom).tasks.isStopped());
  } catch {
    set(loadStatusAtom, 'failed');
  }
}

/** Resumes after a failed read. It never reads a loaded row again, so unsaved changes are kept. */
export const startLoadAtom = atom(null, (get, set) => {
  set(loadStatusAtom, 'loading');
  void get(runtimeAtom).tasks.trackTask(loadStoredData(get, set));
});
