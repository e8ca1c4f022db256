import { parseIngredient } from '../../amount';
import { MAX_TEXT_LENGTH } from '../../limits';
import type { RecipeDraft } from '../../recipe/types';
import { parseRecipeText } from '../text';
import { readPartHeading } from '../text/headings';
import type { SourceLine } from './recipeSource';

const MIN_MEASURED_COUNT = 2;

/** Tells an ingredient list from a menu or a list of cookie vendors. */
export function hasMeasuredIngredients(ingredients: SourceLine[]): boolean {
  const amounts = ingredients.map(({ text }) => parseIngredient(text));
  return (
    amounts.some(({ unit }) => unit !== null) &&
    amounts.filter(({ quantity }) => quantity !== null).length >=
      MIN_MEASURED_COUNT
  );
}

/**
 * Parses a description or caption. Most are not recipes, so unlike pasted text
 * it must show evidence of being one. Steps may be missing: the video has them.
 */
export function parseDescription(description: string): RecipeDraft | null {
  const text = description.slice(0, MAX_TEXT_LENGTH).trim();
  const draft = parseRecipeText(text);
  if (!draft) {
    return null;
  }
  const isLabelled =
    text
      .split('\n')
      .some(line => readPartHeading(line)?.part === 'ingredients') &&
    draft.ingredients.length >= MIN_MEASURED_COUNT;
  return isLabelled || hasMeasuredIngredients(draft.ingredients) ? draft : null;
}
