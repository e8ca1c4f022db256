import type { ParsedStep, StepTask } from '../step/types';
import { MINUTE_MS } from '../time';

/** The fields that determine a task's position within its dish. */
export type PlanTask = Pick<StepTask, 'kind' | 'durationMin' | 'usesOven'> &
  Pick<ParsedStep, 'overlapsPreviousStep'>;

export type PlanStep = PlanTask &
  Partial<Pick<ParsedStep, 'additionalTask' | 'requiresAdvancePrep'>>;

export function getDurationMs(task: Pick<StepTask, 'durationMin'>): number {
  return (task.durationMin ?? 0) * MINUTE_MS;
}

/** The number of leading steps that are listed as "Do ahead" instead of being scheduled. */
export function countAdvancePrepSteps(steps: readonly PlanStep[]): number {
  return steps.reduce(
    (count, step, index) =>
      step.requiresAdvancePrep && step.durationMin === null ? index + 1 : count,
    0,
  );
}

/** `step`, followed by its `additionalTask` if it has one. */
export function splitStep<Step extends PlanStep>(step: Step): Step[] {
  return step.additionalTask
    ? [step, { ...step, ...step.additionalTask }]
    : [step];
}
