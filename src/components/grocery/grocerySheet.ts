import type { GroceryRow } from '../../domain/grocery';
import type { Recipe } from '../../domain/recipe/types';

export type GrocerySheet =
  | { name: 'sources' }
  | { name: 'servings'; recipe: Recipe }
  | { name: 'edit'; row: GroceryRow };

export type OpenGrocerySheet = (sheet: GrocerySheet) => void;
