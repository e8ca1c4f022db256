import { isStepFinished, isStepInProgress } from '../schedule/plan';
import type { ScheduledStep } from '../schedule/types';
import { SECOND_MS, type Timestamp } from '../time';
import {
  getNextTimer,
  getRemainingSec,
  getStepStatus,
  isStepRinging,
} from './status';
import type { CookingAction } from './types';

export type StepAction = Extract<CookingAction, { stepId: string }>;

const NO_TIMER = {
  endsAt: null,
  pausedRemainingSec: null,
  alarmDismissedAt: null,
};

function runTimer(
  step: ScheduledStep,
  durationSec: number | null,
  start: Timestamp,
): ScheduledStep {
  const endsAt = durationSec === null ? null : start + durationSec * SECOND_MS;
  return { ...step, ...NO_TIMER, state: 'running', endsAt };
}

function startStep(step: ScheduledStep, now: Timestamp): ScheduledStep {
  if (step.state === 'paused') {
    return runTimer(step, step.pausedRemainingSec, now);
  }
  const durationSec = step.timers[0]?.durationSec ?? null;
  return step.state === 'pending'
    ? runTimer({ ...step, startedAt: now }, durationSec, now)
    : step;
}

function pauseStep(step: ScheduledStep, now: Timestamp): ScheduledStep {
  const pausedRemainingSec = getRemainingSec(step, now);
  return getStepStatus(step, now) === 'running'
    ? { ...step, ...NO_TIMER, state: 'paused', pausedRemainingSec }
    : step;
}

function addTime(
  step: ScheduledStep,
  durationSec: number,
  now: Timestamp,
): ScheduledStep {
  const isValidDuration = Number.isInteger(durationSec) && durationSec > 0;
  if (!isStepInProgress(step) || !isValidDuration) {
    return step;
  }
  const extendedStep = { ...step, addedSec: step.addedSec + durationSec };
  if (step.state === 'paused') {
    const pausedRemainingSec = (step.pausedRemainingSec ?? 0) + durationSec;
    return { ...extendedStep, pausedRemainingSec };
  }
  return runTimer(extendedStep, durationSec, Math.max(now, step.endsAt ?? now));
}

function startNextTimer(step: ScheduledStep, now: Timestamp): ScheduledStep {
  const timer = getNextTimer(step);
  if (!isStepInProgress(step) || !timer) {
    return step;
  }
  const timerIndex = step.timerIndex + 1;
  return runTimer({ ...step, timerIndex, addedSec: 0 }, timer.durationSec, now);
}

function finishStep(
  step: ScheduledStep,
  state: 'done' | 'skipped',
  now: Timestamp,
): ScheduledStep {
  return isStepFinished(step)
    ? step
    : { ...step, ...NO_TIMER, state, completedAt: now };
}

/** Returns `step` itself when `action` does not apply. */
export function applyStepAction(
  step: ScheduledStep,
  action: StepAction,
  now: Timestamp,
): ScheduledStep {
  switch (action.type) {
    case 'startStep':
      return startStep(step, now);
    case 'pauseStep':
      return pauseStep(step, now);
    case 'addTime':
      return addTime(step, action.durationSec, now);
    case 'startNextTimer':
      return startNextTimer(step, now);
    case 'completeStep':
      return finishStep(step, 'done', now);
    case 'skipStep':
      return finishStep(step, 'skipped', now);
    case 'dismissAlarm':
      return isStepRinging(step, now)
        ? { ...step, alarmDismissedAt: now }
        : step;
  }
}
