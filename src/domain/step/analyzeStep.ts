import { findOvenTemperatures } from './findOvenTemperatures';
import { findStatedTimes, type StatedTime } from './findStatedTimes';
import { resolveActivities, type Activity } from './resolveActivities';
import { splitSentences } from './splitSentences';
import { startsWithOverlap } from './startsWithOverlap';
import { tokenizeText, type Token } from './tokenizeText';

/** A step's text with some or all of what it has the cook do. */
export interface StepContent {
  source: string;
  tokens: readonly Token[];
  activities: readonly Activity[];
  times: readonly StatedTime[];
}

export interface StepAnalysis extends StepContent {
  overlapsPreviousStep: boolean;
  /** The step's first oven setting, or else the one in effect before the step. */
  ovenTemperatureF: number | null;
  /** The setting in effect after the step. */
  finalTemperatureF: number | null;
  /** The food that a following verb with no object refers to. */
  mainFood: string | null;
}

export function analyzeStep(
  source: string,
  previous?: StepAnalysis,
): StepAnalysis {
  const tokens = tokenizeText(source);
  const sentences = splitSentences(tokens);
  const { activities, mainFood } = resolveActivities(
    tokens,
    sentences,
    previous?.mainFood ?? null,
  );
  const temperatures = activities.some(activity => activity.usesOven)
    ? findOvenTemperatures(tokens, sentences)
    : [];
  const inheritedTemperatureF = previous?.finalTemperatureF ?? null;
  return {
    source,
    tokens,
    activities,
    times: findStatedTimes(tokens, sentences),
    overlapsPreviousStep: startsWithOverlap(tokens, sentences),
    ovenTemperatureF: temperatures[0] ?? inheritedTemperatureF,
    finalTemperatureF:
      temperatures[temperatures.length - 1] ?? inheritedTemperatureF,
    mainFood,
  };
}
