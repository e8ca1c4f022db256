import { type Conflict, findConflicts } from '../schedule/conflicts';
import { getServeTime } from '../schedule/plan';
import { resolveConflictsWithDelay } from '../schedule/resolveConflicts';
import { getTimeline } from '../schedule/timeline';
import type { Dish, Meal, TimelineEntry } from '../schedule/types';
import { getDishWait } from '../schedule/waiting';
import type { Timestamp } from '../time';
import { applyCookingAction } from './applyCookingAction';
import { getStepStatus } from './status';
import type { CookingAction } from './types';

interface MovedStep extends TimelineEntry {
  oldStart: Timestamp;
  newStart: Timestamp;
}

export interface WaitingDish {
  dish: Dish;
  /** The idle time that the action adds, between steps or before serving. */
  waitMin: number;
  /** The part of `waitMin` that the dish spends finished; the rest is between its steps. */
  beforeServingMin: number;
}

export interface ActionPreview {
  /** False when the action does not apply. */
  hasChanges: boolean;
  /** In the new start order. */
  movedSteps: MovedStep[];
  oldServeTime: Timestamp;
  newServeTime: Timestamp;
  waitingDishes: WaitingDish[];
  /** Timers that keep counting down to the same end. */
  runningTimerCount: number;
  remainingConflicts: Conflict[];
  /** When `resolveConflicts` lacks the time, the serve time of `resolveConflictsWithDelay`. */
  laterServeTime: Timestamp | null;
}

function findWaitingDishes(
  meal: Meal,
  result: Meal,
  now: Timestamp,
): WaitingDish[] {
  return meal.dishes.flatMap(dish => {
    const oldWait = getDishWait(meal, dish, now);
    const newWait = getDishWait(result, dish, now);
    const waitMin = newWait.totalMin - oldWait.totalMin;
    const addedMin = newWait.beforeServingMin - oldWait.beforeServingMin;
    const beforeServingMin = Math.max(0, Math.min(waitMin, addedMin));
    return waitMin > 0 ? [{ dish, waitMin, beforeServingMin }] : [];
  });
}

function findLaterServeTime(meal: Meal, now: Timestamp): Timestamp | null {
  const serveTime = getServeTime(resolveConflictsWithDelay(meal, now));
  return serveTime > getServeTime(meal) ? serveTime : null;
}

/** The difference between `meal` and the result of `applyCookingAction`. */
export function previewAction(
  meal: Meal,
  action: CookingAction,
  now: Timestamp,
): ActionPreview {
  const result = applyCookingAction(meal, action, now);
  const oldSteps = new Map(meal.steps.map(step => [step.id, step]));
  const remainingConflicts = findConflicts(result);
  return {
    hasChanges: result !== meal,
    movedSteps: getTimeline(result)
      .map(({ step, dish }) => ({
        step,
        dish,
        oldStart: oldSteps.get(step.id)!.plannedStart,
        newStart: step.plannedStart,
      }))
      .filter(({ oldStart, newStart }) => oldStart !== newStart),
    oldServeTime: getServeTime(meal),
    newServeTime: getServeTime(result),
    waitingDishes: findWaitingDishes(meal, result, now),
    runningTimerCount: result.steps.filter(
      step =>
        getStepStatus(step, now) === 'running' &&
        step.endsAt !== null &&
        step.endsAt === oldSteps.get(step.id)!.endsAt,
    ).length,
    remainingConflicts,
    laterServeTime:
      action.type === 'resolveConflicts' && remainingConflicts.length > 0
        ? findLaterServeTime(meal, now)
        : null,
  };
}
