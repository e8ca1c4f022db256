import { getWordStems, parseIngredient } from '../amount';
import { createAlternation } from '../text/wordSets';
import type { Timestamp } from '../time';
import type { GroceryItem } from './types';
import { WATER_MODIFIERS } from './wordLists';

export interface RecipeItemSource {
  recipeId: string;
  recipeTitle: string;
  mealId: string | null;
  ingredientTexts: string[];
  factor: number;
}

interface CreationContext {
  now: Timestamp;
  createId: () => string;
}

const PLAIN_WATER_PATTERN = new RegExp(
  `^(?:${createAlternation(WATER_MODIFIERS)} )*water$`,
);
const HEADING_PATTERN = /:$|^(?:for the|to make the)\s[^:,]*$/i;

function isPurchasable(text: string): boolean {
  const { quantity, name } = parseIngredient(text);
  const isHeading = quantity === null && HEADING_PATTERN.test(text);
  return (
    text !== '' &&
    !isHeading &&
    !PLAIN_WATER_PATTERN.test(getWordStems(name).join(' '))
  );
}

/** Leaves out blank lines, headings and plain water. */
export function createRecipeItems(
  { recipeId, recipeTitle, mealId, ingredientTexts, factor }: RecipeItemSource,
  { now, createId }: CreationContext,
): GroceryItem[] {
  return ingredientTexts
    .map(text => text.trim())
    .filter(isPurchasable)
    .map((text, order) => ({
      id: createId(),
      recipeId,
      recipeTitle,
      mealId,
      text,
      factor,
      checked: false,
      createdAt: now,
      order,
    }));
}

/** Null when `text` is blank. */
export function createTypedItem(
  text: string,
  { now, createId }: CreationContext,
): GroceryItem | null {
  if (!text.trim()) {
    return null;
  }
  return {
    id: createId(),
    recipeId: null,
    recipeTitle: null,
    mealId: null,
    text: text.trim(),
    factor: 1,
    checked: false,
    createdAt: now,
    order: 0,
  };
}
