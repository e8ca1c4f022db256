import type { RecipeDraft } from '../../recipe/types';
import { parseRecipeText } from '../text';

/**
 * Parses a description or caption. Directions alone are a teaser, not a recipe;
 * ingredients alone are one, because the video shows the method.
 */
export function parseDescription(description: string): RecipeDraft | null {
  const draft = parseRecipeText(description);
  const minIngredientCount = draft?.steps.length ? 1 : 2;
  return draft && draft.ingredients.length >= minIngredientCount ? draft : null;
}
