import fc from 'fast-check';

import {
  buildBakeStep,
  buildFryStep,
  buildMealFromSteps,
  buildPreheatStep,
  buildPrepStep,
  buildRestStep,
  buildSimmerStep,
  getStartOffsets,
  SERVE_AT,
} from '../../../test/builders/meal';
import { mealArbitrary } from '../../../test/builders/mealArbitraries';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  getActiveMinutes,
  getLanes,
  getStartTime,
  getTimeline,
  getTotalMinutes,
  setServeAt,
} from '.';

const OVERLAP = { overlapsPreviousStep: true };

describe('the backward schedule', () => {
  test.each([
    ['steps run in order', [buildPrepStep(5), buildSimmerStep(20)], [-25, -20]],
    [
      'a null duration counts as 0',
      [buildSimmerStep(20), buildPrepStep(null)],
      [-20, 0],
    ],
    [
      'a preheat ends when the oven step starts',
      [buildPreheatStep(15), buildRestStep(60), buildBakeStep(30)],
      [-45, -90, -30],
    ],
    [
      'a preheat can start before shorter preparation',
      [buildPreheatStep(20), buildPrepStep(5), buildBakeStep(30)],
      [-50, -35, -30],
    ],
    [
      'a preheat with no oven step stays in order',
      [buildPreheatStep(15), buildFryStep(10)],
      [-25, -10],
    ],
    [
      'a grill preheat stays in order',
      [
        buildPreheatStep(10, { usesOven: false }),
        buildFryStep(5),
        buildBakeStep(20),
      ],
      [-35, -25, -20],
    ],
    [
      'a second preheat waits for the previous oven step',
      [
        buildBakeStep(30),
        buildPreheatStep(15),
        buildPrepStep(5),
        buildBakeStep(10),
      ],
      [-55, -25, -15, -10],
    ],
    [
      'the other work of a preheat step keeps its position',
      [
        buildPreheatStep(15, { additionalTask: buildPrepStep(5) }),
        buildRestStep(60),
        buildBakeStep(30),
      ],
      [-45, -95, -90, -30],
    ],
    [
      'an overlapping step ends with its hands-off step',
      [buildSimmerStep(60), buildFryStep(10, OVERLAP), buildPrepStep(5)],
      [-65, -15, -5],
    ],
    [
      'the next step waits for a longer overlapping step',
      [buildSimmerStep(10), buildFryStep(25, OVERLAP), buildPrepStep(5)],
      [-30, -30, -5],
    ],
    [
      'two active overlapping steps run in order',
      [
        buildSimmerStep(30),
        buildPrepStep(5, OVERLAP),
        buildFryStep(10, OVERLAP),
      ],
      [-30, -15, -10],
    ],
    [
      'a step cannot overlap an active step',
      [buildFryStep(10), buildPrepStep(5, OVERLAP)],
      [-15, -5],
    ],
    [
      'a first step has nothing to overlap',
      [buildPrepStep(5, OVERLAP), buildFryStep(10)],
      [-15, -10],
    ],
    [
      'a step that overlaps a preheat follows the step before it',
      [
        buildSimmerStep(20),
        buildPreheatStep(15),
        buildPrepStep(10, OVERLAP),
        buildBakeStep(30),
      ],
      [-60, -45, -40, -30],
    ],
  ])('%s', (_, steps, expectedOffsets) => {
    expect(getStartOffsets(buildMealFromSteps(steps))).toEqual(expectedOffsets);
    expect(getTotalMinutes(steps)).toBe(-Math.min(...expectedOffsets));
  });

  test('an overnight step and the steps before it are not scheduled', () => {
    const steps = [
      buildPrepStep(5),
      buildRestStep(null, { requiresAdvancePrep: true }),
      buildFryStep(10),
    ];
    const meal = buildMealFromSteps(steps);
    expect(meal.dishes[0]?.advancePrepSteps.map(step => step.number)).toEqual([
      1, 2,
    ]);
    expect(meal.steps.map(step => step.number)).toEqual([3]);
    expect(getTotalMinutes(steps)).toBe(10);
  });

  test('an overnight step with a duration is scheduled', () => {
    const steps = [buildRestStep(480, { requiresAdvancePrep: true })];
    expect(getStartOffsets(buildMealFromSteps(steps))).toEqual([-480]);
  });

  test('no steps take 0 minutes', () => {
    expect(getTotalMinutes([])).toBe(0);
  });

  test('active minutes include the other work of a preheat step', () => {
    const preheat = buildPreheatStep(15, { additionalTask: buildPrepStep(5) });
    expect(
      getActiveMinutes([preheat, buildFryStep(8), buildBakeStep(30)]),
    ).toBe(13);
  });

  test('the timeline merges dishes in start order', () => {
    const meal = buildMealFromSteps(
      [buildPrepStep(10), buildBakeStep(10)],
      [buildSimmerStep(15)],
    );
    expect(getTimeline(meal).map(({ step }) => step.label)).toEqual([
      'Chop onions',
      'Simmer sauce',
      'Bake pie',
    ]);
  });

  test('a lane puts overlapping steps in separate rows', () => {
    const [lane] = getLanes(
      buildMealFromSteps([
        buildSimmerStep(30),
        buildFryStep(10, OVERLAP),
        buildPrepStep(5),
      ]),
    );
    expect(lane?.segments.map(segment => segment.rowIndex)).toEqual([0, 1, 0]);
    expect(lane?.rowCount).toBe(2);
  });

  test('every dish ends at the serve time', () => {
    fc.assert(
      fc.property(mealArbitrary, meal => {
        for (const { segments } of getLanes(meal)) {
          expect(Math.max(...segments.map(({ step }) => step.plannedEnd))).toBe(
            SERVE_AT,
          );
        }
      }),
    );
  });
});

describe('midnight and daylight saving in New York', () => {
  const MIDNIGHT = Date.parse('2027-01-16T00:00-05:00');
  const SPRING_CHANGE = Date.parse('2027-03-14T03:00-04:00');
  const AUTUMN_CHANGE = Date.parse('2027-11-07T01:00-05:00');

  test.each([
    [MIDNIGHT, '22:00'],
    [SPRING_CHANGE, '00:00'],
    [AUTUMN_CHANGE, '00:00'],
  ])('a 2-hour step that ends at %d starts at %s', (serveAt, expectedClock) => {
    const meal = setServeAt(buildMealFromSteps([buildBakeStep(120)]), serveAt);
    const clock = new Date(getStartTime(meal)).toLocaleTimeString('en-GB', {
      timeZone: 'America/New_York',
      timeStyle: 'short',
    });
    expect(clock).toBe(expectedClock);
  });

  test('a plan across the change keeps its lengths', () => {
    fc.assert(
      fc.property(
        mealArbitrary,
        fc.constantFrom(MIDNIGHT, SPRING_CHANGE, AUTUMN_CHANGE),
        (meal, change) => {
          const serveAt = change + HOUR_MS / 2;
          const movedMeal = setServeAt(meal, serveAt);
          expect(serveAt - getStartTime(movedMeal)).toBe(
            SERVE_AT - getStartTime(meal),
          );
          expect(
            movedMeal.steps.map(step => step.plannedEnd - step.plannedStart),
          ).toEqual(
            meal.steps.map(step => (step.durationMin ?? 0) * MINUTE_MS),
          );
        },
      ),
    );
  });
});
