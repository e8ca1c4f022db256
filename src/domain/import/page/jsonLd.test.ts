import {
  buildJsonLdPage,
  buildSchemaRecipe,
  PAGE_URL,
} from '../../../../test/builders/page';
import { extractRecipe, findSchemaRecipes, readSchemaRecipe } from '.';

const RECIPE = buildSchemaRecipe();
const JSON_TEXT = JSON.stringify(RECIPE);
const LEMON_CAKE = {
  title: 'Lemon Cake',
  listedServings: 4,
  ingredients: [{ text: '2 cups flour' }, { text: '1 lemon' }],
  steps: [
    { text: 'Mix well.' },
    { text: 'Bake for 30 minutes.', durationMin: 30 },
  ],
};

const extractJson = (json: unknown) =>
  extractRecipe(buildJsonLdPage(json), PAGE_URL);

test.each([
  ['an object', RECIPE],
  ['an array', [{ '@type': 'WebSite' }, RECIPE]],
  ['@graph', { '@graph': [{ '@type': 'Person', name: 'Author' }, RECIPE] }],
  ['mainEntity', { '@type': 'WebPage', mainEntity: RECIPE }],
  ['a recipe after a teaser', [{ '@type': 'Recipe', name: 'Soup' }, RECIPE]],
  ['a trailing comma', JSON_TEXT.replace(/}$/, ',}')],
  ['a missing comma', JSON_TEXT.replace('"4",', '"4" ')],
  [
    'a raw line break in a string',
    JSON_TEXT.replace('Lemon Cake', 'Lemon\nCake'),
  ],
  ['CDATA markers', `//<![CDATA[\n${JSON_TEXT};\n//]]>`],
  ['escaped quotes', JSON_TEXT.replaceAll('"', '&quot;')],
])('reads %s', (_, json) => {
  expect(extractJson(json)).toMatchObject(LEMON_CAKE);
});

test.each<object>([
  { '@type': ['Article', 'Recipe'] },
  { '@type': 'https://schema.org/Recipe' },
  { name: { '@value': 'Lemon Cake' } },
  { recipeYield: 4 },
  { recipeYield: ['', '4 servings'] },
  { recipeYield: { '@type': 'QuantitativeValue', value: 4 } },
  { recipeIngredient: '2 cups flour\r\n1 lemon' },
  { recipeIngredient: ['2&nbsp;cups\n  flour', '<b>1</b> lemon', ''] },
  {
    recipeIngredient: [
      { value: 2, unitText: 'cups', name: 'flour' },
      '1 lemon',
    ],
  },
  { recipeIngredient: undefined, ingredients: ['2 cups flour', '1 lemon'] },
  { recipeInstructions: '<p>Mix\nwell.</p><p>Bake for 30 minutes.</p>' },
  { recipeInstructions: '<b>Mix</b> well.\nBake for 30 minutes.' },
  { recipeInstructions: ['Mix well.', 'Bake for 30 minutes.'] },
  { recipeInstructions: '1. Mix well. 2. Bake for 30 minutes.' },
  {
    recipeInstructions:
      '<ol><li>Mix well.</li><li>Bake for 30 minutes.</li></ol>',
  },
  {
    recipeInstructions:
      '&lt;p&gt;Mix well.&lt;/p&gt;&lt;p&gt;Bake for 30 minutes.&lt;/p&gt;',
  },
  {
    recipeInstructions: {
      itemListElement: [
        { name: 'Mix well.' },
        { item: { text: 'Bake for 30 minutes.' } },
      ],
    },
  },
])('reads the properties %j', overrides => {
  expect(extractJson(buildSchemaRecipe(overrides))).toMatchObject(LEMON_CAKE);
});

test.each([
  `<SCRIPT TYPE='application/ld+json' id=recipe>${JSON_TEXT}</SCRIPT>`,
  `<script type="application/ld&#x2B;json">${JSON_TEXT}</script>`,
  buildJsonLdPage('{"recipeIngredient": ::') + buildJsonLdPage(RECIPE),
])('finds the script in %s', html => {
  expect(extractRecipe(html, PAGE_URL)).toMatchObject(LEMON_CAKE);
});

test.each([
  ['Mac &amp;amp; Cheese', 'Mac & Cheese'],
  ['Cr&egrave;me br&#251;l&#xE9;e', 'Crème brûlée'],
  ['Dinner in < 20 minutes > takeout', 'Dinner in < 20 minutes > takeout'],
])('decodes the name %s', (name, expected) => {
  expect(extractJson(buildSchemaRecipe({ name }))?.title).toBe(expected);
});

test.each([
  [
    {
      '@type': 'HowToSection',
      name: 'Glaze',
      itemListElement: [{ text: 'Whisk the sugar.' }],
    },
    'Glaze',
  ],
  [{ name: 'Make the glaze', text: 'Whisk the sugar.' }, 'Make the glaze'],
  [{ name: 'Whisk the...', text: 'Whisk the sugar.' }, undefined],
  [{ name: 'Step 1', text: 'Whisk the sugar.' }, undefined],
  [
    { name: 'Step 1', itemListElement: [{ text: 'Whisk the sugar.' }] },
    undefined,
  ],
])('reads the section of %j', (item, expected) => {
  const steps = extractJson(
    buildSchemaRecipe({ recipeInstructions: [item] }),
  )?.steps;
  expect(steps?.map(({ text, section }) => [text, section])).toEqual([
    ['Whisk the sugar.', expected],
  ]);
});

test.each([
  ['/cake.jpg', 'https://cooking.example/cake.jpg'],
  [['//cdn.example/a.jpg', '/b.jpg'], 'https://cdn.example/a.jpg'],
  [
    { url: 'http://cdn.example/a.jpg?w=1&amp;h=2' },
    'https://cdn.example/a.jpg?w=1&h=2',
  ],
  [{ '@id': '#photo' }, 'https://cdn.example/graph.jpg'],
  ['data:image/gif;base64,AAAA', null],
  [undefined, null],
])('resolves the image %j', (image, expected) => {
  const graph = [
    buildSchemaRecipe({ image }),
    { '@id': '#photo', url: 'https://cdn.example/graph.jpg' },
  ];
  expect(extractJson({ '@graph': graph })?.photoUrl).toBe(expected);
});

test('rejects a recipe with more lines than the limit', () => {
  const recipeIngredient = Array(501).fill('1 egg');
  expect(extractJson(buildSchemaRecipe({ recipeIngredient }))).toBeNull();
});

test('findSchemaRecipes keeps the document order', () => {
  const soup = buildSchemaRecipe({ name: 'Soup' });
  expect(findSchemaRecipes({ items: [{ item: soup }, null, RECIPE] })).toEqual([
    soup,
    RECIPE,
  ]);
});

test('readSchemaRecipe resolves the photo against the source URL', () => {
  const recipe = buildSchemaRecipe({
    url: PAGE_URL,
    image: 'cake.jpg',
    description: 'Keeps well.',
  });
  expect(readSchemaRecipe(recipe)).toMatchObject({
    ...LEMON_CAKE,
    notes: 'Keeps well.',
    sourceUrl: PAGE_URL,
    photoUrl: 'https://cooking.example/cake.jpg',
  });
});

test.each([[null], ['Recipe'], [[]], [{ '@type': 'Recipe', name: 'Soup' }]])(
  'readSchemaRecipe rejects %j',
  value => {
    expect(readSchemaRecipe(value)).toBeNull();
  },
);
