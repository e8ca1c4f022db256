import { getVideoSite } from '../../domain/import/link';
import { MAX_IMPORT_RECIPE_COUNT } from '../../domain/limits';
import { createRecipe } from '../../domain/recipe/createRecipe';
import type { Recipe } from '../../domain/recipe/types';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Timestamp } from '../../domain/time';
import {
  type BackupContent,
  createColorSequence,
  createExternalDraft,
  getBaseName,
  getSourceUrl,
  type ImportFormat,
  type LibraryData,
} from '../../domain/transfer';
import type { ImportDocument } from './documents';
import { createDuplicateFilter } from './duplicateFilter';
import { RefusalError } from './errors';
import {
  findBackupImages,
  findExternalImages,
  type LocatedRecipe,
  MAX_RETAINED_LENGTH,
  type RecipeImages,
} from './imageReaders';
import type { ReadTask } from './task';
import type { ImportPreview } from './types';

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
  const retentionBudget = { length: MAX_RETAINED_LENGTH };
  const getNextColor = createColorSequence(
    existingData.recipes.map(recipe => recipe.color),
  );

  function addFormat(format: ImportFormat) {
    if (!preview.formats.includes(format)) {
      preview.formats.push(format);
    }
  }

  function addRecipe(
    recipe: Recipe,
    format: ImportFormat,
    { imageReaders, unreadableEntries }: RecipeImages,
  ) {
    unreadableEntries.forEach(entry => preview.unreadableEntries.push(entry));
    if (
      preview.recipes.push({ recipe, format, imageReaders }) >
      MAX_IMPORT_RECIPE_COUNT
    ) {
      throw new RefusalError(
        'tooLarge',
        `Recipe count exceeds ${MAX_IMPORT_RECIPE_COUNT}`,
      );
    }
  }

  function countDuplicate({ type, value }: BackupContent) {
    if (type === 'recipe') {
      preview.duplicates.recipeTitles.push(value.title);
    } else {
      preview.duplicates[
        type === 'meal' ? 'mealCount' : 'groceryItemCount'
      ] += 1;
    }
  }

  function addBackupContent(content: BackupContent, document: ImportDocument) {
    addFormat('backup');
    if (content.type === 'settings') {
      const isRestorable =
        hasDefaultValues(existingData.settings) &&
        !hasDefaultValues(content.value);
      preview.settings = isRestorable ? content.value : null;
      return;
    }
    if (!filter.registerId(content.type, content.value.id)) {
      countDuplicate(content);
    } else if (content.type === 'recipe') {
      const images = findBackupImages(document, content.value);
      addRecipe(content.value, 'backup', images);
    } else if (content.type === 'meal') {
      preview.meals.push(content.value);
    } else {
      preview.groceryItems.push(content.value);
    }
  }

  async function addExternalRecipe(located: LocatedRecipe) {
    const { recipe: external, document, label } = located;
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
    const images = findExternalImages(located, retentionBudget);
    const [photoName, ...otherNames] = images.imageReaders.keys();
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
    addRecipe(recipe, external.format, images);
  }

  return { preview, addBackupContent, addExternalRecipe };
}
