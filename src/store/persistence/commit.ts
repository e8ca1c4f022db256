import { atom, type Getter, type Setter } from 'jotai/vanilla';

import { hasAlarms } from '../../domain/cooking/status';
import { runtimeAtom } from '../atoms/runtime';
import { isHydratedAtom, storedCorruptRowsAtom } from '../atoms/status';
import { activeMealIndexAtom, TABLE_ATOMS } from '../atoms/tables';
import { refreshClockAtom } from '../atoms/time';
import { deleteRow, getRowKey, type RowChange, type TableName } from './tables';

function getTableChanges<Table extends TableName>(
  changes: readonly RowChange[],
  table: Table,
) {
  return changes.filter(
    (change): change is RowChange<Table> => change.table === table,
  );
}

/** Returns `rows` itself when `changes` has no effect, so that no subscriber is notified. */
function updateRows<Row>(
  rows: ReadonlyMap<string, Row>,
  changes: { id: string; row: Row | null }[],
): ReadonlyMap<string, Row> {
  if (changes.every(({ id, row }) => (rows.get(id) ?? null) === row)) {
    return rows;
  }
  const nextRows = new Map(rows);
  for (const { id, row } of changes) {
    if (row === null) {
      nextRows.delete(id);
    } else {
      nextRows.set(id, row);
    }
  }
  return nextRows;
}

/** Changes memory only. */
export const applyChangesAtom = atom(
  null,
  (_get, set, changes: readonly RowChange[]) => {
    new Set(changes.map(({ table }) => table)).forEach(
      <Table extends TableName>(table: Table) =>
        set(TABLE_ATOMS[table], rows =>
          updateRows(rows, getTableChanges(changes, table)),
        ),
    );
    const indexChanges = getTableChanges(changes, 'meal').map(
      ({ id, row }) => ({
        id,
        row: row && hasAlarms(row) ? row : null,
      }),
    );
    set(activeMealIndexAtom, meals => updateRows(meals, indexChanges));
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
