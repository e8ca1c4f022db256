import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  buildCookingMeal,
  buildMeal,
  getTimeAt,
} from '../../../test/builders/meal';
import {
  buildIngredient,
  buildRecipe,
  buildStep,
} from '../../../test/builders/recipe';
import { createTestLibrary, encodeJson } from '../../../test/builders/transfer';
import { applyCookingAction, getExpectedAlarms } from '../../domain/cooking';
import { findSchemaRecipes, readSchemaRecipe } from '../../domain/import/page';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createBackup } from '.';

const REGION = { left: 0, top: 0.5, width: 1, height: 0.1 };

function createSourceLibrary() {
  const recipes = [
    buildRecipe({
      title: 'Crème brûlée 🍮',
      photoName: 'photo.png',
      sourceImages: ['front.jpg', 'back.jpg'].map(name => ({
        name,
        width: 3,
        height: 4,
      })),
      ingredients: [0, 1].map(imageIndex => ({
        ...buildIngredient(`${imageIndex + 2} eggs`),
        sourceRegion: { imageIndex, ...REGION },
      })),
    }),
    buildRecipe({ steps: [buildStep({ section: 'Sauce' })] }),
  ];
  const library = createTestLibrary({
    recipes,
    meals: [buildMeal(recipes)],
    groceryItems: [
      {
        id: 'milk',
        recipeId: null,
        recipeTitle: null,
        mealId: null,
        text: 'milk',
        factor: 1,
        checked: true,
        createdAt: 5,
        order: 0,
      },
    ],
    settings: { ...DEFAULT_SETTINGS, theme: 'dark' },
  });
  for (const name of ['photo.png', 'front.jpg', 'back.jpg']) {
    library.imageStore.images.set(name, strToU8(`pixels of ${name}`));
  }
  return library;
}

const createEntries = async () =>
  unzipSync(await createSourceLibrary().createBackupBytes());

describe('createBackup', () => {
  it('writes recipes that a schema.org reader opens', async () => {
    const json = JSON.parse(
      strFromU8((await createEntries())['recipes/2/recipe.json']!),
    );
    expect(readSchemaRecipe(findSchemaRecipes(json)[0])).toMatchObject({
      title: 'Tomato Sauce',
      listedServings: 4,
      ingredients: [{ text: '4 tomatoes' }],
      steps: [{ text: 'Simmer sauce.', section: 'Sauce' }],
    });
  });

  it('reports a missing image and keeps regions on the remaining image', async () => {
    const source = createSourceLibrary();
    source.imageStore.images.delete('front.jpg');
    expect(
      await createBackup(source.data, source, { now: getTimeAt(0) }),
    ).toEqual({
      status: 'shared',
      fileName: 'Suppertide-backup-2027-01-15.zip',
      missingImages: [{ recipeTitle: 'Crème brûlée 🍮', imageCount: 1 }],
    });
    const target = createTestLibrary();
    await target.importBytes(await source.createBackupBytes());
    const recipe = target.getComparableData().recipes[0];
    expect(recipe?.sourceImages).toMatchObject([
      { name: 'content:pixels of back.jpg' },
    ]);
    expect(
      recipe?.ingredients.map(line => line.sourceRegion?.imageIndex),
    ).toEqual([undefined, 0]);
  });

  it('deletes the partial file on Cancel', async () => {
    const source = createSourceLibrary();
    const controller = new AbortController();
    const result = await createBackup(source.data, source, {
      now: 0,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(result).toEqual({ status: 'cancelled' });
    expect(source.files.writtenFiles).toMatchObject([{ state: 'discarded' }]);
  });

  it('does not report success when the share sheet is cancelled', async () => {
    const source = createSourceLibrary();
    source.files.acceptsShare = false;
    expect(await createBackup(source.data, source, { now: 0 })).toEqual({
      status: 'cancelled',
    });
  });

  it('fails without sharing when the disk is full', async () => {
    const source = createSourceLibrary();
    const file = {
      appendBytes: jest.fn().mockRejectedValue(new Error('ENOSPC')),
      share: jest.fn(),
      discard: jest.fn(async () => {}),
    };
    source.files.createFile = async () => file;
    expect(await createBackup(source.data, source, { now: 0 })).toEqual({
      status: 'failed',
      reason: 'writeFailed',
    });
    expect(file.share).not.toHaveBeenCalled();
    expect(file.discard).toHaveBeenCalled();
  });
});

describe('restore', () => {
  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['as written', bytes => bytes],
    [
      'repacked in a subdirectory',
      bytes =>
        zipSync({
          Backup: unzipSync(bytes),
          '__MACOSX/Backup/._settings.json': strToU8('x'),
        }),
    ],
    ['zipped again', bytes => zipSync({ 'backup.zip': bytes })],
    [
      'zipped again without compression',
      bytes => zipSync({ 'backup.zip': bytes }, { level: 0 }),
    ],
  ])('gives equal data from a backup %s', async (_, repack) => {
    const source = createSourceLibrary();
    const target = createTestLibrary();
    const { preview } = await target.importBytes(
      repack(await source.createBackupBytes()),
    );
    expect(preview.unreadableEntries).toEqual([]);
    expect(target.getComparableData()).toEqual(source.getComparableData());
  });

  it('gives equal data for any text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
        const source = createTestLibrary({
          recipes: [
            buildRecipe({
              title: text,
              notes: text,
              ingredients: [buildIngredient(text)],
            }),
          ],
        });
        const target = createTestLibrary();
        await target.importBytes(await source.createBackupBytes());
        expect(target.data).toEqual(source.data);
      }),
    ));

  it('leaves edited rows and changed settings untouched', async () => {
    const library = createSourceLibrary();
    const bytes = await library.createBackupBytes();
    library.data.recipes = library.data.recipes.map(recipe => ({
      ...recipe,
      notes: 'Edited',
    }));
    library.data.settings = { ...DEFAULT_SETTINGS, alarmSound: 'beep' };
    const expected = library.getComparableData();
    const { preview } = await library.importBytes(bytes);
    expect(preview.duplicates).toEqual({
      recipeTitles: ['Crème brûlée 🍮', 'Tomato Sauce'],
      mealCount: 1,
      groceryItemCount: 1,
    });
    expect(library.getComparableData()).toEqual(expected);
    expect(library.imageStore.images.size).toBe(3);
  });

  it.each([
    ['an expired timer', 600, 0],
    ['a timer that is still running', -5, 1],
  ])('schedules the right alarms for %s', async (_, offsetMin, alarmCount) => {
    const meal = buildCookingMeal();
    const running = applyCookingAction(
      meal,
      { type: 'startStep', stepId: meal.steps[0]!.id },
      getTimeAt(-10),
    );
    const now = getTimeAt(offsetMin);
    const target = createTestLibrary({}, now);
    await target.importBytes(
      await createTestLibrary({ meals: [running] }).createBackupBytes(),
    );
    expect(target.data.meals[0]?.steps[0]?.state).toBe('running');
    expect(getExpectedAlarms(target.data.meals, now)).toHaveLength(alarmCount);
  });

  it('names each unreadable entry and restores the rest', async () => {
    const entries = await createEntries();
    entries['recipes/2/recipe.json'] = strToU8('{"cut off');
    entries['meals/1.json'] = encodeJson({
      'suppertide:backup': { version: 1, type: 'meal', value: {} },
    });
    delete entries['recipes/1/image-1.png'];
    const target = createTestLibrary();
    const { preview } = await target.importBytes(zipSync(entries));
    expect(preview.unreadableEntries).toEqual([
      { name: 'recipes/1/image-1.png', reason: 'missing' },
      { name: 'recipes/2/recipe.json', reason: 'damaged' },
      { name: 'meals/1.json', reason: 'damaged' },
    ]);
    expect(target.data).toMatchObject({
      recipes: [{ photoName: null }],
      groceryItems: [{ id: 'milk' }],
    });
  });

  it('detects a changed byte in a recipe and in an image', async () => {
    const bytes = Buffer.from(await createSourceLibrary().createBackupBytes());
    bytes.write('9', bytes.indexOf('4 tomatoes'));
    bytes.write('X', bytes.indexOf('pixels of photo'));
    const { preview, result } = await createTestLibrary().importBytes(bytes);
    expect(preview.unreadableEntries).toEqual([
      { name: 'recipes/2/recipe.json', reason: 'damaged' },
    ]);
    expect(result.missingImages).toEqual([
      { recipeTitle: 'Crème brûlée 🍮', imageCount: 1 },
    ]);
  });

  it('refuses a newer version', async () => {
    const entries = await createEntries();
    entries['settings.json'] = encodeJson({
      'suppertide:backup': { version: 2 },
    });
    expect(
      await createTestLibrary().previewBytes(zipSync(entries)),
    ).toMatchObject({ status: 'refused', reason: 'newerVersion' });
  });

  it('drops a path as an image name and a link that is not http(s)', async () => {
    const value = buildRecipe({
      photoName: '../../private.jpg',
      sourceUrl: 'tel:5550100',
    });
    const target = createTestLibrary();
    await target.importBytes(
      encodeJson({
        'suppertide:backup': { version: 1, type: 'recipe', value },
      }),
    );
    expect(target.data.recipes).toMatchObject([
      { photoName: null, sourceUrl: null },
    ]);
  });
});
