import { getText, type Token, type TokenRange } from '../grammar/tokenizeText';
import {
  HOUR_SEC,
  MINUTE_SEC,
  UNIT_SECONDS,
  VAGUE_COUNTS,
} from '../words/times';

const VAGUE_COUNT = 3;

/** The approximate length of the first "a few minutes" in `range`, or null. It is never a timer. */
export function findVagueMinutes(
  tokens: readonly Token[],
  { start, end }: TokenRange,
): number | null {
  for (let index = start; index < end; index += 1) {
    if (
      !VAGUE_COUNTS.has(tokens[index]?.text ?? '') ||
      getText(tokens, index - 1) === 'every'
    ) {
      continue;
    }
    const unitSec = UNIT_SECONDS.get(
      getText(tokens, index + (getText(tokens, index + 1) === 'more' ? 2 : 1)),
    );
    if (unitSec && unitSec <= HOUR_SEC) {
      return Math.ceil((VAGUE_COUNT * unitSec) / MINUTE_SEC);
    }
  }
  return null;
}
