import { getCurrentTimer } from '../../domain/cooking';
import type { ScheduledStep } from '../../domain/schedule';

/** The name of the step's current timer, or of the step when it has none. */
export function getTimerLabel(step: ScheduledStep): string {
  return getCurrentTimer(step)?.label ?? step.label;
}

export function getExpiryPrompt(step: ScheduledStep): string {
  if (step.isSilent) {
    return 'Done yet?';
  }
  return getCurrentTimer(step)?.endsWithFlip
    ? 'Time to flip'
    : 'Check the food';
}
