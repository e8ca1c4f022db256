import { MINUTE_MS, SECOND_MS, type Timestamp } from '../time';
import { getDependencies, getLatestStarts } from './dependencies';
import { getDurationMs } from './tasks';
import type { Dish, Meal, ScheduledStep, TimeInterval } from './types';

export function getServeTime(meal: Meal): Timestamp {
  return meal.serveAt + meal.delayMin * MINUTE_MS;
}

export function getDishServeTime(meal: Meal, dish: Dish): Timestamp {
  return getServeTime(meal) + dish.serveOffsetMin * MINUTE_MS;
}

/** The first planned start; the serve time when the meal has no steps. */
export function getStartTime(meal: Meal): Timestamp {
  return meal.steps.length > 0
    ? Math.min(...meal.steps.map(step => step.plannedStart))
    : getServeTime(meal);
}

export function getDishSteps(meal: Meal, dish: Dish): ScheduledStep[] {
  return meal.steps.filter(step => step.recipeId === dish.recipeId);
}

export function isMealClosed(meal: Meal): boolean {
  return meal.state === 'finished' || meal.state === 'cancelled';
}

export function isStepFinished(step: ScheduledStep): boolean {
  return step.state === 'done' || step.state === 'skipped';
}

export function isStepInProgress(step: ScheduledStep): boolean {
  return step.state === 'running' || step.state === 'paused';
}

/** The end of a step in progress, if its remaining timers run without interruption from `now`. */
export function getExpectedEnd(step: ScheduledStep, now: Timestamp): Timestamp {
  const laterTimersSec = step.timers
    .slice(step.timerIndex + 1)
    .reduce((total, timer) => total + timer.durationSec, 0);
  const remainingSec = (step.pausedRemainingSec ?? 0) + laterTimersSec;
  return Math.max(now, step.endsAt ?? now) + remainingSec * SECOND_MS;
}

/** The actual times of a step in progress, otherwise the planned times. */
export function getStepInterval(step: ScheduledStep): TimeInterval {
  return isStepInProgress(step) && step.startedAt !== null
    ? { start: step.startedAt, end: getExpectedEnd(step, step.startedAt) }
    : { start: step.plannedStart, end: step.plannedEnd };
}

/** Only a pending step moves. */
export function moveStep(step: ScheduledStep, start: Timestamp): ScheduledStep {
  return step.state === 'pending' && start !== step.plannedStart
    ? { ...step, plannedStart: start, plannedEnd: start + getDurationMs(step) }
    : step;
}

export function shiftPendingSteps(meal: Meal, offsetMs: number): Meal {
  return {
    ...meal,
    steps: meal.steps.map(step => moveStep(step, step.plannedStart + offsetMs)),
  };
}

/** Schedules the steps of one dish backward from `end`. */
export function planSteps(
  steps: ScheduledStep[],
  end: Timestamp,
): ScheduledStep[] {
  const starts = getLatestStarts(
    getDependencies(steps),
    steps.map(getDurationMs),
    end,
  );
  return steps.map((step, index) => moveStep(step, starts[index]!));
}
