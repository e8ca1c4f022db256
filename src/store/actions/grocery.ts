import { atom } from 'jotai/vanilla';

import type { GroceryItem } from '../../domain/grocery/types';
import { commitChangesAtom } from '../persistence/commit';
import { deleteRow, putRows, type RowChange } from '../persistence/tables';

interface GroceryUpdate {
  put?: readonly GroceryItem[];
  deleteIds?: readonly string[];
}

export function getGroceryRowChanges({
  put = [],
  deleteIds = [],
}: GroceryUpdate): RowChange[] {
  return [
    ...deleteIds.map(id => deleteRow('groceryItem', id)),
    ...putRows('groceryItem', put),
  ];
}

export const changeGroceryItemsAtom = atom(
  null,
  (_get, set, update: GroceryUpdate) =>
    set(commitChangesAtom, getGroceryRowChanges(update)),
);
