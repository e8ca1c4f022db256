import { getScaleFactor, joinSegments, scaleIngredientText } from '../amount';
import type { Meal } from '../schedule/types';
import type { GroceryChanges, GroceryItem, GroceryRow } from './types';

/** The text that the row displays, and that editing starts from. */
export const getRowText = (row: GroceryRow) => joinSegments(row.segments);

/**
 * Replaces the items that the row displays with one item that reads `text`.
 * Blank text deletes them. The checked share of a partly checked row is untouched.
 */
export function editRowText(
  items: GroceryItem[],
  row: GroceryRow,
  text: string,
): GroceryChanges {
  const newText = text.trim();
  const displayedItems = items.filter(
    item => row.itemIds.includes(item.id) && item.checked === row.checked,
  );
  const [first, ...others] = displayedItems;
  if (!first || newText === getRowText(row)) {
    return { changedItems: [], deletedIds: [] };
  }
  if (!newText) {
    return {
      changedItems: [],
      deletedIds: displayedItems.map(item => item.id),
    };
  }
  const sharesRecipe = others.every(item => item.recipeId === first.recipeId);
  // The new text is already scaled, so it can follow a meal only from factor 1.
  const followsMeal = others.length === 0 && first.factor === 1;
  const editedItem = {
    ...first,
    recipeId: sharesRecipe ? first.recipeId : null,
    recipeTitle: sharesRecipe ? first.recipeTitle : null,
    mealId: followsMeal ? first.mealId : null,
    text: newText,
    factor: 1,
  };
  return {
    changedItems: [editedItem],
    deletedIds: others.map(item => item.id),
  };
}

/**
 * Makes the meal's items follow its dishes. An item whose amount grows is
 * unchecked, because the shopper no longer has enough of it.
 */
export function syncItemsWithMeal(
  items: GroceryItem[],
  meal: Pick<Meal, 'id' | 'dishes'>,
): GroceryChanges {
  const changes: GroceryChanges = { changedItems: [], deletedIds: [] };
  for (const item of items.filter(({ mealId }) => mealId === meal.id)) {
    const dish = meal.dishes.find(({ recipeId }) => recipeId === item.recipeId);
    if (!dish) {
      changes.deletedIds.push(item.id);
      continue;
    }
    const factor = getScaleFactor(dish.listedServings, dish.servings);
    if (factor !== item.factor || dish.title !== item.recipeTitle) {
      const needsMore =
        factor > item.factor &&
        scaleIngredientText(item.text, factor) !==
          scaleIngredientText(item.text, item.factor);
      changes.changedItems.push({
        ...item,
        factor,
        recipeTitle: dish.title,
        checked: item.checked && !needsMore,
      });
    }
  }
  return changes;
}
