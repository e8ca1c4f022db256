import { MINUTE_MS, type Timestamp } from '../../time';
import { getStepInterval, isStepFinished } from '../plan';
import { RESOURCE_KINDS, usesResource } from '../resources';
import type { ScheduledStep } from '../types';
import { createBlocks } from './blocks';
import {
  getMaxShifts,
  getPendingDependencies,
  getShiftConstraints,
  isOnHeat,
} from './constraints';
import type { DishModel, StepUsage } from './types';

const UNHEATED_WAIT_COST = 1;
const HEATED_WAIT_COST = 10;

function isFoodStep(step: ScheduledStep): boolean {
  return step.kind !== 'preheat' && step.state !== 'skipped';
}

function isHeatedFoodStep(step: ScheduledStep): boolean {
  return isFoodStep(step) && isOnHeat(step);
}

/**
 * A dish waits, in total, as long as its first step shifts. The heated part of
 * that wait equals the shift of its first heated step.
 */
export function getWeights(steps: readonly ScheduledStep[]): number[] {
  const firstStep = steps.find(isFoodStep);
  const firstHeatedStep = steps.find(isHeatedFoodStep);
  return steps.map(
    step =>
      (step === firstStep ? UNHEATED_WAIT_COST : 0) +
      (step === firstHeatedStep ? HEATED_WAIT_COST - UNHEATED_WAIT_COST : 0),
  );
}

function getUsages(
  steps: readonly ScheduledStep[],
  serveTime: Timestamp,
): StepUsage[] {
  return steps.flatMap((step, stepIndex) => {
    const { start, end } = getStepInterval(step);
    if (isStepFinished(step) || start === end) {
      return [];
    }
    return RESOURCE_KINDS.filter(kind => usesResource(step, kind)).map(
      kind => ({
        stepIndex,
        kind,
        fromMin: Math.floor((serveTime - end) / MINUTE_MS),
        toMin: Math.ceil((serveTime - start) / MINUTE_MS),
        temperaturesF: kind === 'ovens' ? [step.ovenTemperatureF!] : [],
      }),
    );
  });
}

export function createDishModel(
  steps: readonly ScheduledStep[],
  serveTime: Timestamp,
  now: Timestamp,
): DishModel {
  const dependencies = getPendingDependencies(steps);
  const constraints = getShiftConstraints(steps, dependencies);
  const maxShifts = getMaxShifts(steps, constraints, now);
  const usages = getUsages(steps, serveTime);
  const movableUsages = usages.filter(usage => maxShifts[usage.stepIndex]! > 0);
  const blocks = createBlocks(steps, dependencies, constraints, movableUsages);
  const firstHeatedIndex = steps.findIndex(isHeatedFoodStep);
  return {
    blocks,
    heatedBlockCount:
      blocks.findIndex(block => block.stepIndexes.includes(firstHeatedIndex)) +
      1,
    fixedUsages: usages.filter(usage => maxShifts[usage.stepIndex] === 0),
    maxShifts,
    weights: getWeights(steps),
  };
}
