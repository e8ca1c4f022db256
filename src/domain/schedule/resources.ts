import type { Meal, ScheduledStep } from './types';

export type ResourceKind = 'hands' | 'ovens';

export const RESOURCE_KINDS: ResourceKind[] = ['hands', 'ovens'];

/** Dishes share an oven when their temperatures differ by at most this. */
const OVEN_TOLERANCE_F = 25;

/** An oven step with no known temperature can share any oven. */
export function usesResource(step: ScheduledStep, kind: ResourceKind): boolean {
  return kind === 'hands'
    ? step.kind === 'active'
    : step.ovenTemperatureF !== null;
}

export function getCapacity(meal: Meal, kind: ResourceKind): number {
  return kind === 'hands' ? meal.cookCount : meal.ovenCount;
}

/** The distinct oven temperatures of `steps`, ascending. */
export function getTemperaturesF(steps: readonly ScheduledStep[]): number[] {
  const temperaturesF = steps.flatMap(step => step.ovenTemperatureF ?? []);
  return [...new Set(temperaturesF)].sort((left, right) => left - right);
}

/** The fewest ovens that can hold all of `temperaturesF` at once. */
export function countOvens(temperaturesF: readonly number[]): number {
  let ovenCount = 0;
  let limitF = -Infinity;
  for (;;) {
    let lowestF = Infinity;
    for (let index = 0; index < temperaturesF.length; index += 1) {
      const temperatureF = temperaturesF[index]!;
      if (temperatureF > limitF && temperatureF < lowestF) {
        lowestF = temperatureF;
      }
    }
    if (lowestF === Infinity) {
      return ovenCount;
    }
    ovenCount += 1;
    limitF = lowestF + OVEN_TOLERANCE_F;
  }
}

/** Whether simultaneous `steps` exceed `capacity`. What one dish needs by itself is no conflict. */
export function exceedsCapacity(
  steps: readonly ScheduledStep[],
  kind: ResourceKind,
  capacity: number,
): boolean {
  if (steps.length <= capacity) {
    return false;
  }
  const recipeIds = [...new Set(steps.map(step => step.recipeId))];
  if (kind === 'hands') {
    return recipeIds.length > capacity;
  }
  const ovenCount = countOvens(getTemperaturesF(steps));
  return (
    ovenCount > capacity &&
    recipeIds.every(
      id =>
        countOvens(
          getTemperaturesF(steps.filter(step => step.recipeId === id)),
        ) < ovenCount,
    )
  );
}
