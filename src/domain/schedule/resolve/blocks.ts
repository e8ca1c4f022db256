import { isOvenTask } from '../dependencies';
import { getTemperaturesF, usesResource } from '../resources';
import type { ScheduledStep } from '../types';
import type { PendingDependency } from './constraints';
import type { Block, ShiftConstraint, StepUsage } from './types';

/** Partitions the step indexes, last first. Rigid and overlapping steps share a group. */
function groupStepIndexes(
  steps: readonly ScheduledStep[],
  dependencies: readonly PendingDependency[],
  usages: readonly StepUsage[],
): number[][] {
  const ovenIndexByPreheatIndex = new Map<number, number>();
  const isTiedToNext = steps.map(() => false);
  for (const { fromIndex, toIndex, isRigid } of dependencies) {
    const { kind, usesOven } = steps[fromIndex]!;
    if (
      isRigid &&
      kind === 'preheat' &&
      usesOven &&
      isOvenTask(steps[toIndex]!)
    ) {
      ovenIndexByPreheatIndex.set(fromIndex, toIndex);
    } else if (isRigid) {
      isTiedToNext.fill(true, fromIndex, toIndex);
    }
  }

  const groups: number[][] = [];
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    const ovenIndex = ovenIndexByPreheatIndex.get(index);
    const lastGroup = groups[groups.length - 1];
    if (ovenIndex !== undefined) {
      groups.find(group => group.includes(ovenIndex))!.push(index);
    } else if (
      lastGroup &&
      (isTiedToNext[index] ||
        steps[index + 1]!.overlapsPreviousStep ||
        // A group with no usage gives the search nothing to decide.
        !usages.some(usage => lastGroup.includes(usage.stepIndex)))
    ) {
      lastGroup.push(index);
    } else {
      groups.push([index]);
    }
  }
  return groups;
}

/** When a block can hold several temperatures at once, each oven usage reserves all of them. */
function mergeTemperatures(
  blockSteps: readonly ScheduledStep[],
  usages: StepUsage[],
): StepUsage[] {
  const ovenSteps = blockSteps.filter(step => usesResource(step, 'ovens'));
  const hasConcurrentUsages =
    blockSteps.some(step => step.usesOven && step.overlapsPreviousStep) ||
    ovenSteps.filter(step => step.kind === 'preheat').length > 1;
  const temperaturesF = getTemperaturesF(ovenSteps);
  return usages.map(usage =>
    hasConcurrentUsages && usage.kind === 'ovens'
      ? { ...usage, temperaturesF }
      : usage,
  );
}

/** The blocks of one dish, last first. */
export function createBlocks(
  steps: readonly ScheduledStep[],
  dependencies: readonly PendingDependency[],
  constraints: readonly ShiftConstraint[],
  usages: readonly StepUsage[],
): Block[] {
  return groupStepIndexes(steps, dependencies, usages).map(stepIndexes => {
    const isInBlock = ({ stepIndex }: { stepIndex: number }) =>
      stepIndexes.includes(stepIndex);
    return {
      stepIndexes,
      constraints: constraints.filter(isInBlock),
      usages: mergeTemperatures(
        stepIndexes.map(index => steps[index]!),
        usages.filter(isInBlock),
      ),
    };
  });
}
