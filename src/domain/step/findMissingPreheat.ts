import type { ParsedStep } from './types';

type OvenStep = Pick<
  ParsedStep,
  'kind' | 'usesOven' | 'ovenTemperatureF' | 'additionalTask'
>;

/** The preheat step to offer a recipe that bakes without one, and the index to insert it at. */
export function findMissingPreheat(
  steps: readonly OvenStep[],
): { index: number; text: string } | null {
  if (steps.some(step => step.kind === 'preheat' && step.usesOven)) {
    return null;
  }
  const index = steps.findIndex(
    step => step.usesOven || step.additionalTask?.usesOven,
  );
  if (index < 0) {
    return null;
  }
  const temperatureF = steps[index]?.ovenTemperatureF;
  if (!temperatureF) {
    return { index, text: 'Preheat the oven.' };
  }
  const temperatureC = 5 * Math.round((temperatureF - 32) / 1.8 / 5);
  return {
    index,
    text: `Preheat the oven to ${temperatureF}°F (${temperatureC}°C).`,
  };
}
