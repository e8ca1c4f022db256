import { MAX_STEP_DURATION_MIN } from '../limits';
import { findVagueMinutes } from './findTimePhrases';
import type { Activity } from './resolveActivities';
import type { Token } from './tokenizeText';

/** Handwork in one step shares its bowls and board, so each further verb adds only this share. */
const FURTHER_WORK_SHARE = 0.6;
const MIN_ESTIMATE_MIN = 1;
/** For a sentence with no known verb, such as one in another language. */
const UNRECOGNIZED_STEP_MIN = 3;
const MAX_HEADING_TOKEN_COUNT = 7;

export function getActivityMinutes(
  tokens: readonly Token[],
  { action, clause, isAside }: Activity,
): number {
  if (!action || isAside) return 0;
  return findVagueMinutes(tokens, clause) ?? action.estimateMin;
}

/** Rounds as a cook would say it: 7, 10, 15, 25. */
function roundMinutes(minutes: number): number {
  return minutes < 10 ? Math.round(minutes) : 5 * Math.round(minutes / 5);
}

/** The usual length of `activities`, from their verbs. */
export function estimateMinutes(
  tokens: readonly Token[],
  activities: readonly Activity[],
): number {
  if (!activities.some(activity => activity.action)) {
    return tokens.length > MAX_HEADING_TOKEN_COUNT
      ? UNRECOGNIZED_STEP_MIN
      : MIN_ESTIMATE_MIN;
  }
  // A repeated verb usually describes the same work again, so it counts once.
  const unattendedMinutes = new Map<string, number>();
  let longestWorkMin = 0;
  let totalWorkMin = 0;
  for (const activity of activities) {
    const minutes = getActivityMinutes(tokens, activity);
    if (activity.action?.isHandsOff) {
      const { category } = activity.action;
      unattendedMinutes.set(
        category,
        Math.max(minutes, unattendedMinutes.get(category) ?? 0),
      );
    } else {
      longestWorkMin = Math.max(longestWorkMin, minutes);
      totalWorkMin += minutes;
    }
  }
  const workMin =
    longestWorkMin + FURTHER_WORK_SHARE * (totalWorkMin - longestWorkMin);
  const totalMin = [...unattendedMinutes.values()].reduce(
    (total, minutes) => total + minutes,
    workMin,
  );
  return Math.min(
    MAX_STEP_DURATION_MIN,
    Math.max(MIN_ESTIMATE_MIN, roundMinutes(totalMin)),
  );
}
