import { useState } from 'react';

import type { Recipe } from '../../domain/recipe/types';
import { useAddToGroceryList } from '../../hooks/useAddToGroceryList';
import { useRecipeServings } from '../../hooks/useRecipeActions';
import { AppButton } from '../forms';
import { ReplaceItemsSheet } from '../grocery/ReplaceItemsSheet';
import { EqualColumns } from '../layout';
import { AddToMealSheet } from './AddToMealSheet';

interface RecipeActionsProps {
  recipe: Recipe;
}

export function RecipeActions({ recipe }: RecipeActionsProps) {
  const { servings } = useRecipeServings(recipe);
  const { addRecipe, replaceQuestion } = useAddToGroceryList();
  const [isChoosingMeal, setIsChoosingMeal] = useState(false);
  return (
    <>
      <EqualColumns>
        <AppButton
          variant="outline"
          label="Add to grocery list"
          onPress={() => addRecipe(recipe, servings)}
        />
        <AppButton
          label="Add to meal"
          onPress={() => setIsChoosingMeal(true)}
        />
      </EqualColumns>
      {replaceQuestion && <ReplaceItemsSheet {...replaceQuestion} />}
      {isChoosingMeal && (
        <AddToMealSheet
          recipe={recipe}
          servings={servings}
          onClose={() => setIsChoosingMeal(false)}
        />
      )}
    </>
  );
}
