import { isStepFinished, isStepInProgress } from '../schedule/plan';
import { getEntries } from '../schedule/timeline';
import type {
  Meal,
  ScheduledStep,
  StepStatus,
  TimelineEntry,
} from '../schedule/types';
import type { StepTimer } from '../step/types';
import { SECOND_MS, type Timestamp } from '../time';

export interface MealEntry extends TimelineEntry {
  meal: Meal;
}

export function getStepStatus(step: ScheduledStep, now: Timestamp): StepStatus {
  if (step.state === 'pending' && step.plannedStart <= now) {
    return 'due';
  }
  if (step.state === 'running' && step.endsAt !== null && step.endsAt <= now) {
    return 'awaitingCheck';
  }
  return step.state;
}

/** Whole seconds, rounded up. Null unless a timer is running, paused or expired. */
export function getRemainingSec(
  step: ScheduledStep,
  now: Timestamp,
): number | null {
  return step.endsAt === null
    ? step.pausedRemainingSec
    : Math.max(0, Math.ceil((step.endsAt - now) / SECOND_MS));
}

/** Its `durationSec` includes the added time. Null for a step with neither. */
export function getCurrentTimer(step: ScheduledStep): StepTimer | null {
  const timer = step.timers[step.timerIndex];
  const durationSec = (timer?.durationSec ?? 0) + step.addedSec;
  if (durationSec === 0) {
    return null;
  }
  const { label } = step;
  return {
    label,
    reminderSec: null,
    endsWithFlip: false,
    ...timer,
    durationSec,
  };
}

export function getNextTimer(step: ScheduledStep): StepTimer | null {
  return step.timers[step.timerIndex + 1] ?? null;
}

/** Whether the step's timer will ring or is ringing. Time that the cook adds always rings. */
export function isAlarmArmed(step: ScheduledStep): boolean {
  return (
    step.endsAt !== null &&
    step.alarmDismissedAt === null &&
    (!step.isSilent || step.addedSec > 0)
  );
}

export function isStepRinging(step: ScheduledStep, now: Timestamp): boolean {
  return getStepStatus(step, now) === 'awaitingCheck' && isAlarmArmed(step);
}

function compareTimerEnds(left: TimelineEntry, right: TimelineEntry): number {
  return (
    (left.step.endsAt ?? Number.MAX_SAFE_INTEGER) -
    (right.step.endsAt ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Running, expired and paused steps: earliest `endsAt` first, then those without one. */
export function getRunningSteps(meal: Meal): TimelineEntry[] {
  return meal.state === 'cooking'
    ? getEntries(meal)
        .filter(({ step }) => isStepInProgress(step))
        .sort(compareTimerEnds)
    : [];
}

/** The steps in progress by planned end, which no action on them changes. */
export function getStepsInDisplayOrder(meal: Meal): TimelineEntry[] {
  return getRunningSteps(meal).sort(
    (left, right) =>
      left.step.plannedEnd - right.step.plannedEnd ||
      meal.steps.indexOf(left.step) - meal.steps.indexOf(right.step),
  );
}

/** `getRunningSteps` across `meals`, in the same order. */
export function getAllRunningSteps(meals: readonly Meal[]): MealEntry[] {
  return meals
    .flatMap(meal => getRunningSteps(meal).map(entry => ({ ...entry, meal })))
    .sort(compareTimerEnds);
}

/** Expired timers that have not been dismissed, earliest first. */
export function getRingingSteps(
  meals: readonly Meal[],
  now: Timestamp,
): MealEntry[] {
  return getAllRunningSteps(meals).filter(({ step }) =>
    isStepRinging(step, now),
  );
}

/** A skipped step counts as completed. */
export function getProgress(meal: Meal) {
  return {
    completedCount: meal.steps.filter(isStepFinished).length,
    totalCount: meal.steps.length,
  };
}

export function hasAlarms(meal: Meal): boolean {
  return meal.state === 'scheduled' || meal.state === 'cooking';
}

/** The first instant after `now` at which `getStepStatus` changes for any step. */
export function getNextTransitionTime(
  meals: readonly Meal[],
  now: Timestamp,
): Timestamp | null {
  let nextTime = Infinity;
  for (const meal of meals.filter(hasAlarms)) {
    for (const step of meal.steps) {
      const time = step.state === 'pending' ? step.plannedStart : step.endsAt;
      if (time !== null && time > now) {
        nextTime = Math.min(nextTime, time);
      }
    }
  }
  return nextTime === Infinity ? null : nextTime;
}
