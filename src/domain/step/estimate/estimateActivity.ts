import type { Activity } from '../grammar/resolveActivities';
import type { Clause } from '../grammar/splitSentences';
import { getText, hasPair, hasWord, type Token } from '../grammar/tokenizeText';
import { isHandwork, type ActionCategory } from '../words/actions';
import {
  COMPLETE_WORDS,
  OPEN_ENDED_PHRASES,
  PACKAGE_WORDS,
  UNTIL_WORDS,
} from '../words/cues';
import { MAX_HEADING_TOKEN_COUNT } from './findHeadings';
import { findVagueMinutes } from './findVagueMinutes';

/** What the other steps say about the length of a wait. */
interface WaitContext {
  /** The categories for which some step states a minute or more. */
  timedCategories: ReadonlySet<ActionCategory>;
  /** No later step has work to do. */
  isFinal: boolean;
}

/** For starting a wait whose length is stated elsewhere or does not matter. */
const NOMINAL_WAIT_MIN = 1;
/** For cooling "completely" before further work. */
const FULL_COOLING_MIN = 20;
/** For pasta or rice cooked "according to the package". */
const PACKAGE_MIN = 10;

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

/** The usual length of `activity` in minutes, when the recipe states none. */
export function estimateActivity(
  tokens: readonly Token[],
  { action, clause, isAside }: Activity,
  { timedCategories, isFinal }: WaitContext,
): number {
  if (!action || isAside) {
    return 0;
  }
  const { verb, category, estimateMin } = action;
  if (isHandwork(action)) {
    return estimateMin;
  }
  const vagueMinutes = findVagueMinutes(tokens, clause);
  if (vagueMinutes !== null) {
    return vagueMinutes;
  }
  if (verb === 'cook' && hasWord(tokens, clause, PACKAGE_WORDS)) {
    return PACKAGE_MIN;
  }
  if (!action.isHandsOff) {
    return estimateMin;
  }
  if (verb === 'cool') {
    // The last cooling lasts until the cook is ready to eat.
    if (isFinal) {
      return 0;
    }
    // "Set aside to cool" happens beside the next steps.
    if (getText(tokens, clause.start - 2) === 'aside') {
      return NOMINAL_WAIT_MIN;
    }
    if (hasWord(tokens, clause, COMPLETE_WORDS)) {
      return timedCategories.has(category) ? estimateMin : FULL_COOLING_MIN;
    }
  }
  // "Put it in the oven" only starts the baking that another step times. The stove has several pans.
  const isTimedElsewhere =
    category !== 'stove' &&
    timedCategories.has(category) &&
    !hasWord(tokens, clause, UNTIL_WORDS);
  const isNominal =
    isTimedElsewhere ||
    hasPair(tokens, clause, OPEN_ENDED_PHRASES) ||
    isAnnouncement(tokens, clause);
  return isNominal ? Math.min(estimateMin, NOMINAL_WAIT_MIN) : estimateMin;
}
