import { MINUTE_MS, type Timestamp } from '../../time';
import { type Dependency, getDependencies } from '../dependencies';
import { getEarliestStarts } from '../progress';
import type { ScheduledStep } from '../types';
import type { ShiftConstraint } from './types';

export interface PendingDependency extends Dependency {
  /** The two steps keep their distance. */
  isRigid: boolean;
}

export function isOnHeat(step: ScheduledStep): boolean {
  return step.usesHeat || step.usesOven || step.kind === 'preheat';
}

/**
 * The steps that end with food on the heat. A "meanwhile" step that stays in order after such a
 * step is one too, since the food comes off the heat only in the step after it.
 */
function getHeatedIndexes(
  steps: readonly ScheduledStep[],
  dependencies: readonly Dependency[],
): Set<number> {
  const indexes = new Set(
    steps.flatMap((step, index) => (isOnHeat(step) ? [index] : [])),
  );
  for (const { fromIndex, toIndex, type } of dependencies) {
    if (
      type === 'finishToStart' &&
      steps[toIndex]!.overlapsPreviousStep &&
      indexes.has(fromIndex)
    ) {
      indexes.add(toIndex);
    }
  }
  return indexes;
}

function isRigidDependency(
  steps: readonly ScheduledStep[],
  { fromIndex, toIndex, type }: Dependency,
  heatedIndexes: ReadonlySet<number>,
): boolean {
  const successor = steps[toIndex]!;
  if (type === 'startToStart') {
    return isOnHeat(successor);
  }
  // A second preheat moves with its own oven step, not with the previous one.
  const isOvenPreheat = successor.kind === 'preheat' && successor.usesOven;
  return heatedIndexes.has(fromIndex) && !isOvenPreheat;
}

/** The dependencies between the pending steps of one dish, including those through other steps. */
export function getPendingDependencies(
  steps: readonly ScheduledStep[],
): PendingDependency[] {
  const isPending = (index: number) => steps[index]!.state === 'pending';
  // Keyed, because concurrent steps would otherwise multiply the inherited entries.
  const incoming = steps.map(() => new Map<string, PendingDependency>());
  const dependencies = getDependencies(steps);
  const heatedIndexes = getHeatedIndexes(steps, dependencies);
  for (const dependency of dependencies) {
    const { fromIndex, toIndex } = dependency;
    const isDirect = isPending(fromIndex);
    const isRigid =
      isDirect && isRigidDependency(steps, dependency, heatedIndexes);
    const sources = isDirect ? [dependency] : incoming[fromIndex]!.values();
    for (const source of sources) {
      const key = `${source.fromIndex}:${source.type}`;
      if (isDirect || !incoming[toIndex]!.has(key)) {
        incoming[toIndex]!.set(key, { ...source, toIndex, isRigid });
      }
    }
  }
  return incoming.flatMap((entries, index) =>
    isPending(index) ? [...entries.values()] : [],
  );
}

/** Later steps come first, which is the order in which shifts propagate. */
export function getShiftConstraints(
  steps: readonly ScheduledStep[],
  dependencies: readonly PendingDependency[],
): ShiftConstraint[] {
  return dependencies
    .flatMap(({ fromIndex, toIndex, type, isRigid }) => {
      if (isRigid) {
        return [
          { stepIndex: toIndex, sourceIndex: fromIndex, slackMin: 0 },
          { stepIndex: fromIndex, sourceIndex: toIndex, slackMin: 0 },
        ];
      }
      const { plannedStart, plannedEnd } = steps[fromIndex]!;
      const limit = type === 'finishToStart' ? plannedEnd : plannedStart;
      const gapMs = steps[toIndex]!.plannedStart - limit;
      const slackMin = Math.max(0, Math.floor(gapMs / MINUTE_MS));
      return [{ stepIndex: fromIndex, sourceIndex: toIndex, slackMin }];
    })
    .reverse();
}

/** The largest shift of each step that moves no step before `now` or into a running predecessor. */
export function getMaxShifts(
  steps: readonly ScheduledStep[],
  constraints: readonly ShiftConstraint[],
  now: Timestamp,
): number[] {
  const maxShifts = getEarliestStarts(steps, now).map((start, index) => {
    const { state, plannedStart } = steps[index]!;
    const availableMin = Math.floor((plannedStart - start) / MINUTE_MS);
    return state === 'pending' ? Math.max(0, availableMin) : 0;
  });
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const { stepIndex, sourceIndex, slackMin } of constraints) {
      const maxSourceShift = maxShifts[stepIndex]! + slackMin;
      if (maxShifts[sourceIndex]! > maxSourceShift) {
        maxShifts[sourceIndex] = maxSourceShift;
        hasChanged = true;
      }
    }
  }
  return maxShifts;
}
