import { scaleStepText, segmentStepText } from '.';

const INGREDIENTS = [
  '2 cups flour',
  '3 large eggs',
  '1 onion',
  '1 lemon',
  '8 tortillas',
  '4 cloves garlic',
  '2 (14 oz) cans tomatoes',
  '100 g butter',
];

describe('scaleStepText at factor 2', () => {
  test.each([
    ['Sift 2 cups flour.', 'Sift 4 cups flour.'],
    [
      'Add 150 ml cream and simmer 5 minutes.',
      'Add 300 ml cream and simmer 5 minutes.',
    ],
    [
      'Pour 1 cup batter into a 9x13-inch pan, tap 3 times, bake at 375°F.',
      'Pour 2 cups batter into a 9x13-inch pan, tap 3 times, bake at 375°F.',
    ],
    ['Beat 2 eggs in a 2-quart bowl.', 'Beat 4 eggs in a 2-quart bowl.'],
    ['Beat one large egg.', 'Beat 2 large eggs.'],
    ['Separate 2 of the eggs.', 'Separate 4 of the eggs.'],
    [
      'Put 1 onion in a 3 quart saucepan.',
      'Put 2 onions in a 3 quart saucepan.',
    ],
    ['Squeeze in half a lemon.', 'Squeeze in 1 lemon.'],
    ['Crush 1 clove garlic.', 'Crush 2 cloves garlic.'],
    ['Save a cup of the water.', 'Save 2 cups of the water.'],
    ['Add 1 cup (120 g) flour.', 'Add 2 cups (240 g) flour.'],
    ['Add 1 (14 oz) can tomatoes.', 'Add 2 (14 oz) cans tomatoes.'],
    ['Add 1 can (14 oz) tomatoes.', 'Add 2 cans (14 oz) tomatoes.'],
    ['Add a 14 oz can of tomatoes.', 'Add 2 14 oz cans of tomatoes.'],
    ['Add 400g tin tomatoes.', 'Add 2 x 400g tins tomatoes.'],
    ['Beat in 3 eggs one at a time.', 'Beat in 6 eggs one at a time.'],
    [
      'Add 2 cups flour a little at a time.',
      'Add 4 cups flour a little at a time.',
    ],
    ['Add a 1/4 tsp mace.', 'Add ½ tsp mace.'],
    ['Heat 1/2 a cup of oil.', 'Heat 1 cup of oil.'],
    ['Add another cup of milk.', 'Add another 2 cups of milk.'],
    [
      'Melt the remaining tablespoon butter.',
      'Melt the remaining 2 tablespoons butter.',
    ],
    ['Add oil to the pot (2 tbsp).', 'Add oil to the pot (4 tbsp).'],
    [
      'MELT 2 TBSP BUTTER AND BRUSH EACH ROLL.',
      'MELT 4 TBSP BUTTER AND BRUSH EACH ROLL.',
    ],
    ['add 2 tbsp oil. fill each jar.', 'add 4 tbsp oil. fill each jar.'],
    ['Add 1-2 tbsp milk.', 'Add 2-4 tbsp milk.'],
    ['Add 1 tsp each salt and mace.', 'Add 2 tsp each salt and mace.'],
    ['Add 1 tsp baking powder.', 'Add 2 tsp baking powder.'],
    ['Whisk into 1 cup of milk.', 'Whisk into 2 cups of milk.'],
    [
      'Fry in 2 tbsp oil for 3 minutes per side.',
      'Fry in 4 tbsp oil for 3 minutes per side.',
    ],
    [
      'Add 1 cup stock and stir every 5 minutes.',
      'Add 2 cups stock and stir every 5 minutes.',
    ],
    [
      'Brush each with egg. Melt 20 g butter.',
      'Brush each with egg. Melt 40 g butter.',
    ],
    [
      'Add 2 cups flour, 1/2 cup at a time.',
      'Add 4 cups flour, 1/2 cup at a time.',
    ],
  ])('scales %j', (text, expected) => {
    expect(scaleStepText(text, INGREDIENTS, 2)).toBe(expected);
  });

  test.each([
    'Drop 2 tbsp of dough per cookie, 2 inches apart.',
    'Spoon 1 tbsp (15 g) jam onto each round.',
    'Top each tortilla with 2 tbsp salsa and 1 tsp cream.',
    'For each pancake, pour in 60 ml batter.',
    'Shape into 50 g balls.',
    'Form balls of about 30 g.',
    'Roast 20 minutes per 500 g.',
    'Allow 20 minutes for every 1 lb.',
    'Divide into 8 pieces, about 90 g each.',
    'Use a 1/4 cup measure or a scoop (3 tbsp).',
    'Line a 900g/2lb loaf tin.',
    'Heat a 5 qt Dutch oven.',
    'Heat the oven to 180 C, 350 F or gas 4.',
    'Roll to 8 x 10 inches and 5 mm thick.',
    'Add the eggs 1 at a time.',
    'Add 1 egg at a time.',
    'Add half the butter and 1/3 of the flour.',
    'Place 1 tortilla in the pan.',
    'Cut the lemon into 4 lemon wedges.',
    'Repeat step 2 with the eggs, using two forks.',
    'Brush with an egg wash, using a teaspoon.',
    'Use 70% chocolate.',
    'Chill to 4 C.',
    'Shape ~2 tbsp of the mixture into balls.',
    'Use a 1/3 cup measuring spoon.',
    'Cook at 15 lbs pressure.',
    'Take a large pot (at least 6 quarts).',
    'Use a pan that holds 2 litres.',
    'Serving size is 1 cup.',
    'Roast 20 mins per 500g plus 20 mins.',
    'Use 10 g salt for every 1 litre water.',
    'Drop by 1/4 cupfuls onto the griddle.',
    'Scoop 1 tbsp of dough and roll into a ball.',
    'Place 1 tsp filling in the center of a wrapper.',
    'Pour 1/4 cup batter into the pan. Flip, then repeat.',
    'Pour the batter into another cup and stir.',
  ])('leaves %j', text => {
    expect(scaleStepText(text, INGREDIENTS, 2)).toBe(text);
  });
});

test('segmentStepText marks amounts and durations', () => {
  expect(
    segmentStepText('Boil 2 eggs for 7 minutes.', INGREDIENTS, 1.5),
  ).toEqual([
    { text: 'Boil ', kind: 'plain' },
    { text: '3', kind: 'amount' },
    { text: ' eggs for ', kind: 'plain' },
    { text: '7 minutes', kind: 'duration' },
    { text: '.', kind: 'plain' },
  ]);
});
