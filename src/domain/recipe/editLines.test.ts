import fc from 'fast-check';

import { buildRecipe, createTestId } from '../../../test/builders/recipe';
import { setStepText } from '../step';
import { confirmStepDuration, confirmStepText } from './confirmLine';
import {
  addLines,
  deleteLine,
  mergeWithNextLine,
  restoreLine,
  setHeading,
  setLineText,
} from './editLines';
import { canOverlapPreviousStep, updateStep } from './editSteps';
import { createDetailsSchema, createStepTimeSchema } from './formSchemas';
import type { LineList } from './lines';
import { reorderLine, transferLine, transferNoteLine } from './moveLines';
import { getCropRegion } from './sourceCrop';
import type { Recipe } from './types';

function buildList(list: LineList, ...texts: string[]): Recipe {
  const emptyRecipe = buildRecipe({ ingredients: [], steps: [] });
  return addLines(emptyRecipe, list, texts.join('\n'), createTestId);
}

const getReference = (recipe: Recipe, list: LineList, index: number) => ({
  list,
  id: recipe[list][index]!.id,
});

const getSections = (recipe: Recipe) =>
  recipe.ingredients.map(line => line.section);

test('a line break splits a step into separately timed steps', () => {
  const recipe = buildList('steps', 'Boil 10 minutes. Cool 5 minutes.');
  const { steps } = setLineText(
    recipe,
    getReference(recipe, 'steps', 0),
    'Boil 10 minutes.\r\n Cool 5 minutes.',
    createTestId,
  );
  expect(steps.map(step => step.durationMin)).toEqual([10, 5]);
});

test('merged steps add their times and lose their confirmation', () => {
  const recipe = buildList('steps', 'Boil 10 minutes.', 'Cool 5 minutes.');
  recipe.steps.forEach(step => (step.timeConfirmed = true));
  expect(
    mergeWithNextLine(recipe, getReference(recipe, 'steps', 0)).steps,
  ).toMatchObject([{ durationMin: 15, timeConfirmed: false }]);
});

test('a merge keeps the Check of the second line', () => {
  const recipe = buildList('ingredients', '1 cup', 'brovn sugar');
  recipe.ingredients[1]!.checkFlag = true;
  expect(
    mergeWithNextLine(recipe, getReference(recipe, 'ingredients', 0))
      .ingredients,
  ).toMatchObject([{ text: '1 cup brovn sugar', checkFlag: true }]);
});

test('confirming the text of a per-weight step leaves a Check on its time', () => {
  const [step] = buildList('steps', 'Roast 20 minutes per pound.').steps;
  expect(
    confirmStepText({ ...step!, checkReason: 'lowConfidence' }),
  ).toMatchObject({ checkFlag: true, checkReason: 'perWeightTime' });
});

test.each([
  [15, 2],
  [20, 1],
])('confirming %i min on a 15-minute step leaves %i timers', (min, count) => {
  const [step] = buildList('steps', 'Boil 10 minutes. Cool 5 minutes.').steps;
  expect(confirmStepDuration(step!, min).timers).toHaveLength(count);
});

test('a corrected temperature reaches only the steps that inherited it', () => {
  const recipe = buildList(
    'steps',
    'Preheat the oven to 350°F.',
    'Bake for 20 minutes.',
    'Bake at 350°F for 5 minutes.',
  );
  const { steps } = updateStep(recipe, recipe.steps[0]!.id, step =>
    setStepText(step, 'Preheat the oven to 400°F.'),
  );
  expect(steps.map(step => step.ovenTemperatureF)).toEqual([400, 400, 350]);
});

test.each([
  [['Simmer 20 minutes.', 'Chop the herbs.'], true],
  [['Simmer 20 minutes.', 'Meanwhile, chop the herbs.', 'Slice bread.'], true],
  [['Chop the onion.', 'Chop the herbs.'], false],
  [['Preheat the oven.', 'Chop the herbs.'], false],
  [['Simmer 20 minutes.', 'Preheat the oven.'], false],
  [['Chill overnight.', 'Chop the herbs.'], false],
])('the last of %j can overlap: %s', (texts, expected) => {
  const { steps } = buildList('steps', ...texts);
  expect(canOverlapPreviousStep(steps, steps.length - 1)).toBe(expected);
});

describe('sections', () => {
  const plain = buildList('ingredients', 'flour', 'eggs', 'honey', 'lemon');
  const recipe = setHeading(plain, 'ingredients', 2, 'Glaze');

  test('a heading ends at the next section', () => {
    expect(getSections(setHeading(recipe, 'ingredients', 0, 'Cake'))).toEqual([
      'Cake',
      'Cake',
      'Glaze',
      'Glaze',
    ]);
  });

  test('an empty heading removes the section', () => {
    expect(setHeading(recipe, 'ingredients', 2, '')).toEqual(plain);
  });

  test('a reordered line joins the section at its new index', () => {
    const reference = getReference(recipe, 'ingredients', 0);
    expect(reorderLine(recipe, reference, 3).ingredients[3]).toMatchObject({
      text: 'flour',
      section: 'Glaze',
    });
  });
});

test('a line returns from the notes with its text intact', () => {
  const recipe = {
    ...buildList('ingredients', '2 eggs'),
    notes: 'Keeps well.',
  };
  const reference = getReference(recipe, 'ingredients', 0);
  const moved = transferLine(recipe, reference, 'notes', createTestId);
  expect(moved).toMatchObject({
    ingredients: [],
    notes: 'Keeps well.\n2 eggs',
  });
  expect(
    transferNoteLine(moved, '2 eggs', 'ingredients', createTestId),
  ).toMatchObject({ ingredients: [{ text: '2 eggs' }], notes: 'Keeps well.' });
});

test('restoring a deleted line, once or twice, gives the original recipe', () => {
  const recipe = buildList('steps', 'Mix.', 'Bake 5 minutes.', 'Serve.');
  fc.assert(
    fc.property(fc.nat(2), index => {
      const reference = getReference(recipe, 'steps', index);
      const deleted = deleteLine(recipe, reference);
      const restored = restoreLine(deleted, recipe, reference);
      expect(restored).toEqual(recipe);
      expect(restoreLine(restored, recipe, reference)).toEqual(recipe);
    }),
  );
});

test('a crop contains its region and stays within the image', () => {
  const fraction = fc.nat(50).map(percent => percent / 100);
  const image = { name: 'card.jpg', width: 1000, height: 700 };
  const epsilon = 1e-9;
  fc.assert(
    fc.property(
      fc.record({
        left: fraction,
        top: fraction,
        width: fraction,
        height: fraction,
      }),
      region => {
        const crop = getCropRegion({ ...region, imageIndex: 0 }, image);
        for (const [start, length] of [
          ['left', 'width'],
          ['top', 'height'],
        ] as const) {
          const end = crop[start] + crop[length];
          expect(crop[start]).toBeGreaterThanOrEqual(0);
          expect(crop[start]).toBeLessThanOrEqual(region[start]);
          expect(end + epsilon).toBeGreaterThan(region[start] + region[length]);
          expect(end).toBeLessThan(1 + epsilon);
        }
      },
    ),
  );
});

test.each([
  ['Soup', '', true],
  ['Soup', ' 100 ', true],
  ['Soup', '101', false],
  ['Soup', '0', false],
  ['Soup', '2.5', false],
  ['  ', '4', false],
  ['a'.repeat(121), '4', false],
])('title %j with servings %j is valid: %s', (title, servings, expected) => {
  expect(createDetailsSchema().isValidSync({ title, servings })).toBe(expected);
});

test.each([
  ['24', '', true],
  ['', '90', true],
  ['24', '1', false],
  ['', '', false],
  ['', '-5', false],
])('%j hours and %j minutes are valid: %s', (hours, minutes, expected) => {
  const values = { hours, minutes, additionalMinutes: '', temperature: '' };
  expect(createStepTimeSchema('F').isValidSync(values)).toBe(expected);
});
