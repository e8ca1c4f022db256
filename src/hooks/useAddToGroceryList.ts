import { useStore } from 'jotai';
import { useState } from 'react';

import { getScaleFactor } from '../domain/amount';
import {
  createRecipeItems,
  type GroceryItem,
  type RecipeItemSource,
} from '../domain/grocery';
import type { Recipe } from '../domain/recipe/types';
import type { Meal } from '../domain/schedule';
import { createId, groceryItemsAtom } from '../store';
import { abbreviateText, applyGroceryChanges } from './useGroceryActions';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export interface ReplaceQuestion {
  recipeTitles: string[];
  onReplace: () => void;
  onAdd: () => void;
  onClose: () => void;
}

/**
 * `replaceQuestion` is set while the cook must decide about recipes that are already on the list.
 * The toast offers Undo when `isListVisible`, and otherwise leads to the list.
 */
export function useAddToGroceryList({ isListVisible = false } = {}) {
  const store = useStore();
  const { clock } = useServices();
  const { navigate } = useStackNavigation();
  const showToast = useShowToast();
  const [replaceQuestion, setReplaceQuestion] =
    useState<ReplaceQuestion | null>(null);

  function commitItems(
    title: string,
    sources: RecipeItemSource[],
    replacedItems: GroceryItem[],
  ) {
    const changedItems = sources
      .flatMap(source =>
        createRecipeItems(source, { now: clock.getNow(), createId }),
      )
      .map((item, order) => ({ ...item, order }));
    if (changedItems.length === 0) {
      showToast({
        tone: 'warning',
        message: 'There are no ingredients to add.',
      });
      return;
    }
    const revertChanges = applyGroceryChanges(store, {
      changedItems,
      deletedIds: replacedItems.map(item => item.id),
    });
    const openList = () =>
      navigate('Tabs', { screen: 'Grocery' }, { pop: true });
    showToast({
      message: `Added ${abbreviateText(title)} to your list`,
      action: isListVisible
        ? { label: 'Undo', onPress: revertChanges }
        : { label: 'View', onPress: openList },
    });
  }

  function addSources(title: string, sources: RecipeItemSource[]) {
    const listedItems = store
      .get(groceryItemsAtom)
      .filter(item =>
        sources.some(source => source.recipeId === item.recipeId),
      );
    if (listedItems.length === 0) {
      commitItems(title, sources, []);
      return;
    }
    setReplaceQuestion({
      recipeTitles: [
        ...new Set(listedItems.flatMap(item => item.recipeTitle ?? [])),
      ],
      onReplace: () => commitItems(title, sources, listedItems),
      onAdd: () => commitItems(title, sources, []),
      onClose: () => setReplaceQuestion(null),
    });
  }

  return {
    replaceQuestion,
    addRecipe: (recipe: Recipe, servings: number | null) =>
      addSources(recipe.title, [
        {
          recipeId: recipe.id,
          recipeTitle: recipe.title,
          mealId: null,
          ingredientTexts: recipe.ingredients.map(
            ingredient => ingredient.text,
          ),
          factor: getScaleFactor(recipe.listedServings, servings),
        },
      ]),
    addMeal: (meal: Meal) =>
      addSources(
        meal.title,
        meal.dishes.map(dish => ({
          recipeId: dish.recipeId,
          recipeTitle: dish.title,
          mealId: meal.id,
          ingredientTexts: dish.ingredientTexts,
          factor: getScaleFactor(dish.listedServings, dish.servings),
        })),
      ),
  };
}
