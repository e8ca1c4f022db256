import type { ResourceKind } from '../resources';

// Times here are whole minutes before the serve time, so they grow toward the
// past. A shift is the number of minutes by which a step moves earlier.

/** The step at `stepIndex` shifts by at least the shift of `sourceIndex`, less `slackMin`. */
export interface ShiftConstraint {
  stepIndex: number;
  sourceIndex: number;
  slackMin: number;
}

/** A use of a cook or an oven. `fromMin` is the step's end and `toMin` its start. */
export interface Usage {
  fromMin: number;
  toMin: number;
  temperaturesF: number[];
}

export interface StepUsage extends Usage {
  stepIndex: number;
  kind: ResourceKind;
}

/** Consecutive steps of one dish that are positioned together. */
export interface Block {
  stepIndexes: number[];
  constraints: ShiftConstraint[];
  usages: StepUsage[];
}

/** Step indexes are relative to the dish. */
export interface DishModel {
  /** Last block first. */
  blocks: Block[];
  /** The leading `blocks`, up to the one in which the dish is first heated. */
  heatedBlockCount: number;
  /** The usages of the steps that cannot move. */
  fixedUsages: StepUsage[];
  maxShifts: number[];
  /** The waiting cost of the dish is the sum of each step's weight times its shift. */
  weights: number[];
}

export interface ShiftProblem {
  dishes: DishModel[];
  capacities: Record<ResourceKind, number>;
}
