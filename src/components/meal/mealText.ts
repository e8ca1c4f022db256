import { formatCount, formatMinutes } from '../../domain/format';
import type {
  Dish,
  Meal,
  MealState,
  ScheduledStep,
  StepStatus,
} from '../../domain/schedule';
import type { StepKind } from '../../domain/step';

const KIND_LABELS: Record<StepKind, string> = {
  active: 'Active',
  handsOff: 'Hands-off',
  preheat: 'Preheat',
};

export const STATUS_LABELS: Record<StepStatus, string> = {
  pending: 'Not started',
  due: 'Due',
  running: 'Running',
  paused: 'Paused',
  awaitingCheck: 'Check the food',
  done: 'Done',
  skipped: 'Skipped',
};

export const MEAL_STATE_LABELS: Record<MealState, string> = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  cooking: 'Cooking',
  finished: 'Finished',
  cancelled: 'Cancelled',
};

export function formatDishCount({ dishes }: Meal): string {
  return formatCount(dishes.length, 'dish', 'dishes');
}

export function hasAdvancePrep({ state, dishes }: Meal): boolean {
  return (
    state === 'scheduled' &&
    dishes.some(dish => dish.advancePrepSteps.length > 0)
  );
}

/** "10 min · Active", or "when ready" for a step without a duration. */
export function formatStepLength({ durationMin, kind }: ScheduledStep): string {
  return durationMin
    ? `${formatMinutes(durationMin)} · ${KIND_LABELS[kind]}`
    : 'when ready';
}

export function formatServeOffset(offsetMin: number): string {
  if (offsetMin === 0) {
    return 'With dinner';
  }
  return `${formatMinutes(Math.abs(offsetMin))} ${
    offsetMin < 0 ? 'earlier' : 'later'
  }`;
}

/** "6 servings · 20 min earlier"; empty when the dish has neither. */
export function formatDishSettings({ servings, serveOffsetMin }: Dish): string {
  return [
    servings && formatCount(servings, 'serving'),
    serveOffsetMin && formatServeOffset(serveOffsetMin),
  ]
    .filter(Boolean)
    .join(' · ');
}
