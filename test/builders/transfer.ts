import { gzipSync, strToU8 } from 'fflate';

import {
  listImageNames,
  renameImages,
} from '../../src/domain/recipe/recipeImages';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { type LibraryData } from '../../src/domain/transfer';
import {
  applyImport,
  createBackup,
  type ImportTarget,
  previewImport,
} from '../../src/services/transfer';
import type { TaskOptions } from '../../src/services/transfer/task';
import {
  createFakeFiles,
  createFakeReadableFile,
  getLastWrittenBytes,
} from '../fakes/files';
import { createFakeImageStore } from '../fakes/imageStore';
import { createTestId } from './recipe';

export const encodeJson = (value: unknown) => strToU8(JSON.stringify(value));

export const encodeBase64 = (text: string) =>
  Buffer.from(text).toString('base64');

export function buildPaprikaFile(
  fields: Record<string, unknown> = {},
): Uint8Array {
  return gzipSync(
    encodeJson({
      uid: createTestId(),
      name: 'Leek Soup',
      ingredients: '2 leeks\n1 l stock',
      directions: 'Slice the leeks.\n\nSimmer for 20 minutes.',
      ...fields,
    }),
  );
}

/** An in-memory library with the transfer flows bound to it. */
export function createTestLibrary(
  initialData: Partial<LibraryData> = {},
  now = 0,
) {
  const data: LibraryData = {
    recipes: [],
    meals: [],
    groceryItems: [],
    settings: DEFAULT_SETTINGS,
    ...initialData,
  };
  const files = createFakeFiles();
  const imageStore = createFakeImageStore();
  const target: ImportTarget = {
    imageStore,
    clock: { getNow: () => now },
    async addBatch(rows) {
      data.recipes = [...data.recipes, ...rows.recipes];
      data.meals = [...data.meals, ...rows.meals];
      data.groceryItems = [...data.groceryItems, ...rows.groceryItems];
    },
    restoreSettings(settings) {
      data.settings = settings;
    },
  };

  function previewBytes(bytes: Uint8Array, options: TaskOptions = {}) {
    const file = createFakeReadableFile('picked.file', bytes);
    return previewImport(file, data, {
      now,
      createId: createTestId,
      ...options,
    });
  }

  const readImageText = (name: string | null) =>
    Buffer.from(imageStore.images.get(name ?? '') ?? []).toString();

  return {
    data,
    files,
    imageStore,
    target,
    previewBytes,
    readImageText,
    async importBytes(bytes: Uint8Array, applyOptions: TaskOptions = {}) {
      const preview = await previewBytes(bytes);
      if (preview.status === 'refused') {
        throw new Error(`previewImport refused the file: ${preview.reason}`);
      }
      return {
        preview,
        result: await applyImport(preview, target, applyOptions),
      };
    },
    async createBackupBytes() {
      await createBackup(data, { files, imageStore }, { now });
      return getLastWrittenBytes(files);
    },
    /** The data with each image name replaced by the image's content, for comparing libraries. */
    getComparableData: (): LibraryData => ({
      ...data,
      recipes: data.recipes.map(recipe =>
        renameImages(
          recipe,
          new Map(
            listImageNames(recipe).map(name => [
              name,
              `content:${readImageText(name)}`,
            ]),
          ),
        ),
      ),
    }),
  };
}
