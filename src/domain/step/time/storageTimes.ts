import type { Clause } from '../grammar/splitSentences';
import { getText, hasWord, type Token } from '../grammar/tokenizeText';
import { DAY_SEC, HOUR_SEC, STORAGE_WORDS } from '../words/times';
import type { TimePhrase } from './findTimePhrases';

/** True for "store for 3 days"; false for "fry the leftover rice for 5 minutes". */
export function startsStorageAdvice(
  tokens: readonly Token[],
  phrase: TimePhrase,
  { action }: Clause,
  lowerLimit: number,
): boolean {
  const isCookingTime =
    phrase.durationSec < HOUR_SEC && action !== null && action.verb !== 'store';
  return (
    !isCookingTime &&
    hasWord(tokens, { start: lowerLimit, end: phrase.start }, STORAGE_WORDS)
  );
}

/** Days in a sentence about keeping: "it can wait 2 days", "eat it in 2 days". */
export function isShelfLife(
  tokens: readonly Token[],
  phrase: TimePhrase,
  allowsLongTime: boolean,
): boolean {
  const prefix = getText(tokens, phrase.start - 1);
  const isLong = (phrase.lowerBoundSec ?? phrase.durationSec) >= DAY_SEC;
  return isLong && (!allowsLongTime || prefix === 'in' || prefix === 'up');
}
