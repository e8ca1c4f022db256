import { getText, isAttached, type Token } from '../grammar/tokenizeText';
import { FRACTION_WORDS, NUMBER_WORDS } from '../words/times';

interface NumberMatch {
  value: number;
  /** The index after the number's last token. */
  end: number;
}

function readFraction(
  tokens: readonly Token[],
  index: number,
): NumberMatch | null {
  const text = getText(tokens, index);
  const value = FRACTION_WORDS.get(text);
  if (value) {
    return { value, end: index + 1 };
  }
  if (getText(tokens, index + 1) !== '/') {
    return null;
  }
  const denominator = Number(getText(tokens, index + 2));
  // "10/15 minutes" is a range, not a fraction.
  return Number(text) < denominator && denominator <= 4
    ? { value: Number(text) / denominator, end: index + 3 }
    : null;
}

/** Reads the "and a half" of "an hour and a half", or the "1/2" of "1 1/2". */
export function readFractionSuffix(
  tokens: readonly Token[],
  start: number,
): NumberMatch | null {
  let index = start;
  if (getText(tokens, index) === '-') {
    index += 1;
  }
  if (getText(tokens, index) === 'and' || getText(tokens, index) === '&') {
    index += 1;
  }
  if (getText(tokens, index) === '-') {
    index += 1;
  }
  if (getText(tokens, index) === 'a') {
    index += 1;
  }
  if (getText(tokens, index) === '-') {
    index += 1;
  }
  return readFraction(tokens, index);
}

function readWholeNumber(
  tokens: readonly Token[],
  index: number,
): NumberMatch | null {
  const text = getText(tokens, index);
  if (tokens[index]?.type === 'number') {
    const isBareDecimal =
      getText(tokens, index - 1) === '.' &&
      isAttached(tokens, index) &&
      !isAttached(tokens, index - 1);
    return {
      value: Number(isBareDecimal ? `.${text}` : text.replace(',', '.')),
      end: index + 1,
    };
  }
  const value = NUMBER_WORDS.get(text);
  if (!value) {
    return null;
  }
  const onesIndex = index + (getText(tokens, index + 1) === '-' ? 2 : 1);
  const ones = NUMBER_WORDS.get(getText(tokens, onesIndex)) ?? 0;
  return value >= 20 && ones > 0 && ones < 10
    ? { value: value + ones, end: onesIndex + 1 }
    : { value, end: index + 1 };
}

/** Reads digits, number words, fractions and mixed numbers. */
export function readNumber(
  tokens: readonly Token[],
  index: number,
): NumberMatch | null {
  const fraction = readFraction(tokens, index);
  if (fraction) {
    return fraction;
  }
  const whole = readWholeNumber(tokens, index);
  if (!whole) {
    return null;
  }
  const nextIndex = whole.end + (getText(tokens, whole.end) === '-' ? 1 : 0);
  if (getText(tokens, nextIndex) === 'quarters') {
    return { value: whole.value / 4, end: nextIndex + 1 };
  }
  const suffix = readFractionSuffix(tokens, whole.end);
  return suffix
    ? { value: whole.value + suffix.value, end: suffix.end }
    : whole;
}
