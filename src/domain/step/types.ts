export type StepKind = 'active' | 'handsOff' | 'preheat';

export interface StepTimer {
  /** A short imperative name, such as "Roast chicken". */
  label: string;
  durationSec: number;
  /** The lower bound of a stated range; a quiet reminder fires at this offset. */
  reminderSec: number | null;
  /** True for the first timer of a "per side" pair. */
  endsWithFlip: boolean;
}

/** One schedulable piece of work. */
export interface StepTask {
  /** A short imperative name, such as "Boil potatoes". */
  label: string;
  kind: StepKind;
  /** Null counts as 0 in the plan and is displayed as "when ready". */
  durationMin: number | null;
  /** Run in order. Empty when the text states no time. */
  timers: StepTimer[];
  usesHeat: boolean;
  /** True when the task occupies the oven, with or without a known temperature. */
  usesOven: boolean;
}

export interface ParsedStep extends StepTask {
  /** The estimate offered in review when `durationMin` is null. */
  suggestedDurationMin: number | null;
  durationSource: 'recipe' | 'estimate' | 'user';
  checkFlag: boolean;
  overlapsPreviousStep: boolean;
  ovenTemperatureF: number | null;
  /** Overnight or longer. While `durationMin` is null the step is listed as "Do ahead". */
  requiresAdvancePrep: boolean;
  /** A per-weight time. The step cannot be confirmed while `durationMin` is null. */
  requiresDuration: boolean;
  /** The other work in a preheat step. It keeps its position when the preheat moves. */
  additionalTask: StepTask | null;
}

export interface DurationMatch {
  /** The upper bound when the phrase is a range. */
  durationSec: number;
  startIndex: number;
  endIndex: number;
}
