import { useStore } from 'jotai';
import { useMemo } from 'react';

import {
  createTypedItem,
  editRowText,
  getRowText,
  type GroceryChanges,
  type GroceryItem,
  type GroceryRow,
  type GrocerySection,
} from '../domain/grocery';
import {
  changeGroceryItemsAtom,
  createId,
  groceryItemsAtom,
  type AppStore,
} from '../store';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

const MAX_TOAST_NAME_LENGTH = 40;

/** Keeps a toast short enough that it does not cover the list. */
export function abbreviateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_TOAST_NAME_LENGTH
    ? `${characters.slice(0, MAX_TOAST_NAME_LENGTH).join('').trimEnd()}…`
    : text;
}

/** Returns a function that reverts `changes` and leaves every other item as it is. */
export function applyGroceryChanges(
  store: AppStore,
  { changedItems, deletedIds }: GroceryChanges,
): () => void {
  const changedIds = changedItems.map(item => item.id);
  const affectedIds = new Set([...changedIds, ...deletedIds]);
  const previousItems = store
    .get(groceryItemsAtom)
    .filter(item => affectedIds.has(item.id));
  const previousIds = new Set(previousItems.map(item => item.id));
  store.set(changeGroceryItemsAtom, {
    put: changedItems,
    deleteIds: deletedIds,
  });
  return () =>
    store.set(changeGroceryItemsAtom, {
      put: previousItems,
      deleteIds: changedIds.filter(id => !previousIds.has(id)),
    });
}

/** The result is stable and subscribes to nothing, so memoized rows can call this hook. */
export function useGroceryActions() {
  const store = useStore();
  const { clock } = useServices();
  const showToast = useShowToast();

  return useMemo(() => {
    const getItems = () => store.get(groceryItemsAtom);

    function applyWithUndo(message: string, changes: GroceryChanges) {
      const revertChanges = applyGroceryChanges(store, changes);
      showToast({ message, action: { label: 'Undo', onPress: revertChanges } });
    }

    function deleteItems(
      message: string,
      predicate: (item: GroceryItem) => boolean,
    ) {
      const deletedIds = getItems()
        .filter(predicate)
        .map(item => item.id);
      applyWithUndo(message, { changedItems: [], deletedIds });
    }

    return {
      addTypedItem(text: string) {
        const item = createTypedItem(text, { now: clock.getNow(), createId });
        if (item) {
          applyWithUndo(`Added ${abbreviateText(item.text)}`, {
            changedItems: [item],
            deletedIds: [],
          });
        }
      },
      setRowChecked(row: GroceryRow, checked: boolean) {
        const put = getItems()
          .filter(item => row.itemIds.includes(item.id))
          .map(item => ({ ...item, checked }));
        store.set(changeGroceryItemsAtom, { put });
      },
      editRow(row: GroceryRow, text: string) {
        if (text !== getRowText(row)) {
          applyWithUndo(
            `Changed to ${abbreviateText(text)}`,
            editRowText(getItems(), row, text),
          );
        }
      },
      deleteRow: (row: GroceryRow) =>
        deleteItems(`Deleted ${abbreviateText(getRowText(row))}`, item =>
          row.itemIds.includes(item.id),
        ),
      removeRecipe: ({ recipeId, title }: GrocerySection) =>
        deleteItems(
          `Removed ${abbreviateText(title)}`,
          item => item.recipeId === recipeId,
        ),
      clearChecked: () =>
        deleteItems('Cleared checked items', item => item.checked),
      clearList: () => deleteItems('Cleared your list', () => true),
    };
  }, [store, clock, showToast]);
}
