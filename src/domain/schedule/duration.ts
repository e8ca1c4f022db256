import { MINUTE_MS } from '../time';
import { getDependencies, getLatestStarts } from './dependencies';
import {
  countAdvancePrepSteps,
  getDurationMs,
  type PlanStep,
  splitStep,
} from './tasks';

function getScheduledTasks(steps: readonly PlanStep[]): PlanStep[] {
  return steps.slice(countAdvancePrepSteps(steps)).flatMap(splitStep);
}

/** From the first start to the last end, excluding "Do ahead" steps. */
export function getTotalMinutes(steps: readonly PlanStep[]): number {
  const tasks = getScheduledTasks(steps);
  const starts = getLatestStarts(
    getDependencies(tasks),
    tasks.map(getDurationMs),
    0,
  );
  return Math.abs(Math.min(0, ...starts)) / MINUTE_MS;
}

/** The part of `getTotalMinutes` that occupies the cook. */
export function getActiveMinutes(steps: readonly PlanStep[]): number {
  return getScheduledTasks(steps)
    .filter(task => task.kind === 'active')
    .reduce((total, task) => total + (task.durationMin ?? 0), 0);
}
