import { parseStep, parseSteps } from '..';

test.each([
  ['Roast the chicken thighs for 40 minutes.', 'Roast chicken'],
  ['In a large pot, boil the potatoes until tender.', 'Boil potatoes'],
  ['In a large bowl whisk eggs and milk.', 'Whisk eggs'],
  ['Add the onion and cook until soft, about 5 minutes.', 'Cook onion'],
  ['Cover and let the dough rise for 1 hour.', 'Let dough rise'],
  ['Put the salad in the fridge for 20 minutes.', 'Chill salad'],
  ['Toast the farro.', 'Toast farro'],
  ['Cook until golden.', 'Cook'],
  ['Die Kartoffeln in einem Topf 20 Minuten kochen.', 'Die kartoffeln'],
  ['Peel and quarter 2 lb potatoes.', 'Peel potatoes'],
  ['Stir in the sour cream.', 'Stir in sour cream'],
  ['Add the milk and whisk until smooth.', 'Whisk in milk'],
  ['Add the egg, beating until pale, about 2 minutes.', 'Beat egg'],
  ['Add the oil, salt and leeks. Cook for 4 minutes.', 'Cook leeks'],
  ['Toss with the bread and the stock.', 'Toss with bread'],
  ['Sift the dry ingredients.', 'Sift dry ingredients'],
  ['Use a potato masher to mash the berries.', 'Mash berries'],
  ['Reduce the heat to low.', 'Reduce heat'],
  ['Remove from the oven.', 'Remove from oven'],
  ['Bake until the cake springs back, 40 minutes.', 'Bake cake'],
  ['Halve the squash. Roast, cut side up, for 40 minutes.', 'Roast squash'],
  [
    'Simmer the plums for 12 minutes, then cool for 30 minutes.',
    'Simmer plums',
  ],
  ['Grease an 8-by-8-inch pan.', 'Grease pan'],
  ['With a hand or stand mixer, beat in the eggs.', 'Beat in eggs'],
  ['Cool for 10 minutes.', 'Let cool'],
  ['Get started on the gravy.', 'Start gravy'],
  ['Dump the pot of beans into a dish.', 'Add beans'],
  ['Use a spatula.', 'Use a spatula'],
  ['In each bun, hollow a well.', 'Hollow a well'],
  [
    'Once the squash is soft, add the milk and mash with a fork.',
    'Mash squash',
  ],
  ['Add the water and knead.', 'Knead dough'],
  ['', 'Next step'],
])('labels %s', (text, expected) => {
  expect(parseStep(text).label).toBe(expected);
});

test.each([
  [
    ['Rub the chicken with salt.', 'Add pepper.', 'Roast for 1 hour.'],
    'Roast chicken',
  ],
  [
    ['Grease a muffin tin.', 'Spoon in the batter.', 'Bake for 20 minutes.'],
    'Bake muffins',
  ],
  [
    ['Add the rice.', 'Add the stock and simmer for 15 minutes.'],
    'Simmer rice',
  ],
  [
    [
      'Roast the cauliflower.',
      'Melt the butter.',
      'Add the flour and cook for 1 minute.',
    ],
    'Cook flour',
  ],
  [
    [
      'Boil the rice.',
      'Place the monkfish tails on the grill and grill for 6 minutes.',
    ],
    'Grill tails',
  ],
  [
    [
      'Season the salmon.',
      'Put the fennel on a baking sheet and roast for 10 minutes.',
    ],
    'Roast fennel',
  ],
  [
    ['Trim the asparagus.', 'Fill a pot with water and bring to a boil.'],
    'Bring water to a boil',
  ],
  [
    ['Cut off the tough stalks.', 'When the kale is dry, toss well.'],
    'Toss kale',
  ],
  [['Fry the garlic.', 'Bring to a boil.'], 'Bring to a boil'],
])('labels the last of %j', (texts, expected) => {
  expect(parseSteps(texts).pop()?.label).toBe(expected);
});
