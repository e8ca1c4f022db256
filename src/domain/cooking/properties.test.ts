import fc from 'fast-check';

import {
  actionSeedArbitrary,
  customizedMealArbitrary,
  runActions,
  type Transition,
} from '../../../test/builders/mealArbitraries';
import {
  findConflicts,
  getServeTime,
  getStartTime,
  getTimeline,
  resolveConflicts,
} from '../schedule';
import {
  applyCookingAction,
  getExpectedAlarms,
  getNextSteps,
  getProjectedServeTime,
  previewAction,
} from '.';

function assertTransitions(assertTransition: (transition: Transition) => void) {
  fc.assert(
    fc.property(
      customizedMealArbitrary,
      fc.array(actionSeedArbitrary, { maxLength: 25, size: 'max' }),
      (meal, seeds) =>
        runActions(meal, getStartTime(meal), seeds).forEach(assertTransition),
    ),
    { numRuns: 30 },
  );
}

test('the preview equals the applied action', () => {
  assertTransitions(({ before, action, now, after }) => {
    const preview = previewAction(before, action, now);
    const newStarts = new Map(
      preview.movedSteps.map(({ step, newStart }) => [step.id, newStart]),
    );
    expect(
      before.steps.map(step => newStarts.get(step.id) ?? step.plannedStart),
    ).toEqual(after.steps.map(step => step.plannedStart));
    expect(preview.newServeTime).toBe(getServeTime(after));
  });
});

test('every running timer has one alarm until it is dismissed', () => {
  assertTransitions(({ now, after }) => {
    const alarms = getExpectedAlarms([after], now);
    const timerAlarms = alarms.filter(alarm => alarm.kind === 'timer');
    const timedSteps = after.steps.filter(
      step => step.state === 'running' && step.endsAt && !step.alarmDismissedAt,
    );
    expect(new Map(timerAlarms.map(alarm => [alarm.stepId, alarm.at]))).toEqual(
      new Map(timedSteps.map(step => [step.id, step.endsAt])),
    );
    expect(new Set(alarms.map(alarm => alarm.id)).size).toBe(alarms.length);
  });
});

test('the offered delay puts the meal back on time', () => {
  assertTransitions(({ now, after }) => {
    const delayMin = getProjectedServeTime(after, now).behindMin;
    const result = applyCookingAction(
      after,
      { type: 'applyDelay', delayMin },
      now,
    );
    expect(getProjectedServeTime(result, now).behindMin).toBe(0);
  });
});

test('there is a next step exactly while a step is pending', () => {
  assertTransitions(({ now, after }) => {
    expect(getNextSteps(after, now).length > 0).toBe(
      after.steps.some(step => step.state === 'pending'),
    );
  });
});

test('a delay keeps the order of a plan with resolved conflicts', () => {
  fc.assert(
    fc.property(
      customizedMealArbitrary,
      fc.integer({ min: 1, max: 90 }),
      (meal, delayMin) => {
        const before = resolveConflicts(meal, 0);
        const after = applyCookingAction(
          before,
          { type: 'applyDelay', delayMin },
          0,
        );
        expect(getTimeline(after).map(({ step }) => step.id)).toEqual(
          getTimeline(before).map(({ step }) => step.id),
        );
        expect(findConflicts(after)).toEqual([]);
      },
    ),
    { numRuns: 30 },
  );
});

test('a cook who follows the plan is never behind and finishes the meal', () => {
  fc.assert(
    fc.property(customizedMealArbitrary, plannedMeal => {
      let meal = applyCookingAction(
        resolveConflicts(plannedMeal, 0),
        { type: 'startCooking' },
        0,
      );
      const events = meal.steps
        .flatMap(({ id, plannedStart, plannedEnd }) => [
          { type: 'startStep', stepId: id, at: plannedStart } as const,
          { type: 'completeStep', stepId: id, at: plannedEnd } as const,
        ])
        .sort((left, right) => left.at - right.at);
      for (const event of events) {
        expect(getProjectedServeTime(meal, event.at).behindMin).toBe(0);
        meal = applyCookingAction(meal, event, event.at);
      }
      expect(meal.state).toBe('finished');
    }),
    { numRuns: 30 },
  );
});
