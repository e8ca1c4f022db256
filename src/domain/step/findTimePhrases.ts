import { readFractionSuffix, readNumber } from './readNumber';
import {
  getText,
  isAttached,
  type Token,
  type TokenRange,
} from './tokenizeText';
import {
  FRACTION_WORDS,
  HOUR_SEC,
  IMPLICIT_ONE_WORDS,
  MINUTE_SEC,
  NUMBER_WORDS,
  RANGE_WORDS,
  SUFFIX_UNIT_SECONDS,
  UNIT_MODIFIERS,
  UNIT_SECONDS,
} from './words/times';

export interface TimePhrase extends TokenRange {
  /** The upper bound of a range. */
  durationSec: number;
  /** Null unless the phrase is a range. */
  lowerBoundSec: number | null;
}

interface Duration {
  durationSec: number;
  unitSec: number;
  end: number;
}

const MAX_MODIFIER_COUNT = 3;
/** A larger number before "m" or "s" is an altitude or a decade. */
const MAX_SUFFIXED_VALUE = 180;
const MAX_VALUE = 10_000;

/** Reads one number with its unit. */
function readQuantity(
  tokens: readonly Token[],
  start: number,
): Duration | null {
  const isImplicit = IMPLICIT_ONE_WORDS.has(getText(tokens, start));
  const number = isImplicit
    ? { value: 1, end: start + 1 }
    : readNumber(tokens, start);
  if (!number || !(number.value > 0 && number.value <= MAX_VALUE)) return null;
  let index = number.end;
  while (
    index < number.end + MAX_MODIFIER_COUNT &&
    UNIT_MODIFIERS.has(getText(tokens, index))
  ) {
    if (getText(tokens, index) === 'or' && getText(tokens, index + 1) !== 'so')
      break;
    // In "add 2 a minute later" the article starts a phrase of its own.
    if (number.value >= 1 && IMPLICIT_ONE_WORDS.has(getText(tokens, index)))
      break;
    index += 1;
  }
  const unit = getText(tokens, index);
  const allowsSuffix =
    index === number.end &&
    isAttached(tokens, index) &&
    number.value <= MAX_SUFFIXED_VALUE;
  const unitSec =
    UNIT_SECONDS.get(unit) ??
    (allowsSuffix ? SUFFIX_UNIT_SECONDS.get(unit) : undefined);
  // "A second bowl" is an ordinal.
  if (!unitSec || (isImplicit && unitSec === 1)) return null;
  return { durationSec: number.value * unitSec, unitSec, end: index + 1 };
}

/** Reads the smaller part of "1 hr 15 min", "an hour and a half" or "1h30". */
function readRemainder(
  tokens: readonly Token[],
  { unitSec, end }: Duration,
): Duration | null {
  let index = end;
  if (getText(tokens, index) === '.' && getText(tokens, end - 1).length <= 3)
    index += 1;
  const connector = getText(tokens, index);
  if (connector === 'and' || connector === ',' || connector === '&') index += 1;
  const quantity = readQuantity(tokens, index);
  if (quantity) {
    const isSmaller =
      quantity.unitSec < unitSec && quantity.durationSec < unitSec;
    return isSmaller && unitSec <= HOUR_SEC ? quantity : null;
  }
  if (connector === 'and' && getText(tokens, index) === 'a') {
    const fraction = readFractionSuffix(tokens, end);
    return (
      fraction && {
        durationSec: fraction.value * unitSec,
        unitSec,
        end: fraction.end,
      }
    );
  }
  const minutes = Number(getText(tokens, end));
  // With a space, only a number that ends the sentence is minutes: "1 hour 30."
  const isMinuteCount =
    isAttached(tokens, end) || ['', '.'].includes(getText(tokens, end + 1));
  return unitSec === HOUR_SEC && isMinuteCount && minutes > 0 && minutes < 60
    ? { durationSec: minutes * MINUTE_SEC, unitSec, end: end + 1 }
    : null;
}

function readDuration(
  tokens: readonly Token[],
  start: number,
): Duration | null {
  const quantity = readQuantity(tokens, start);
  const remainder = quantity && readRemainder(tokens, quantity);
  return quantity && remainder
    ? {
        ...quantity,
        durationSec: quantity.durationSec + remainder.durationSec,
        end: remainder.end,
      }
    : quantity;
}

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
  if (!lower) return null;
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
  if (!lower || !upper || lower.value * upper.unitSec >= upper.durationSec)
    return null;
  return createPhrase(
    start,
    upper.end,
    lower.value * upper.unitSec,
    upper.durationSec,
  );
}

function canStartPhrase({ type, text }: Token): boolean {
  return (
    type === 'number' ||
    IMPLICIT_ONE_WORDS.has(text) ||
    NUMBER_WORDS.has(text) ||
    FRACTION_WORDS.has(text)
  );
}

export function findTimePhrases(tokens: readonly Token[]): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex || !canStartPhrase(token)) return;
    const phrase =
      readUnitRange(tokens, index) ?? readNumberRange(tokens, index);
    if (!phrase) return;
    phrases.push(phrase);
    nextIndex = phrase.end;
  });
  return phrases;
}
