import type { TextSegment } from '../amount';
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

/** One line of the displayed list: a single item, or several merged ones. */
export interface GroceryRow {
  key: string;
  /** When only some items are checked, the amount is what is left to buy. */
  segments: TextSegment[];
  /** True when the row holds an amount that its factor could not change. */
  isUnscaled: boolean;
  /** True when every item is checked. */
  checked: boolean;
  /** The checked share of a partly checked row, such as "300 g carrots". */
  checkedText: string | null;
  itemIds: string[];
  recipeTitles: string[];
  /** The index in its section before checked rows move last. */
  position: number;
}

export interface GrocerySection {
  key: string;
  title: string;
  /** Set for a recipe's section. */
  recipeId: string | null;
  rows: GroceryRow[];
}

export interface GroceryChanges {
  changedItems: GroceryItem[];
  deletedIds: string[];
}
