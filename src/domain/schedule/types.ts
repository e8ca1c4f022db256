import type { RecipeColor } from '../recipe/colors';
import type { StepTask } from '../step/types';
import type { Timestamp } from '../time';

export type MealMode = 'dinner' | 'holiday';

export type MealState =
  | 'draft'
  | 'scheduled'
  | 'cooking'
  | 'finished'
  | 'cancelled';

export interface AdvancePrepStep {
  number: number;
  text: string;
}

/** A recipe within a meal, with a copy of everything that Cooking displays. */
export interface Dish {
  recipeId: string;
  title: string;
  /** Unique within the meal, so it can differ from the recipe's color. */
  color: RecipeColor;
  listedServings: number | null;
  servings: number | null;
  /** The dish ends this long after the serve time; negative is earlier. */
  serveOffsetMin: number;
  ingredientTexts: string[];
  /** The heading of each entry of `ingredientTexts`. */
  ingredientSections: (string | null)[];
  /** Listed as "Do ahead" and absent from `Meal.steps`. */
  advancePrepSteps: AdvancePrepStep[];
  unconfirmedStepNumbers: number[];
}

export type StepState = 'pending' | 'running' | 'paused' | 'done' | 'skipped';

/** `due` and `awaitingCheck` are derived from the timestamps and `now`. */
export type StepStatus = StepState | 'due' | 'awaitingCheck';

/** A preheat step with an `additionalTask` yields two entries with one `number`. */
export interface ScheduledStep extends StepTask {
  /** Unique within the meal and stable when the plan is rebuilt. */
  id: string;
  recipeId: string;
  /** The direction number in the recipe. */
  number: number;
  /** Unscaled. */
  text: string;
  section: string | null;
  /** Its timer is only an estimate of work at the counter, so it ends without an alarm. */
  isSilent: boolean;
  overlapsPreviousStep: boolean;
  ovenTemperatureF: number | null;
  plannedStart: Timestamp;
  plannedEnd: Timestamp;
  state: StepState;
  /** The index in `timers` of the current timer. */
  timerIndex: number;
  startedAt: Timestamp | null;
  /** The end of the current timer. Null unless a timer is running or has expired. */
  endsAt: Timestamp | null;
  /** The time that the cook has added to the current timer. */
  addedSec: number;
  pausedRemainingSec: number | null;
  alarmDismissedAt: Timestamp | null;
  completedAt: Timestamp | null;
}

export interface Meal {
  id: string;
  title: string;
  /** The chosen dinner time. The effective serve time adds `delayMin`. */
  serveAt: Timestamp;
  delayMin: number;
  mode: MealMode;
  state: MealState;
  cookCount: number;
  ovenCount: number;
  dishes: Dish[];
  /** Grouped by dish, in recipe order. */
  steps: ScheduledStep[];
}

export interface TimelineEntry {
  step: ScheduledStep;
  dish: Dish;
}

export interface TimeInterval {
  start: Timestamp;
  end: Timestamp;
}
