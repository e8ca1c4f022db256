import type { Activity } from './grammar/resolveActivities';
import { hasWord, type Token } from './grammar/tokenizeText';
import { isTimeable } from './time/mapTimedActivities';
import { CONSTANT_WORDS, UNATTENDED_WORDS } from './words/cues';
import { MINUTE_SEC } from './words/times';

/** "Cook" for this long, or a time with no known verb, does not need the cook throughout. */
const MIN_UNATTENDED_SEC = 15 * MINUTE_SEC;
/** How far from its verb a word such as "cover" still applies, in tokens. It keeps parsing linear. */
const CONTEXT_LENGTH = 12;

/** True when the cook can leave `activity` for `durationSec`. */
export function isHandsOff(
  tokens: readonly Token[],
  activity: Activity,
  durationSec: number,
): boolean {
  const { action, sentence } = activity;
  const clause = {
    start: activity.clause.start,
    end: Math.min(
      activity.clause.end,
      activity.clause.start + 2 * CONTEXT_LENGTH,
    ),
  };
  if (action?.isHandsOff) {
    return (
      action.category !== 'stove' || !hasWord(tokens, clause, CONSTANT_WORDS)
    );
  }
  if (action?.verb !== 'cook' && isTimeable(activity)) {
    return false;
  }
  if (action?.verb === 'stir' || hasWord(tokens, clause, CONSTANT_WORDS)) {
    return false;
  }
  const context = {
    start: Math.max(sentence.start, clause.start - CONTEXT_LENGTH),
    end: clause.end,
  };
  return (
    durationSec >= MIN_UNATTENDED_SEC ||
    (action?.verb === 'cook' && hasWord(tokens, context, UNATTENDED_WORDS))
  );
}
