import { getText, isAttached, type Token } from '../grammar/tokenizeText';
import {
  HOUR_SEC,
  IMPLICIT_ONE_WORDS,
  MINUTE_SEC,
  SUFFIX_UNIT_SECONDS,
  UNIT_MODIFIERS,
  UNIT_SECONDS,
} from '../words/times';
import { readFractionSuffix, readNumber } from './readNumber';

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
export function readQuantity(
  tokens: readonly Token[],
  start: number,
): Duration | null {
  const isImplicit = IMPLICIT_ONE_WORDS.has(getText(tokens, start));
  const number = isImplicit
    ? { value: 1, end: start + 1 }
    : readNumber(tokens, start);
  if (!number || !(number.value > 0 && number.value <= MAX_VALUE)) {
    return null;
  }
  let index = number.end;
  while (
    index < number.end + MAX_MODIFIER_COUNT &&
    UNIT_MODIFIERS.has(getText(tokens, index))
  ) {
    if (
      getText(tokens, index) === 'or' &&
      getText(tokens, index + 1) !== 'so'
    ) {
      break;
    }
    // In "add 2 a minute later" the article starts a phrase of its own.
    if (number.value >= 1 && IMPLICIT_ONE_WORDS.has(getText(tokens, index))) {
      break;
    }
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
  if (!unitSec || (isImplicit && unitSec === 1)) {
    return null;
  }
  return { durationSec: number.value * unitSec, unitSec, end: index + 1 };
}

/** Reads the smaller part of "1 hr 15 min", "an hour and a half" or "1h30". */
function readRemainder(
  tokens: readonly Token[],
  { unitSec, end }: Duration,
): Duration | null {
  let index = end;
  if (getText(tokens, index) === '.' && getText(tokens, end - 1).length <= 3) {
    index += 1;
  }
  const connector = getText(tokens, index);
  if (connector === 'and' || connector === ',' || connector === '&') {
    index += 1;
  }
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

/** Reads "20 minutes" or "1 hr 15 min". */
export function readDuration(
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
