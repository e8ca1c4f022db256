import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { runtimeAtom } from '../atoms/runtime';
import { isHydratedAtom, storedCorruptRowsAtom } from '../atoms/status';
import { TABLE_ATOMS } from '../atoms/tables';
import { refreshClockAtom } from '../atoms/time';
import {
  deleteRow,
  getRowKey,
  type RowChange,
  type RowTypes,
  TABLE_NAMES,
  type TableName,
} from './tables';

function updateTable<Table extends TableName>(
  get: Getter,
  set: Setter,
  table: Table,
  changes: readonly RowChange[],
) {
  const tableChanges = changes.filter(
    (change): change is RowChange<Table> => change.table === table,
  );
  if (tableChanges.length === 0) {
    return;
  }
  const rows = new Map<string, RowTypes[Table]>(get(TABLE_ATOMS[table]));
  for (const { id, row } of tableChanges) {
    if (row === null) {
      rows.delete(id);
    } else {
      rows.set(id, row);
    }
  }
  set(TABLE_ATOMS[table], rows);
}

/** Changes memory only. */
export const applyChangesAtom = atom(
  null,
  (get, set, changes: readonly RowChange[]) => {
    TABLE_NAMES.forEach(table => updateTable(get, set, table, changes));
  },
);

/** Stops treating the rows that `changes` overwrite as corrupt; returns the deletions of their dismissals. */
function releaseCorruptRows(
  get: Getter,
  set: Setter,
  changes: readonly RowChange[],
): RowChange[] {
  const corruptRows = get(storedCorruptRowsAtom);
  const replacedRows = corruptRows.filter(({ key }) =>
    changes.some(({ table, id }) => getRowKey(table, id) === key),
  );
  if (replacedRows.length > 0) {
    set(
      storedCorruptRowsAtom,
      corruptRows.filter(row => !replacedRows.includes(row)),
    );
  }
  return replacedRows.map(({ key }) => deleteRow('dismissedNotice', key));
}

/** The only path that changes stored data: memory at once, then one atomic write. */
export const commitChangesAtom = atom(
  null,
  (get, set, changes: readonly RowChange[]) => {
    if (!get(isHydratedAtom)) {
      throw new Error('Cannot commit changes before stored data is loaded');
    }
    const allChanges = [...changes, ...releaseCorruptRows(get, set, changes)];
    set(applyChangesAtom, allChanges);
    const { writeQueue } = get(runtimeAtom);
    for (const { table, id, row } of allChanges) {
      writeQueue.enqueueRow(getRowKey(table, id), row);
    }
    if (changes.some(({ table }) => table === 'meal')) {
      set(refreshClockAtom);
    }
  },
);
