import { MAX_RECIPE_LINE_COUNT } from '../limits';

/** A recipe at any stage of an import. */
interface RecipeLines {
  ingredients: readonly unknown[];
  steps: readonly unknown[];
}

const countLines = ({ ingredients, steps }: RecipeLines) =>
  ingredients.length + steps.length;

export const hasLines = (recipe: RecipeLines) => countLines(recipe) > 0;

export const hasTooManyLines = (recipe: RecipeLines) =>
  countLines(recipe) > MAX_RECIPE_LINE_COUNT;
