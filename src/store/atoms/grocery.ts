import { atom } from 'jotai/vanilla';

import type { GroceryItem } from '../../domain/grocery/types';
import { TABLE_ATOMS } from './tables';

/** In the order in which the items were added. */
export const groceryItemsAtom = atom((get): GroceryItem[] =>
  [...get(TABLE_ATOMS.groceryItem).values()].sort(
    (left, right) =>
      left.createdAt - right.createdAt ||
      left.order - right.order ||
      (left.id < right.id ? -1 : 1),
  ),
);
