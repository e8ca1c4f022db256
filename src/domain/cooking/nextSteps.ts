import { getDependencies } from '../schedule/dependencies';
import { getDishSteps } from '../schedule/plan';
import { getEarliestStarts } from '../schedule/progress';
import type { Dish, Meal, TimelineEntry } from '../schedule/types';
import type { Timestamp } from '../time';
import { hasAlarms } from './status';

export interface NextStep extends TimelineEntry {
  /** `plannedStart`, or the later end of a timer that the step waits for. After a step on the heat, that step's end. */
  startsAt: Timestamp;
}

/** The pending steps of `dish` that depend on no other pending step. */
function getAvailableSteps(meal: Meal, dish: Dish, now: Timestamp): NextStep[] {
  const steps = getDishSteps(meal, dish);
  const blockedIndexes = new Set<number>();
  for (const { fromIndex, toIndex } of getDependencies(steps)) {
    if (
      steps[fromIndex]!.state === 'pending' ||
      blockedIndexes.has(fromIndex)
    ) {
      blockedIndexes.add(toIndex);
    }
  }
  const earliestStarts = getEarliestStarts(steps, now);
  return steps.flatMap((step, index) => {
    if (step.state !== 'pending' || blockedIndexes.has(index)) {
      return [];
    }
    const earliestStart = earliestStarts[index]!;
    const previous = steps[index - 1];
    // Food on the heat cannot wait for the plan, even when the cook is early.
    const followsHeat =
      previous?.usesHeat &&
      previous.state !== 'skipped' &&
      step.kind !== 'preheat' &&
      !step.overlapsPreviousStep;
    const dueTime = followsHeat
      ? Math.min(step.plannedStart, earliestStart)
      : step.plannedStart;
    const startsAt =
      earliestStart > now ? Math.max(dueTime, earliestStart) : dueTime;
    return [{ step, dish, startsAt }];
  });
}

/** Every step that is due at `now`, most overdue first; with none due, those that start soonest. */
export function getNextSteps(meal: Meal, now: Timestamp): NextStep[] {
  if (!hasAlarms(meal)) {
    return [];
  }
  const candidates = meal.dishes
    .flatMap(dish => getAvailableSteps(meal, dish, now))
    .sort((left, right) => left.startsAt - right.startsAt);
  const cutoff = Math.max(now, candidates[0]?.startsAt ?? now);
  return candidates.filter(({ startsAt }) => startsAt <= cutoff);
}
