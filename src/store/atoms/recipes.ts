import { atom } from 'jotai/vanilla';

import type { GroceryItem } from '../../domain/grocery/types';
import type { Recipe } from '../../domain/recipe/types';
import type { Meal } from '../../domain/schedule/types';
import { sortRecipes } from '../searchRecipes';
import { TABLE_ATOMS } from './tables';

export const recipesByIdAtom = atom(get => get(TABLE_ATOMS.recipe));

export const sortedRecipesAtom = atom((get): readonly Recipe[] =>
  sortRecipes(get(recipesByIdAtom).values()),
);

export interface RecipeDeletion {
  recipe: Recipe;
  /** The planned meals that held the recipe, before and after its removal. */
  mealEdits: { previous: Meal; next: Meal }[];
  groceryItems: GroceryItem[];
}

/** Oldest first. Not persisted: a deletion can be undone until the app exits. */
export const recipeDeletionsAtom = atom<readonly RecipeDeletion[]>([]);
