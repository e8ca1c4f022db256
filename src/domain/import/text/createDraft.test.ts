import { MAX_TITLE_LENGTH } from '../../limits';
import { createDraft } from './createDraft';
import type { DraftSource } from './types';

const createEntries = (...texts: string[]) => texts.map(text => ({ text }));
const buildDraft = (source: Partial<DraftSource>) =>
  createDraft({ ingredients: [], steps: [], ...source });

test.each([
  [['▢ 2\u00A0 eggs'], ['2 eggs']],
  [['- 1 onion\r\n- 1.5 l stock\r\n\r\n'], ['1 onion', '1.5 l stock']],
  [['1 - 2 leeks'], ['1 - 2 leeks']],
  [['5-spice powder'], ['5-spice powder']],
  [['Ingredients', '**2** eggs'], ['2 eggs']],
  [
    ['2 eggs, salt, 1 leek, thinly sliced'],
    ['2 eggs', 'salt', '1 leek, thinly sliced'],
  ],
  [
    ['1 leek, washed, trimmed and sliced'],
    ['1 leek, washed, trimmed and sliced'],
  ],
])('cleans the ingredients %j', (texts, expected) => {
  const { ingredients } = buildDraft({ ingredients: createEntries(...texts) });
  expect(ingredients.map(line => line.text)).toEqual(expected);
});

test.each([
  [
    ['Step 1: Mix.', '2) Bake.'],
    ['Mix.', 'Bake.'],
  ],
  [
    ['1. Mix. Rest. 2. Bake at 350. 3. Cool.'],
    ['Mix. Rest.', 'Bake at 350.', 'Cool.'],
  ],
  [
    ['Mix well. It will be wet. Bake for 1 hour.'],
    ['Mix well. It will be wet.', 'Bake for 1 hour.'],
  ],
  [
    ['Add 1 tsp. Salt Flakes. Stir (gently. Do not beat). Bake.'],
    ['Add 1 tsp. Salt Flakes.', 'Stir (gently. Do not beat).', 'Bake.'],
  ],
  [['1. Mix well. Bake for 1 hour.'], ['Mix well. Bake for 1 hour.']],
  [
    ['Mix. Rest.', 'Bake. Cool.'],
    ['Mix. Rest.', 'Bake. Cool.'],
  ],
])('divides the method %j', (texts, expected) => {
  const { steps } = buildDraft({ steps: createEntries(...texts) });
  expect(steps.map(step => step.text)).toEqual(expected);
});

test.each([
  ['For the glaze', 'For the glaze'],
  ['Glaze:', 'Glaze'],
  ['GLAZE', 'GLAZE'],
  ['### Glaze', 'Glaze'],
])('turns %j into a section', (heading, section) => {
  expect(
    buildDraft({ ingredients: createEntries('2 eggs', heading, '1 cup sugar') })
      .ingredients,
  ).toEqual([
    { text: '2 eggs', checkFlag: false },
    { text: '1 cup sugar', section, checkFlag: false },
  ]);
});

test('keeps a heading that has no lines under it', () => {
  const { ingredients } = buildDraft({
    ingredients: createEntries('2 eggs', 'To serve:'),
  });
  expect(ingredients.map(line => line.text)).toEqual(['2 eggs', 'To serve:']);
});

test.each([
  ['Soak the beans overnight.', 'advancePrep'],
  ['Roast for 20 minutes per pound.', 'perWeightTime'],
])('gives %j the reason %s', (text, checkReason) => {
  expect(buildDraft({ steps: [{ text }] }).steps).toMatchObject([
    { checkFlag: true, checkReason },
  ]);
});

test('shortens a long title at a word and keeps all of it in the notes', () => {
  const title = 'Very '.repeat(30) + 'Good Soup';
  const draft = buildDraft({ title });
  expect(draft.title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(draft.title).toMatch(/ Very$/);
  expect(draft.notes).toBe(title);
});

test.each([
  ['4 servings', 4, ''],
  ['Makes 24 cookies', 24, 'Makes 24 cookies'],
  ['2 cups', null, 'Yield: 2 cups'],
  ['250', null, 'Yield: 250'],
])('keeps what the yield %j says', (yieldText, listedServings, notes) => {
  expect(buildDraft({ yieldText })).toMatchObject({ listedServings, notes });
});
