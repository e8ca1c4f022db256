import { StackActions } from '@react-navigation/native';
import { useStore } from 'jotai';

import { findLeastUsedColor } from '../domain/recipe/colors';
import { createRecipe, type RecipeSource } from '../domain/recipe/createRecipe';
import type { RecipeDraft } from '../domain/recipe/types';
import { createId, sortedRecipesAtom } from '../store';
import { useStoreEditorDraft } from './useOpenEditor';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useServices';

export function useReviewDraft() {
  const store = useStore();
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const storeEditorDraft = useStoreEditorDraft();

  /** Replaces the import screen with the editor. Returns false when an unfinished draft opens instead. */
  return function reviewDraft(draft: RecipeDraft, source: RecipeSource) {
    const usedColors = store.get(sortedRecipesAtom).map(({ color }) => color);
    const recipe = createRecipe(draft, source, {
      color: findLeastUsedColor(usedColors),
      now: clock.getNow(),
      createId,
    });
    const isStored = storeEditorDraft({ recipe, isNew: true });
    navigation.dispatch(StackActions.replace('RecipeEditor'));
    return isStored;
  };
}
