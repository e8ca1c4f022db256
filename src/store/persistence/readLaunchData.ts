import * as v from 'valibot';

import { HOUR_MS, type Timestamp } from '../../domain/time';
import type { Services } from '../../services';
import { getUndoEntryMealId } from '../undoEntries';
import { readRows, type StoredRow } from './readRows';
import { getRowIds, type TableName } from './tables';

export interface LaunchData {
  keys: string[];
  /** Includes a tombstone for each undo entry of an archived or deleted meal. */
  rows: StoredRow[];
  /** Closed meals whose serve time is more than `ARCHIVE_AGE_MS` ago. They are not in `rows`. */
  archivedMealIds: string[];
}

const ARCHIVE_AGE_MS = 48 * HOUR_MS;

const LAUNCH_TABLES = [
  'settings',
  'groceryItem',
  'editorDraft',
  'pasteText',
  'dismissedNotice',
] as const;

const closedMealSchema = v.object({
  state: v.picklist(['finished', 'cancelled']),
  serveAt: v.number(),
});

const isArchivedMeal = (value: unknown, now: Timestamp) =>
  v.is(closedMealSchema, value) && value.serveAt < now - ARCHIVE_AGE_MS;

/** Reads what Tonight and the alarms need. Changes nothing. */
export async function readLaunchData({
  storage,
  clock,
}: Services): Promise<LaunchData> {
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
