import type { Meal } from '../schedule/types';
import type { Timestamp } from '../time';
import { isStepRinging } from './status';

/**
 * `snapshot`, except that an alarm that the cook has answered in `current` does
 * not ring again. Its timer stays expired, so the step is `awaitingCheck`.
 */
export function restoreSnapshot(
  current: Meal,
  snapshot: Meal,
  now: Timestamp,
): Meal {
  const steps = snapshot.steps.map(step => {
    const currentStep = current.steps.find(({ id }) => id === step.id);
    return currentStep &&
      isStepRinging(step, now) &&
      !isStepRinging(currentStep, now)
      ? { ...step, alarmDismissedAt: currentStep.alarmDismissedAt ?? now }
      : step;
  });
  return { ...snapshot, steps };
}
