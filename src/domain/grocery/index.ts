export { editRowText, getRowText, syncItemsWithMeal } from './changeItems';
export {
  createRecipeItems,
  createTypedItem,
  type RecipeItemSource,
} from './createItems';
export { formatGroceryList } from './formatGroceryList';
export { groupItemsByAisle, groupItemsByRecipe } from './groupItems';
export type {
  GroceryChanges,
  GroceryItem,
  GroceryRow,
  GrocerySection,
} from './types';
