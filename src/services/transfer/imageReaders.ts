import { strToU8 } from 'fflate';

import { MAX_SOURCE_IMAGE_COUNT } from '../../domain/limits';
import { listImageNames } from '../../domain/recipe/recipeImages';
import type { Recipe } from '../../domain/recipe/types';
import {
  type ExternalRecipe,
  getSiblingName,
  readExternalRecipes,
} from '../../domain/transfer';
import type { ImportDocument } from './documents';
import { EntryError } from './errors';
import type { ReadTask } from './task';
import type { ReadBytes, UnreadableEntry } from './types';

export interface LocatedRecipe {
  recipe: ExternalRecipe;
  document: ImportDocument;
  /** The position of `recipe` in `document`. */
  recipeIndex: number;
  /** Names the recipe in `unreadableEntries`. */
  label: string;
}

export interface RecipeImages {
  imageReaders: Map<string, ReadBytes>;
  unreadableEntries: UnreadableEntry[];
}

/** Nextcloud Cookbook stores the photo under this name and leaves `image` as the remote URL. */
const CONVENTIONAL_PHOTO_NAME = 'full.jpg';

/** Remaining base64 characters that one preview may retain. */
interface RetentionBudget {
  length: number;
}

/** Inflating dominates an import, so a bounded amount of image data is retained to avoid a second pass. */
export const MAX_RETAINED_LENGTH = 32 * 1024 * 1024;

/** Only the last document is cached, so a task holds one document's images at a time. */
const lastDocuments = new WeakMap<
  ReadTask,
  { document: ImportDocument; recipes: ExternalRecipe[] }
>();

const decodeBase64 = (base64: string) => strToU8(atob(base64), true);

function createRetainedImageReader(base64: string): ReadBytes {
  return async () => decodeBase64(base64);
}

/** Retains indexes instead of image data, and reads the document again. */
function createEmbeddedImageReader(
  document: ImportDocument,
  recipeIndex: number,
  imageIndex: number,
): ReadBytes {
  return async task => {
    let cached = lastDocuments.get(task);
    if (cached?.document !== document) {
      cached = {
        document,
        recipes: readExternalRecipes(await document.readJson(task)),
      };
      lastDocuments.set(task, cached);
    }
    const image = cached.recipes[recipeIndex]?.images[imageIndex];
    if (!image || !('base64' in image)) {
      throw new EntryError(
        'damaged',
        `Document "${document.name}" changed after the preview`,
      );
    }
    return decodeBase64(image.base64);
  };
}

/** An element is undefined when the archive lacks the image that the recipe refers to. */
function createImageReaders(
  { document, recipe, recipeIndex }: LocatedRecipe,
  budget: RetentionBudget,
): (ReadBytes | undefined)[] {
  if (recipe.images.length === 0 && recipe.format === 'schema') {
    const readPhoto = document.findImage(CONVENTIONAL_PHOTO_NAME);
    return readPhoto ? [readPhoto] : [];
  }
  return recipe.images.map((image, imageIndex) => {
    if ('path' in image) {
      return document.findImage(image.path);
    }
    if (image.base64.length > budget.length) {
      return createEmbeddedImageReader(document, recipeIndex, imageIndex);
    }
    budget.length -= image.base64.length;
    return createRetainedImageReader(image.base64);
  });
}

/** Keeps a photo and `MAX_SOURCE_IMAGE_COUNT` more. */
export function findExternalImages(
  located: LocatedRecipe,
  budget: RetentionBudget,
): RecipeImages {
  const images: RecipeImages = {
    imageReaders: new Map(),
    unreadableEntries: [],
  };
  createImageReaders(located, budget).forEach((readImage, index) => {
    const name = `${located.label}, photo ${index + 1}`;
    if (readImage && images.imageReaders.size <= MAX_SOURCE_IMAGE_COUNT) {
      images.imageReaders.set(name, readImage);
    } else {
      images.unreadableEntries.push({
        name,
        reason: readImage ? 'tooLarge' : 'missing',
      });
    }
  });
  return images;
}

export function findBackupImages(
  document: ImportDocument,
  recipe: Recipe,
): RecipeImages {
  const images: RecipeImages = {
    imageReaders: new Map(),
    unreadableEntries: [],
  };
  for (const name of listImageNames(recipe)) {
    const readImage = document.findImage(name);
    if (readImage) {
      images.imageReaders.set(name, readImage);
    } else {
      images.unreadableEntries.push({
        name: getSiblingName(document.name, name),
        reason: 'missing',
      });
    }
  }
  return images;
}
