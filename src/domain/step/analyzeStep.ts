import { findOvenTemperatures } from './findOvenTemperatures';
import type { StatedTime } from './findSentenceTimes';
import { findStatedTimes } from './findStatedTimes';
import { resolveActivities, type Activity } from './resolveActivities';
import { splitSentences } from './splitSentences';
import { endsWithOverlapHeading, startsWithOverlap } from './startsWithOverlap';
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
  /** The step ends by announcing work that the next step describes and that runs beside it. */
  announcesOverlap: boolean;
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
  const times = findStatedTimes(tokens, sentences);
  // In "Bake 15 minutes, then reduce the oven to 350°F" the bake is at the earlier setting.
  const firstBakeEnd =
    times.find(time => time.clause.action?.category === 'oven')?.clause.end ??
    Infinity;
  const firstSetting = temperatures[0];
  const startsAtInherited =
    inheritedTemperatureF !== null &&
    (firstSetting?.tokenIndex ?? Infinity) >= firstBakeEnd;
  return {
    source,
    tokens,
    activities,
    times,
    overlapsPreviousStep:
      startsWithOverlap(tokens, sentences) ||
      previous?.announcesOverlap === true,
    announcesOverlap: endsWithOverlapHeading(tokens, sentences),
    ovenTemperatureF:
      firstSetting && !startsAtInherited
        ? firstSetting.temperatureF
        : inheritedTemperatureF,
    finalTemperatureF:
      temperatures[temperatures.length - 1]?.temperatureF ??
      inheritedTemperatureF,
    mainFood,
  };
}
