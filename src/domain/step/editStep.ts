import { MAX_STEP_DURATION_MIN } from '../limits';
import type { CheckReason, Step } from '../recipe/types';
import { isWorkInOven, setOvenUse } from './editOvenUse';
import { parseStep } from './parseStep';
import type { ParsedStep, StepTask } from './types';
import { MINUTE_SEC } from './words/times';

/** Why the step's time needs a Check; undefined when it does not. */
export function getTimeCheckReason(step: ParsedStep): CheckReason | undefined {
  if (step.requiresDuration) {
    return 'perWeightTime';
  }
  return step.requiresAdvancePrep ? 'advancePrep' : undefined;
}

/** A per-weight step cannot be confirmed without a duration. */
export function canConfirmStep(
  step: Pick<Step, 'requiresDuration' | 'durationMin'>,
): boolean {
  return !step.requiresDuration || step.durationMin !== null;
}

/** Clears a Check that the step's time raised. One that the text recognizer raised stays. */
function resolveTimeCheck(step: Step): Step {
  const reason = getTimeCheckReason(step);
  if (
    !reason ||
    (step.checkFlag && step.checkReason && step.checkReason !== reason)
  ) {
    return step;
  }
  return canConfirmStep(step)
    ? { ...step, checkFlag: false, checkReason: undefined }
    : { ...step, checkFlag: true, checkReason: reason, timeConfirmed: false };
}

function setTaskDuration<Task extends StepTask>(
  task: Task,
  requestedMin: number | null,
): Task {
  const durationMin =
    requestedMin === null || Number.isNaN(requestedMin)
      ? null
      : Math.min(MAX_STEP_DURATION_MIN, Math.max(0, Math.ceil(requestedMin)));
  const timers = durationMin
    ? [
        {
          label: task.label,
          durationSec: durationMin * MINUTE_SEC,
          reminderSec: null,
          endsWithFlip: false,
        },
      ]
    : [];
  return { ...task, durationMin, timers };
}

/**
 * Leaves one timer of `durationMin`, clamped to whole minutes within the limit; null means "when
 * ready". `timeConfirmed` is kept unless the step can no longer be confirmed.
 */
export function setStepDuration(step: Step, durationMin: number | null): Step {
  return resolveTimeCheck({
    ...setTaskDuration(step, durationMin),
    durationSource: 'user',
  });
}

/** Sets the length of the other work in a preheat step; `setStepDuration` sets the preheat's. */
export function setAdditionalTaskDuration(
  step: Step,
  durationMin: number,
): Step {
  return step.additionalTask
    ? {
        ...step,
        additionalTask: setTaskDuration(step.additionalTask, durationMin),
      }
    : step;
}

/** Confirms the step with its estimate. A duration that is already set stays; an estimate sets no timer. */
export function acceptSuggestedDuration(step: Step): Step {
  const accepted: Step =
    step.durationMin !== null || step.suggestedDurationMin === null
      ? step
      : {
          ...step,
          durationMin: step.suggestedDurationMin,
          timers: [],
          durationSource: 'estimate',
        };
  return resolveTimeCheck({ ...accepted, timeConfirmed: true });
}

function serializeStatedTimes(step: ParsedStep): string {
  const getDurations = (task: StepTask | null) =>
    task?.timers.map(timer => timer.durationSec) ?? [];
  return JSON.stringify([
    step.kind === 'preheat',
    step.durationMin,
    step.additionalTask !== null,
    getDurations(step),
    getDurations(step.additionalTask),
    getTimeCheckReason(step),
  ]);
}

/**
 * Re-parses `text`. While the stated times are unchanged, the cook's duration, switches and
 * confirmation stay; otherwise the step is unconfirmed. Editing resolves a recognizer's Check.
 */
export function setStepText(step: Step, text: string): Step {
  if (text === step.text) {
    return step;
  }
  const previous = parseStep(step.text);
  const parsed = parseStep(text);
  const checkReason = getTimeCheckReason(parsed);
  // The recipe's preheat or the cook may have decided what the text alone does not say.
  const keepsOvenUse =
    isWorkInOven(parsed) === isWorkInOven(previous) &&
    isWorkInOven(step) !== isWorkInOven(previous);
  const edited = keepsOvenUse ? setOvenUse(parsed, isWorkInOven(step)) : parsed;
  const usesOven = edited.usesOven || edited.additionalTask?.usesOven;
  const keepsTemperature =
    usesOven && parsed.ovenTemperatureF === previous.ovenTemperatureF;
  const reparsed: Step = {
    ...step,
    ...edited,
    text,
    checkReason,
    timeConfirmed: false,
    // It may be inherited from a preceding step, or set by the cook.
    ovenTemperatureF: keepsTemperature
      ? step.ovenTemperatureF
      : edited.ovenTemperatureF,
    overlapsPreviousStep:
      parsed.overlapsPreviousStep === previous.overlapsPreviousStep
        ? step.overlapsPreviousStep
        : parsed.overlapsPreviousStep,
  };
  if (serializeStatedTimes(parsed) !== serializeStatedTimes(previous)) {
    return reparsed;
  }
  const isCheckResolved = !step.checkFlag || step.durationMin !== null;
  return {
    ...(step.durationSource === 'user'
      ? setTaskDuration(reparsed, step.durationMin)
      : reparsed),
    additionalTask:
      edited.additionalTask && step.additionalTask
        ? {
            ...edited.additionalTask,
            durationMin: step.additionalTask.durationMin,
            timers: step.additionalTask.timers,
          }
        : edited.additionalTask,
    durationMin: step.durationMin,
    durationSource: step.durationSource,
    kind: step.kind === previous.kind ? parsed.kind : step.kind,
    timeConfirmed: step.timeConfirmed,
    checkFlag: parsed.checkFlag && !isCheckResolved,
    checkReason: isCheckResolved ? undefined : checkReason,
  };
}
