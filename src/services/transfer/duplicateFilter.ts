import { hasLines } from '../../domain/recipe/lineCount';
import type { RecipeDraft } from '../../domain/recipe/types';
import {
  createContentIndex,
  type ExternalRecipe,
  getContentKey,
  getSourceUrl,
  type LibraryRows,
} from '../../domain/transfer';
import type { Task } from './task';

const collectIds = (rows: readonly { id: string }[]) =>
  new Set(rows.map(row => row.id));

/** Each `register` function returns false for a row that the library or the file already has. */
export function createDuplicateFilter(existing: LibraryRows, task: Task) {
  const idsByType = {
    recipe: collectIds(existing.recipes),
    meal: collectIds(existing.meals),
    groceryItem: collectIds(existing.groceryItems),
  };
  const libraryIndex = createContentIndex();
  const fileIndex = createContentIndex();
  // The index is filled on first use, because a restore does not need it.
  const unindexedRecipes = existing.recipes.values();

  return {
    registerId(type: keyof typeof idsByType, id: string): boolean {
      const isNew = !idsByType[type].has(id);
      idsByType[type].add(id);
      return isNew;
    },
    async registerContent(
      draft: RecipeDraft,
      external: ExternalRecipe,
    ): Promise<boolean> {
      for (const recipe of unindexedRecipes) {
        await task.checkCancellation();
        libraryIndex.addRecipe(
          getContentKey(recipe, recipe.sourceUrl),
          recipe.notes,
        );
      }
      const key = getContentKey(draft, getSourceUrl(external));
      // Two photographed cards with one title and no text differ only in their images.
      const imageKeys = hasLines(draft)
        ? []
        : external.images.map(image =>
            'path' in image ? image.path : image.base64.length,
          );
      const fileKey = [key, ...imageKeys].join('\n');
      if (
        libraryIndex.hasRecipe(key, external.notes) ||
        fileIndex.hasRecipe(fileKey, external.notes)
      ) {
        return false;
      }
      fileIndex.addRecipe(fileKey, draft.notes);
      return true;
    },
  };
}
