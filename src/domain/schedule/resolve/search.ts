import { addBlock, createEmptyPlan, type PartialPlan } from './partialPlan';
import type { DishModel, ShiftProblem } from './types';

/** The next `blockCount` blocks of one dish, which the search reorders as a unit. */
interface Batch {
  dishIndex: number;
  blockCount: number;
}

interface SearchPhase {
  /** Counted in positioned blocks instead of time, so that the result is deterministic. */
  budget: number;
  /** The relative cost increase that a move may cause. It falls to 0 with the budget. */
  tolerance: number;
}

const DISH_PHASE: SearchPhase = { budget: 400, tolerance: 0.3 };
const HEATED_PHASE: SearchPhase = { budget: 1300, tolerance: 0.15 };
const FINAL_PHASE: SearchPhase = { budget: 1300, tolerance: 0.05 };

/** The Park–Miller generator, with a fixed seed. */
function createIndexGenerator(count: number): () => number {
  let state = 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state % count;
  };
}

/** Moves every batch of the dish at `fromIndex`, between both indexes, to the side of `toIndex`. */
function moveBatches(order: Batch[], fromIndex: number, toIndex: number) {
  const { dishIndex } = order[fromIndex]!;
  const startIndex = Math.min(fromIndex, toIndex);
  const endIndex = Math.max(fromIndex, toIndex) + 1;
  const range = order.slice(startIndex, endIndex);
  const moved = range.filter(batch => batch.dishIndex === dishIndex);
  const others = range.filter(batch => batch.dishIndex !== dishIndex);
  return order
    .slice(0, startIndex)
    .concat(
      toIndex < fromIndex ? moved.concat(others) : others.concat(moved),
      order.slice(endIndex),
    );
}

/** Local search by threshold accepting. Returns the cheapest order that it visits. */
function improveOrder(
  problem: ShiftProblem,
  initialOrder: Batch[],
  { budget, tolerance }: SearchPhase,
): { order: Batch[]; plan: PartialPlan } {
  let remainingBudget = budget;
  // `plans[N]` is the plan after N batches, so a move recomputes only from its first change.
  const extendPlans = (plans: PartialPlan[], order: Batch[], limit: number) => {
    let plan = plans[plans.length - 1]!;
    while (plans.length <= order.length && plan.cost <= limit) {
      const { dishIndex, blockCount } = order[plans.length - 1]!;
      for (let count = 0; count < blockCount; count += 1) {
        plan = addBlock(problem, plan, dishIndex);
      }
      remainingBudget -= blockCount;
      plans.push(plan);
    }
    return { order, plans, plan };
  };

  const generateIndex = createIndexGenerator(initialOrder.length);
  let current = extendPlans([createEmptyPlan(problem)], initialOrder, Infinity);
  let best = current;
  for (; remainingBudget > 0 && best.plan.cost > 0; remainingBudget -= 1) {
    const previousOrder = current.order;
    const order = moveBatches(previousOrder, generateIndex(), generateIndex());
    const changeIndex = order.findIndex(
      (batch, index) => batch !== previousOrder[index],
    );
    if (changeIndex === -1) {
      continue;
    }
    const limit =
      current.plan.cost * (1 + (tolerance * remainingBudget) / budget);
    const plans = current.plans.slice(0, changeIndex + 1);
    const candidate = extendPlans(plans, order, limit);
    if (candidate.plan.cost <= limit) {
      current = candidate;
      best = candidate.plan.cost < best.plan.cost ? candidate : best;
    }
  }
  return best;
}

function splitBatch({ dishIndex, blockCount }: Batch): Batch[] {
  return Array.from({ length: blockCount }, () => ({
    dishIndex,
    blockCount: 1,
  }));
}

/** One batch per dish, those with the least hands-on time first. */
function createBatches(
  dishes: DishModel[],
  getBlocks: (dish: DishModel) => DishModel['blocks'],
): Batch[] {
  return dishes
    .map((dish, dishIndex) => ({
      dishIndex,
      blockCount: getBlocks(dish).length,
      activeMin: getBlocks(dish)
        .flatMap(block => block.usages)
        .filter(usage => usage.kind === 'hands')
        .reduce((total, usage) => total + usage.toMin - usage.fromMin, 0),
    }))
    .filter(batch => batch.blockCount > 0)
    .sort((left, right) => left.activeMin - right.activeMin);
}

/**
 * The shift of each step, by dish. Heated food dominates the cost, so the search
 * orders whole dishes by it, then its blocks, and only then adds the preparation.
 */
export function findShifts(problem: ShiftProblem): number[][] {
  const heatedBatches = createBatches(problem.dishes, dish =>
    dish.blocks.slice(0, dish.heatedBlockCount),
  );
  const unheatedBatches = createBatches(problem.dishes, dish =>
    dish.blocks.slice(dish.heatedBlockCount),
  );
  const dishOrder = improveOrder(problem, heatedBatches, DISH_PHASE).order;
  const heatedOrder = improveOrder(
    problem,
    dishOrder.flatMap(splitBatch),
    HEATED_PHASE,
  ).order;
  const order = [...heatedOrder, ...unheatedBatches.flatMap(splitBatch)];
  return improveOrder(problem, order, FINAL_PHASE).plan.shifts;
}
