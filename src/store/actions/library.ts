import { atom } from 'jotai/vanilla';

import type { LibraryRows } from '../../domain/transfer';
import { openStepRequestAtom } from '../atoms/alarms';
import { recipeDeletionsAtom } from '../atoms/recipes';
import { runtimeAtom } from '../atoms/runtime';
import { launchKeysAtom } from '../atoms/status';
import { markPurgeCandidatesAtom } from '../effects/images';
import { commitChangesAtom } from '../persistence/commit';
import {
  deleteRow,
  getRowIds,
  putRows,
  TABLE_NAMES,
} from '../persistence/tables';

/**
 * Adds the rows in one atomic write, replacing any with the same id.
 * Resolves to true when the write has succeeded. After false, the rows stay in memory and are retried.
 */
export const addLibraryDataAtom = atom(
  null,
  (
    get,
    set,
    { recipes = [], meals = [], groceryItems = [] }: Partial<LibraryRows>,
  ) => {
    set(commitChangesAtom, [
      ...putRows('recipe', recipes),
      ...putRows('meal', meals),
      ...putRows('groceryItem', groceryItems),
    ]);
    return get(runtimeAtom).writeQueue.flushRows();
  },
);

/** Deletes every row, loaded or not, in one atomic write. Alarms and images follow. */
export const deleteAllDataAtom = atom(null, async (get, set) => {
  const { tasks, writeQueue } = get(runtimeAtom);
  const keys = [
    ...new Set([...get(launchKeysAtom), ...writeQueue.modifiedKeys]),
  ];
  set(
    commitChangesAtom,
    TABLE_NAMES.flatMap(table =>
      getRowIds(keys, table).map(id => deleteRow(table, id)),
    ),
  );
  set(recipeDeletionsAtom, []);
  set(openStepRequestAtom, null);
  await tasks.trackTask(set(markPurgeCandidatesAtom));
  await writeQueue.flushRows();
});
