import { getVideoSite } from '../../domain/import/link';
import {
  MAX_IMPORT_RECIPE_COUNT,
  MAX_SOURCE_IMAGE_COUNT,
} from '../../domain/limits';
import { createRecipe } from '../../domain/recipe/createRecipe';
import type { Recipe } from '../../domain/recipe/types';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Timestamp } from '../../domain/time';
import {
  type BackupContent,
  createColorSequence,
  createExternalDraft,
  type ExternalRecipe,
  getBaseName,
  getSiblingName,
  getSourceUrl,
  type ImportFormat,
  type LibraryData,
  listImageNames,
} from '../../domain/transfer';
import type { ImportDocument } from './documents';
import { createDuplicateFilter } from './duplicateFilter';
import { RefusalError } from './errors';
import { createImageReaders } from './externalImages';
import type { ReadTask } from './task';
import type { ImportPreview, PendingRecipe, ReadBytes } from './types';

export interface RecipeContext {
  now: Timestamp;
  createId: () => string;
}

/** Replaced by the real size when the image is stored, if its format states one. */
const DEFAULT_IMAGE_SIZE = { width: 1000, height: 1000 };

function hasDefaultValues(settings: Settings): boolean {
  const keys = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return keys.every(key => settings[key] === DEFAULT_SETTINGS[key]);
}

export function createPreviewBuilder(
  fileSize: number,
  existingData: LibraryData,
  context: RecipeContext,
  task: ReadTask,
) {
  const preview: ImportPreview = {
    status: 'ready',
    fileSize,
    formats: [],
    recipes: [],
    meals: [],
    groceryItems: [],
    settings: null,
    duplicates: { recipeTitles: [], mealCount: 0, groceryItemCount: 0 },
    unreadableEntries: [],
  };
  const filter = createDuplicateFilter(existingData, task);
  const getNextColor = createColorSequence(
    existingData.recipes.map(recipe => recipe.color),
  );

  function addFormat(format: ImportFormat) {
    if (!preview.formats.includes(format)) {
      preview.formats.push(format);
    }
  }

  function addRecipe(pending: PendingRecipe) {
    if (preview.recipes.push(pending) > MAX_IMPORT_RECIPE_COUNT) {
      throw new RefusalError(
        'tooLarge',
        `Recipe count exceeds ${MAX_IMPORT_RECIPE_COUNT}`,
      );
    }
  }

  function addBackupRecipe(recipe: Recipe, document: ImportDocument) {
    const imageReaders = new Map<string, ReadBytes>();
    for (const name of listImageNames(recipe)) {
      const readImage = document.findImage(name);
      if (readImage) {
        imageReaders.set(name, readImage);
      } else {
        preview.unreadableEntries.push({
          name: getSiblingName(document.name, name),
          reason: 'missing',
        });
      }
    }
    addRecipe({ recipe, format: 'backup', imageReaders });
  }

  function addBackupContent(content: BackupContent, document: ImportDocument) {
    addFormat('backup');
    const { duplicates } = preview;
    if (content.type === 'settings') {
      const isRestorable =
        hasDefaultValues(existingData.settings) &&
        !hasDefaultValues(content.value);
      preview.settings = isRestorable ? content.value : null;
      return;
    }
    const isNew = filter.registerId(content.type, content.value.id);
    if (content.type === 'recipe') {
      if (isNew) {
        addBackupRecipe(content.value, document);
      } else {
        duplicates.recipeTitles.push(content.value.title);
      }
    } else if (content.type === 'meal') {
      if (isNew) {
        preview.meals.push(content.value);
      } else {
        duplicates.mealCount += 1;
      }
    } else if (isNew) {
      preview.groceryItems.push(content.value);
    } else {
      duplicates.groceryItemCount += 1;
    }
  }

  function collectImageReaders(
    readers: (ReadBytes | undefined)[],
    label: string,
  ) {
    const imageReaders = new Map<string, ReadBytes>();
    readers.forEach((readImage, index) => {
      const name = `${label}, photo ${index + 1}`;
      if (readImage && imageReaders.size <= MAX_SOURCE_IMAGE_COUNT) {
        imageReaders.set(name, readImage);
      } else {
        preview.unreadableEntries.push({
          name,
          reason: readImage ? 'tooLarge' : 'missing',
        });
      }
    });
    return imageReaders;
  }

  async function addExternalRecipe(
    external: ExternalRecipe,
    document: ImportDocument,
    recipeIndex: number,
    label: string,
  ) {
    const draft = createExternalDraft(external, getBaseName(document.name));
    if (!draft) {
      preview.unreadableEntries.push({ name: label, reason: 'tooLarge' });
      return;
    }
    addFormat(external.format);
    if (!(await filter.registerContent(draft, external))) {
      preview.duplicates.recipeTitles.push(draft.title);
      return;
    }
    const imageReaders = collectImageReaders(
      createImageReaders(document, external, recipeIndex),
      label,
    );
    const [photoName, ...otherNames] = imageReaders.keys();
    const sourceUrl = getSourceUrl(external);
    const recipe = createRecipe(
      draft,
      {
        sourceType: 'file',
        sourceUrl,
        isVideoSource: !!sourceUrl && !!getVideoSite(sourceUrl),
        photoName,
        sourceImages: otherNames.map(name => ({ name, ...DEFAULT_IMAGE_SIZE })),
      },
      { now: context.now, createId: context.createId, color: getNextColor() },
    );
    addRecipe({ recipe, format: external.format, imageReaders });
  }

  return { preview, addBackupContent, addExternalRecipe };
}
