import { MAX_RECIPE_LINE_COUNT, MAX_TEXT_LENGTH } from '../../limits';
import type { RecipeDraft } from '../../recipe/types';

export interface SectionedLine {
  text: string;
  section?: string;
}

/** The plain text that one extractor found. Any field may be empty. */
export interface RecipeSource {
  title: string;
  yieldText: string;
  ingredients: SectionedLine[];
  steps: SectionedLine[];
  notes: string;
  /** May be relative to the page. */
  photoUrl: string;
}

export interface PageRecipe extends RecipeDraft {
  /** An absolute https URL. */
  photoUrl: string | null;
}

export const EMPTY_SOURCE: RecipeSource = {
  title: '',
  yieldText: '',
  ingredients: [],
  steps: [],
  notes: '',
  photoUrl: '',
};

export const isComplete = (source: RecipeSource) =>
  source.ingredients.length > 0 && source.steps.length > 0;

/** True when at least a quarter of the ingredients have a number. */
export function hasAmounts({ ingredients }: RecipeSource): boolean {
  const amountCount = ingredients.filter(({ text }) =>
    /[\d¼-¾⅐-⅞]/.test(text),
  ).length;
  return amountCount > 0 && amountCount * 4 >= ingredients.length;
}

export function exceedsLimits({
  title,
  notes,
  ingredients,
  steps,
}: RecipeSource): boolean {
  const lines = [...ingredients, ...steps];
  const length = lines.reduce(
    (total, { text }) => total + text.length,
    title.length + notes.length,
  );
  return lines.length > MAX_RECIPE_LINE_COUNT || length > MAX_TEXT_LENGTH;
}

/** Fills the empty fields of `primary` from `fallback`. */
export function mergeSources(
  primary: RecipeSource,
  fallback: Partial<RecipeSource>,
): RecipeSource {
  const selectField = <Key extends keyof RecipeSource>(key: Key) =>
    primary[key].length > 0 ? primary[key] : fallback[key] ?? primary[key];
  return {
    title: selectField('title'),
    yieldText: selectField('yieldText'),
    ingredients: selectField('ingredients'),
    steps: selectField('steps'),
    notes: selectField('notes'),
    photoUrl: selectField('photoUrl'),
  };
}
