import type { Timestamp } from '../time';
import { getDependencies } from './dependencies';
import { getExpectedEnd, isStepInProgress } from './plan';
import { getDurationMs } from './tasks';
import type { ScheduledStep } from './types';

/** The earliest start of each step of one dish, given the work that remains at `now`. */
export function getEarliestStarts(
  steps: readonly ScheduledStep[],
  now: Timestamp,
): Timestamp[] {
  const starts = steps.map(() => now);
  const getEnd = (index: number) => {
    const step = steps[index]!;
    const start = starts[index]!;
    if (step.state === 'pending') {
      return start + getDurationMs(step);
    }
    return isStepInProgress(step)
      ? Math.max(start, getExpectedEnd(step, now))
      : start;
  };
  for (const { fromIndex, toIndex, type } of getDependencies(steps)) {
    const start =
      type === 'finishToStart' ? getEnd(fromIndex) : starts[fromIndex]!;
    starts[toIndex] = Math.max(starts[toIndex]!, start);
  }
  return starts;
}
