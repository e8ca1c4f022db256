import { MAX_STEP_DURATION_MIN } from '../limits';
import type { StepContent } from './analyzeStep';
import { findVagueMinutes } from './findVagueMinutes';
import type { Activity } from './resolveActivities';
import type { Clause } from './splitSentences';
import { getText, hasPair, hasWord, type Token } from './tokenizeText';
import {
  ENGLISH_WORDS,
  HEADING_VERBS,
  OPEN_ENDED_PHRASES,
  type ActionCategory,
} from './words/actions';

/** What the whole recipe says about the length of an untimed step. */
export interface EstimateContext {
  /** The categories for which some step states a minute or more. */
  timedCategories: ReadonlySet<ActionCategory>;
  /** Multiplies handwork. */
  workScale: number;
}

export const NEUTRAL_CONTEXT: EstimateContext = {
  timedCategories: new Set(),
  workScale: 1,
};

/** Handwork in one step shares its bowls and board, so each verb after the longest adds this share. */
const FURTHER_WORK_SHARE = 0.5;
/** For starting a wait whose length is stated elsewhere or does not matter. */
const NOMINAL_WAIT_MIN = 1;
/** Cooking shrinks less than handwork when a recipe spreads it over many steps. */
const MIN_STOVE_SCALE = 0.5;
const MIN_ESTIMATE_MIN = 1;
/** For a step in another language, whose verbs are unknown. */
const FOREIGN_STEP_MIN = 3;
const MAX_HEADING_TOKEN_COUNT = 6;

/** "Make the sauce" and "To bake the pizza:" announce the steps after them. */
export function isHeading({ tokens, activities }: StepContent): boolean {
  if (tokens.length > MAX_HEADING_TOKEN_COUNT) return false;
  return (
    getText(tokens, tokens.length - 1) === ':' ||
    (getText(tokens, 0) === 'to' && activities.length === 2) ||
    activities.every(({ action }) => !action || HEADING_VERBS.has(action.verb))
  );
}

/** "Marinate the chicken: In a bowl…" names the work that follows the colon. */
function isAnnouncement(
  tokens: readonly Token[],
  { start, end }: Clause,
): boolean {
  return (
    start === 0 &&
    tokens
      .slice(0, Math.min(end, MAX_HEADING_TOKEN_COUNT))
      .some(token => token.text === ':')
  );
}

/** Handwork is returned unscaled. */
export function getActivityMinutes(
  { tokens }: StepContent,
  { action, clause, isAside }: Activity,
  context: EstimateContext,
): number {
  if (!action || isAside) return 0;
  const vagueMinutes = findVagueMinutes(tokens, clause);
  if (vagueMinutes !== null) return vagueMinutes;
  const isNominal =
    action.isHandsOff &&
    (context.timedCategories.has(action.category) ||
      hasPair(tokens, clause, OPEN_ENDED_PHRASES) ||
      isAnnouncement(tokens, clause));
  if (isNominal) return Math.min(action.estimateMin, NOMINAL_WAIT_MIN);
  return action.category === 'stove'
    ? action.estimateMin *
        Math.max(MIN_STOVE_SCALE, Math.min(1, context.workScale))
    : action.estimateMin;
}

export function sumMinutes(
  content: StepContent,
  context: EstimateContext,
): { workMin: number; cookingMin: number } {
  // Verbs of one category usually describe the same cooking or waiting, so only the longest counts.
  const longestMinutes = new Map<ActionCategory, number>();
  let longestWorkMin = 0;
  let totalWorkMin = 0;
  for (const activity of content.activities) {
    const category = activity.action?.category ?? 'minor';
    const minutes = getActivityMinutes(content, activity, context);
    if (category === 'work' || category === 'minor') {
      longestWorkMin = Math.max(longestWorkMin, minutes);
      totalWorkMin += minutes;
    } else {
      longestMinutes.set(
        category,
        Math.max(minutes, longestMinutes.get(category) ?? 0),
      );
    }
  }
  return {
    workMin:
      longestWorkMin + FURTHER_WORK_SHARE * (totalWorkMin - longestWorkMin),
    cookingMin: [...longestMinutes.values()].reduce(
      (total, minutes) => total + minutes,
      0,
    ),
  };
}

/** The usual length of the step's activities; null for a heading, a remark or "Serve", which take no time. */
export function estimateMinutes(
  content: StepContent,
  context: EstimateContext,
): number | null {
  const { tokens, activities } = content;
  if (isHeading(content)) return null;
  if (!activities.some(activity => activity.action)) {
    return hasWord(tokens, { start: 0, end: tokens.length }, ENGLISH_WORDS)
      ? null
      : FOREIGN_STEP_MIN;
  }
  const { workMin, cookingMin } = sumMinutes(content, context);
  const totalMin = workMin * context.workScale + cookingMin;
  if (totalMin === 0) return null;
  // Rounded as a cook would say it: 7, 10, 15, 25.
  const roundedMin =
    totalMin < 10 ? Math.round(totalMin) : 5 * Math.round(totalMin / 5);
  return Math.min(
    MAX_STEP_DURATION_MIN,
    Math.max(MIN_ESTIMATE_MIN, roundedMin),
  );
}
