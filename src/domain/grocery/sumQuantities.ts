import {
  findUnit,
  formatRange,
  isMeasuredUnit,
  roundQuantity,
  type Unit,
} from '../amount';
import { groupValues } from './groupValues';
import type { EntryQuantity } from './parseEntry';

/** The share by which rounding may change a total before it is listed unit by unit. */
const MAX_ROUNDING_ERROR = 0.02;
const LARGE_METRIC_VALUE = 1000;

function groupQuantities(
  quantities: EntryQuantity[],
  getKey: (quantity: EntryQuantity) => string,
): EntryQuantity[][] {
  const groups = groupValues(quantities, getKey);
  return [...groups.keys()].sort().map(key => groups.get(key) ?? []);
}

/** The key also orders the parts: counts, weights, volumes, then other units. */
function getFamilyKey({ unit, sizeText }: EntryQuantity): string {
  if (unit && isMeasuredUnit(unit)) {
    return `1${unit.kind}`;
  }
  const size = sizeText
    .toLowerCase()
    .replace(/[\s-]|\.$/g, '')
    .replace(/ounces?/, 'oz');
  return unit ? `2${unit.name}:${size}` : `0${size}`;
}

const getBaseValue = ({ unit }: EntryQuantity) => unit?.baseValue ?? 1;

function sumInUnit(
  quantities: EntryQuantity[],
  unit: Unit | undefined,
): EntryQuantity {
  // Rounding removes the floating-point noise that would make the sum depend on order.
  const sumValues = (bound: 'minValue' | 'maxValue') => {
    const total = quantities.reduce(
      (sum, quantity) => sum + quantity[bound] * getBaseValue(quantity),
      0,
    );
    return Number((total / (unit?.baseValue ?? 1)).toPrecision(10));
  };
  const sizeText =
    quantities.map(quantity => quantity.sizeText).sort()[0] ?? '';
  return {
    minValue: sumValues('minValue'),
    maxValue: sumValues('maxValue'),
    unit,
    sizeText,
  };
}

const isRoundedClosely = (value: number) =>
  Math.abs(roundQuantity(value).value / value - 1) <= MAX_ROUNDING_ERROR;

function sumFamily(quantities: EntryQuantity[]): EntryQuantity[] {
  const unitTotals = groupQuantities(quantities, ({ unit }) => unit?.name ?? '')
    .map(group => sumInUnit(group, group[0]?.unit))
    .sort((a, b) => getBaseValue(b) - getBaseValue(a));
  const metricUnit = unitTotals.find(({ unit }) => unit?.isMetric)?.unit;
  if (metricUnit) {
    const [small, large] =
      metricUnit.kind === 'mass' ? ['g', 'kg'] : ['ml', 'l'];
    const total = sumInUnit(unitTotals, findUnit(small));
    return [
      total.minValue < LARGE_METRIC_VALUE
        ? total
        : sumInUnit(unitTotals, findUnit(large)),
    ];
  }
  const total = sumInUnit(unitTotals, unitTotals[0]?.unit);
  return isRoundedClosely(total.minValue) && isRoundedClosely(total.maxValue)
    ? [total]
    : unitTotals;
}

/** One total per unit family, or one per unit where a single total would round badly. */
export const sumQuantities = (quantities: EntryQuantity[]) =>
  groupQuantities(quantities, getFamilyKey).flatMap(sumFamily);

export function formatQuantity({
  minValue,
  maxValue,
  unit,
  sizeText,
}: EntryQuantity) {
  const count = formatRange(minValue, maxValue, '–', unit);
  const isPlural = count.value > 1;
  const parts = [
    count.text,
    sizeText && `(${sizeText})`,
    isPlural ? unit?.pluralName : unit?.name,
  ];
  return { text: parts.filter(Boolean).join(' '), isPlural };
}
