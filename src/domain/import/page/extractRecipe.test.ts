import fc from 'fast-check';

import {
  buildJsonLdPage,
  buildSchemaRecipe,
  PAGE_URL,
  RECIPE_CAPTION,
} from '../../../../test/builders/page';
import { extractRecipe, readSchemaRecipe } from '.';

const [FIRST_STEP, SECOND_STEP] = [
  'Whisk the flour with the milk.',
  'Fry in butter for 3 minutes.',
];
const INGREDIENTS =
  '<ul><li>2 cups flour</li><li>1 cup milk</li><li>salt</li></ul>';
const STEPS = `<ol><li>${FIRST_STEP}</li><li>${SECOND_STEP}</li></ol>`;
const RECIPE = `<h2>Ingredients</h2>${INGREDIENTS}<h2>Method</h2>${STEPS}`;
const PANCAKES = {
  title: 'Pancakes',
  ingredients: [
    { text: '2 cups flour' },
    { text: '1 cup milk' },
    { text: 'salt' },
  ],
  steps: [{ text: FIRST_STEP }, { text: SECOND_STEP }],
};

const extractBody = (body: string) =>
  extractRecipe(
    `<html><title>Pancakes | Home Cooking</title><body>${body}</body></html>`,
    PAGE_URL,
  );

test('reads microdata, but not the properties of nested items', () => {
  const body = `<div itemscope itemtype="http://schema.org/Recipe">
    <p itemprop="author" itemscope itemtype="http://schema.org/Person"><b itemprop="name">Author</b></p>
    <h2 itemprop="name">Pancakes</h2><img itemprop="image" src="/a.jpg">
    <meta itemprop="recipeYield" content="6">
    <p itemprop="recipeIngredient"><span>2</span><span>cups</span> flour</p>
    <p itemprop="ingredients">1 cup milk</p><meta itemprop="recipeIngredient" content="salt">
    <div itemprop="recipeInstructions">${STEPS}</div></div>`;
  expect(extractBody(body)).toMatchObject({
    ...PANCAKES,
    listedServings: 6,
    photoUrl: 'https://cooking.example/a.jpg',
  });
});

test.each([
  ['headings', RECIPE],
  [
    'headings in another language',
    `<h3>Zutaten für 4</h3>${INGREDIENTS}<h3>Zubereitung</h3>${STEPS}`,
  ],
  [
    'class names',
    `<div class="ingredient-list">${INGREDIENTS}</div><div id="directions">${STEPS}</div>`,
  ],
  ['no labels', `${INGREDIENTS}<p>${FIRST_STEP}</p><p>${SECOND_STEP}</p>`],
  [
    'line breaks',
    `<p><b>Ingredients</b><br>2 cups flour<br>1 cup milk<br>salt</p><p><b>Method</b><br>${FIRST_STEP}<br>${SECOND_STEP}</p>`,
  ],
  [
    'a table',
    `<h2>Ingredients</h2><table><tr><td>2 cups<td>flour<tr><td>1 cup<td>milk<tr><td><td>salt</table><h2>Method</h2>${STEPS}`,
  ],
  [
    'amounts in their own blocks',
    `<h2>Ingredients</h2><div><p>2 cups</p><p>flour</p></div><div><p>1 cup</p><p>milk</p></div><div><p>salt</p></div><h2>Method</h2>${STEPS}`,
  ],
  [
    'step numbers in their own elements',
    `${INGREDIENTS}<h2>Method</h2><p><span>1</span>${FIRST_STEP}</p><p><span>2</span>${SECOND_STEP}</p>`,
  ],
  [
    'a copy of the list for phones',
    `<h2>Ingredients</h2>${INGREDIENTS}${INGREDIENTS}<h2>Method</h2>${STEPS}`,
  ],
  [
    'controls and scripts',
    RECIPE.replace(
      '<ul>',
      '<p>1x 2x 3x</p><ul><script>count = 1</script><li>Advertisement</li>',
    ),
  ],
  [
    'comments after it',
    `${RECIPE}<h3>12 Comments</h3><ol><li>We made these twice and loved them.</li></ol>`,
  ],
  [
    'an article after it',
    `${RECIPE}<h2>Why we love Sundays</h2><ul><li>There is time for breakfast.</li></ul>`,
  ],
  [
    'a consent banner before it',
    `<div><p>We and our 812 partners use cookies.</p></div>${RECIPE}`,
  ],
  ['a layout table around it', `<table><tr><td>${RECIPE}</td></tr></table>`],
  [
    'JSON-LD without steps',
    buildJsonLdPage(
      buildSchemaRecipe({
        name: 'Pancakes',
        recipeIngredient: ['2 cups flour', '1 cup milk', 'salt'],
        recipeInstructions: [],
      }),
    ) + RECIPE,
  ],
  [
    'JSON-LD without amounts',
    buildJsonLdPage(
      buildSchemaRecipe({
        name: 'Pancakes',
        recipeIngredient: ['flour', 'milk'],
        recipeInstructions: STEPS,
      }),
    ) + RECIPE,
  ],
])('reads the visible text with %s', (_, body) => {
  expect(extractBody(body)).toMatchObject(PANCAKES);
});

test('reads the sections, yield and photo of the visible text', () => {
  const body = `<meta property="og:image" content="/a.jpg"><p>Serves 6</p><h2>Ingredients</h2>
    <h3>Batter</h3>${INGREDIENTS}<h3>Topping</h3><ul><li>1 lemon</li></ul><h2>Method</h2>${STEPS}`;
  const recipe = extractBody(body);
  expect(recipe).toMatchObject({
    listedServings: 6,
    photoUrl: 'https://cooking.example/a.jpg',
  });
  expect(recipe?.ingredients.map(line => line.section)).toEqual([
    'Batter',
    'Batter',
    'Batter',
    'Topping',
  ]);
});

test.each([
  ['1<sup>1</sup>/<sub>2</sub> cups oats', '1 1/2 cups oats'],
  ['1 cup (<span>90 g</span>) oat<b>s</b>', '1 cup (90 g) oats'],
  ['<span class="sr-only">Select</span>&frac12;&nbsp;cup oats', '½ cup oats'],
])('renders the ingredient %s', (markup, expected) => {
  expect(
    extractBody(RECIPE.replace('salt', markup))?.ingredients[2]?.text,
  ).toBe(expected);
});

test('falls back to the description', () => {
  const body = `<meta property="og:description" content="${RECIPE_CAPTION}">`;
  expect(extractBody(body)).toMatchObject({
    title: 'Lemon Cake',
    ingredients: [{ text: '2 cups flour' }, { text: '1 lemon' }],
  });
});

test.each([
  ['an empty page', ''],
  [
    'a consent page',
    '<h1>Before you continue</h1><ul><li>3 essential cookies</li><li>812 partners</li></ul><h2>Instructions</h2><p>Select "Accept all" to continue to the recipe.</p>',
  ],
  [
    'a login page',
    '<meta name="description" content="Log in to see 200 recipes."><h1>Log in</h1><form><label>Email</label><input></form>',
  ],
  [
    'a paywall',
    '<h2>Ingredients</h2><p>Start your 7 day trial</p><p>4.9 stars</p><p>Shop</p><p>6 boxes</p><p>Gifts</p><h2>Method</h2><p>Become a member to unlock this recipe!</p>',
  ],
  [
    'a list of recipes',
    '<ul><li><a href="/a">5 cup salad</a></li><li><a href="/b">1 pound cake</a></li></ul><p>These are the best recipes of the year.</p>',
  ],
  [
    'a teaser',
    '<meta name="description" content="Roast the chicken for 40 minutes, then simmer the sauce.">',
  ],
  [
    'a shortened description',
    `<meta name="description" content="${RECIPE_CAPTION.slice(0, -12)}...">`,
  ],
])('finds no recipe in %s', (_, body) => {
  expect(extractBody(body)).toBeNull();
});

test.each([
  ['elements', '<div>'.repeat(50_000) + '</div>'.repeat(50_000)],
  [
    'arrays',
    buildJsonLdPage(
      `{"@type":"Recipe","recipeIngredient":${'['.repeat(50_000)}${']'.repeat(
        50_000,
      )}}`,
    ),
  ],
  [
    'unclosed arrays',
    buildJsonLdPage(`{"recipeIngredient":${'['.repeat(40_000)}`),
  ],
])('reads the recipe after deeply nested %s', (_, markup) => {
  expect(extractBody(markup + RECIPE)).toMatchObject(PANCAKES);
});

test.each([
  ['a list', STEPS],
  [
    'paragraphs',
    `<div><p>A family favorite.</p><p>${FIRST_STEP}</p><p>${SECOND_STEP}</p><p>So good!</p></div>`,
  ],
])(
  'takes the steps that structured data lacks from %s with no heading',
  (_, markup) => {
    const page = buildJsonLdPage(
      JSON.stringify(buildSchemaRecipe({ recipeInstructions: [] })),
    );
    const menu = '<ul><li><a href="/">Bake with us</a></li></ul>';
    expect(extractBody(page + menu + markup)?.steps).toMatchObject(
      PANCAKES.steps,
    );
  },
);

test('stops reading a page of too many elements', () => {
  const longList = `<ul>${'<li>a</li>'.repeat(100_000)}</ul>`;
  expect(extractBody(longList + RECIPE)).toBeNull();
  expect(extractBody(`<main>${RECIPE}</main>${longList}`)).toMatchObject(
    PANCAKES,
  );
});

test.each([
  ['stray end tags', '</span>'.repeat(100_000)],
  ['attributes', `<a ${'b=c '.repeat(200_000)}></a>`],
  ['text', `<p>${'Some words. '.repeat(100_000)}</p>`],
])('stops reading a page at its limit of %s', (_, markup) => {
  expect(extractBody(markup + RECIPE)).toBeNull();
  expect(extractBody(`<main>${RECIPE}</main>${markup}`)).toMatchObject(
    PANCAKES,
  );
});

test.each(['script', 'style'])('reads the recipe after a large %s', tag => {
  const markup = `<${tag}>${'a{b:c}'.repeat(300_000)}</${tag}>`;
  expect(extractBody(markup + RECIPE)).toMatchObject(PANCAKES);
});

test('a damaged page gives null or a recipe without empty lines', () => {
  const page = fc.constantFrom(
    RECIPE,
    buildJsonLdPage(),
    `<p itemtype="/Recipe"><b itemprop="step">Mix.</b>`,
  );
  const damage = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('<', '"', '</p>', '<li>', '&#', '\\', '{', ']'),
  );
  fc.assert(
    fc.property(
      page,
      fc.array(fc.tuple(fc.nat(300), damage), { maxLength: 5 }),
      fc.string(),
      (html, edits, url) => {
        const damagedHtml = edits.reduce(
          (text, [index, insertion]) =>
            text.slice(0, index) + insertion + text.slice(index + 1),
          html,
        );
        const recipe = extractRecipe(damagedHtml, url);
        const lines = recipe ? [...recipe.ingredients, ...recipe.steps] : [];
        expect(lines.filter(line => !line.text.trim())).toEqual([]);
      },
    ),
  );
});

test('any JSON in a property gives null or a recipe with a text title', () => {
  const key = fc.constantFrom(
    'name',
    'image',
    'url',
    'recipeYield',
    'recipeIngredient',
    'recipeInstructions',
    'description',
  );
  fc.assert(
    fc.property(fc.dictionary(key, fc.jsonValue()), overrides => {
      expect(
        typeof (readSchemaRecipe(buildSchemaRecipe(overrides))?.title ?? ''),
      ).toBe('string');
    }),
  );
});
