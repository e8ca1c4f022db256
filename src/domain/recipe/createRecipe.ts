import type { Timestamp } from '../time';
import type { RecipeColor } from './colors';
import type { Recipe, RecipeDraft } from './types';

export type RecipeSource = Pick<Recipe, 'sourceType'> &
  Partial<
    Pick<Recipe, 'sourceUrl' | 'isVideoSource' | 'photoName' | 'sourceImages'>
  >;

interface RecipeContext {
  color: RecipeColor;
  now: Timestamp;
  createId: () => string;
}

/** Assigns identifiers to `draft`. Every step starts with `timeConfirmed` false. */
export function createRecipe(
  draft: RecipeDraft,
  source: RecipeSource,
  { color, now, createId }: RecipeContext,
): Recipe {
  return {
    id: createId(),
    title: draft.title,
    color,
    sourceType: source.sourceType,
    sourceUrl: source.sourceUrl ?? null,
    isVideoSource: source.isVideoSource ?? false,
    listedServings: draft.listedServings,
    notes: draft.notes,
    ingredients: draft.ingredients.map(line => ({ ...line, id: createId() })),
    steps: draft.steps.map(step => ({
      ...step,
      id: createId(),
      timeConfirmed: false,
    })),
    photoName: source.photoName ?? null,
    sourceImages: source.sourceImages ?? [],
    createdAt: now,
    updatedAt: now,
  };
}
