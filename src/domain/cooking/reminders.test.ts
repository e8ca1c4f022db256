import {
  buildCookingMeal,
  buildMeal,
  getTimeAt,
} from '../../../test/builders/meal';
import { buildRecipe, buildStep } from '../../../test/builders/recipe';
import type { Step } from '../recipe/types';
import type { Meal } from '../schedule';
import {
  applyCookingAction,
  getExpectedAlarms,
  getNextSteps,
  getRingingSteps,
  getStepsInDisplayOrder,
} from '.';

const BOIL = buildStep({ label: 'Boil potatoes', usesHeat: true });
const DRAIN = buildStep({
  label: 'Drain potatoes',
  kind: 'active',
  durationMin: 5,
});
const REST = buildStep({ label: 'Rest mash', durationMin: 5 });
const ESTIMATED_CHOP = buildStep({
  label: 'Chop onions',
  kind: 'active',
  timers: [],
});

const buildDish = (steps: Step[]) => buildCookingMeal([buildRecipe({ steps })]);

function applyToStep(
  meal: Meal,
  type: 'startStep' | 'pauseStep' | 'completeStep',
  offsetMin: number,
  index = 0,
) {
  return applyCookingAction(
    meal,
    { type, stepId: meal.steps[index]!.id },
    getTimeAt(offsetMin),
  );
}

const getAlarmTimes = (meal: Meal, kind: string) =>
  getExpectedAlarms([meal], -Infinity)
    .filter(alarm => alarm.kind === kind)
    .map(alarm => alarm.at);

describe('after a late start', () => {
  const meal = applyToStep(buildDish([BOIL, DRAIN, REST]), 'startStep', -12);

  test('later reminders follow the running timer, whose alarm replaces the first of them', () => {
    expect(getAlarmTimes(meal, 'due')).toEqual([getTimeAt(3)]);
  });

  test('a pause withdraws the reminders of the steps after it', () => {
    expect(getAlarmTimes(applyToStep(meal, 'pauseStep', -11), 'due')).toEqual(
      [],
    );
  });
});

test('the step after one on the heat is next at once, even when the cook is early', () => {
  const meal = applyToStep(buildDish([BOIL, DRAIN]), 'completeStep', -60);
  expect(getNextSteps(meal, getTimeAt(-60))[0]?.startsAt).toBe(getTimeAt(-60));
});

describe('an estimate of work at the counter', () => {
  const meal = applyToStep(buildDish([ESTIMATED_CHOP]), 'startStep', -10);

  test('schedules no alarm', () => {
    expect(getAlarmTimes(meal, 'timer')).toEqual([]);
  });

  test('does not ring at its end', () => {
    expect(getRingingSteps([meal], getTimeAt(1))).toEqual([]);
  });

  test('rings once the cook adds time', () => {
    const action = {
      type: 'addTime',
      stepId: meal.steps[0]!.id,
      durationSec: 60,
    } as const;
    expect(
      getAlarmTimes(applyCookingAction(meal, action, getTimeAt(-5)), 'timer'),
    ).toEqual([getTimeAt(1)]);
  });
});

test.each([
  ['Marinate overnight.', 24],
  ['Thaw for 3 days.', 72],
])('"%s" is reminded %i hours before the first step', (text, leadHours) => {
  const advancePrep = buildStep({
    text,
    durationMin: null,
    requiresAdvancePrep: true,
  });
  const meal = buildMeal([buildRecipe({ steps: [advancePrep, BOIL] })]);
  expect(getAlarmTimes(meal, 'due')).toEqual([
    getTimeAt(-10 - leadHours * 60),
    getTimeAt(-10),
  ]);
});

describe('with two dishes', () => {
  const meal = buildCookingMeal([
    buildRecipe({ steps: [BOIL, DRAIN] }),
    buildRecipe({ steps: [REST] }),
  ]);

  test('a pause does not change the display order', () => {
    const runningMeal = applyToStep(
      applyToStep(meal, 'startStep', -15),
      'startStep',
      -5,
      2,
    );
    const entries = getStepsInDisplayOrder(
      applyToStep(runningMeal, 'pauseStep', -6),
    );
    expect(entries.map(({ step }) => step.label)).toEqual([
      'Boil potatoes',
      'Rest mash',
    ]);
  });

  test('skipDish skips only the steps of that dish', () => {
    const { steps } = applyCookingAction(
      meal,
      { type: 'skipDish', recipeId: meal.dishes[0]!.recipeId },
      getTimeAt(-15),
    );
    expect(steps.map(step => step.state)).toEqual([
      'skipped',
      'skipped',
      'pending',
    ]);
  });

  test('finishMeal finishes the meal and keeps the completed steps', () => {
    const { state, steps } = applyCookingAction(
      applyToStep(meal, 'completeStep', -5),
      { type: 'finishMeal' },
      getTimeAt(0),
    );
    expect([state, ...steps.map(step => step.state)]).toEqual([
      'finished',
      'done',
      'skipped',
      'skipped',
    ]);
  });
});
