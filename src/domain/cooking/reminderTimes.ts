import { getStartTime } from '../schedule/plan';
import { getEarliestStarts } from '../schedule/progress';
import type { Dish, Meal, ScheduledStep } from '../schedule/types';
import { findDurations } from '../step';
import { HOUR_MS, SECOND_MS, type Timestamp } from '../time';

const MIN_ADVANCE_PREP_MS = 24 * HOUR_MS;

/**
 * For each step of one dish, its planned start, or the later time that the timers
 * before it allow. Infinity after a paused step. It does not depend on the current
 * time, so an alarm moves only when the meal changes.
 */
export function getReminderTimes(steps: readonly ScheduledStep[]): Timestamp[] {
  const earliestStarts = getEarliestStarts(
    steps.map(step =>
      step.state === 'paused' ? { ...step, endsAt: Infinity } : step,
    ),
    -Infinity,
  );
  return steps.map((step, index) =>
    Math.max(step.plannedStart, earliestStarts[index]!),
  );
}

/** A day before the meal's first step, or earlier when the "Do ahead" steps of `dish` state more. */
export function getAdvancePrepTime(meal: Meal, dish: Dish): Timestamp {
  const statedMs = dish.advancePrepSteps
    .flatMap(step => findDurations(step.text))
    .reduce((total, { durationSec }) => total + durationSec * SECOND_MS, 0);
  return getStartTime(meal) - Math.max(MIN_ADVANCE_PREP_MS, statedMs);
}
