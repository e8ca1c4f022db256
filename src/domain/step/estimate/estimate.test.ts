import { parseStep, parseSteps } from '..';

const estimateSteps = (texts: string[]) =>
  parseSteps(texts).map(step => step.suggestedDurationMin);

test.each<[string, number | null]>([
  ['Peel and dice the carrots.', 6],
  ['Bake until golden.', 15],
  ['Rest for a few minutes.', 3],
  ['Chill until ready to serve.', 1],
  ['Cook the pasta according to the package.', 10],
  ['Leave in a warm place until doubled.', 60],
  ['Make the sauce:', null],
  ['Serve and enjoy!', null],
])('estimates %s', (text, expected) => {
  expect(parseStep(text)).toMatchObject({
    durationMin: null,
    suggestedDurationMin: expected,
  });
});

test.each<[string, number]>([
  ['Chop the onion.', 3],
  ['Carve the turkey.', 3],
  ['Shape into balls.', 3],
  ['Whisk the flour and salt.', 2],
  ['In a bowl, cream together the butter and sugar.', 2],
  ['Add the eggs one at a time, beating well.', 2],
  ['Layer the ham and cheese.', 2],
  ['Chop the onion and fry it.', 6],
  ['Bring a pot of water to a boil.', 4],
  ['Season with salt.', 1],
])('keeps the minimum estimate of %s in a long recipe', (text, expected) => {
  expect(estimateSteps([text, 'Simmer for 2 hours.'])[0]).toBe(expected);
});

test('work fills the time that a short recipe leaves unstated', () => {
  expect(estimateSteps(['Chop the onion.', 'Fry for 5 minutes.'])[0]).toBe(5);
});

test('a wait that another step times is not estimated again', () => {
  expect(
    estimateSteps(['Put the pie in the oven.', 'Bake for 40 minutes.'])[0],
  ).toBe(1);
});

test('cooling takes time only before further work', () => {
  const texts = ['Bake for 40 minutes.', 'Cool completely.'];
  expect(estimateSteps(texts)[1]).toBeNull();
  expect(estimateSteps([...texts, 'Frost the cake.'])[1]).toBe(20);
});

test.each([
  [
    'Whisk dry ingredients.',
    'In a large bowl, whisk the flour, sugar and salt.',
    true,
  ],
  [
    'Chop the onion.',
    'Chop the carrots and the celery into small dice.',
    false,
  ],
  [
    'Chop the onion',
    'Fry the onion in plenty of butter until it is soft.',
    false,
  ],
])('treats %s before %s as a title: %s', (text, next, expected) => {
  expect(estimateSteps([text, next])[0] === null).toBe(expected);
});

test('a recipe that titles its steps is estimated once', () => {
  const estimates = estimateSteps([
    'Season tofu',
    'Pat the tofu dry and rub it with the spices.',
    'Start sauce',
    'Whisk the soy sauce with the honey and lime.',
    'Combine',
    'Toss the tofu with the sauce until it is coated.',
  ]);
  expect(estimates.map(minutes => minutes === null)).toEqual([
    true,
    false,
    true,
    false,
    true,
    false,
  ]);
});
