import { MAX_ARCHIVE_BYTES } from '../../domain/limits';
import {
  type LibraryData,
  readBackupDocument,
  readExternalRecipes,
} from '../../domain/transfer';
import type { ReadableFile } from '../files';
import { type ImportDocument, visitDocuments } from './documents';
import { EntryError, RefusalError, type RefusalReason } from './errors';
import { createPreviewBuilder, type RecipeContext } from './previewBuilder';
import { createReadTask, type TaskOptions } from './task';
import type { ImportPreview, ImportRefusal, UnreadableEntry } from './types';

/** When nothing is readable, the first of these that any entry has explains the refusal. */
const SPECIFIC_REASONS = ['encrypted', 'tooLarge', 'damaged'] as const;

function createRefusal(
  reason: RefusalReason,
  unreadableEntries: UnreadableEntry[] = [],
): ImportRefusal {
  return { status: 'refused', reason, unreadableEntries };
}

/**
 * Reads `file` and writes nothing. The preview refers to the images in `file`,
 * so the caller closes `file` after `applyImport`, or on discarding the preview.
 */
export async function previewImport(
  file: ReadableFile,
  existingData: LibraryData,
  options: TaskOptions & RecipeContext,
): Promise<ImportPreview | ImportRefusal> {
  if (file.size > MAX_ARCHIVE_BYTES) {
    return createRefusal('tooLarge');
  }
  const task = createReadTask(file.size, options);
  const { preview, addBackupContent, addExternalRecipe } = createPreviewBuilder(
    file.size,
    existingData,
    options,
    task,
  );
  const { unreadableEntries } = preview;

  async function visitDocument(document: ImportDocument) {
    const json = await document.readJson(task);
    const content = readBackupDocument(json);
    if (content?.type === 'newerVersion') {
      throw new RefusalError(
        'newerVersion',
        `Document "${document.name}" has a newer version`,
      );
    }
    if (content?.type === 'damaged') {
      throw new EntryError(
        'damaged',
        `Document "${document.name}" does not match its schema`,
      );
    }
    if (content) {
      addBackupContent(content, document);
      return;
    }
    const recipes = readExternalRecipes(json);
    if (recipes.length === 0) {
      throw new EntryError(
        'unsupported',
        `Document "${document.name}" has no recipe`,
      );
    }
    for (const [index, recipe] of recipes.entries()) {
      await task.checkCancellation();
      const label =
        recipes.length > 1
          ? `${document.name}, recipe ${index + 1}`
          : document.name;
      await addExternalRecipe({ recipe, document, recipeIndex: index, label });
      if (!document.isArchiveEntry) {
        task.reportProgress(index / recipes.length);
      }
    }
  }

  try {
    await visitDocuments(
      file,
      {
        visitDocument,
        addUnreadableEntry: entry => unreadableEntries.push(entry),
      },
      task,
    );
    await task.checkCancellation();
  } catch (error) {
    if (error instanceof RefusalError) {
      return createRefusal(error.reason);
    }
    throw error;
  }
  if (preview.formats.length === 0) {
    const reason = SPECIFIC_REASONS.find(candidate =>
      unreadableEntries.some(entry => entry.reason === candidate),
    );
    return createRefusal(reason ?? 'unsupported', unreadableEntries);
  }
  task.reportProgress(1);
  return preview;
}
