import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';

import { MAX_IMPORT_RECIPE_COUNT } from '../../domain/limits';
import { listImageNames, renameImages } from '../../domain/recipe/recipeImages';
import type { Recipe } from '../../domain/recipe/types';
import type { Timestamp } from '../../domain/time';
import {
  type BackupContent,
  formatBackupDocument,
  getEntryKind,
  type LibraryData,
} from '../../domain/transfer';
import type { Files, WritableFile } from '../files';
import type { ImageStore } from '../images';
import { createZipWriter, type ZipWriter } from './archive/zipWriter';
import { EntryError, isCancellation, RefusalError } from './errors';
import { createTask, type Task, type TaskOptions } from './task';
import type { BackupResult, MissingImages } from './types';

interface BackupServices {
  files: Pick<Files, 'createFile'>;
  imageStore: Pick<ImageStore, 'readImage'>;
}

function writeDocument(zip: ZipWriter, name: string, content: BackupContent) {
  return zip.addEntry(name, strToU8(formatBackupDocument(content)));
}

/** Returns the number of images that could not be read. */
async function writeRecipe(
  zip: ZipWriter,
  directory: string,
  recipe: Recipe,
  { imageStore }: BackupServices,
): Promise<number> {
  const storedNames = listImageNames(recipe);
  const entryNames = new Map<string, string>();
  for (const storedName of storedNames) {
    const bytes = await imageStore.readImage(storedName).catch(() => null);
    if (bytes) {
      const extension =
        getEntryKind(storedName) === 'image'
          ? storedName.split('.').pop()
          : 'jpg';
      const entryName = `image-${entryNames.size + 1}.${extension}`;
      await zip.addEntry(`${directory}/${entryName}`, bytes);
      entryNames.set(storedName, entryName);
    }
  }
  await writeDocument(zip, `${directory}/recipe.json`, {
    type: 'recipe',
    value: renameImages(recipe, entryNames),
  });
  return storedNames.length - entryNames.size;
}

async function writeArchive(
  file: WritableFile,
  data: LibraryData,
  services: BackupServices,
  task: Task,
): Promise<MissingImages[]> {
  const zip = createZipWriter(file, task);
  const missingImages: MissingImages[] = [];
  await writeDocument(zip, 'settings.json', {
    type: 'settings',
    value: data.settings,
  });
  for (const [index, recipe] of data.recipes.entries()) {
    task.reportProgress(index / data.recipes.length);
    const imageCount = await writeRecipe(
      zip,
      `recipes/${index + 1}`,
      recipe,
      services,
    );
    if (imageCount > 0) {
      missingImages.push({ recipeTitle: recipe.title, imageCount });
    }
  }
  for (const [index, value] of data.meals.entries()) {
    await writeDocument(zip, `meals/${index + 1}.json`, {
      type: 'meal',
      value,
    });
  }
  for (const [index, value] of data.groceryItems.entries()) {
    await writeDocument(zip, `grocery/${index + 1}.json`, {
      type: 'groceryItem',
      value,
    });
  }
  await zip.finishArchive();
  task.reportProgress(1);
  await task.checkCancellation();
  return missingImages;
}

/** Writes one zip file and opens the share sheet. A partial file is deleted. Never rejects. */
export async function createBackup(
  data: LibraryData,
  services: BackupServices,
  options: TaskOptions & { now: Timestamp },
): Promise<BackupResult> {
  if (data.recipes.length > MAX_IMPORT_RECIPE_COUNT) {
    return { status: 'failed', reason: 'tooLarge' };
  }
  const fileName = `Suppertide-backup-${lightFormat(
    options.now,
    'yyyy-MM-dd',
  )}.zip`;
  let file: WritableFile | undefined;
  try {
    file = await services.files.createFile(fileName, 'application/zip');
    const missingImages = await writeArchive(
      file,
      data,
      services,
      createTask(options),
    );
    return (await file.share())
      ? { status: 'shared', fileName, missingImages }
      : { status: 'cancelled' };
  } catch (error) {
    // The file is in the cache directory, so the system removes it if this fails too.
    await file?.discard().catch(() => {});
    if (isCancellation(error)) {
      return { status: 'cancelled' };
    }
    const isPastLimit =
      error instanceof RefusalError || error instanceof EntryError;
    return {
      status: 'failed',
      reason: isPastLimit ? 'tooLarge' : 'writeFailed',
    };
  }
}
