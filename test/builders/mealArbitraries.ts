import fc from 'fast-check';

import {
  applyCookingAction,
  type CookingAction,
} from '../../src/domain/cooking';
import {
  type Meal,
  setDishServeOffset,
  setKitchen,
} from '../../src/domain/schedule';
import { SECOND_MS, type Timestamp } from '../../src/domain/time';
import {
  buildBakeStep,
  buildFryStep,
  buildMealFromSteps,
  buildPreheatStep,
  buildPrepStep,
  buildRestStep,
  buildSimmerStep,
} from './meal';

const stepArbitrary = fc
  .record({
    build: fc.constantFrom(
      buildPrepStep,
      buildFryStep,
      buildSimmerStep,
      buildRestStep,
      buildPreheatStep,
      buildBakeStep,
    ),
    durationMin: fc.option(fc.integer({ min: 0, max: 45 }), { freq: 10 }),
    overlapsPreviousStep: fc.constantFrom(false, false, false, true),
    temperatureF: fc.constantFrom(null, 300, 350, 375, 400, 450),
    hasAdditionalTask: fc.boolean(),
  })
  .map(({ build, durationMin, overlapsPreviousStep, ...options }) => {
    const step = build(durationMin, { overlapsPreviousStep });
    const { label, kind, timers, usesHeat, usesOven } = buildPrepStep(4);
    return {
      ...step,
      ovenTemperatureF: step.usesOven ? options.temperatureF : null,
      additionalTask:
        step.kind === 'preheat' && options.hasAdditionalTask
          ? { label, kind, timers, usesHeat, usesOven, durationMin: 4 }
          : null,
    };
  });

/** Scheduled meals of 1 to 8 dishes that end at `SERVE_AT`, with one cook and one oven. */
export const mealArbitrary: fc.Arbitrary<Meal> = fc
  .array(fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }), {
    minLength: 1,
    maxLength: 8,
  })
  .map(stepLists => buildMealFromSteps(...stepLists));

/** `mealArbitrary` with other cook counts, oven counts and serve offsets. */
export const customizedMealArbitrary: fc.Arbitrary<Meal> = fc
  .tuple(
    mealArbitrary,
    fc.record({
      cookCount: fc.constantFrom(1, 1, 2, 3),
      ovenCount: fc.constantFrom(1, 1, 2),
    }),
    fc.constantFrom(0, -20, 45),
  )
  .map(([meal, kitchen, offsetMin]) =>
    setDishServeOffset(
      setKitchen(meal, kitchen),
      meal.dishes[0]!.recipeId,
      offsetMin,
    ),
  );

/** An action on any meal: `stepIndex` wraps around its steps. */
export const actionSeedArbitrary = fc.record({
  type: fc.constantFrom<CookingAction['type']>(
    'startStep',
    'startStep',
    'startStep',
    'pauseStep',
    'addTime',
    'startNextTimer',
    'completeStep',
    'skipStep',
    'skipDish',
    'dismissAlarm',
    'applyDelay',
    'serveAtEarliestTime',
    'resolveConflicts',
  ),
  stepIndex: fc.nat(100),
  amount: fc.integer({ min: 1, max: 20 }),
  elapsedSec: fc.nat(600),
});

type ActionSeed = typeof actionSeedArbitrary extends fc.Arbitrary<infer Seed>
  ? Seed
  : never;

export interface Transition {
  before: Meal;
  action: CookingAction;
  now: Timestamp;
  after: Meal;
}

/** Starts cooking `meal` at `start` and applies the action of each seed. */
export function runActions(
  meal: Meal,
  start: Timestamp,
  seeds: ActionSeed[],
): Transition[] {
  let now = start;
  let after = applyCookingAction(meal, { type: 'startCooking' }, now);
  return seeds.map(({ type, stepIndex, amount, elapsedSec }) => {
    const before = after;
    const { id: stepId, recipeId } = meal.steps[stepIndex % meal.steps.length]!;
    const action = {
      type,
      stepId,
      recipeId,
      durationSec: amount * 60,
      delayMin: amount,
    };
    now += elapsedSec * SECOND_MS;
    after = applyCookingAction(before, action, now);
    return { before, action, now, after };
  });
}
