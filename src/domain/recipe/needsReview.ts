import type { Recipe } from './types';

export function needsReview(recipe: Recipe): boolean {
  return (
    recipe.steps.length === 0 ||
    recipe.steps.some(step => !step.timeConfirmed || step.checkFlag) ||
    recipe.ingredients.some(ingredient => ingredient.checkFlag)
  );
}
