import { joinSegments } from '../amount';
import { AISLES } from './aisles';
import { describeItems } from './describeItems';
import { groupValues } from './groupValues';
import { parseEntry } from './parseEntry';
import type { GroceryItem, GroceryRow, GrocerySection } from './types';

const TYPED_SECTION = { key: 'typed', title: 'Other items' };

const sortItems = (items: GroceryItem[]) =>
  [...items].sort((a, b) => a.createdAt - b.createdAt || a.order - b.order);

function createRow(
  key: string,
  items: GroceryItem[],
  position: number,
): GroceryRow {
  const remainingItems = items.filter(item => !item.checked);
  const checked = remainingItems.length === 0;
  const isPartlyChecked = !checked && remainingItems.length < items.length;
  const { segments, isUnscaled } = describeItems(
    checked ? items : remainingItems,
  );
  const recipeTitles: string[] = [];
  for (const { recipeTitle } of items) {
    if (recipeTitle !== null && !recipeTitles.includes(recipeTitle)) {
      recipeTitles.push(recipeTitle);
    }
  }
  return {
    key,
    segments,
    isUnscaled,
    checked,
    checkedText: isPartlyChecked
      ? joinSegments(describeItems(items.filter(item => item.checked)).segments)
      : null,
    itemIds: items.map(item => item.id),
    recipeTitles,
    position,
  };
}

const moveCheckedRowsLast = (rows: GroceryRow[]) => [
  ...rows.filter(row => !row.checked),
  ...rows.filter(row => row.checked),
];

/** One section per recipe in the order added, then the typed items. */
export function groupItemsByRecipe(items: GroceryItem[]): GrocerySection[] {
  const itemsByRecipe = groupValues(sortItems(items), item => item.recipeId);
  return [...itemsByRecipe]
    .sort(([a], [b]) => Number(a === null) - Number(b === null))
    .map(([recipeId, recipeItems]) => ({
      key: recipeId === null ? TYPED_SECTION.key : `recipe:${recipeId}`,
      title: recipeItems[0]?.recipeTitle ?? TYPED_SECTION.title,
      recipeId,
      rows: moveCheckedRowsLast(
        recipeItems.map((item, index) => createRow(item.id, [item], index)),
      ),
    }));
}

/** Merges equal foods. A food sold in two aisles, such as fresh and canned tomatoes, stays apart. */
export function groupItemsByAisle(items: GroceryItem[]): GrocerySection[] {
  const itemsByAisle = groupValues(
    sortItems(items),
    item => parseEntry(item.text).aisle,
  );
  return AISLES.filter(aisle => itemsByAisle.has(aisle)).map(aisle => {
    const itemsByKey = groupValues(
      itemsByAisle.get(aisle) ?? [],
      item => parseEntry(item.text).mergeKey ?? `item:${item.id}`,
    );
    const rows = [...itemsByKey].map(([key, rowItems], index) =>
      createRow(`${aisle}:${key}`, rowItems, index),
    );
    return {
      key: `aisle:${aisle}`,
      title: aisle,
      recipeId: null,
      rows: moveCheckedRowsLast(rows),
    };
  });
}
