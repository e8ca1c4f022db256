import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, useState } from 'react';

import type { Recipe } from '../domain/recipe/types';
import {
  isLibraryLoadedAtom,
  recipesByIdAtom,
  searchRecipes,
  sortedRecipesAtom,
} from '../store';
import { useValueWhileFocused } from './useValueWhileFocused';

export function useRecipeLibrary() {
  const recipes = useValueWhileFocused(sortedRecipesAtom);
  const isLoaded = useAtomValue(isLibraryLoadedAtom);
  const [query, setQuery] = useState('');
  // The field updates at once; the list follows at a lower priority.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchRecipes(recipes, deferredQuery),
    [recipes, deferredQuery],
  );
  return {
    isLoaded,
    isEmpty: isLoaded && recipes.length === 0,
    query,
    setQuery,
    matches,
  };
}

export function useStoredRecipe(recipeId?: string): Recipe | undefined {
  const recipes = useAtomValue(recipesByIdAtom);
  return recipeId === undefined ? undefined : recipes.get(recipeId);
}
