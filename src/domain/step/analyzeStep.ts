import { findOvenTemperatures } from './findOvenTemperatures';
import { resolveActivities, type Activity } from './grammar/resolveActivities';
import { splitSentences } from './grammar/splitSentences';
import { tokenizeText, type Token } from './grammar/tokenizeText';
import { EMPTY_FOOD_CONTEXT, type FoodContext } from './label/getImpliedFood';
import { resolveObjects, type VerbObject } from './label/resolveObjects';
import { findLeadTime, type LeadTime } from './overlap/findLeadTime';
import {
  endsWithOverlapHeading,
  startsWithOverlap,
} from './overlap/startsWithOverlap';
import type { StatedTime } from './time/findSentenceTimes';
import { findStatedTimes } from './time/findStatedTimes';

/** A step's text with some or all of what it has the cook do. */
export interface StepContent {
  source: string;
  tokens: readonly Token[];
  activities: readonly Activity[];
  objects: ReadonlyMap<Activity, VerbObject>;
  times: readonly StatedTime[];
}

export interface StepAnalysis extends StepContent {
  overlapsPreviousStep: boolean;
  /** Null unless the step is timed from the end of the preceding one. */
  leadTime: LeadTime | null;
  /** The step ends by announcing work that the next step describes and that runs beside it. */
  announcesOverlap: boolean;
  /** The step's first oven setting, or else the one in effect before the step. */
  ovenTemperatureF: number | null;
  /** The setting in effect after the step. */
  finalTemperatureF: number | null;
  foodContext: FoodContext;
}

/** `ovenClauseStarts` holds the token indexes of the clauses that are in the oven without saying so. */
export function analyzeStep(
  source: string,
  previous?: StepAnalysis,
  ovenClauseStarts?: ReadonlySet<number>,
): StepAnalysis {
  const tokens = tokenizeText(source);
  const sentences = splitSentences(tokens);
  const inheritedTemperatureF = previous?.finalTemperatureF ?? null;
  const activities = resolveActivities(
    tokens,
    sentences,
    inheritedTemperatureF !== null,
    ovenClauseStarts,
  );
  const { objects, foodContext } = resolveObjects(
    tokens,
    activities,
    previous?.foodContext ?? EMPTY_FOOD_CONTEXT,
  );
  const temperatures = activities.some(activity => activity.usesOven)
    ? findOvenTemperatures(tokens, sentences)
    : [];

  const times = findStatedTimes(tokens, sentences);
  // In "Bake 15 minutes, then reduce the oven to 350°F" the bake is at the earlier setting.
  const firstBakeEnd =
    times.find(time => time.clause.action?.category === 'oven')?.clause.end ??
    Infinity;
  const firstSetting = temperatures[0];
  const startsAtInherited =
    inheritedTemperatureF !== null &&
    (firstSetting?.tokenIndex ?? Infinity) >= firstBakeEnd;
  const leadTime = findLeadTime(tokens, sentences[0], times);
  return {
    source,
    tokens,
    activities,
    objects,
    times,
    leadTime,
    overlapsPreviousStep:
      leadTime !== null ||
      startsWithOverlap(tokens, sentences) ||
      previous?.announcesOverlap === true,
    announcesOverlap: endsWithOverlapHeading(
      tokens,
      sentences,
      leadTime !== null,
    ),
    ovenTemperatureF:
      firstSetting && !startsAtInherited
        ? firstSetting.temperatureF
        : inheritedTemperatureF,
    finalTemperatureF:
      temperatures[temperatures.length - 1]?.temperatureF ??
      inheritedTemperatureF,
    foodContext,
  };
}
