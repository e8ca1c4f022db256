import { getCurrentTimer, getRemainingSec } from '../domain/cooking';
import type { ScheduledStep } from '../domain/schedule';
import { useTickingTime } from './useTime';

/** From 1 at the start of the step's timer to 0 at its end; 1 without a timer. It ticks. */
export function useRemainingFraction(step: ScheduledStep): number {
  const remainingSec = getRemainingSec(step, useTickingTime());
  const timer = getCurrentTimer(step);
  return timer && remainingSec !== null
    ? Math.min(1, remainingSec / timer.durationSec)
    : 1;
}
