import { atom, type Getter } from 'jotai/vanilla';

import type { Recipe } from '../../domain/recipe/types';
import {
  addDish,
  isMealInPlanning,
  refreshDish,
  removeDish,
  setDishServeOffset,
  setDishServings,
} from '../../domain/schedule';
import type { Meal } from '../../domain/schedule/types';
import { editorDraftAtom } from '../atoms/drafts';
import { groceryItemsAtom } from '../atoms/grocery';
import { mealsByIdAtom } from '../atoms/meals';
import {
  type RecipeDeletion,
  recipeDeletionsAtom,
  recipesByIdAtom,
} from '../atoms/recipes';
import { servicesAtom } from '../atoms/runtime';
import { commitChangesAtom } from '../persistence/commit';
import {
  deleteRow,
  putRow,
  putRows,
  type RowChange,
  SINGLETON_ID,
} from '../persistence/tables';
import { getMealEditChanges } from './meals';

function getMealsWithRecipe(get: Getter, recipeId: string): Meal[] {
  return [...get(mealsByIdAtom).values()].filter(meal =>
    meal.dishes.some(dish => dish.recipeId === recipeId),
  );
}

function getDraftDeletion(get: Getter, recipeId: string): RowChange[] {
  return get(editorDraftAtom)?.recipe.id === recipeId
    ? [deleteRow('editorDraft', SINGLETON_ID)]
    : [];
}

/** Everything in `recipe` that a meal copies. */
function getPlanSignature(recipe: Recipe | undefined): string {
  const { title, color, listedServings, ingredients, steps } = recipe ?? {};
  return JSON.stringify([title, color, listedServings, ingredients, steps]);
}

/** Sets `updatedAt`, removes the recipe's draft and returns the planned meals that were rebuilt. */
export const saveRecipeAtom = atom(null, (get, set, edited: Recipe): Meal[] => {
  const recipe = { ...edited, updatedAt: get(servicesAtom).clock.getNow() };
  const previous = get(recipesByIdAtom).get(recipe.id);
  // Rebuilding discards resolved conflicts, so an edit to the notes or photo must not cause it.
  const rebuiltMeals =
    getPlanSignature(previous) === getPlanSignature(recipe)
      ? []
      : getMealsWithRecipe(get, recipe.id)
          .filter(isMealInPlanning)
          .map(meal => refreshDish(meal, recipe));
  set(commitChangesAtom, [
    putRow('recipe', recipe.id, recipe),
    ...getDraftDeletion(get, recipe.id),
    ...rebuiltMeals.flatMap(meal => getMealEditChanges(get, meal)),
  ]);
  return rebuiltMeals;
});

export type DeleteRecipeResult = 'deleted' | 'cooking' | 'notFound';

export const deleteRecipeAtom = atom(
  null,
  (get, set, recipeId: string): DeleteRecipeResult => {
    const recipe = get(recipesByIdAtom).get(recipeId);
    const meals = getMealsWithRecipe(get, recipeId);
    if (!recipe) {
      return 'notFound';
    }
    if (meals.some(meal => meal.state === 'cooking')) {
      return 'cooking';
    }
    const mealEdits = meals
      .filter(isMealInPlanning)
      .map(previous => ({ previous, next: removeDish(previous, recipeId) }));
    const previousItems = get(groceryItemsAtom);
    set(commitChangesAtom, [
      deleteRow('recipe', recipeId),
      ...getDraftDeletion(get, recipeId),
      ...mealEdits.flatMap(({ next }) => getMealEditChanges(get, next)),
    ]);
    const remainingIds = new Set(get(groceryItemsAtom).map(({ id }) => id));
    const groceryItems = previousItems.filter(
      ({ id }) => !remainingIds.has(id),
    );
    set(recipeDeletionsAtom, deletions => [
      ...deletions,
      { recipe, mealEdits, groceryItems },
    ]);
    return 'deleted';
  },
);

/** Returns `recipe` to a meal without reverting later edits. Empty when the meal cannot take it. */
function restoreDish(
  meal: Meal | undefined,
  recipe: Recipe,
  { previous, next }: RecipeDeletion['mealEdits'][number],
): Meal[] {
  if (meal === next) {
    return [previous];
  }
  const dish = previous.dishes.find(({ recipeId }) => recipeId === recipe.id);
  const result = meal && isMealInPlanning(meal) && addDish(meal, recipe);
  if (!dish || typeof result !== 'object') {
    return [];
  }
  const offsetMeal = setDishServeOffset(result, recipe.id, dish.serveOffsetMin);
  return [setDishServings(offsetMeal, recipe.id, dish.servings ?? 1)];
}

export const undoRecipeDeletionAtom = atom(
  null,
  (get, set, recipeId: string) => {
    const deletions = get(recipeDeletionsAtom);
    const isMatch = ({ recipe }: RecipeDeletion) => recipe.id === recipeId;
    const deletion = deletions.filter(isMatch).at(-1);
    set(
      recipeDeletionsAtom,
      deletions.filter(other => !isMatch(other)),
    );
    if (!deletion || get(recipesByIdAtom).has(recipeId)) {
      return;
    }
    const { recipe, mealEdits, groceryItems } = deletion;
    const meals = mealEdits.flatMap(edit =>
      restoreDish(get(mealsByIdAtom).get(edit.next.id), recipe, edit),
    );
    // Both commits are synchronous, so they share one write.
    set(commitChangesAtom, [
      putRow('recipe', recipeId, recipe),
      ...putRows(
        'groceryItem',
        groceryItems.filter(item => meals.some(({ id }) => id === item.mealId)),
      ),
    ]);
    set(
      commitChangesAtom,
      meals.flatMap(meal => getMealEditChanges(get, meal)),
    );
  },
);
