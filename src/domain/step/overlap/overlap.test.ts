import { parseSteps } from '..';

const BOIL = 'Boil the beets for 40 minutes.';

test.each([
  ['About 5 minutes before draining them, add the vinegar.', 5],
  ['Ten minutes before the beets are done, add the vinegar.', 10],
  ['When there are 12 minutes left, add the vinegar.', 12],
  ['With 8 minutes to go, add the vinegar.', 8],
  ['Add the vinegar for the final 15 minutes.', 15],
  ['Halfway through, add the vinegar.', 20],
  ['An hour before they are ready, add the vinegar.', 40],
  ['Near the end of cooking, add the vinegar.', 1],
  ['When they are almost done, add the vinegar.', 1],
])('%s overlaps the last %d minutes', (text, expectedMin) => {
  expect(parseSteps([BOIL, text])[1]).toMatchObject({
    overlapsPreviousStep: true,
    suggestedDurationMin: expectedMin,
  });
});

test.each([
  'Ten minutes before serving, add the vinegar.',
  'Just before you are ready to fry, add the salt.',
  'Cool for 10 minutes before removing the skins.',
  'Roast for 30 minutes, uncovering for the last 5 minutes.',
  'Make sure they are soft all the way through and serve.',
])('%s stays in order', text => {
  expect(parseSteps([BOIL, text])[1]?.overlapsPreviousStep).toBe(false);
});

test('a lead time that is mostly waiting leaves the hands free', () => {
  const steps = parseSteps([BOIL, 'With 20 minutes left, add the vinegar.']);
  expect(steps[1]?.kind).toBe('handsOff');
});

test.each([
  ['Grate the cheese.', 'Once the beets are tender, drain them.', true],
  ['Grate the cheese.', 'Once the rice is tender, drain it.', false],
  [
    'Add the wine and cook for 5 minutes.',
    'Once the beets are tender, drain them.',
    false,
  ],
  [
    'Chill the dough for 2 hours.',
    'Once the beets are tender, drain them.',
    false,
  ],
])('%j before %j overlaps the boiling: %j', (text, nextText, expected) => {
  expect(
    parseSteps([BOIL, text, nextText]).map(step => step.overlapsPreviousStep),
  ).toEqual([false, expected, false]);
});
