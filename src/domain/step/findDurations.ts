import { tokenizeText } from './grammar/tokenizeText';
import { findTimePhrases } from './time/findTimePhrases';
import type { DurationMatch } from './types';

/** Every time phrase in `text`, whether or not it becomes a timer. */
export function findDurations(text: string): DurationMatch[] {
  const tokens = tokenizeText(text);
  return findTimePhrases(tokens).map(({ durationSec, start, end }) => ({
    durationSec,
    startIndex: tokens[start]?.startIndex ?? 0,
    endIndex: tokens[end - 1]?.endIndex ?? 0,
  }));
}
