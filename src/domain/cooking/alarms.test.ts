import {
  applyActions,
  buildCookingMealFromSteps,
  buildMealFromSteps,
  buildPrepStep,
  buildSimmerStep,
  getTimeAt,
} from '../../../test/builders/meal';
import { cancelMeal, type Meal } from '../schedule';
import type { StepTimer } from '../step/types';
import {
  getExpectedAlarms,
  getLockScreenContent,
  getNextTransitionTime,
  getRingingSteps,
} from '.';

const TIMER: StepTimer = {
  label: 'Boil pasta',
  durationSec: 600,
  reminderSec: 480,
  endsWithFlip: false,
};

// Starts at minutes -15 and -5.
const buildSteps = (timers = [TIMER]) => [
  buildSimmerStep(10, { timers }),
  buildPrepStep(5, { label: 'Drain pasta' }),
];

function startFirstStep(meal: Meal, offsetMin: number): Meal {
  return applyActions(meal, [
    [offsetMin, { type: 'startStep', stepId: meal.steps[0]!.id }],
  ]);
}

const scheduledMeal = buildMealFromSteps(buildSteps());
const runningMeal = startFirstStep(
  buildCookingMealFromSteps(buildSteps()),
  -14,
);
const stepId = runningMeal.steps[0]!.id;
const dismissedMeal = applyActions(runningMeal, [
  [-3, { type: 'dismissAlarm', stepId }],
]);

describe('getExpectedAlarms', () => {
  test.each<[string, Meal, number, [string, number][]]>([
    [
      'a scheduled meal',
      scheduledMeal,
      -60,
      [
        ['due', -15],
        ['due', -5],
      ],
    ],
    ['a past reminder', scheduledMeal, -15, [['due', -5]]],
    ['a draft', { ...scheduledMeal, state: 'draft' }, -60, []],
    ['a cancelled meal', cancelMeal(runningMeal), -14, []],
    [
      'a running timer',
      runningMeal,
      -14,
      [
        ['timer', -4],
        ['earlyCheck', -6],
      ],
    ],
    ['an expired timer', runningMeal, 0, [['timer', -4]]],
    ['a dismissed timer', dismissedMeal, 0, []],
    [
      'a paused timer',
      applyActions(runningMeal, [[-10, { type: 'pauseStep', stepId }]]),
      -10,
      [],
    ],
    [
      'time added while running',
      applyActions(runningMeal, [
        [-10, { type: 'addTime', stepId, durationSec: 300 }],
      ]),
      -10,
      [
        ['timer', 1],
        ['earlyCheck', -6],
      ],
    ],
    [
      'time added after a dismissal',
      applyActions(dismissedMeal, [
        [0, { type: 'addTime', stepId, durationSec: 300 }],
      ]),
      0,
      [['timer', 5]],
    ],
  ])('%s', (_, meal, offsetMin, expectedAlarms) => {
    const alarms = getExpectedAlarms([meal], getTimeAt(offsetMin));
    expect(alarms.map(({ kind, at }) => [kind, at])).toEqual(
      expectedAlarms.map(([kind, atMin]) => [kind, getTimeAt(atMin)]),
    );
  });

  test.each([
    [[TIMER], 'Step 1. Time’s up: check the food. Next: Drain pasta.'],
    [
      [TIMER, { ...TIMER, label: 'Add peas' }],
      'Step 1. Time’s up: check the food. Next: Add peas.',
    ],
    [
      [{ ...TIMER, endsWithFlip: true }, TIMER],
      'Step 1. Time to flip, then start the second side.',
    ],
  ])('a timer alarm names what comes next (%#)', (timers, body) => {
    const meal = startFirstStep(
      buildCookingMealFromSteps(buildSteps(timers)),
      0,
    );
    expect(getExpectedAlarms([meal], getTimeAt(0))[0]).toMatchObject({
      title: 'Tomato Sauce: Boil pasta',
      body,
    });
  });
});

test.each([
  [runningMeal, -5, 0],
  [runningMeal, -4, 1],
  [dismissedMeal, 0, 0],
])('getRingingSteps (%#)', (meal, offsetMin, expectedCount) => {
  expect(getRingingSteps([meal], getTimeAt(offsetMin))).toHaveLength(
    expectedCount,
  );
});

test.each([
  [-14, getTimeAt(-5)],
  [-5, getTimeAt(-4)],
  [-4, null],
])('getNextTransitionTime at minute %d', (offsetMin, expectedTime) => {
  expect(getNextTransitionTime([runningMeal], getTimeAt(offsetMin))).toBe(
    expectedTime,
  );
});

test('the lock screen merges the meals that are cooking', () => {
  const otherMeal = startFirstStep(
    buildCookingMealFromSteps(buildSteps()),
    -15,
  );
  expect(
    getLockScreenContent(
      [scheduledMeal, runningMeal, otherMeal],
      getTimeAt(-10),
    ),
  ).toMatchObject({
    countdowns: [
      { mealId: otherMeal.id, endsAt: getTimeAt(-5), durationSec: 600 },
      { mealId: runningMeal.id, endsAt: getTimeAt(-4), label: 'Boil pasta' },
    ],
    nextStep: { mealId: otherMeal.id, label: 'Drain pasta', at: getTimeAt(-5) },
  });
});
