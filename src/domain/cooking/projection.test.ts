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
  findConflicts,
  getServeTime,
  type Meal,
  setDishServeOffset,
} from '../schedule';
import { getNextSteps, getProjectedServeTime, previewAction } from '.';

type StepEvent = [
  offsetMin: number,
  type: 'startStep' | 'pauseStep' | 'completeStep' | 'skipStep',
  stepIndex: number,
];

function applyEvents(meal: Meal, events: StepEvent[]): Meal {
  return applyActions(
    meal,
    events.map(([offsetMin, type, index]) => [
      offsetMin,
      { type, stepId: meal.steps[index]!.id },
    ]),
  );
}

// Starts at minutes -45, -15 and -5.
const meal = buildCookingMealFromSteps([
  buildSimmerStep(30),
  buildRestStep(10),
  buildPrepStep(5),
]);

describe('getProjectedServeTime', () => {
  test.each<[string, StepEvent[], number, number, number]>([
    ['a punctual start', [[-45, 'startStep', 0]], -30, 0, 0],
    ['a start seconds late', [[-44.5, 'startStep', 0]], -30, 0, 0],
    ['an overdue step', [], -37, 8, 0],
    ['a late start', [[-39, 'startStep', 0]], -30, 6, 0],
    ['an unanswered timer', [[-45, 'startStep', 0]], -11, 4, 0],
    [
      'a pause',
      [
        [-45, 'startStep', 0],
        [-40, 'pauseStep', 0],
      ],
      -33,
      7,
      0,
    ],
    ['an early finish', [[-25, 'completeStep', 0]], -25, 0, 10],
    ['a skip that recovers the time', [[-40, 'skipStep', 1]], -35, 0, 0],
    [
      'a late last step',
      [
        [-15, 'completeStep', 0],
        [-5, 'completeStep', 1],
        [-2, 'startStep', 2],
      ],
      0,
      3,
      0,
    ],
  ])('%s', (_, events, offsetMin, behindMin, aheadMin) => {
    expect(
      getProjectedServeTime(applyEvents(meal, events), getTimeAt(offsetMin)),
    ).toEqual({
      projectedServeTime: getTimeAt(behindMin),
      behindMin,
      aheadMin,
    });
  });

  test('a punctual dessert is not behind after dinner is served', () => {
    const dessertMeal = setDishServeOffset(meal, meal.dishes[0]!.recipeId, 60);
    expect(getProjectedServeTime(dessertMeal, getTimeAt(15)).behindMin).toBe(0);
  });
});

describe('serveAtEarliestTime', () => {
  const action = { type: 'serveAtEarliestTime' } as const;

  test('a plan that starts in the past starts now', () => {
    const result = applyActions(buildMealFromSteps([buildBakeStep(60)]), [
      [-20, action],
    ]);
    expect(result).toMatchObject({ serveAt: getTimeAt(40), delayMin: 0 });
    expect(getStartOffsets(result)).toEqual([-20]);
  });

  test('the time of a skipped step is removed', () => {
    const result = applyActions(applyEvents(meal, [[-45, 'skipStep', 1]]), [
      [-45, action],
    ]);
    expect(getServeTime(result)).toBe(getTimeAt(-10));
    expect(getStartOffsets(result)).toEqual([-45, -15, -15]);
  });

  test('resolved conflicts stay resolved', () => {
    const result = applyActions(
      buildCookingMealFromSteps([buildFryStep(10)], [buildFryStep(5)]),
      [
        [-60, { type: 'resolveConflicts' }],
        [-60, action],
      ],
    );
    expect(getStartOffsets(result)).toEqual([-60, -50]);
    expect(findConflicts(result)).toEqual([]);
  });
});

describe('getNextSteps', () => {
  // Starts at minutes -45, -35 and -30, then -20 and -10.
  const twoDishMeal = buildCookingMealFromSteps(
    [buildPreheatStep(15), buildPrepStep(5), buildBakeStep(30)],
    [buildRestStep(10), buildFryStep(10)],
  );

  test.each<[string, StepEvent[], number, string[]]>([
    ['the earliest step when none is due', [], -60, ['Preheat oven']],
    [
      'no step after an unstarted one',
      [],
      0,
      ['Preheat oven', 'Chop onions', 'Rest dough'],
    ],
    [
      'no step after a skipped one that follows an unstarted one',
      [[-50, 'skipStep', 1]],
      0,
      ['Preheat oven', 'Rest dough'],
    ],
    [
      'a step after a running one',
      [
        [-45, 'startStep', 0],
        [-35, 'startStep', 1],
      ],
      -34,
      ['Bake pie'],
    ],
    [
      'a due step before one that waits for a timer',
      [
        [-22, 'startStep', 0],
        [-22, 'completeStep', 1],
      ],
      -20,
      ['Rest dough'],
    ],
  ])('%s', (_, events, offsetMin, expectedLabels) => {
    const nextSteps = getNextSteps(
      applyEvents(twoDishMeal, events),
      getTimeAt(offsetMin),
    );
    expect(nextSteps.map(({ step }) => step.label)).toEqual(expectedLabels);
  });
});

describe('previewAction', () => {
  const delay = { type: 'applyDelay', delayMin: 10 } as const;

  test('a delay names the moved steps, the waiting dish and the running timer', () => {
    const preview = previewAction(
      applyEvents(meal, [[-45, 'startStep', 0]]),
      delay,
      getTimeAt(-30),
    );
    expect(preview).toMatchObject({
      movedSteps: [
        { oldStart: getTimeAt(-15), newStart: getTimeAt(-5) },
        { oldStart: getTimeAt(-5), newStart: getTimeAt(5) },
      ],
      oldServeTime: getTimeAt(0),
      newServeTime: getTimeAt(10),
      waitingDishes: [{ waitMin: 10, beforeServingMin: 0 }],
      runningTimerCount: 1,
    });
  });

  test.each<[string, StepEvent[]]>([
    ['has not started', []],
    ['started as late as the delay', [[-35, 'startStep', 0]]],
  ])('a dish that %s does not wait', (_, events) => {
    const preview = previewAction(
      applyEvents(meal, events),
      delay,
      getTimeAt(-35),
    );
    expect(preview.waitingDishes).toEqual([]);
  });

  const conflictingMeal = buildMealFromSteps(
    [buildFryStep(10)],
    [buildFryStep(5)],
  );

  test('resolving conflicts names the dish that finishes early', () => {
    expect(
      previewAction(conflictingMeal, { type: 'resolveConflicts' }, 0),
    ).toMatchObject({
      waitingDishes: [
        { dish: conflictingMeal.dishes[0], waitMin: 5, beforeServingMin: 5 },
      ],
      remainingConflicts: [],
      laterServeTime: null,
    });
  });

  test('without the time to resolve conflicts, a later serve time is offered', () => {
    expect(
      previewAction(
        conflictingMeal,
        { type: 'resolveConflicts' },
        getTimeAt(-12),
      ),
    ).toMatchObject({
      hasChanges: false,
      remainingConflicts: [{ kind: 'hands' }],
      laterServeTime: getTimeAt(3),
    });
  });
});
