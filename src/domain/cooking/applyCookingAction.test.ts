import {
  applyActions,
  buildCookingMeal,
  buildCookingMealFromSteps,
  buildFryStep,
  buildMeal,
  buildMealFromSteps,
  buildPrepStep,
  buildSimmerStep,
  getStartOffsets,
  getTimeAt,
} from '../../../test/builders/meal';
import { cancelMeal, type Meal } from '../schedule';
import {
  applyCookingAction,
  type CookingAction,
  getCurrentTimer,
  getProgress,
  getRemainingSec,
  getStepStatus,
  restoreSnapshot,
} from '.';

type StepActionType = Extract<CookingAction, { stepId: string }>['type'];

/** Applies each action to the first step; `addTime` adds one minute. */
function applyStepActions(meal: Meal, actions: [number, StepActionType][]) {
  const stepId = meal.steps[0]!.id;
  return applyActions(
    meal,
    actions.map(([offsetMin, type]) => [
      offsetMin,
      { type, stepId, durationSec: 60 },
    ]),
  );
}

const meal = buildCookingMealFromSteps([buildSimmerStep(10), buildPrepStep(5)]);

describe('a 10-minute step planned for minute -15', () => {
  test.each<
    [string, [number, StepActionType][], number, string, number | null]
  >([
    ['is pending before its start', [], -16, 'pending', null],
    ['is due from its start', [], -15, 'due', null],
    ['can start early', [[-30, 'startStep']], -27, 'running', 420],
    ['awaits a check at its end', [[0, 'startStep']], 10, 'awaitingCheck', 0],
    [
      'keeps its time while paused',
      [
        [0, 'startStep'],
        [4, 'pauseStep'],
      ],
      60,
      'paused',
      360,
    ],
    [
      'resumes',
      [
        [0, 'startStep'],
        [4, 'pauseStep'],
        [60, 'startStep'],
      ],
      61,
      'running',
      300,
    ],
    [
      'adds time to its end',
      [
        [0, 'startStep'],
        [4, 'addTime'],
      ],
      4,
      'running',
      420,
    ],
    [
      'adds time from now once expired',
      [
        [0, 'startStep'],
        [15, 'addTime'],
      ],
      15,
      'running',
      60,
    ],
    [
      'adds time while paused',
      [
        [0, 'startStep'],
        [4, 'pauseStep'],
        [5, 'addTime'],
      ],
      9,
      'paused',
      420,
    ],
    [
      'still awaits a check once dismissed',
      [
        [0, 'startStep'],
        [11, 'dismissAlarm'],
      ],
      12,
      'awaitingCheck',
      0,
    ],
    ['can be completed unstarted', [[-30, 'completeStep']], 0, 'done', null],
    [
      'can be skipped while running',
      [
        [0, 'startStep'],
        [1, 'skipStep'],
      ],
      2,
      'skipped',
      null,
    ],
  ])('%s', (_, actions, offsetMin, expectedStatus, expectedRemainingSec) => {
    const step = applyStepActions(meal, actions).steps[0]!;
    expect(getStepStatus(step, getTimeAt(offsetMin))).toBe(expectedStatus);
    expect(getRemainingSec(step, getTimeAt(offsetMin))).toBe(
      expectedRemainingSec,
    );
  });

  test.each<[StepActionType, [number, StepActionType][]]>([
    ['startStep', [[15, 'startStep']]],
    ['startStep', [[0, 'completeStep']]],
    ['pauseStep', []],
    ['pauseStep', [[0, 'startStep']]],
    ['addTime', []],
    ['startNextTimer', [[0, 'startStep']]],
    ['dismissAlarm', [[15, 'startStep']]],
    ['skipStep', [[0, 'completeStep']]],
  ])('ignores %s at minute 20 after %j', (type, actions) => {
    const before = applyStepActions(meal, actions);
    expect(applyStepActions(before, [[20, type]])).toBe(before);
  });
});

describe('timers', () => {
  test.each([
    ['a duration with no stated timer', buildPrepStep(5, { timers: [] }), 300],
    ['no duration', buildPrepStep(null), null],
    [
      'a timer in seconds',
      buildPrepStep(1, { timers: buildPrepStep(0.5).timers }),
      30,
    ],
  ])('%s', (_, step, expectedSec) => {
    const { steps } = applyStepActions(buildCookingMealFromSteps([step]), [
      [0, 'startStep'],
    ]);
    expect(steps[0]?.state).toBe('running');
    expect(getRemainingSec(steps[0]!, getTimeAt(0))).toBe(expectedSec);
  });

  test('adding time gives a step with no duration a timer', () => {
    const { steps } = applyStepActions(
      buildCookingMealFromSteps([buildPrepStep(null)]),
      [
        [0, 'startStep'],
        [3, 'addTime'],
      ],
    );
    expect(steps[0]?.endsAt).toBe(getTimeAt(4));
    expect(getCurrentTimer(steps[0]!)).toMatchObject({
      label: 'Chop onions',
      durationSec: 60,
    });
  });

  test('the next timer of a step runs for its own length', () => {
    const timers = [...buildFryStep(4).timers, ...buildSimmerStep(6).timers];
    const { steps } = applyStepActions(
      buildCookingMealFromSteps([buildFryStep(10, { timers })]),
      [
        [0, 'startStep'],
        [1, 'addTime'],
        [7, 'startNextTimer'],
      ],
    );
    expect(steps[0]?.endsAt).toBe(getTimeAt(13));
    expect(getCurrentTimer(steps[0]!)).toEqual(timers[1]);
  });
});

describe('the meal', () => {
  test('cannot start with an unconfirmed time', () => {
    const draft = buildMealFromSteps([
      buildPrepStep(5, { timeConfirmed: false }),
    ]);
    expect(applyCookingAction(draft, { type: 'startCooking' }, 0)).toBe(draft);
  });

  test.each([
    ['scheduled', buildMeal()],
    ['cancelled', cancelMeal(buildCookingMeal())],
  ])('ignores a step action while %s', (_, idleMeal) => {
    expect(applyStepActions(idleMeal, [[0, 'startStep']])).toBe(idleMeal);
  });

  test.each(['completeStep', 'skipStep'] as const)(
    'finishes on the last %s',
    type => {
      const before = applyStepActions(meal, [[0, 'completeStep']]);
      const after = applyCookingAction(
        before,
        { type, stepId: meal.steps[1]!.id },
        0,
      );
      expect([before.state, after.state]).toEqual(['cooking', 'finished']);
      expect(getProgress(after)).toEqual({ completedCount: 2, totalCount: 2 });
    },
  );

  test('a delay moves only pending steps', () => {
    const before = applyStepActions(meal, [[-15, 'startStep']]);
    const after = applyActions(before, [
      [-10, { type: 'applyDelay', delayMin: 10 }],
    ]);
    expect(after.steps[0]).toBe(before.steps[0]);
    expect(getStartOffsets(after)).toEqual([-15, 5]);
    expect(after.delayMin).toBe(10);
  });

  test.each([0, -5, 1.5, NaN])('ignores a delay of %d minutes', delayMin => {
    expect(applyCookingAction(meal, { type: 'applyDelay', delayMin }, 0)).toBe(
      meal,
    );
  });
});

describe('restoreSnapshot', () => {
  const snapshot = applyStepActions(meal, [[0, 'startStep']]);

  test('restores a running timer unchanged', () => {
    const current = applyStepActions(snapshot, [[2, 'completeStep']]);
    expect(restoreSnapshot(current, snapshot, getTimeAt(3))).toEqual(snapshot);
  });

  test('an answered timer awaits a check without ringing again', () => {
    const current = applyStepActions(snapshot, [[11, 'completeStep']]);
    const step = restoreSnapshot(current, snapshot, getTimeAt(12)).steps[0]!;
    expect(getStepStatus(step, getTimeAt(12))).toBe('awaitingCheck');
    expect(step.alarmDismissedAt).toBe(getTimeAt(12));
  });

  test('an unanswered timer keeps ringing', () => {
    const current = applyActions(snapshot, [
      [1, { type: 'applyDelay', delayMin: 5 }],
    ]);
    expect(restoreSnapshot(current, snapshot, getTimeAt(12))).toEqual(snapshot);
  });
});
