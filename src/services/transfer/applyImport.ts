import { renameImages } from '../../domain/recipe/recipeImages';
import type { Recipe } from '../../domain/recipe/types';
import type { Settings } from '../../domain/settings';
import {
  type LibraryRows,
  readImageSize,
  silenceExpiredTimers,
} from '../../domain/transfer';
import { deleteImages } from '../deleteImages';
import type { Clock } from '../device';
import type { ImageStore } from '../images';
import { getEntryFailure, isCancellation } from './errors';
import { createReadTask, type TaskOptions } from './task';
import type {
  ImportPreview,
  ImportResult,
  MissingImages,
  PendingRecipe,
} from './types';

const BATCH_SIZE = 50;

export interface ImportTarget {
  imageStore: Pick<ImageStore, 'writeImage' | 'deleteImage'>;
  clock: Clock;
  /** A rejection ends the import. The images of `rows` are kept, because the store may retry the write. */
  addBatch(rows: LibraryRows): Promise<void>;
  restoreSettings(settings: Settings): Promise<void> | void;
}

function splitBatches<Row>(rows: Row[]): Row[][] {
  const length = Math.ceil(rows.length / BATCH_SIZE);
  return Array.from({ length }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Adds recipes with their images, then meals, grocery items and settings. Never rejects. */
export async function applyImport(
  preview: ImportPreview,
  target: ImportTarget,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const task = createReadTask(preview.fileSize, options);
  const result: ImportResult = {
    status: 'completed',
    recipeCount: 0,
    mealCount: 0,
    groceryItemCount: 0,
    missingImages: [],
  };
  let uncommittedImageNames: string[] = [];

  async function storeImages({ recipe, format, imageReaders }: PendingRecipe) {
    const storedNames = new Map<string, string>();
    let { sourceImages } = recipe;
    for (const [name, readImage] of imageReaders) {
      const bytes = await readImage(task).catch(getEntryFailure);
      if (typeof bytes === 'string') {
        continue;
      }
      const storedName = await target.imageStore.writeImage(bytes);
      uncommittedImageNames.push(storedName);
      storedNames.set(name, storedName);
      if (format !== 'backup') {
        sourceImages = sourceImages.map(image =>
          image.name === name ? { ...image, ...readImageSize(bytes) } : image,
        );
      }
    }
    return {
      recipe: renameImages({ ...recipe, sourceImages }, storedNames),
      missingCount: imageReaders.size - storedNames.size,
    };
  }

  async function commitRows({
    recipes = [],
    meals = [],
    groceryItems = [],
  }: Partial<LibraryRows>) {
    await task.checkCancellation();
    uncommittedImageNames = [];
    await target.addBatch({ recipes, meals, groceryItems });
    result.recipeCount += recipes.length;
    result.mealCount += meals.length;
    result.groceryItemCount += groceryItems.length;
  }

  async function addRecipes(batch: PendingRecipe[]) {
    const recipes: Recipe[] = [];
    const missingImages: MissingImages[] = [];
    for (const pending of batch) {
      task.reportProgress(
        (result.recipeCount + recipes.length) / preview.recipes.length,
      );
      await task.checkCancellation();
      const { recipe, missingCount } = await storeImages(pending);
      recipes.push(recipe);
      if (missingCount > 0) {
        missingImages.push({
          recipeTitle: recipe.title,
          imageCount: missingCount,
        });
      }
    }
    await commitRows({ recipes });
    result.missingImages.push(...missingImages);
  }

  try {
    for (const batch of splitBatches(preview.recipes)) {
      await addRecipes(batch);
    }
    for (const batch of splitBatches(preview.meals)) {
      const now = target.clock.getNow();
      await commitRows({
        meals: batch.map(meal => silenceExpiredTimers(meal, now)),
      });
    }
    for (const groceryItems of splitBatches(preview.groceryItems)) {
      await commitRows({ groceryItems });
    }
    if (preview.settings) {
      await target.restoreSettings(preview.settings);
    }
    task.reportProgress(1);
    return result;
  } catch (error) {
    await deleteImages(uncommittedImageNames, target.imageStore);
    return {
      ...result,
      status: isCancellation(error) ? 'cancelled' : 'failed',
    };
  }
}
