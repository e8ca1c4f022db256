import { parseSteps } from '.';

test.each([
  [['Cook the brisket for 4 hours.'], [325]],
  [['Braise for 2 hours.'], [325]],
  [['Cook until the top is firm.'], [325]],
  [
    ['Cook the leeks for 6 minutes.', 'Cook the pork for 50 minutes.'],
    [null, 325],
  ],
  [
    ['Cook the pork for 2 hours.', 'Uncover and cook 20 minutes more.'],
    [325, 325],
  ],
  [
    ['Cook the pork for 2 hours.', 'Cook the rice for 15 minutes.'],
    [325, null],
  ],
  [
    ['Cook the pork for 20 minutes.', 'Bake for 10 minutes.'],
    [null, 325],
  ],
  [['Cook the beans over low heat for 1 hour.'], [null]],
  [['Oil a skillet. Cook the eggs for 3 minutes.'], [null]],
  [['Simmer for 1 hour.'], [null]],
])('after a preheat, %j has temperatures %j', (texts, expected) => {
  const steps = parseSteps(['Heat the oven to 325°F.', ...texts]).slice(1);
  expect(steps.map(step => step.ovenTemperatureF)).toEqual(expected);
});

test.each([
  [['Cook the pork for 1 hour.', 'Preheat the oven to 325°F.'], 0],
  [
    ['Preheat the oven to 200°F to keep the crepes warm.', 'Cook the crepes.'],
    1,
  ],
  [['Preheat the grill.', 'Cook the pork for 1 hour.'], 1],
])('in %j the step at index %d is not in the oven', (texts, index) => {
  expect(parseSteps(texts)[index]?.usesOven).toBe(false);
});

test('cooking in the preheat step itself is in the oven', () => {
  const [step] = parseSteps([
    'Heat the oven to 325°F. Cook the ribs for 3 hours.',
  ]);
  expect(step?.additionalTask).toMatchObject({
    usesOven: true,
    durationMin: 180,
  });
});
