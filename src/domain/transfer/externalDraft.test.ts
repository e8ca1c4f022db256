import fc from 'fast-check';

import { createExternalDraft, getSourceUrl, readExternalRecipes } from '.';

const readDraft = (json: unknown) =>
  createExternalDraft(readExternalRecipes(json)[0]!, 'File name');

describe('createExternalDraft', () => {
  it.each([
    [
      'Paprika',
      {
        name: 'Stew',
        directions: '',
        notes: 'Less salt.',
        description: 'From Nana.',
        servings: '1 pot',
        prep_time: '5 mins',
        rating: 4,
        categories: ['Winter', 'Beef'],
        source: 'Red book',
        nutritional_info: '300 kcal',
      },
      'Less salt.\n\nYield: 1 pot\nFrom Nana.\n\nPrep time: 5 mins\nRating: 4\nCategories: Winter, Beef\nSource: Red book\nNutrition: 300 kcal',
    ],
    [
      'Mela',
      {
        title: 'Stew',
        ingredients: '',
        text: 'From Nana.',
        favorite: true,
        link: 'Red book, page 12',
      },
      'From Nana.\n\nFavorite: Yes\nSource: Red book, page 12',
    ],
    [
      'Crouton',
      {
        uuid: 'a',
        name: 'Stew',
        steps: [],
        duration: 0,
        cookingDuration: 90,
        tags: [{ name: 'Winter' }],
        neutritionalInfo: '300 kcal',
      },
      'Cook time: 90 min\nCategories: Winter\nNutrition: 300 kcal',
    ],
    [
      'schema.org',
      {
        '@type': 'Recipe',
        name: 'Stew',
        description: 'From Nana.',
        cookTime: 'PT1H30M0S',
        nutrition: {
          '@type': 'NutritionInformation',
          saturatedFatContent: '3 g',
        },
      },
      'From Nana.\n\nCook time: 1 h 30 min\nNutrition: saturated fat 3 g',
    ],
  ])('keeps the other fields of %s in the notes', (_, json, notes) => {
    expect(readDraft(json)?.notes).toBe(notes);
  });

  it('reads the headings of a text field', () => {
    expect(
      readDraft({
        title: 'Pie',
        ingredients: '# Crust\n2 cups flour\n# Filling\n4 apples',
      })?.ingredients,
    ).toMatchObject([
      { text: '2 cups flour', section: 'Crust' },
      { text: '4 apples', section: 'Filling' },
    ]);
  });

  it.each([
    [{ amount: 0.3333333432674408, quantityType: 'CUP' }, '1/3 cup rice'],
    [{ amount: 1.5, quantityType: 'CUP' }, '1 1/2 cups rice'],
    [{ amount: 1.5, quantityType: 'KGS' }, '1.5 kg rice'],
    [{ amount: 0.20000000298, quantityType: 'POUND' }, '0.2 lb rice'],
    [
      { amount: 2, secondaryAmount: 3, quantityType: 'TABLESPOON' },
      '2–3 tbsp rice',
    ],
    [{ amount: 2, quantityType: 'LARGE_SCOOP' }, '2 large scoop rice'],
    [undefined, 'rice'],
  ])('writes the Crouton quantity %j as "%s"', (quantity, text) => {
    const json = {
      uuid: 'a',
      name: 'Rice',
      ingredients: [{ ingredient: { name: 'rice' }, quantity }],
    };
    expect(readDraft(json)?.ingredients[0]?.text).toBe(text);
  });

  it('reads Crouton sections and keeps a trailing heading', () => {
    const steps = [
      { step: 'Sauce', isSection: true },
      { step: 'Whisk it.' },
      { step: 'Enjoy', isSection: true },
    ];
    expect(readDraft({ uuid: 'a', name: 'Rice', steps })?.steps).toMatchObject([
      { text: 'Whisk it.', section: 'Sauce' },
      { text: 'Enjoy' },
    ]);
  });

  it.each(['tel:5550100', 'file:///a.html', 'Red book'])(
    'does not use "%s" as the source link',
    link => {
      expect(
        getSourceUrl(
          readExternalRecipes({ title: 'Pie', ingredients: '', link })[0]!,
        ),
      ).toBeNull();
    },
  );

  it('accepts any value in any field', () => {
    const keys =
      'ingredients steps photos images image tags notes comment nutrition recipeIngredient prepTime url'.split(
        ' ',
      );
    const bases = [
      { directions: '' },
      { instructions: '' },
      { uuid: '', steps: [] },
      { '@type': 'Recipe' },
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...bases),
        fc.dictionary(fc.constantFrom(...keys), fc.jsonValue()),
        (base, fields) => {
          for (const recipe of readExternalRecipes({
            ...fields,
            ...base,
            name: 'Pie',
            title: 'Pie',
          })) {
            expect(createExternalDraft(recipe, '')?.title).toBe('Pie');
          }
        },
      ),
    );
  });
});
