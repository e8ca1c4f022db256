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
  for (const text of [label, ...timers.map(timer => timer.label)])
    expect(text).toMatch(/^.{1,24}$/s);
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

test('a verb with no object takes the preceding main food', () => {
  const steps = parseSteps([
    'Rub the chicken with salt.',
    'Add pepper.',
    'Roast for 1 hour.',
  ]);
  expect(steps[2]?.label).toBe('Roast chicken');
});

test('a wait that another step times is not estimated again', () => {
  const steps = parseSteps([
    'Put the pie in the oven.',
    'Bake for 40 minutes.',
  ]);
  expect(steps[0]?.suggestedDurationMin).toBe(1);
});

test('handwork split over many steps gets shorter estimates', () => {
  const estimateFirst = (count: number) =>
    parseSteps(Array(count).fill('Chop the onion.'))[0]?.suggestedDurationMin ??
    0;
  expect(estimateFirst(12)).toBeLessThan(estimateFirst(3));
});

test('every text gives valid tasks', () => {
  fc.assert(
    fc.property(fc.array(anyText, { maxLength: 4 }), texts => {
      for (const step of parseSteps(texts)) {
        expectValidTask(step);
        if (step.additionalTask) expectValidTask(step.additionalTask);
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
