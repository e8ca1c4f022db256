import { findMissingPreheat, parseStep, type StepKind } from '../step';
import { spliceLines, usesOven } from './lines';
import type { Recipe, Step } from './types';

/** Later oven steps that inherited the step's temperature follow a change to it. */
export function updateStep(
  recipe: Recipe,
  id: string,
  update: (step: Step) => Step,
): Recipe {
  const index = recipe.steps.findIndex(step => step.id === id);
  const previous = recipe.steps[index];
  if (!previous) {
    return recipe;
  }
  const updated = update(previous);
  const { ovenTemperatureF } = updated;
  let isInherited =
    ovenTemperatureF !== null && ovenTemperatureF !== previous.ovenTemperatureF;
  const steps = recipe.steps.map((step, stepIndex) => {
    if (stepIndex === index) {
      return updated;
    }
    if (stepIndex < index || !usesOven(step)) {
      return step;
    }
    isInherited &&=
      step.ovenTemperatureF === previous.ovenTemperatureF &&
      parseStep(step.text).ovenTemperatureF === null;
    return isInherited ? { ...step, ovenTemperatureF } : step;
  });
  return { ...recipe, steps };
}

/** The temperature of an oven step; for any other step, the latest one before it. */
export function findOvenTemperature(
  steps: readonly Step[],
  step: Step,
): number | null {
  if (usesOven(step)) {
    return step.ovenTemperatureF;
  }
  return steps
    .slice(
      0,
      steps.findIndex(({ id }) => id === step.id),
    )
    .reduce<number | null>(
      (latest, { ovenTemperatureF }) => ovenTemperatureF ?? latest,
      null,
    );
}

/** In a preheat step, the kind of its other work. */
export function getWorkKind(step: Step): StepKind {
  return (step.additionalTask ?? step).kind;
}

export function setWorkKind(step: Step, kind: StepKind): Step {
  return step.additionalTask
    ? { ...step, additionalTask: { ...step.additionalTask, kind } }
    : { ...step, kind };
}

const isOvenPreheat = (step: Step) =>
  getWorkKind(step) === 'preheat' && step.usesOven;

/** Whether other work fits beside `steps[index]`, or beside a step that it overlaps. */
function hasIdleTime(steps: readonly Step[], index: number): boolean {
  const step = steps[index];
  if (!step || (step.requiresAdvancePrep && step.durationMin === null)) {
    return false;
  }
  return (
    (getWorkKind(step) !== 'active' && !isOvenPreheat(step)) ||
    (step.overlapsPreviousStep && hasIdleTime(steps, index - 1))
  );
}

/** Whether "Meanwhile" affects `steps[index]`. An oven preheat already runs beside the other steps. */
export function canOverlapPreviousStep(
  steps: readonly Step[],
  index: number,
): boolean {
  const step = steps[index];
  return !!step && !isOvenPreheat(step) && hasIdleTime(steps, index - 1);
}

export function addMissingPreheat(recipe: Recipe, id: string): Recipe {
  const preheat = findMissingPreheat(recipe.steps);
  if (!preheat) {
    return recipe;
  }
  const { index, text } = preheat;
  const section = recipe.steps[index]?.section;
  return spliceLines(recipe, 'steps', index, 0, [
    { id, text, section, checkFlag: false },
  ]);
}
