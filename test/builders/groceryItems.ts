import type { GroceryItem } from '../../src/domain/grocery';

/** Items of the recipe "Soup", in order, with the ids "0", "1" and so on. */
export function buildGroceryItems(
  ...entries: (string | Partial<GroceryItem>)[]
): GroceryItem[] {
  return entries.map((entry, order) => ({
    id: String(order),
    recipeId: 'soup',
    recipeTitle: 'Soup',
    mealId: null,
    text: '1 leek',
    factor: 1,
    checked: false,
    createdAt: 0,
    order,
    ...(typeof entry === 'string' ? { text: entry } : entry),
  }));
}
