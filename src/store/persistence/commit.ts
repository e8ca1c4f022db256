import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { runtimeAtom } from '../atoms/runtime';
import { isHydratedAtom, storedCorruptRowsAtom } from '../atoms/status';
import { TABLE_ATOMS } from '../atoms/tables';
import { refreshClockAtom } from '../atoms/time';
import type { CorruptRow } from '../types';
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

/** The only path that changes stored data: memory at once, then one atomic write. */
export const commitChangesAtom = atom(
  null,
  (get, set, changes: readonly RowChange[]): void => {
    if (!get(isHydratedAtom)) {
      throw new Error('Cannot commit changes before stored data is loaded');
    }
    set(applyChangesAtom, changes);
    const { writeQueue } = get(runtimeAtom);
    for (const { table, id, row } of changes) {
      writeQueue.enqueueRow(getRowKey(table, id), row);
    }
    const corruptRows = get(storedCorruptRowsAtom);
    const isReplaced = ({ key }: CorruptRow) =>
      writeQueue.modifiedKeys.has(key);
    if (corruptRows.some(isReplaced)) {
      set(
        storedCorruptRowsAtom,
        corruptRows.filter(row => !isReplaced(row)),
      );
      set(
        commitChangesAtom,
        corruptRows
          .filter(isReplaced)
          .map(({ key }) => deleteRow('dismissedNotice', key)),
      );
    }
    if (changes.some(({ table }) => table === 'meal')) {
      set(refreshClockAtom);
    }
  },
);
