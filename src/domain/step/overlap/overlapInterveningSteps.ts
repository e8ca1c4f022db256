import type { StepAnalysis } from '../analyzeStep';
import { getText, hasWord } from '../grammar/tokenizeText';
import type { ParsedStep } from '../types';
import { DONE_WORDS, RESUMPTION_OPENERS } from '../words/cues';

const MAX_INTERVENING_STEP_COUNT = 4;

/** The food of the step's last stated time. */
function getTimedFood({
  times,
  activities,
  objects,
}: StepAnalysis): string | undefined {
  const clause = times[times.length - 1]?.clause;
  const activity = activities.find(candidate => candidate.clause === clause);
  return activity && objects.get(activity)?.name;
}

/** True when the step opens with "When the `food` is done". */
function resumesFood(
  { tokens, activities, leadTime }: StepAnalysis,
  food: string,
): boolean {
  const introduction = activities[0]?.clause;
  return (
    introduction !== undefined &&
    leadTime === null &&
    RESUMPTION_OPENERS.has(getText(tokens, 0)) &&
    hasWord(tokens, introduction, new Set([food])) &&
    hasWord(tokens, introduction, DONE_WORDS)
  );
}

/** True when the step cooks `food` further, or adds to its pan, so that "done" refers to this step. */
function continuesCooking(analysis: StepAnalysis, food: string): boolean {
  const opensWithAddition = analysis.activities[0]?.action?.verb === 'add';
  return (
    analysis.times.length > 0 &&
    (opensWithAddition || getTimedFood(analysis) === food)
  );
}

/**
 * The steps between "Boil the rice for 20 minutes" and "When the rice is done" run beside the
 * boiling. The arguments are parallel arrays.
 */
export function overlapInterveningSteps(
  steps: readonly ParsedStep[],
  analyses: readonly StepAnalysis[],
): ParsedStep[] {
  const result = [...steps];
  steps.forEach(({ kind, usesHeat, durationMin }, index) => {
    const food =
      kind === 'handsOff' && usesHeat && getTimedFood(analyses[index]!);
    if (!food) {
      return;
    }
    const following = analyses.slice(
      index + 1,
      index + MAX_INTERVENING_STEP_COUNT + 2,
    );
    const interveningCount = following.findIndex(analysis =>
      resumesFood(analysis, food),
    );
    if (interveningCount <= 0) {
      return;
    }
    const interveningMin = steps
      .slice(index + 1, index + 1 + interveningCount)
      .reduce(
        (total, step) =>
          total + (step.kind === 'preheat' ? 0 : step.durationMin ?? 0),
        0,
      );
    if (
      interveningMin > (durationMin ?? 0) ||
      following
        .slice(0, interveningCount)
        .some(analysis => continuesCooking(analysis, food))
    ) {
      return;
    }
    for (let offset = 1; offset <= interveningCount; offset += 1) {
      result[index + offset] = {
        ...steps[index + offset]!,
        overlapsPreviousStep: true,
      };
    }
  });
  return result;
}
