import type { StepContent } from './analyzeStep';
import {
  isHeading,
  NEUTRAL_CONTEXT,
  sumMinutes,
  type EstimateContext,
} from './estimateMinutes';
import { getTotalSeconds } from './findStatedTimes';
import type { ActionCategory } from './words/actions';
import { MINUTE_SEC } from './words/times';

/** The handwork that a recipe with no stated times usually leaves to estimate. */
const TYPICAL_WORK_MIN = 26;
const TYPICAL_UNCOOKED_WORK_MIN = 12;
/** Each minute that the recipe otherwise accounts for reduces that total by this much. */
const ACCOUNTED_SHARE = 0.5;
/** A preheat accounts for itself and for the preparation beside it. */
const PREHEAT_ACCOUNTED_MIN = 30;
/** The preparation that fits beside a preheat, allowing for estimates that round up. */
const PREPARATION_MIN = 10;
const MIN_WORK_SCALE = 0.15;
const MAX_WORK_SCALE = 2;

interface RecipeTotals {
  /** Estimated handwork. */
  workMin: number;
  /** Stated times, and estimated cooking and waiting. */
  otherMin: number;
}

function sumSteps(
  steps: readonly StepContent[],
  context: EstimateContext,
): RecipeTotals {
  const totals = { workMin: 0, otherMin: 0 };
  for (const step of steps) {
    if (step.times.length > 0) {
      totals.otherMin += getTotalSeconds(step.times) / MINUTE_SEC;
    } else if (!isHeading(step)) {
      const { workMin, cookingMin } = sumMinutes(step, context);
      totals.workMin += workMin;
      totals.otherMin += cookingMin;
    }
  }
  return totals;
}

function findTimedCategories(
  steps: readonly StepContent[],
): Set<ActionCategory> {
  const categories = new Set<ActionCategory>();
  for (const { times } of steps) {
    for (const { clause, durationSec } of times) {
      if (clause.action && durationSec >= MINUTE_SEC)
        categories.add(clause.action.category);
    }
  }
  return categories;
}

function hasCategory(step: StepContent, category: ActionCategory): boolean {
  return step.activities.some(
    ({ action, isAside }) => action?.category === category && !isAside,
  );
}

/**
 * One context for each of `steps`. Authors describe the same handwork in two steps or in twenty,
 * and the more they time the less is left to estimate, so handwork is scaled toward a typical total.
 */
export function createEstimateContexts(
  steps: readonly StepContent[],
): EstimateContext[] {
  if (steps.length < 2) return steps.map(() => NEUTRAL_CONTEXT);
  const context = { timedCategories: findTimedCategories(steps), workScale: 1 };
  const { workMin, otherMin } = sumSteps(steps, context);
  const ovenIndex = steps.findIndex(step => hasCategory(step, 'oven'));
  const hasPreheat = steps.some(step => hasCategory(step, 'preheat'));
  const isCooked =
    ovenIndex >= 0 || steps.some(step => hasCategory(step, 'stove'));
  const typicalWorkMin =
    (isCooked ? TYPICAL_WORK_MIN : TYPICAL_UNCOOKED_WORK_MIN) -
    ACCOUNTED_SHARE * (otherMin + (hasPreheat ? PREHEAT_ACCOUNTED_MIN : 0));
  const workScale = Math.min(
    MAX_WORK_SCALE,
    Math.max(MIN_WORK_SCALE, typicalWorkMin / Math.max(1, workMin)),
  );
  // The preparation before the oven runs beside the preheat, so it keeps its full length while it fits.
  const preparationCount = hasPreheat ? Math.max(0, ovenIndex) : 0;
  const preparation = sumSteps(steps.slice(0, preparationCount), context);
  const preparationScale = Math.max(
    workScale,
    Math.min(
      1,
      (PREPARATION_MIN - preparation.otherMin) /
        Math.max(1, preparation.workMin),
    ),
  );
  return steps.map((_, index) => ({
    ...context,
    workScale: index < preparationCount ? preparationScale : workScale,
  }));
}
