import { formatRange, roundQuantity } from './formatQuantity';
import { inflectName } from './inflectName';
import { inflectNoun } from './nouns';
import type { Amount, TextEdit, TextSpan } from './types';
import { isInflectedUnit } from './units';

const OUNCES_PER_POUND = 16;
const EQUIVALENT_TOLERANCE = 0.2;

/** An amount that scales, and the food whose plural follows it. */
export interface ScalableAmount {
  amount: Amount;
  name: TextSpan | null;
}

const sliceSpan = (text: string, span: TextSpan) =>
  text.slice(span.startIndex, span.endIndex);

function formatScaledCount(text: string, amount: Amount, factor: number) {
  const { quantity, unitMatch, size } = amount;
  const count = formatRange(
    (quantity?.value ?? 1) * factor,
    quantity?.maxValue ? quantity.maxValue * factor : null,
    quantity?.separator ?? '',
    unitMatch?.unit,
  );
  if (!quantity) {
    return { ...count, text: count.text + (size ? ' x ' : ' ') };
  }
  if (/\d,\d{1,2}(?!\d)/.test(sliceSpan(text, quantity))) {
    return { ...count, text: count.text.replace(/\.(?=\d)/g, ',') };
  }
  // Without the "x", "2 ¾-pound steaks" would read as one mixed number.
  const precedesFraction =
    size &&
    size.quantity.value < 1 &&
    !text.slice(quantity.endIndex, size.startIndex).trim();
  return precedesFraction ? { ...count, text: `${count.text} x` } : count;
}

/** In "4 (60 ml) tbsp" the bracket is an equivalent, while in "4 (240 ml) cups" it is a size. */
function scaleInnerEquivalent(
  text: string,
  { quantity, unitMatch, size }: Amount,
  suffix: string,
  factor: number,
) {
  if (
    !quantity ||
    quantity.value === 1 ||
    !unitMatch ||
    size?.unitMatch?.unit.kind !== unitMatch.unit.kind
  ) {
    return suffix;
  }
  const ratio =
    (size.quantity.value * size.unitMatch.unit.baseValue) /
    (quantity.value * unitMatch.unit.baseValue);
  const equivalent = formatScaledCount(text, { ...size, size: null }, factor);
  return Math.abs(ratio - 1) < EQUIVALENT_TOLERANCE
    ? suffix.replace(sliceSpan(text, size.quantity), equivalent.text)
    : suffix;
}

function scaleAmount(
  text: string,
  { amount, name }: ScalableAmount,
  factor: number,
): TextEdit[] {
  const { quantity, unitMatch, startIndex, endIndex } = amount;
  if (factor === 1) {
    const source = sliceSpan(text, amount);
    return [{ text: source, kind: 'amount', startIndex, endIndex }];
  }
  const count = formatScaledCount(text, amount, factor);
  const isPlural = count.value > 1;
  let suffix = text.slice(quantity?.endIndex ?? startIndex, endIndex);
  if (unitMatch) {
    const word = sliceSpan(text, unitMatch);
    const isInflected = isInflectedUnit(word, unitMatch.unit);
    suffix =
      suffix.slice(0, -word.length) +
      (isInflected ? inflectNoun(word, isPlural) : word);
  }
  suffix = scaleInnerEquivalent(text, amount, suffix, factor);
  const wasPlural = (quantity?.maxValue ?? quantity?.value ?? 1) > 1;
  const changesNumber = name && !unitMatch && isPlural !== wasPlural;
  return [
    { text: count.text + suffix, kind: 'amount', startIndex, endIndex },
    ...(changesNumber ? inflectName(text, name, isPlural) : []),
  ];
}

/** Scales "1lb 2oz" as one weight; null when the two amounts are anything else. */
function scalePoundsAndOunces(
  text: string,
  pounds: Amount,
  ounces: Amount,
  factor: number,
): TextEdit | null {
  if (
    pounds.unitMatch?.unit.name !== 'lb' ||
    ounces.unitMatch?.unit.name !== 'oz' ||
    pounds.quantity?.maxValue !== null ||
    ounces.quantity?.maxValue !== null ||
    !/^\.?\s*$/.test(text.slice(pounds.endIndex, ounces.startIndex))
  ) {
    return null;
  }
  const total = roundQuantity(
    (pounds.quantity.value * OUNCES_PER_POUND + ounces.quantity.value) * factor,
  ).value;
  const gap = text.slice(pounds.quantity.endIndex, pounds.unitMatch.startIndex);
  const poundCount = Math.floor(total / OUNCES_PER_POUND);
  const ounceCount = total % OUNCES_PER_POUND;
  const parts = [
    poundCount && `${poundCount}${gap}lb`,
    ounceCount && `${roundQuantity(ounceCount).text}${gap}oz`,
  ];
  return {
    text: parts.filter(Boolean).join(' '),
    kind: 'amount',
    startIndex: pounds.startIndex,
    endIndex: ounces.endIndex,
  };
}

/** One edit per amount, plus the edits that keep the foods' plurals in agreement. */
export function scaleAmounts(
  text: string,
  amounts: ScalableAmount[],
  factor: number,
): TextEdit[] {
  return amounts.flatMap((current, index) => {
    const next = factor === 1 ? undefined : amounts[index + 1];
    // The ounces' own edit overlaps the combined one, so applyTextEdits drops it.
    return (
      (next &&
        scalePoundsAndOunces(text, current.amount, next.amount, factor)) ??
      scaleAmount(text, current, factor)
    );
  });
}

/** 1 when either serving count is unknown. */
export function getScaleFactor(
  listedServings: number | null,
  servings: number | null,
): number {
  return listedServings && servings ? servings / listedServings : 1;
}
