import { useStore } from 'jotai';

import { formatList } from '../domain/format';
import { splitTextLines } from '../domain/recipe/lines';
import type { Recipe } from '../domain/recipe/types';
import type { Meal } from '../domain/schedule';
import {
  editorDraftAtom,
  mealsAtom,
  recipesAtom,
  releaseImagesAtom,
  saveRecipeAtom,
} from '../store';
import { useLeaveGuard } from './useLeaveGuard';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';
import { useShowToast, type ToastContent } from './useToast';

function isBlank(recipe: Recipe): boolean {
  const { title, notes, photoName, ingredients, steps } = recipe;
  return (
    !`${title}${notes}`.trim() &&
    !photoName &&
    ingredients.length + steps.length === 0
  );
}

function describeSave(
  rebuiltMeals: Meal[],
  previousMeals: ReadonlyMap<string, Meal>,
): ToastContent {
  if (rebuiltMeals.length === 0) {
    return { message: 'Recipe saved' };
  }
  const listTitles = (meals: Meal[]) =>
    formatList(meals.map(meal => meal.title));
  const message = `Saved. Rebuilt the plan for ${listTitles(rebuiltMeals)}.`;
  const unscheduledMeals = rebuiltMeals.filter(
    ({ id, state }) =>
      state === 'draft' && previousMeals.get(id)?.state === 'scheduled',
  );
  if (unscheduledMeals.length === 0) {
    return { message };
  }
  return {
    tone: 'warning',
    message: `${message} Back to draft until every time is confirmed: ${listTitles(
      unscheduledMeals,
    )}.`,
  };
}

/** The two ways out of the editor: saving the draft and discarding it. */
export function useEditorExit() {
  const store = useStore();
  const { device } = useServices();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  const leaveQuestion = useLeaveGuard({
    hasUnsavedInput() {
      const draft = store.get(editorDraftAtom);
      if (!draft) {
        return false;
      }
      const savedRecipe = store.get(recipesAtom).get(draft.recipe.id);
      return draft.isNew
        ? !isBlank(draft.recipe)
        : JSON.stringify(draft.recipe) !== JSON.stringify(savedRecipe);
    },
    discardInput() {
      const draft = store.get(editorDraftAtom);
      if (draft) {
        store.set(editorDraftAtom, null);
        store.set(releaseImagesAtom, draft.recipe);
      }
    },
  });

  function openNewRecipe(recipeId: string) {
    const { routes } = navigation.getState();
    if (routes.some(route => route.name === 'MealPlanner')) {
      navigation.replace('Recipe', { recipeId });
    } else {
      navigation.popTo('Tabs', { screen: 'Recipes' });
      navigation.navigate('Recipe', { recipeId });
    }
  }

  function saveRecipe() {
    const draft = store.get(editorDraftAtom);
    if (!draft) {
      return;
    }
    const { recipe, isNew } = draft;
    const previousRecipe = store.get(recipesAtom).get(recipe.id);
    const previousMeals = store.get(mealsAtom);
    const rebuiltMeals = store.set(saveRecipeAtom, {
      ...recipe,
      title: splitTextLines(recipe.title).join(' '),
      notes: recipe.notes.trim(),
    });
    if (previousRecipe) {
      store.set(releaseImagesAtom, previousRecipe);
    }
    device.playHaptic('success');
    showToast(describeSave(rebuiltMeals, previousMeals));
    if (isNew) {
      openNewRecipe(recipe.id);
    } else {
      navigation.goBack();
    }
  }

  return { leaveQuestion, saveRecipe };
}
