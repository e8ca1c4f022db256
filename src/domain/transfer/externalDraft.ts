import { isWebUrl } from '../import/link';
import { createDraft, type DraftSource } from '../import/text';
import { MAX_TEXT_LENGTH } from '../limits';
import { hasTooManyLines } from '../recipe/lineCount';
import type { RecipeDraft } from '../recipe/types';
import type { ExternalRecipe } from './types';

/** Null when `source` exceeds `MAX_TEXT_LENGTH`. */
export function parseBoundedDraft(source: DraftSource): RecipeDraft | null {
  const lines = [...source.ingredients, ...source.steps].flatMap(line => [
    line.text,
    line.section,
  ]);
  const texts = [source.title, source.yieldText, source.notes, ...lines];
  const length = texts.reduce((sum, text) => sum + (text?.length ?? 0), 0);
  return length > MAX_TEXT_LENGTH ? null : createDraft(source);
}

export function getSourceUrl({ link }: ExternalRecipe): string | null {
  return isWebUrl(link) ? link : null;
}

function formatDetails(recipe: ExternalRecipe): string {
  const link = getSourceUrl(recipe) ? '' : recipe.link;
  const source = [recipe.details.Source, link].filter(Boolean).join(', ');
  return Object.entries({ ...recipe.details, Source: source })
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

/** Moves every field that `Recipe` lacks into the notes. Null when the recipe exceeds a limit. */
export function createExternalDraft(
  recipe: ExternalRecipe,
  fallbackTitle: string,
): RecipeDraft | null {
  const draft = recipe.parseDraft();
  if (!draft || hasTooManyLines(draft)) {
    return null;
  }
  const notes = [recipe.notes, draft.notes, formatDetails(recipe)]
    .filter(Boolean)
    .join('\n\n');
  const title =
    draft.title ||
    createDraft({ title: fallbackTitle, ingredients: [], steps: [] }).title;
  return notes.length > MAX_TEXT_LENGTH ? null : { ...draft, title, notes };
}
