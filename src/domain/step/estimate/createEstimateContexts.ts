import type { StepContent } from '../analyzeStep';
import type { Activity } from '../grammar/resolveActivities';
import { getTotalSeconds } from '../time/findStatedTimes';
import type { ActionCategory } from '../words/actions';
import { MINUTE_SEC, PREHEAT_MIN } from '../words/times';
import { estimateActivity } from './estimateActivity';
import { getWorkload, type EstimateContext } from './estimateMinutes';
import { findHeadings } from './findHeadings';

/** How long a short recipe usually takes in all, whatever its steps state. */
const TYPICAL_COOKED_MIN = 28;
const TYPICAL_UNCOOKED_MIN = 16;
const MIN_WORK_SCALE = 0.25;
const MAX_WORK_SCALE = 1.75;

function findTimedCategories(
  steps: readonly StepContent[],
): Set<ActionCategory> {
  const categories = new Set<ActionCategory>();
  for (const { times } of steps) {
    for (const { clause, durationSec } of times) {
      if (clause.action && durationSec >= MINUTE_SEC) {
        categories.add(clause.action.category);
      }
    }
  }
  return categories;
}

function hasCategory(step: StepContent, category: ActionCategory): boolean {
  return step.activities.some(
    ({ action, isAside }) => action?.category === category && !isAside,
  );
}

function getWorkScale(
  steps: readonly StepContent[],
  contexts: readonly EstimateContext[],
): number {
  let workMin = 0;
  let accountedMin = steps.some(step => hasCategory(step, 'preheat'))
    ? PREHEAT_MIN
    : 0;
  steps.forEach((step, index) => {
    const context = contexts[index]!;
    if (step.times.length > 0) {
      accountedMin += getTotalSeconds(step.times) / MINUTE_SEC;
    } else if (!context.isHeading) {
      const workload = getWorkload(step, context);
      workMin += workload.workMin;
      accountedMin += workload.fixedMin;
    }
  });
  const isCooked = steps.some(
    step => hasCategory(step, 'oven') || hasCategory(step, 'stove'),
  );
  const unaccountedMin =
    (isCooked ? TYPICAL_COOKED_MIN : TYPICAL_UNCOOKED_MIN) - accountedMin;
  return Math.min(
    MAX_WORK_SCALE,
    Math.max(MIN_WORK_SCALE, unaccountedMin / Math.max(1, workMin)),
  );
}

/** False for a step that only transfers, garnishes or serves. */
function hasWork({ times, activities }: StepContent): boolean {
  return (
    times.length > 0 ||
    activities.some(
      ({ action, isAside }) => !isAside && (action?.minimumMin ?? 0) > 1,
    )
  );
}

/**
 * One context for each of `steps`. Authors describe the same work in two steps or in twenty, so
 * work is scaled to fill what the stated times leave of a typical total.
 */
export function createEstimateContexts(
  steps: readonly StepContent[],
): EstimateContext[] {
  const isRecipe = steps.length > 1;
  const finalIndex = isRecipe ? steps.map(hasWork).lastIndexOf(true) : Infinity;
  const timedCategories = findTimedCategories(steps);
  const headingFlags = findHeadings(steps);
  const contexts = steps.map(({ tokens, activities, times }, index) => {
    const activityMinutes = new Map<Activity, number>();
    const waitContext = { timedCategories, isFinal: index >= finalIndex };
    // The time that a preheat step states may leave its other work untimed.
    if (times.length === 0 || activities.some(activity => activity.appliance)) {
      for (const activity of activities) {
        activityMinutes.set(
          activity,
          estimateActivity(tokens, activity, waitContext),
        );
      }
    }
    return {
      isHeading: headingFlags[index] === true,
      activityMinutes,
      workScale: 1,
    };
  });
  if (!isRecipe) {
    return contexts;
  }
  const workScale = getWorkScale(steps, contexts);
  return contexts.map(({ isHeading, activityMinutes }) => ({
    isHeading,
    activityMinutes,
    workScale,
  }));
}
