import { getText, type Token, type TokenRange } from '../grammar/tokenizeText';
import { ACTIONS } from '../words/actions';
import {
  FRACTION_WORDS,
  IMPLICIT_ONE_WORDS,
  MINUTE_SEC,
  NUMBER_WORDS,
  RANGE_WORDS,
} from '../words/times';
import { readDuration, readQuantity } from './readDuration';
import { readNumber } from './readNumber';

export interface TimePhrase extends TokenRange {
  /** The upper bound of a range. */
  durationSec: number;
  /** Null unless the phrase is a range. */
  lowerBoundSec: number | null;
}

/** A larger number with no unit is a temperature. */
const MAX_UNITLESS_MIN = 90;

/** The index of a range's upper bound, or null when no range continues at `index`. */
function findUpperBoundIndex(
  tokens: readonly Token[],
  start: number,
  index: number,
): number | null {
  const text = getText(tokens, index);
  if (text === '-' && getText(tokens, index + 1) === 'to') {
    return index + (getText(tokens, index + 2) === '-' ? 3 : 2);
  }
  const isBetween = text === 'and' && getText(tokens, start - 1) === 'between';
  return isBetween || text === '/' || RANGE_WORDS.has(text) ? index + 1 : null;
}

function createPhrase(
  start: number,
  end: number,
  lowerSec: number,
  upperSec: number,
): TimePhrase {
  const durationSec = Math.max(1, Math.round(upperSec));
  const lowerBoundSec = Math.round(lowerSec);
  return {
    start,
    end,
    durationSec,
    lowerBoundSec:
      lowerBoundSec > 0 && lowerBoundSec < durationSec ? lowerBoundSec : null,
  };
}

/** Reads "20 minutes", "45 minutes to 1 hour" and "a minute or two". */
function readUnitRange(
  tokens: readonly Token[],
  start: number,
): TimePhrase | null {
  const lower = readDuration(tokens, start);
  if (!lower) {
    return null;
  }
  const upperIndex = findUpperBoundIndex(tokens, start, lower.end);
  if (upperIndex !== null) {
    const connector = getText(tokens, lower.end);
    const isAlternative = connector === 'or' || connector === '/';
    const upper = isAlternative ? null : readDuration(tokens, upperIndex);
    if (upper && upper.durationSec > lower.durationSec) {
      return createPhrase(
        start,
        upper.end,
        lower.durationSec,
        upper.durationSec,
      );
    }
    const isOrTwo =
      connector === 'or' &&
      lower.durationSec === lower.unitSec &&
      getText(tokens, upperIndex) === 'two';
    if (isOrTwo && !readQuantity(tokens, upperIndex)) {
      return createPhrase(
        start,
        upperIndex + 1,
        lower.unitSec,
        2 * lower.unitSec,
      );
    }
  }
  return createPhrase(start, lower.end, 0, lower.durationSec);
}

/** Reads "25 to 30 minutes", where the bounds share a unit. */
function readNumberRange(
  tokens: readonly Token[],
  start: number,
): TimePhrase | null {
  const lower = readNumber(tokens, start);
  const upperIndex = lower && findUpperBoundIndex(tokens, start, lower.end);
  const upper = upperIndex ? readDuration(tokens, upperIndex) : null;
  if (!lower || !upper || lower.value * upper.unitSec >= upper.durationSec) {
    return null;
  }
  return createPhrase(
    start,
    upper.end,
    lower.value * upper.unitSec,
    upper.durationSec,
  );
}

/** Reads the "another 15" or "10 more" that follows a time in minutes. */
function readUnitlessMinutes(
  tokens: readonly Token[],
  start: number,
): TimePhrase | null {
  const hasPrefix = getText(tokens, start - 1) === 'another';
  const hasSuffix = getText(tokens, start + 1) === 'more';
  const end = start + (hasSuffix ? 2 : 1);
  const previous = getText(tokens, start - (hasPrefix ? 2 : 1));
  const category = ACTIONS.get(previous)?.category;
  const minutes = Number(getText(tokens, start));
  const isTime =
    (hasPrefix || hasSuffix) &&
    (previous === 'for' || category === 'oven' || category === 'stove') &&
    ['', '.', ',', 'until'].includes(getText(tokens, end));
  return isTime && minutes >= 1 && minutes <= MAX_UNITLESS_MIN
    ? createPhrase(start, end, 0, minutes * MINUTE_SEC)
    : null;
}

const NUMERAL_WORDS = new Set([
  ...IMPLICIT_ONE_WORDS,
  ...NUMBER_WORDS.keys(),
  ...FRACTION_WORDS.keys(),
]);

export function findTimePhrases(tokens: readonly Token[]): TimePhrase[] {
  const phrases: TimePhrase[] = [];

  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (token?.type !== 'number' && !NUMERAL_WORDS.has(token?.text ?? '')) {
      continue;
    }
    const phrase =
      readUnitRange(tokens, index) ??
      readNumberRange(tokens, index) ??
      (phrases.length > 0 ? readUnitlessMinutes(tokens, index) : null);
    if (!phrase) {
      continue;
    }
    phrases.push(phrase);
    index = phrase.end - 1;
  }
  return phrases;
}
