import type { Unit } from './types';

const FRACTIONS: [number, string][] = [
  [0, ''],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [1, ''],
];
/** Amounts below 1 use finer fractions and never round to 0. */
const SMALL_FRACTIONS: [number, string][] = [
  [1 / 16, '1/16'],
  [1 / 8, '⅛'],
  ...FRACTIONS.slice(1),
];
const EPSILON = 1e-9;

interface RoundedNumber {
  value: number;
  text: string;
}

/** A tie rounds up. */
function roundToFraction(value: number): RoundedNumber {
  const whole = Math.floor(value);
  if (whole === value && whole > 0) {
    return { value, text: String(value) };
  }
  const getError = (candidate: [number, string]) =>
    Math.abs(whole + candidate[0] - value);
  const [fraction, glyph] = (whole ? FRACTIONS : SMALL_FRACTIONS).reduce(
    (nearest, candidate) =>
      getError(candidate) <= getError(nearest) + EPSILON ? candidate : nearest,
  );
  const rounded = whole + fraction;
  return { value: rounded, text: `${Math.floor(rounded) || ''}${glyph}` };
}

/** Three significant digits, but whole numbers and exact halves stay exact. */
function roundToDecimal(value: number): RoundedNumber {
  const nearestHalf = Math.round(value * 2) / 2;
  let rounded = Number(value.toPrecision(value < 1 ? 2 : 3));
  if (value >= 100) {
    const isExact = Math.abs(nearestHalf - value) < EPSILON;
    rounded = isExact && value < 1000 ? nearestHalf : Math.round(value);
  } else if (
    Math.abs(value - Number(value.toFixed(3))) < EPSILON &&
    value < 10
  ) {
    rounded = Number(value.toFixed(3)) || rounded;
  }
  return { value: rounded, text: String(rounded) };
}

/** Metric amounts are decimal; all others use kitchen fractions. */
export function roundQuantity(value: number, unit?: Unit): RoundedNumber {
  return unit?.isMetric ? roundToDecimal(value) : roundToFraction(value);
}

/** The result's `value` is the rounded upper bound, which decides the plural. */
export function formatRange(
  value: number,
  maxValue: number | null,
  separator: string,
  unit?: Unit,
): RoundedNumber {
  const lower = roundQuantity(value, unit);
  const upper = maxValue === null ? lower : roundQuantity(maxValue, unit);
  return upper.value === lower.value
    ? lower
    : { value: upper.value, text: `${lower.text}${separator}${upper.text}` };
}
