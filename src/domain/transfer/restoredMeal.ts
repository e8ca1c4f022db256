import type { Meal } from '../schedule/types';
import type { Timestamp } from '../time';

/** Marks each expired timer as silenced. Its step still asks the cook to check the food. */
export function silenceExpiredTimers(meal: Meal, now: Timestamp): Meal {
  return {
    ...meal,
    steps: meal.steps.map(step =>
      step.state === 'running' && step.endsAt !== null && step.endsAt <= now
        ? { ...step, alarmDismissedAt: step.alarmDismissedAt ?? now }
        : step,
    ),
  };
}
