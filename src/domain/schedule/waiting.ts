import { MINUTE_MS, type Timestamp } from '../time';
import {
  getDishServeTime,
  getDishSteps,
  getExpectedEnd,
  isStepFinished,
} from './plan';
import { getEarliestStarts } from './progress';
import { getDurationMs } from './tasks';
import type { Dish, Meal, TimeInterval } from './types';

/**
 * The periods in which `dish` has work in progress, in start order. A preheat is not work on the
 * food, nor is a pending step of zero length, such as "Enjoy!".
 */
function getWorkIntervals(meal: Meal, dish: Dish, now: Timestamp) {
  const steps = getDishSteps(meal, dish);
  const isStarted = steps.some(step => step.state !== 'pending');
  const earliestStarts = getEarliestStarts(steps, isStarted ? now : -Infinity);
  return steps
    .flatMap((step, index): TimeInterval[] => {
      if (step.kind === 'preheat' || step.state === 'skipped') {
        return [];
      }
      if (step.state === 'pending') {
        const start = Math.max(step.plannedStart, earliestStarts[index]!);
        const durationMs = getDurationMs(step);
        return durationMs > 0 ? [{ start, end: start + durationMs }] : [];
      }
      const end = isStepFinished(step) ? now : getExpectedEnd(step, now);
      return [{ start: now, end }];
    })
    .sort((left, right) => left.start - right.start);
}

/** The minutes that `dish` is yet to spend idle, and the part of them after its last step. */
export function getDishWait(meal: Meal, dish: Dish, now: Timestamp) {
  const serveTime = getDishServeTime(meal, dish);
  const intervals = getWorkIntervals(meal, dish, now);
  let workEnd = intervals[0]?.start ?? serveTime;
  let waitMs = 0;
  for (const { start, end } of intervals) {
    waitMs += Math.max(0, start - workEnd);
    workEnd = Math.max(workEnd, end);
  }
  const beforeServingMs = Math.max(0, serveTime - workEnd);
  return {
    totalMin: Math.round((waitMs + beforeServingMs) / MINUTE_MS),
    beforeServingMin: Math.round(beforeServingMs / MINUTE_MS),
  };
}
