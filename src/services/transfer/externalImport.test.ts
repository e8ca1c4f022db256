import { strToU8, zipSync } from 'fflate';

import { buildRecipe } from '../../../test/builders/recipe';
import {
  buildPaprikaFile,
  createTestLibrary,
  encodeBase64,
  encodeJson,
} from '../../../test/builders/transfer';
import { RECIPE_COLORS } from '../../domain/recipe/colors';
import { needsReview } from '../../domain/recipe/needsReview';

const LINK = 'https://example.com/soup';
const PHOTO = encodeBase64('photo');
const PAPRIKA = buildPaprikaFile({
  servings: 'Serves 4',
  notes: 'Freezes well.',
  source_url: LINK,
  photo_data: PHOTO,
});
const MELA = encodeJson({
  title: 'Leek Soup',
  yield: '4',
  ingredients: '2 leeks\r\n1 l stock',
  instructions: '1. Slice the leeks.\n2. Simmer for 20 minutes.',
  notes: 'Freezes well.',
  link: LINK,
  images: [PHOTO],
});
const CROUTON = encodeJson({
  uuid: 'soup',
  name: 'Leek Soup',
  serves: 4,
  ingredients: [
    {
      order: 1,
      ingredient: { name: 'stock' },
      quantity: { amount: 1, quantityType: 'LITRES' },
    },
    {
      order: 0,
      ingredient: { name: 'leeks' },
      quantity: { amount: 2, quantityType: 'ITEM' },
    },
  ],
  steps: [
    { order: 0, step: 'Slice the leeks.' },
    { order: 1, step: 'Simmer for 20 minutes.' },
  ],
  notes: 'Freezes well.',
  webLink: LINK,
  images: [PHOTO],
});
const SCHEMA = {
  '@type': 'Recipe',
  name: 'Leek Soup',
  recipeYield: 4,
  recipeIngredient: ['2 leeks', '1 l stock'],
  recipeInstructions: ['Slice the leeks.', { text: 'Simmer for 20 minutes.' }],
  comment: [{ text: 'Freezes well.' }],
  url: LINK,
  image: `data:image/jpeg;base64,${PHOTO}`,
};
const PAPRIKA_EXPORT = zipSync({ 'Soup.paprikarecipe': PAPRIKA });

describe('importing from other apps', () => {
  it.each([
    ['a Paprika recipe', 'paprika', PAPRIKA],
    ['a Paprika export', 'paprika', PAPRIKA_EXPORT],
    [
      'an export zipped again',
      'paprika',
      zipSync({ 'My Recipes.paprikarecipes': PAPRIKA_EXPORT }),
    ],
    [
      'a repacked export',
      'paprika',
      zipSync({
        Export: { 'Soup.PaprikaRecipe': PAPRIKA, '.DS_Store': strToU8('x') },
        '__MACOSX/Export/._Soup.paprikarecipe': strToU8('x'),
      }),
    ],
    [
      'an entry named like a path',
      'paprika',
      zipSync({ '..\\../Soup.paprikarecipe': PAPRIKA }),
    ],
    ['a Mela recipe', 'mela', MELA],
    ['a Mela export', 'mela', zipSync({ 'Soup.melarecipe': MELA })],
    ['a Crouton recipe', 'crouton', CROUTON],
    ['a Crouton export', 'crouton', zipSync({ 'Soup.crumb': CROUTON })],
    ['schema.org JSON', 'schema', encodeJson(SCHEMA)],
    [
      'schema.org JSON with a byte order mark',
      'schema',
      strToU8(`\uFEFF\n${JSON.stringify([SCHEMA])}`),
    ],
    [
      'a schema.org graph',
      'schema',
      encodeJson({ '@graph': [{ '@type': 'WebPage' }, SCHEMA] }),
    ],
    [
      'schema.org JSON with a relative image',
      'schema',
      zipSync({
        'a.json': encodeJson({ ...SCHEMA, image: './img/é.jpg' }),
        'img/e\u0301.jpg': strToU8('photo'),
      }),
    ],
    [
      'a directory with full.jpg',
      'schema',
      zipSync({
        Soup: {
          'recipe.json': encodeJson({ ...SCHEMA, image: LINK }),
          'full.jpg': strToU8('photo'),
        },
      }),
    ],
  ])('reads %s, once', async (_, format, bytes) => {
    const library = createTestLibrary();
    const { preview } = await library.importBytes(bytes);
    await library.importBytes(bytes);
    expect(preview).toMatchObject({ formats: [format], unreadableEntries: [] });
    expect(library.getComparableData().recipes).toMatchObject([
      {
        title: 'Leek Soup',
        sourceType: 'file',
        sourceUrl: LINK,
        listedServings: 4,
        notes: 'Freezes well.',
        photoName: 'content:photo',
        ingredients: [{ text: '2 leeks' }, { text: '1 l stock' }],
        steps: [
          { text: 'Slice the leeks.' },
          { durationMin: 20, timeConfirmed: false },
        ],
      },
    ]);
    expect(library.data.recipes.every(needsReview)).toBe(true);
  });

  it.each([
    ['the same recipe from another app', MELA, 1],
    [
      'a difference in case and spacing',
      buildPaprikaFile({ name: 'LEEK\u00A0 SOUP' }),
      1,
    ],
    [
      'the same title with other amounts',
      buildPaprikaFile({ ingredients: '3 leeks\n1 l stock' }),
      2,
    ],
    ['a copy with other notes', buildPaprikaFile({ notes: 'Less salt.' }), 2],
  ])('compares content within the file: %s', async (_, second, recipeCount) => {
    const library = createTestLibrary();
    const { preview } = await library.importBytes(
      zipSync({ 'a.paprikarecipe': PAPRIKA, 'b.json': second }),
    );
    expect(library.data.recipes).toHaveLength(recipeCount);
    expect(preview.duplicates.recipeTitles).toHaveLength(2 - recipeCount);
  });

  it('keeps two photographed cards that share a title', async () => {
    const buildCard = (photo: string) =>
      buildPaprikaFile({
        ingredients: '',
        directions: '',
        photo_data: encodeBase64(photo),
      });
    const library = createTestLibrary();
    await library.importBytes(
      zipSync({
        'a.paprikarecipe': buildCard('a'),
        'b.paprikarecipe': buildCard('another'),
      }),
    );
    expect(
      library.data.recipes.map(recipe =>
        library.readImageText(recipe.photoName),
      ),
    ).toEqual(['a', 'another']);
  });

  it('keeps further photos as source images and names those past the limit', async () => {
    const photos = Array.from({ length: 12 }, (_, index) => ({
      data: encodeBase64(`page ${index}`),
    }));
    const library = createTestLibrary();
    const { preview } = await library.importBytes(buildPaprikaFile({ photos }));
    expect(
      library.getComparableData().recipes[0]?.sourceImages.at(-1)?.name,
    ).toBe('content:page 10');
    expect(preview.unreadableEntries).toEqual([
      { name: 'picked.file, photo 12', reason: 'tooLarge' },
    ]);
  });

  it('keeps a recipe whose photo is not base64', async () => {
    const { result } = await createTestLibrary().importBytes(
      buildPaprikaFile({ photo_data: '%%%' }),
    );
    expect(result).toMatchObject({
      recipeCount: 1,
      missingImages: [{ recipeTitle: 'Leek Soup', imageCount: 1 }],
    });
  });

  it('names an untitled recipe after its entry', async () => {
    const library = createTestLibrary();
    await library.importBytes(
      zipSync({
        'Export/Sunday stew.paprikarecipe': buildPaprikaFile({ name: '' }),
      }),
    );
    expect(library.data.recipes[0]?.title).toBe('Sunday stew');
  });

  it('assigns the least used colors', async () => {
    const library = createTestLibrary({ recipes: [buildRecipe()] });
    await library.importBytes(
      encodeJson(RECIPE_COLORS.slice(1).map(name => ({ ...SCHEMA, name }))),
    );
    expect(new Set(library.data.recipes.map(recipe => recipe.color))).toEqual(
      new Set(RECIPE_COLORS),
    );
  });
});
