import fc from 'fast-check';

import {
  applyActions,
  buildBakeStep,
  buildCookingMealFromSteps,
  buildFryStep,
  buildMealFromSteps,
  buildPreheatStep,
  buildPrepStep,
  buildRestStep,
  buildSimmerStep,
  getStartOffsets,
  getTimeAt,
} from '../../../test/builders/meal';
import {
  actionSeedArbitrary,
  customizedMealArbitrary,
  runActions,
} from '../../../test/builders/mealArbitraries';
import {
  findConflicts,
  getServeTime,
  getStartTime,
  type Meal,
  resolveConflicts,
  setKitchen,
} from '.';
import { getDependencies } from './dependencies';
import { getDishSteps } from './plan';
import { resolveConflictsWithDelay } from './resolveConflicts';

const HOT_OVEN = { ovenTemperatureF: 450 };

test.each([
  [
    'unheated food waits instead of heated food',
    [[buildPrepStep(5)], [buildFryStep(20)]],
    [-25, -20],
  ],
  [
    'the shorter wait is chosen',
    [[buildFryStep(20)], [buildFryStep(5)]],
    [-25, -5],
  ],
  [
    'preparation moves without the cooking',
    [[buildPrepStep(5), buildSimmerStep(10)], [buildFryStep(15)]],
    [-20, -10, -15],
  ],
  [
    'no gap opens after a step on the heat',
    [
      [buildFryStep(5), buildSimmerStep(10)],
      [buildFryStep(5), buildSimmerStep(8)],
    ],
    [-18, -13, -13, -8],
  ],
  [
    'an overlapping step moves within its hands-off step',
    [
      [buildSimmerStep(60), buildPrepStep(10, { overlapsPreviousStep: true })],
      [buildFryStep(15)],
    ],
    [-60, -25, -15],
  ],
  [
    'a preheat moves with its oven step',
    [
      [buildPreheatStep(15), buildBakeStep(40)],
      [buildPreheatStep(15, HOT_OVEN), buildBakeStep(10, HOT_OVEN)],
    ],
    [-80, -65, -25, -10],
  ],
])('%s', (_, stepLists, expectedOffsets) => {
  const meal = resolveConflicts(buildMealFromSteps(...stepLists), 0);
  expect(getStartOffsets(meal)).toEqual(expectedOffsets);
});

test('no gap opens after a meanwhile step that stays in order behind a step on the heat', () => {
  const meal = buildMealFromSteps(
    [
      buildFryStep(10),
      buildPrepStep(2, { overlapsPreviousStep: true }),
      buildPrepStep(3),
    ],
    [buildFryStep(4), buildSimmerStep(3)],
  );
  const [fryStart, , removalStart] = getStartOffsets(resolveConflicts(meal, 0));
  expect(removalStart! - fryStart!).toBe(12);
});

test('a costlier move is chosen when the cheaper one would start before now', () => {
  const meal = buildMealFromSteps(
    [buildRestStep(30), buildPrepStep(5)],
    [buildFryStep(5)],
  );
  expect(getStartOffsets(resolveConflicts(meal, getTimeAt(-35)))).toEqual([
    -35, -5, -10,
  ]);
});

test('a dish at two temperatures at once reserves two ovens', () => {
  const preheat = buildPreheatStep(10, {
    ...HOT_OVEN,
    overlapsPreviousStep: true,
  });
  const meal = setKitchen(
    buildMealFromSteps(
      [buildBakeStep(5, { ovenTemperatureF: 400 })],
      [buildBakeStep(10), preheat],
    ),
    { cookCount: 1, ovenCount: 2 },
  );
  expect(findConflicts(meal)).toHaveLength(1);
  expect(findConflicts(resolveConflicts(meal, 0))).toEqual([]);
});

test('a pending step moves to avoid a running step', () => {
  const meal = buildCookingMealFromSteps(
    [buildSimmerStep(30), buildPrepStep(5)],
    [buildFryStep(5)],
  );
  const startedMeal = applyActions(meal, [
    [-35, { type: 'startStep', stepId: meal.steps[0]!.id }],
  ]);
  expect(
    getStartOffsets(resolveConflicts(startedMeal, getTimeAt(-30))),
  ).toEqual([-35, -5, -10]);
});

test('with no time to move, the conflict remains or the meal is served later', () => {
  const meal = buildMealFromSteps([buildFryStep(10)], [buildFryStep(10)]);
  expect(resolveConflicts(meal, getTimeAt(-14))).toBe(meal);
  const delayedMeal = resolveConflictsWithDelay(meal, getTimeAt(-14));
  expect(getServeTime(delayedMeal)).toBe(getTimeAt(6));
  expect(findConflicts(delayedMeal)).toEqual([]);
});

/** The gap of each dependency between pending steps. */
function getGaps(meal: Meal) {
  return meal.dishes.flatMap(dish => {
    const steps = getDishSteps(meal, dish);
    return getDependencies(steps).flatMap(({ fromIndex, toIndex, type }) => {
      const from = steps[fromIndex]!;
      const to = steps[toIndex]!;
      const isSequential = type === 'finishToStart';
      const gapMs =
        to.plannedStart - (isSequential ? from.plannedEnd : from.plannedStart);
      const isFixed =
        isSequential &&
        (from.usesHeat || from.kind === 'preheat') &&
        to.kind !== 'preheat';
      return from.state === 'pending' && to.state === 'pending'
        ? [{ gapMs, isFixed }]
        : [];
    });
  });
}

function expectValidMoves(meal: Meal, result: Meal, now: number) {
  expect(getServeTime(result)).toBe(getServeTime(meal));
  const invalidSteps = result.steps.filter((step, index) => {
    const original = meal.steps[index]!;
    const isValidMove =
      original.state === 'pending' &&
      step.plannedStart >= now &&
      step.plannedStart < original.plannedStart &&
      step.plannedEnd - step.plannedStart ===
        original.plannedEnd - original.plannedStart;
    return step !== original && !isValidMove;
  });
  expect(invalidSteps).toEqual([]);
  const originalGaps = getGaps(meal);
  const invalidGaps = getGaps(result).filter(({ gapMs, isFixed }, index) =>
    isFixed ? gapMs !== originalGaps[index]!.gapMs : gapMs < 0,
  );
  expect(invalidGaps).toEqual([]);
}

describe('properties', () => {
  test('an unstarted meal loses every conflict and keeps its order and lengths', () => {
    fc.assert(
      fc.property(customizedMealArbitrary, meal => {
        const result = resolveConflicts(meal, 0);
        expect(findConflicts(result)).toEqual([]);
        expectValidMoves(meal, result, 0);
        expect(resolveConflicts(result, 0)).toBe(result);
      }),
    );
  });

  test('the result is the same at any time up to its first start', () => {
    fc.assert(
      fc.property(customizedMealArbitrary, meal => {
        const result = resolveConflicts(meal, 0);
        expect(resolveConflicts(meal, getStartTime(result))).toEqual(result);
      }),
      { numRuns: 10 },
    );
  });

  test('a later serve time always removes every conflict', () => {
    fc.assert(
      fc.property(customizedMealArbitrary, meal => {
        const now = getStartTime(meal);
        const result = resolveConflictsWithDelay(meal, now);
        expect(findConflicts(result)).toEqual([]);
        expect(getStartTime(result)).toBeGreaterThanOrEqual(now);
      }),
      { numRuns: 30 },
    );
  });

  test('during cooking only pending steps move, and never before now', () => {
    fc.assert(
      fc.property(
        customizedMealArbitrary,
        fc.array(actionSeedArbitrary, { minLength: 1, maxLength: 12 }),
        (meal, seeds) => {
          const { after, now } = runActions(meal, getStartTime(meal), seeds).at(
            -1,
          )!;
          expectValidMoves(after, resolveConflicts(after, now), now);
        },
      ),
      { numRuns: 50 },
    );
  });
});
