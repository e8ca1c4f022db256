import fc from 'fast-check';

import { MAX_STEP_DURATION_MIN } from '../limits';
import {
  findDurations,
  isInstructionText,
  parseStep,
  parseSteps,
  type StepTask,
} from '.';

const FRAGMENTS =
  `preheat oven bake simmer let rest chop the chicken sauté to at for or and then about every up until
  meanwhile 0 1 5 30 350 1/2 ½ 1.5 99999 - – ( ) , . : ° F C gas fan a half per side pound minutes min hours sec days overnight`.split(
    /\s+/,
  );
const recipeText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 25, size: 'max' })
  .map(words => words.join(' '));
const anyText = fc.oneof(recipeText, fc.string({ unit: 'binary' }));

function expectValidTask({ label, timers, durationMin }: StepTask) {
  for (const text of [label, ...timers.map(timer => timer.label)]) {
    expect(text).toMatch(/^.{1,24}$/s);
  }
  const totalSec = timers.reduce(
    (total, timer) => total + timer.durationSec,
    0,
  );
  expect(totalSec === 0 || Math.ceil(totalSec / 60) === durationMin).toBe(true);
  expect(durationMin ?? 0).toBeLessThanOrEqual(MAX_STEP_DURATION_MIN);
  expect(
    timers.every(timer => (timer.reminderSec ?? 0) < timer.durationSec),
  ).toBe(true);
}

test('an oven step inherits the latest temperature', () => {
  const steps = parseSteps([
    'Preheat the oven to 425°F.',
    'Slice the apples.',
    'Bake 15 minutes, then reduce the oven to 350°F.',
    'Bake 30 minutes more.',
  ]);
  expect(steps.map(step => step.ovenTemperatureF)).toEqual([
    425,
    null,
    425,
    350,
  ]);
});

test('a heading does not separate a meanwhile step from its wait', () => {
  const steps = parseSteps([
    'Bake for 30 minutes.',
    'Make the glaze',
    'While the cake bakes, whisk the sugar and milk.',
  ]);
  expect(steps.map(step => step.overlapsPreviousStep)).toEqual([
    false,
    true,
    true,
  ]);
});

test.each([
  ['Fry the onions for 10 minutes.', 'handsOff'],
  ['Fry the onions for 10 minutes, stirring constantly.', 'active'],
  ['Knead for 10 minutes.', 'active'],
])('before a meanwhile step, %s is %s', (text, expected) => {
  expect(parseSteps([text, 'Meanwhile, grate the cheese.'])[0]?.kind).toBe(
    expected,
  );
});

test('turning a hot oven to another temperature is no preheat', () => {
  const steps = parseSteps([
    'Bake at 425°F for 15 minutes.',
    'Turn the oven to 350°F and bake 30 minutes.',
  ]);
  expect(steps[1]).toMatchObject({
    kind: 'handsOff',
    durationMin: 30,
    ovenTemperatureF: 350,
  });
});

test('every text gives valid tasks', () => {
  fc.assert(
    fc.property(fc.array(anyText, { maxLength: 4 }), texts => {
      for (const step of parseSteps(texts)) {
        expectValidTask(step);
        if (step.additionalTask) {
          expectValidTask(step.additionalTask);
        }
        expect(step.additionalTask?.durationMin).not.toBeNull();
        expect(Number.isInteger(step.suggestedDurationMin ?? 0)).toBe(true);
      }
      texts.forEach(isInstructionText);
    }),
    { numRuns: 500 },
  );
});

test('matches are ordered, disjoint and positive', () => {
  fc.assert(
    fc.property(anyText, text => {
      let previousEndIndex = 0;
      for (const { startIndex, endIndex, durationSec } of findDurations(text)) {
        expect(startIndex).toBeGreaterThanOrEqual(previousEndIndex);
        expect(durationSec).toBeGreaterThan(0);
        previousEndIndex = endIndex;
      }
      expect(previousEndIndex).toBeLessThanOrEqual(text.length);
    }),
    { numRuns: 500 },
  );
});

test('case, spacing and Unicode form change nothing', () => {
  fc.assert(
    fc.property(recipeText, text => {
      const retyped = text
        .toUpperCase()
        .normalize('NFD')
        .replaceAll(' ', '\u00a0 ');
      expect(parseStep(`${retyped}\r\n`)).toEqual(parseStep(text));
    }),
    { numRuns: 500 },
  );
});

test('a step that ends by announcing other work makes the next step overlap', () => {
  const steps = parseSteps([
    'Bake 30 minutes. While it bakes, make the glaze.',
    'Whisk the sugar and milk.',
    'Drizzle it on.',
  ]);
  expect(steps.map(step => step.overlapsPreviousStep)).toEqual([
    false,
    true,
    false,
  ]);
});
