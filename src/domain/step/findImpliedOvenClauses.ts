import type { StepAnalysis } from './analyzeStep';
import type { Activity } from './grammar/resolveActivities';
import { hasPair, hasWord } from './grammar/tokenizeText';
import { findHighestRanked } from './label/selectLabel';
import { HEAT_PHRASES } from './words/cues';
import {
  NEUTRAL_HEAT_VERBS,
  NON_OVEN_WORDS,
  WARMING_WORDS,
} from './words/oven';
import { MINUTE_SEC } from './words/times';

interface OvenClause {
  stepIndex: number;
  /** The token index at which the clause starts. */
  start: number;
  /** 0 when the clause states no time. */
  durationSec: number;
  food: string | undefined;
}

/** Shorter cooking continues on a stove that an earlier sentence of its step names. */
const MIN_TRANSFER_SEC = 15 * MINUTE_SEC;

/** The clauses among `activities` that cook without naming a heat source. */
function findCandidates(
  { tokens, times, objects }: StepAnalysis,
  activities: readonly Activity[],
  stepIndex: number,
): OvenClause[] {
  const durationsSec = new Map(
    times.map(time => [time.clause, time.durationSec]),
  );
  const stoveSentences = new Set(
    [...new Set(activities.map(({ sentence }) => sentence))].filter(
      sentence =>
        hasWord(tokens, sentence, NON_OVEN_WORDS) ||
        hasPair(tokens, sentence, HEAT_PHRASES),
    ),
  );
  let followsStove = false;
  return activities.flatMap(activity => {
    const { action, clause, sentence, isAside } = activity;
    const durationSec = durationsSec.get(clause) ?? 0;
    followsStove ||= stoveSentences.has(sentence);
    const isOnStove =
      durationSec < MIN_TRANSFER_SEC
        ? followsStove
        : stoveSentences.has(sentence);
    return !isAside && !isOnStove && NEUTRAL_HEAT_VERBS.has(action?.verb ?? '')
      ? {
          stepIndex,
          start: clause.start,
          durationSec,
          food: objects.get(activity)?.name,
        }
      : [];
  });
}

/** The candidates after the recipe's last use of the oven, if that use is a preheat for cooking. */
function findUnclaimedCandidates(
  analyses: readonly StepAnalysis[],
): OvenClause[] {
  const candidateLists: OvenClause[][] = [];
  for (let stepIndex = analyses.length - 1; stepIndex >= 0; stepIndex -= 1) {
    const analysis = analyses[stepIndex]!;
    const { activities, tokens } = analysis;
    const ovenIndex = activities
      .map(({ usesOven, isAside }) => usesOven && !isAside)
      .lastIndexOf(true);
    candidateLists.push(
      findCandidates(analysis, activities.slice(ovenIndex + 1), stepIndex),
    );
    const ovenActivity = activities[ovenIndex];
    if (ovenActivity) {
      const isUnclaimed =
        ovenActivity.appliance &&
        !hasWord(tokens, ovenActivity.sentence, WARMING_WORDS);
      return isUnclaimed ? candidateLists.reverse().flat() : [];
    }
  }
  return [];
}

/**
 * What an oven preheat is for when no later clause uses the oven: the longest "cook" after it that
 * names no other heat source, and the later cooking of the same food.
 */
export function findImpliedOvenClauses(
  analyses: readonly StepAnalysis[],
): OvenClause[] {
  if (
    !analyses.some(({ activities }) =>
      activities.some(({ appliance }) => appliance === 'oven'),
    )
  ) {
    return [];
  }
  const candidates = findUnclaimedCandidates(analyses);
  const longest = findHighestRanked(
    candidates,
    ({ durationSec }) => durationSec,
  );
  return longest
    ? candidates
        .slice(candidates.indexOf(longest))
        .filter(({ food }) => food === longest.food)
    : [];
}
