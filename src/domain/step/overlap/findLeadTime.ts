import type { Sentence } from '../grammar/classifySentences';
import {
  getText,
  hasPair,
  hasWord,
  isPairAt,
  type Token,
  type TokenRange,
} from '../grammar/tokenizeText';
import type { StatedTime } from '../time/findSentenceTimes';
import { findTimePhrases, type TimePhrase } from '../time/findTimePhrases';
import {
  COMPLETION_WORDS,
  FINAL_WORDS,
  HALFWAY_PHRASES,
  LATER_EVENT_WORDS,
  NEAR_END_PHRASES,
  NEAR_WORDS,
  REMAINDER_PHRASES,
  REMAINDER_WORDS,
} from '../words/cues';
import { TIME_WORDS } from '../words/times';

/** How long before the end of the preceding step a step begins. */
export type LeadTime =
  | { type: 'stated'; durationSec: number }
  | { type: 'halfway' }
  | { type: 'unstated' };

/** The longest "before the … is done" that is read, in tokens. It keeps parsing linear. */
const EVENT_LENGTH = 8;

/** "…before the rice is done", "…before draining"; not "…before serving". `index` is that of "before". */
function isBeforeCompletion(
  tokens: readonly Token[],
  index: number,
  introduction: TokenRange,
): boolean {
  const event = {
    start: index,
    end: Math.min(introduction.end, index + EVENT_LENGTH),
  };
  return (
    getText(tokens, index) === 'before' &&
    hasWord(tokens, event, COMPLETION_WORDS) &&
    !hasWord(tokens, event, LATER_EVENT_WORDS)
  );
}

function isLeadPhrase(
  tokens: readonly Token[],
  { start, end }: TimePhrase,
  introduction: TokenRange,
): boolean {
  return (
    FINAL_WORDS.has(getText(tokens, start - 1)) ||
    (end < introduction.end &&
      (REMAINDER_WORDS.has(getText(tokens, end)) ||
        isPairAt(tokens, end, REMAINDER_PHRASES) ||
        isBeforeCompletion(tokens, end, introduction)))
  );
}

/** "A few minutes before it is done", "near the end", "when it is almost ready". */
function isNearEnd(
  tokens: readonly Token[],
  introduction: TokenRange,
): boolean {
  for (let index = introduction.start; index < introduction.end; index += 1) {
    if (
      isPairAt(tokens, index, NEAR_END_PHRASES) ||
      (isBeforeCompletion(tokens, index, introduction) &&
        index > introduction.start) ||
      (NEAR_WORDS.has(getText(tokens, index)) &&
        getText(tokens, index + 2) === 'end')
    ) {
      return true;
    }
  }
  return false;
}

/** Reads "About 5 minutes before it is done, …" and the like in `sentence`, the first of a step with `times`. */
export function findLeadTime(
  tokens: readonly Token[],
  sentence: Sentence | undefined,
  times: readonly StatedTime[],
): LeadTime | null {
  const [firstClause, secondClause] = sentence?.clauses ?? [];
  if (!sentence || !firstClause || !(firstClause.action || secondClause)) {
    return null;
  }
  const introduction = {
    start: sentence.start,
    end: firstClause.action ? sentence.start : firstClause.end,
  };
  // After the step's own cooking, "for the last 5 minutes" refers to that cooking.
  const hasOwnCooking =
    times.length > 0 ||
    sentence.clauses.some(
      ({ action }) =>
        action?.verb === 'cook' ||
        (action?.isHandsOff && action.category !== 'preheat'),
    );
  const range = hasOwnCooking ? introduction : sentence;
  const phrase = hasWord(tokens, range, TIME_WORDS)
    ? findTimePhrases(tokens).find(
        candidate =>
          candidate.end <= range.end &&
          isLeadPhrase(tokens, candidate, introduction),
      )
    : undefined;
  if (phrase) {
    return { type: 'stated', durationSec: phrase.durationSec };
  }
  if (hasPair(tokens, introduction, HALFWAY_PHRASES)) {
    return { type: 'halfway' };
  }
  return isNearEnd(tokens, introduction) ? { type: 'unstated' } : null;
}
