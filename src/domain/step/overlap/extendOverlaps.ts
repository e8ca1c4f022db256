import type { StepAnalysis } from '../analyzeStep';
import type { EstimateContext } from '../estimate/estimateMinutes';
import { hasWord } from '../grammar/tokenizeText';
import type { ParsedStep } from '../types';
import { CONSTANT_WORDS } from '../words/cues';

/** Completes the overlaps that no single step's text shows. The arguments are parallel arrays. */
export function extendOverlaps(
  steps: readonly ParsedStep[],
  analyses: readonly StepAnalysis[],
  contexts: readonly EstimateContext[],
): ParsedStep[] {
  const extended = [...steps];
  for (let index = steps.length - 2; index >= 0; index -= 1) {
    const step = steps[index]!;
    const { tokens } = analyses[index]!;
    if (!extended[index + 1]?.overlapsPreviousStep || step.kind !== 'active') {
      continue;
    }
    if (contexts[index]?.isHeading) {
      // A heading must not separate a "meanwhile" step from the hands-off step before it.
      extended[index] = { ...step, overlapsPreviousStep: index > 0 };
    } else if (
      step.usesHeat &&
      !hasWord(tokens, { start: 0, end: tokens.length }, CONSTANT_WORDS)
    ) {
      // Cooking that the author leaves for other work is hands-off, whatever its verb.
      extended[index] = { ...step, kind: 'handsOff' };
    }
  }
  return extended;
}
