import { atom, type Getter, type Setter } from 'jotai/vanilla';
import * as v from 'valibot';

import { HOUR_MS, type Timestamp } from '../../domain/time';
import { activeMealsAtom } from '../atoms/meals';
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
import { readRows, type StoredRow, validateRows } from './readRows';
import {
  getRowIds,
  getRowKey,
  SCHEMA_VERSION,
  type TableName,
  VERSION_KEY,
} from './tables';

/** Small enough that validating a batch delays a tap by about one frame. */
const LIBRARY_BATCH_SIZE = 25;
const ARCHIVE_AGE_MS = 48 * HOUR_MS;

const LAUNCH_TABLES = [
  'settings',
  'groceryItem',
  'editorDraft',
  'pasteText',
  'dismissedNotice',
] as const;

/** The ids that are left to load after hydration. */
const deferredIdsAtom = atom({ recipe: [] as string[], meal: [] as string[] });

const closedMealSchema = v.object({
  state: v.picklist(['finished', 'cancelled']),
  serveAt: v.number(),
});

const isArchivedMeal = (value: unknown, now: Timestamp) =>
  v.is(closedMealSchema, value) && value.serveAt < now - ARCHIVE_AGE_MS;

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

/** Reads what Tonight and the alarms need. Changes nothing. */
async function readLaunchRows(get: Getter) {
  const { storage, clock } = get(servicesAtom);
  const keys = await storage.getAllKeys();
  const readTable = (table: TableName) =>
    readRows(storage, table, getRowIds(keys, table));
  const [mealRows, ...otherRows] = await Promise.all([
    readTable('meal'),
    ...LAUNCH_TABLES.map(readTable),
  ]);

  const now = clock.getNow();
  const currentMealRows = mealRows.filter(
    ({ value }) => !isArchivedMeal(value, now),
  );
  const currentMealIds = new Set(currentMealRows.map(({ id }) => id));
  const undoIds = getRowIds(keys, 'undoEntry');
  const isCurrent = (id: string) => currentMealIds.has(getUndoEntryMealId(id));
  const undoRows = await readRows(
    storage,
    'undoEntry',
    undoIds.filter(isCurrent),
  );
  const expiredUndoRows = undoIds
    .filter(id => !isCurrent(id))
    .map(
      (id): StoredRow => ({ table: 'undoEntry', id, text: '', value: null }),
    );

  return {
    keys,
    rows: [currentMealRows, undoRows, expiredUndoRows, ...otherRows].flat(),
    archivedMealIds: getRowIds(keys, 'meal').filter(
      id => !currentMealIds.has(id),
    ),
  };
}

/** A snapshot is relative to the entry after it, so one corrupt entry invalidates its meal's history. */
const discardBrokenHistoriesAtom = atom(null, (get, set) => {
  const corruptKeys = get(corruptRowsAtom).map(({ key }) => key);
  const entries = getRowIds(corruptKeys, 'undoEntry').flatMap(id =>
    getUndoEntries(get(TABLE_ATOMS.undoEntry), getUndoEntryMealId(id)),
  );
  set(commitChangesAtom, deleteUndoEntries(entries));
});

const hydrateAtom = atom(
  null,
  (get, set, launchData: Awaited<ReturnType<typeof readLaunchRows>>) => {
    set(launchKeysAtom, launchData.keys);
    set(addStoredRowsAtom, launchData.rows);
    const plannedIds = new Set(
      get(activeMealsAtom).flatMap(meal =>
        meal.dishes.map(dish => dish.recipeId),
      ),
    );
    const recipeIds = getRowIds(launchData.keys, 'recipe');
    set(deferredIdsAtom, {
      recipe: [
        ...recipeIds.filter(id => plannedIds.has(id)),
        ...recipeIds.filter(id => !plannedIds.has(id)),
      ],
      meal: launchData.archivedMealIds,
    });
    set(refreshClockAtom);
    set(isHydratedAtom, true);
    set(discardBrokenHistoriesAtom);
  },
);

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
      set(hydrateAtom, await readLaunchRows(get));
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
