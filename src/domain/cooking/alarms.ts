import { getDependencies } from '../schedule/dependencies';
import { getDishSteps } from '../schedule/plan';
import type { Dish, Meal } from '../schedule/types';
import { SECOND_MS, type Timestamp } from '../time';
import { getAdvancePrepTime, getReminderTimes } from './reminderTimes';
import {
  getAllRunningSteps,
  getCurrentTimer,
  getNextTimer,
  hasAlarms,
  isAlarmArmed,
  type MealEntry,
} from './status';
import type { Alarm, AlarmKind } from './types';

/** The `stepId` of a "Do ahead" reminder, whose steps are not in the timeline. */
export const ADVANCE_PREP_STEP_ID = 'advancePrep';

function createAlarm(
  { meal, dish, step }: MealEntry,
  kind: AlarmKind,
  at: Timestamp,
  instruction: string,
): Alarm {
  return {
    id: `${kind}:${meal.id}:${step.id}:${at}`,
    kind,
    at,
    mealId: meal.id,
    stepId: step.id,
    title: `${dish.title}: ${getCurrentTimer(step)?.label ?? step.label}`,
    body: `Step ${step.number}. ${instruction}`,
  };
}

/** The first pending step that waits for the end of `step`, other than an oven preheat. */
function findSuccessor({ meal, dish, step }: MealEntry) {
  const steps = getDishSteps(meal, dish);
  const reachedIndexes = new Set([steps.indexOf(step)]);
  for (const { fromIndex, toIndex, type } of getDependencies(steps)) {
    if (type === 'finishToStart' && reachedIndexes.has(fromIndex)) {
      reachedIndexes.add(toIndex);
    }
  }
  return steps.find(
    (successor, index) =>
      reachedIndexes.has(index) &&
      successor.state === 'pending' &&
      !(successor.kind === 'preheat' && successor.usesOven),
  );
}

function getTimerInstruction(entry: MealEntry): string {
  const { step } = entry;
  if (getCurrentTimer(step)?.endsWithFlip) {
    return 'Time to flip, then start the second side.';
  }
  const subject = step.kind === 'preheat' ? 'the heat' : 'the food';
  const next = getNextTimer(step) ?? findSuccessor(entry);
  return `Time’s up: check ${subject}.${next ? ` Next: ${next.label}.` : ''}`;
}

function getTimerAlarms(entry: MealEntry): Alarm[] {
  const { endsAt } = entry.step;
  return endsAt !== null && isAlarmArmed(entry.step)
    ? [createAlarm(entry, 'timer', endsAt, getTimerInstruction(entry))]
    : [];
}

function getEarlyCheckAlarms(entry: MealEntry): Alarm[] {
  const { endsAt } = entry.step;
  const timer = getCurrentTimer(entry.step);
  if (endsAt === null || !timer?.reminderSec) {
    return [];
  }
  const at = endsAt - (timer.durationSec - timer.reminderSec) * SECOND_MS;
  return [createAlarm(entry, 'earlyCheck', at, 'Check it: it may be ready.')];
}

function getDueAlarms(meal: Meal, dish: Dish): Alarm[] {
  const steps = getDishSteps(meal, dish);
  const times = getReminderTimes(steps);
  // A timer's alarm names the step that follows it, so that step needs no reminder as well.
  const ringTimes = steps.filter(isAlarmArmed).map(step => step.endsAt);
  return steps.flatMap((step, index) => {
    const at = times[index]!;
    return step.state === 'pending' && at < Infinity && !ringTimes.includes(at)
      ? [createAlarm({ meal, dish, step }, 'due', at, 'Time to start.')]
      : [];
  });
}

function getAdvancePrepAlarms(meal: Meal, dish: Dish): Alarm[] {
  const lastStep = dish.advancePrepSteps.at(-1);
  if (!lastStep || meal.state !== 'scheduled') {
    return [];
  }
  const at = getAdvancePrepTime(meal, dish);
  return [
    {
      id: `due:${meal.id}:${dish.recipeId}:${at}`,
      kind: 'due',
      at,
      mealId: meal.id,
      stepId: ADVANCE_PREP_STEP_ID,
      title: `${dish.title}: Do ahead`,
      body: `For ${meal.title}. Step ${lastStep.number} takes overnight or longer.`,
    },
  ];
}

function getPlanReminders(meal: Meal): Alarm[] {
  return meal.dishes.flatMap(dish => [
    ...getAdvancePrepAlarms(meal, dish),
    ...getDueAlarms(meal, dish),
  ]);
}

/**
 * Timer alarms first, including expired ones that have not been dismissed, then
 * the reminders after `now`. Each group is in time order.
 */
export function getExpectedAlarms(
  meals: readonly Meal[],
  now: Timestamp,
): Alarm[] {
  const runningSteps = getAllRunningSteps(meals);
  const reminders = [
    ...runningSteps.flatMap(getEarlyCheckAlarms),
    ...meals.filter(hasAlarms).flatMap(getPlanReminders),
  ]
    .filter(alarm => alarm.at > now)
    .sort((left, right) => left.at - right.at);
  return [...runningSteps.flatMap(getTimerAlarms), ...reminders];
}
