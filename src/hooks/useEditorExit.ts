import { useStore } from 'jotai';

import type { Recipe } from '../domain/recipe/types';
import { splitTextLines } from '../domain/text/plainText';
import {
  editorDraftAtom,
  mealsByIdAtom,
  recipesByIdAtom,
  releaseImagesAtom,
  saveRecipeAtom,
} from '../store';
import { describeRecipeSave } from './describeRecipeSave';
import { useLeaveGuard } from './useLeaveGuard';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

function isBlank(recipe: Recipe): boolean {
  const { title, notes, photoName, ingredients, steps } = recipe;
  return (
    !`${title}${notes}`.trim() &&
    !photoName &&
    ingredients.length + steps.length === 0
  );
}

/** The two ways out of the editor: saving the draft and discarding it. */
export function useEditorExit() {
  const store = useStore();
  const { device } = useServices();
  const navigation = useStackNavigation();
  const showToast = useShowToast();

  const leaveQuestion = useLeaveGuard({
    hasUnsavedInput() {
      const draft = store.get(editorDraftAtom);
      if (!draft) {
        return false;
      }
      const savedRecipe = store.get(recipesByIdAtom).get(draft.recipe.id);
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
    const previousRecipe = store.get(recipesByIdAtom).get(recipe.id);
    const previousMeals = store.get(mealsByIdAtom);
    const rebuiltMeals = store.set(saveRecipeAtom, {
      ...recipe,
      title: splitTextLines(recipe.title).join(' '),
      notes: recipe.notes.trim(),
    });
    if (previousRecipe) {
      store.set(releaseImagesAtom, previousRecipe);
    }
    device.playHaptic('success');
    showToast(describeRecipeSave(recipe.id, rebuiltMeals, previousMeals));
    if (isNew) {
      openNewRecipe(recipe.id);
    } else {
      navigation.goBack();
    }
  }

  return { leaveQuestion, saveRecipe };
}
