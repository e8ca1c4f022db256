import type { RecipeColor } from '../recipe/colors';
import type { Timestamp } from '../time';

export type CookingAction =
  | { type: 'startCooking' }
  /** Starts a pending step or resumes a paused one. */
  | { type: 'startStep'; stepId: string }
  | { type: 'pauseStep'; stepId: string }
  | { type: 'addTime'; stepId: string; durationSec: number }
  | { type: 'startNextTimer'; stepId: string }
  | { type: 'completeStep'; stepId: string }
  | { type: 'skipStep'; stepId: string }
  | { type: 'dismissAlarm'; stepId: string }
  /** Skips every unfinished step of one dish. */
  | { type: 'skipDish'; recipeId: string }
  /** Skips every unfinished step. */
  | { type: 'finishMeal' }
  | { type: 'applyDelay'; delayMin: number }
  /** Moves the serve time, in either direction, to the earliest that the remaining steps allow. */
  | { type: 'serveAtEarliestTime' }
  | { type: 'resolveConflicts' }
  /** For a meal with no started step: also moves the serve time later if the result would start before `now`. */
  | { type: 'resolveConflictsWithDelay' };

export interface StepReference {
  mealId: string;
  stepId: string;
}

/** `timer` rings until answered; `due` and `earlyCheck` are ordinary notifications. */
export type AlarmKind = 'timer' | 'due' | 'earlyCheck';

export interface Alarm extends StepReference {
  /** Determined by `kind`, the step and `at`, so a moved alarm has a new identifier. */
  id: string;
  kind: AlarmKind;
  at: Timestamp;
  title: string;
  body: string;
}

export interface Countdown extends StepReference {
  label: string;
  dishTitle: string;
  color: RecipeColor;
  endsAt: Timestamp;
  /** The full length of the current timer, for progress graphics. */
  durationSec: number;
}

export interface LockScreenContent {
  /** Running timers of every meal, earliest `endsAt` first. */
  countdowns: Countdown[];
  nextStep: (StepReference & { label: string; at: Timestamp }) | null;
}
