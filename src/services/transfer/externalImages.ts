import { strToU8 } from 'fflate';

import {
  type ExternalRecipe,
  readExternalRecipes,
} from '../../domain/transfer';
import type { ImportDocument } from './documents';
import { EntryError } from './errors';
import type { ReadTask } from './task';
import type { ReadBytes } from './types';

/** Nextcloud Cookbook stores the photo under this name and leaves `image` as the remote URL. */
const CONVENTIONAL_PHOTO_NAME = 'full.jpg';

/** Only the last document is cached, so a task holds one document's images at a time. */
const lastDocuments = new WeakMap<
  ReadTask,
  { document: ImportDocument; recipes: ExternalRecipe[] }
>();

/** The preview retains indexes instead of image data, so the document is read again here. */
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
    return strToU8(atob(image.base64), true);
  };
}

/** An element is undefined when the archive lacks the image that the recipe refers to. */
export function createImageReaders(
  document: ImportDocument,
  recipe: ExternalRecipe,
  recipeIndex: number,
): (ReadBytes | undefined)[] {
  if (recipe.images.length === 0 && recipe.format === 'schema') {
    const readPhoto = document.findImage(CONVENTIONAL_PHOTO_NAME);
    return readPhoto ? [readPhoto] : [];
  }
  return recipe.images.map((image, imageIndex) =>
    'path' in image
      ? document.findImage(image.path)
      : createEmbeddedImageReader(document, recipeIndex, imageIndex),
  );
}
