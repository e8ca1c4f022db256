import type { ParsedStep, StepTask } from './types';

/** In a preheat step with other work, whether that work is in the oven. */
export function isWorkInOven(step: ParsedStep): boolean {
  return (step.additionalTask ?? step).usesOven;
}

function setTaskOvenUse<Task extends StepTask>(
  task: Task,
  usesOven: boolean,
): Task {
  const usesHeat = task.usesHeat || (usesOven && task.kind !== 'preheat');
  return { ...task, usesOven, usesHeat };
}

/** Sets what `isWorkInOven` returns. A step that no longer uses the oven loses its temperature. */
export function setOvenUse<Step extends ParsedStep>(
  step: Step,
  usesOven: boolean,
): Step {
  const updated = step.additionalTask
    ? { ...step, additionalTask: setTaskOvenUse(step.additionalTask, usesOven) }
    : setTaskOvenUse(step, usesOven);
  return usesOven || updated.usesOven
    ? updated
    : { ...updated, ovenTemperatureF: null };
}
