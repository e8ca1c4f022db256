import { type Calendar, findFreeShift, reserveUsage } from './calendar';
import type { Block, ShiftProblem } from './types';

/** The immutable result of positioning some of the blocks. */
export interface PartialPlan {
  calendar: Calendar;
  /** By dish, then by step. */
  shifts: number[][];
  /** By dish, the number of blocks that are positioned. */
  blockCounts: number[];
  cost: number;
}

/** Exceeds any waiting cost, so that the search removes conflicts first. */
const CONFLICT_COST = 1_000_000;

export function createEmptyPlan({ dishes }: ShiftProblem): PartialPlan {
  return {
    calendar: dishes
      .flatMap(dish => dish.fixedUsages)
      .reduce<Calendar>((calendar, usage) => reserveUsage(calendar, usage, 0), {
        hands: [],
        ovens: [],
      }),
    shifts: dishes.map(dish => dish.weights.map(() => 0)),
    blockCounts: dishes.map(() => 0),
    cost: 0,
  };
}

/** Raises `shifts` in place until the constraints of `block` hold. */
function propagateShifts({ constraints }: Block, shifts: number[]): void {
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (let index = 0; index < constraints.length; index += 1) {
      const { stepIndex, sourceIndex, slackMin } = constraints[index]!;
      const minShift = shifts[sourceIndex]! - slackMin;
      if (shifts[stepIndex]! < minShift) {
        shifts[stepIndex] = minShift;
        hasChanged = true;
      }
    }
  }
}

/** Raises `shifts` in place until `block` fits. False if that would exceed `maxShifts`. */
function fitBlock(
  block: Block,
  shifts: number[],
  maxShifts: number[],
  calendar: Calendar,
  capacities: ShiftProblem['capacities'],
): boolean {
  const { usages } = block;
  propagateShifts(block, shifts);
  let fittingCount = 0;
  for (let index = 0; fittingCount < usages.length; index += 1) {
    const usage = usages[index % usages.length]!;
    const { stepIndex } = usage;
    const shift = findFreeShift(
      calendar,
      usage,
      shifts[stepIndex]!,
      capacities[usage.kind],
    );
    if (shift > maxShifts[stepIndex]!) {
      return false;
    }
    if (shift > shifts[stepIndex]!) {
      shifts[stepIndex] = shift;
      propagateShifts(block, shifts);
      fittingCount = 0;
    }
    fittingCount += 1;
  }
  return true;
}

/** Positions the next block of the dish at `dishIndex`, as late as it fits. */
export function addBlock(
  { dishes, capacities }: ShiftProblem,
  plan: PartialPlan,
  dishIndex: number,
): PartialPlan {
  const { blocks, maxShifts, weights } = dishes[dishIndex]!;
  const block = blocks[plan.blockCounts[dishIndex]!]!;
  let { calendar, cost } = plan;
  let dishShifts = plan.shifts[dishIndex]!.slice();
  if (!fitBlock(block, dishShifts, maxShifts, calendar, capacities)) {
    // The conflict remains, so the block moves only as far as the later steps require.
    dishShifts = plan.shifts[dishIndex]!.slice();
    propagateShifts(block, dishShifts);
    cost += CONFLICT_COST;
  }
  for (let index = 0; index < block.usages.length; index += 1) {
    const usage = block.usages[index]!;
    calendar = reserveUsage(calendar, usage, dishShifts[usage.stepIndex]!);
  }
  for (let index = 0; index < block.stepIndexes.length; index += 1) {
    const stepIndex = block.stepIndexes[index]!;
    cost += weights[stepIndex]! * dishShifts[stepIndex]!;
  }
  const shifts = plan.shifts.slice();
  shifts[dishIndex] = dishShifts;
  const blockCounts = plan.blockCounts.slice();
  blockCounts[dishIndex]! += 1;
  return { calendar, shifts, blockCounts, cost };
}
