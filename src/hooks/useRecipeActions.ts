import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';

import { getScaleFactor } from '../domain/amount';
import { isWebUrl } from '../domain/import/link';
import { formatRecipeText } from '../domain/import/text';
import type { Recipe } from '../domain/recipe/types';
import { isMealInPlanning } from '../domain/schedule';
import {
  deleteRecipeAtom,
  mealsByIdAtom,
  undoRecipeDeletionAtom,
} from '../store';
import { useOpenEditor } from './useOpenEditor';
import { useSystemActions } from './useSystemActions';
import { useShowToast } from './useToast';

/** By recipe id. It outlives the screen, so folding or going back keeps the choice. */
const chosenServingsAtom = atom<Record<string, number>>({});

export function useRecipeServings({ id, listedServings }: Recipe) {
  const [chosenServings, setChosenServings] = useAtom(chosenServingsAtom);
  const servings =
    listedServings === null ? null : chosenServings[id] ?? listedServings;
  return {
    servings,
    factor: getScaleFactor(listedServings, servings),
    setServings: (value: number) =>
      setChosenServings({ ...chosenServings, [id]: value }),
  };
}

export function useRecipeActions(recipe: Recipe) {
  const openEditor = useOpenEditor();
  const { shareText, openUrl } = useSystemActions();
  const { sourceUrl } = recipe;
  return {
    editRecipe: () => openEditor({ recipe, isNew: false }),
    reviewRecipe: () =>
      openEditor({ recipe, isNew: false }, { focusesUnconfirmedStep: true }),
    shareRecipe: () => shareText(formatRecipeText(recipe)),
    openSource:
      sourceUrl && isWebUrl(sourceUrl) ? () => openUrl(sourceUrl) : null,
  };
}

export function useRecipeDeletion({ id }: Recipe) {
  const showToast = useShowToast();
  const deleteRecipe = useSetAtom(deleteRecipeAtom);
  const undoDeletion = useSetAtom(undoRecipeDeletionAtom);
  const meals = [...useAtomValue(mealsByIdAtom).values()].filter(meal =>
    meal.dishes.some(dish => dish.recipeId === id),
  );
  return {
    cookingMeal: meals.find(meal => meal.state === 'cooking'),
    plannedMeals: meals.filter(isMealInPlanning),
    deleteRecipe() {
      if (deleteRecipe(id) === 'deleted') {
        showToast({
          message: 'Recipe deleted',
          action: { label: 'Undo', onPress: () => undoDeletion(id) },
        });
      }
    },
  };
}
