import type { Timestamp } from '../time';

/** One ingredient line of one recipe, or one typed item. Merged rows are derived. */
export interface GroceryItem {
  id: string;
  /** Null for a typed item. */
  recipeId: string | null;
  recipeTitle: string | null;
  /** Set when the item follows a meal's servings. */
  mealId: string | null;
  /** Unscaled. The displayed text is this text scaled by `factor`. */
  text: string;
  factor: number;
  checked: boolean;
  createdAt: Timestamp;
  /** The position among the items that share `createdAt`. */
  order: number;
}
