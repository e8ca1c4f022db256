import { findMissingPreheat, parseSteps } from '.';

test.each([
  [
    ['Mix the batter.', 'Bake at 180°C for 30 minutes.'],
    { index: 1, text: 'Preheat the oven to 356°F (180°C).' },
  ],
  [['Bake for 30 minutes.'], { index: 0, text: 'Preheat the oven.' }],
  [
    ['Preheat the grill.', 'Bake for 30 minutes.'],
    { index: 1, text: 'Preheat the oven.' },
  ],
  [['Preheat the oven.', 'Bake for 30 minutes.'], null],
  [['Simmer for 30 minutes.'], null],
])('finds the missing preheat of %j', (texts, expected) => {
  expect(findMissingPreheat(parseSteps(texts))).toEqual(expected);
});
