import { hasLines } from '../recipe/lineCount';
import type { RecipeDraft } from '../recipe/types';

type RecipeContent = Pick<RecipeDraft, 'title' | 'ingredients' | 'steps'>;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’“”"]/g, "'")
    .replaceAll('⁄', '/')
    .replace(/[^\S\n]+/g, '');
}

const splitNotes = (notes: string) =>
  normalizeText(notes).split('\n').filter(Boolean);

/**
 * Equal for recipes that differ only in case, spacing, quotes or Unicode form.
 * `sourceUrl` counts only for a recipe without lines, which is a bookmark.
 */
export function getContentKey(
  recipe: RecipeContent,
  sourceUrl: string | null,
): string {
  const lines = [...recipe.ingredients, ...recipe.steps].map(line => line.text);
  const key = normalizeText([recipe.title, ...lines].join('\n'));
  return hasLines(recipe) ? key : `${key}\n${sourceUrl ?? ''}`;
}

/** A copy whose notes have a line that the index lacks is not a duplicate: skipping it would lose that line. */
export function createContentIndex() {
  const noteLinesByKey = new Map<string, Set<string>>();
  return {
    addRecipe(key: string, notes: string): void {
      const noteLines = noteLinesByKey.get(key) ?? new Set();
      splitNotes(notes).forEach(line => noteLines.add(line));
      noteLinesByKey.set(key, noteLines);
    },
    hasRecipe(key: string, notes: string): boolean {
      const noteLines = noteLinesByKey.get(key);
      return (
        !!noteLines && splitNotes(notes).every(line => noteLines.has(line))
      );
    },
  };
}
