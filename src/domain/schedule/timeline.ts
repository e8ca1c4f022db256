import { getDishSteps } from './plan';
import type { Dish, Meal, ScheduledStep, TimelineEntry } from './types';

export interface Lane {
  dish: Dish;
  /** In start order. `rowIndex` separates the steps that overlap in time. */
  segments: { step: ScheduledStep; rowIndex: number }[];
  rowCount: number;
}

/** Every step with its dish, grouped by dish, in recipe order. */
export function getEntries(meal: Meal): TimelineEntry[] {
  return meal.dishes.flatMap(dish =>
    getDishSteps(meal, dish).map(step => ({ step, dish })),
  );
}

/** In start order. The sort is stable, so ties keep dish order and recipe order. */
export function getTimeline(meal: Meal): TimelineEntry[] {
  return getEntries(meal).sort(
    (left, right) => left.step.plannedStart - right.step.plannedStart,
  );
}

export function getLanes(meal: Meal): Lane[] {
  return meal.dishes.map(dish => {
    const rowEnds: number[] = [];
    const segments = getDishSteps(meal, dish)
      .sort((left, right) => left.plannedStart - right.plannedStart)
      .map(step => {
        const freeIndex = rowEnds.findIndex(end => end <= step.plannedStart);
        const rowIndex = freeIndex === -1 ? rowEnds.length : freeIndex;
        rowEnds[rowIndex] = step.plannedEnd;
        return { step, rowIndex };
      });
    return { dish, segments, rowCount: Math.max(1, rowEnds.length) };
  });
}
