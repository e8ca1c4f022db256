import type { RecipeLine } from '../../recipe/types';
import { parseRecipeText } from '.';

const formatLine = ({ section, text }: RecipeLine) =>
  section ? `[${section}] ${text}` : text;

const DAL = {
  title: 'Dal',
  ingredients: ['1 cup lentils', '3 cups water'],
  steps: ['Simmer for 20 minutes.'],
};
const DAL_BODY = '1 cup lentils\n3 cups water\nSimmer for 20 minutes.';
const SIGNATURE = 'Love,\nAnn\n\n12 High Street, Suite 200\n555-0100';

test.each([
  [
    'a text message',
    `hey! here's the dal recipe\n${DAL_BODY}\nlmk how it goes`,
    DAL,
  ],
  [
    'an email',
    `From: Ann <ann@example.com>\nTo: Bo\nSubject: Fwd: Dal\n\nHi Bo,\n\nThis is the one. It serves 6.\n\n${DAL_BODY}\n\n${SIGNATURE}`,
    { ...DAL, listedServings: 6, notes: expect.stringContaining(SIGNATURE) },
  ],
  [
    'a reply above a quoted question',
    `Dal\n${DAL_BODY}\n\nOn Mon, Mar 3, Bo <bo@example.com> wrote:\n> Can you send it?`,
    DAL,
  ],
  [
    'a quoted email',
    '> Dal\n>\n> 1 cup lentils\n> 3 cups water\n>\n> Simmer for 20 minutes.',
    DAL,
  ],
  [
    'copied chat messages',
    '[3/4/25, 6:02 PM] Mum: Dal\n[3/4/25, 6:02 PM] Mum: 1 cup lentils\n3 cups water\n3/4/25, 18:03 - Mum: Simmer for 20 minutes.',
    DAL,
  ],
  [
    'a caption that opens with promotion',
    `Dal 🔥 save this for later!\n${DAL_BODY}`,
    DAL,
  ],
  ['a table', `Dal\nQty\tIngredient\n${DAL_BODY}`, DAL],
  [
    'a yield in words above an amount',
    `Dal\nServes: two\n${DAL_BODY}`,
    { ...DAL, listedServings: 2 },
  ],
  [
    'one paragraph',
    'For dal you need 1 cup lentils, 3 cups water and some salt. Simmer for 20 minutes.',
    { ...DAL, title: 'dal', ingredients: [...DAL.ingredients, 'some salt'] },
  ],
  [
    'one paragraph without capitals',
    'ok so u need 2 eggs, 1 banana and a bit of cinnamon. mash it all. fry 2 mins',
    {
      ingredients: ['2 eggs', '1 banana', 'a bit of cinnamon'],
      steps: ['mash it all.', 'fry 2 mins'],
    },
  ],
  [
    'inline headings without capitals',
    'ingredients: 200g pasta • olive oil method: boil 10 min',
    { ingredients: ['200g pasta', 'olive oil'], steps: ['boil 10 min'] },
  ],
  [
    'one wrapped sentence',
    'Dal\n1 cup lentils\n3 cups water\nRinse the lentils well and simmer\nfor 20 minutes.',
    { steps: ['Rinse the lentils well and simmer for 20 minutes.'] },
  ],
  [
    'a card in two columns',
    'Cookies\nFrom the kitchen of: Edna\n\n1 c. oleo     2 eggs\n3 c. flour     1/2 t. soda\n\nMix and chill.\nMakes 3 doz.',
    {
      title: 'Cookies',
      listedServings: 36,
      ingredients: ['1 c. oleo', '2 eggs', '3 c. flour', '1/2 t. soda'],
    },
  ],
  [
    'a card that starts with the oven',
    'Brownies\nPreheat oven to 350\n1 cup butter\n4 eggs\nMix well\n9x13 pan, 25 min',
    {
      ingredients: ['1 cup butter', '4 eggs'],
      steps: ['Preheat oven to 350', 'Mix well', '9x13 pan, 25 min'],
    },
  ],
  [
    'two recipes with headings',
    'Hummus\nIngredients\n1 can chickpeas\nDirections\nBlend well.\n\nFlatbread\nServes 8\nIngredients\n2 cups flour\nDirections\nKnead well.',
    {
      title: 'Hummus',
      ingredients: ['1 can chickpeas', '[Flatbread] 2 cups flour'],
      steps: ['Blend well.', '[Flatbread] Knead well.'],
    },
  ],
  [
    'two recipes without headings',
    'Pesto\n\n2 cups basil\n1/2 cup oil\n\nBlend until smooth.\n\nGarlic bread\n\n1 baguette\n4 tbsp butter\n\nBake 10 minutes.',
    {
      ingredients: [
        '2 cups basil',
        '1/2 cup oil',
        '[Garlic bread] 1 baguette',
        '[Garlic bread] 4 tbsp butter',
      ],
      steps: ['Blend until smooth.', 'Bake 10 minutes.'],
    },
  ],
])('reads %s', (_, text, expected) => {
  const draft = parseRecipeText(text);
  expect({
    ...draft,
    ingredients: draft?.ingredients.map(formatLine),
    steps: draft?.steps.map(formatLine),
  }).toMatchObject(expected);
});

test.each([
  "Hi, are we still on for 7? I'll be 10 minutes late. Bring 2 chairs.",
  'Take 2 tablets every 4 hours. Drink 1 cup of water.',
  'Workout\n3 sets of 10 squats\n2 minutes rest\nStretch for 5 minutes',
  'For the trip you need 2 tents, 3 chairs and a lamp. Meet at 9.',
])('refuses %j', text => {
  expect(parseRecipeText(text)).toBeNull();
});
