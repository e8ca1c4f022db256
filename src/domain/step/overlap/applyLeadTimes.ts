import type { StepAnalysis } from '../analyzeStep';
import type { ParsedStep } from '../types';
import { MINUTE_SEC } from '../words/times';
import type { LeadTime } from './findLeadTime';

function getLeadMinutes(leadTime: LeadTime, previousMin: number): number {
  if (leadTime.type === 'stated') {
    return Math.min(previousMin, Math.ceil(leadTime.durationSec / MINUTE_SEC));
  }
  return leadTime.type === 'halfway' ? Math.floor(previousMin / 2) : 0;
}

/**
 * An overlapping step ends with the step that it overlaps, so estimating it at its lead time makes
 * it due when the recipe says. The arguments are parallel arrays.
 */
export function applyLeadTimes(
  steps: readonly ParsedStep[],
  analyses: readonly StepAnalysis[],
): ParsedStep[] {
  return steps.map((step, index) => {
    const { leadTime, times } = analyses[index]!;
    const previous = steps[index - 1];
    if (
      !leadTime ||
      times.length > 0 ||
      step.kind === 'preheat' ||
      previous?.kind !== 'handsOff'
    ) {
      return step;
    }
    const workMin = step.suggestedDurationMin ?? 0;
    const leadMin = getLeadMinutes(leadTime, previous.durationMin ?? 0);
    if (leadMin <= workMin) {
      return step;
    }
    const isMostlyWaiting = !step.usesHeat && leadMin > 2 * workMin;
    return {
      ...step,
      suggestedDurationMin: leadMin,
      kind: isMostlyWaiting ? 'handsOff' : step.kind,
    };
  });
}
