import { findUnit, formatRange, isMeasuredUnit, type Unit } from '../amount';
import { groupValues } from './groupValues';
import type { EntryQuantity } from './readQuantities';

/** Above this count a small unit is awkward: 17 tbsp reads better as 1 cup + 1 tbsp. */
const MAX_SMALL_UNIT_COUNT = 12;
const EXACTNESS_TOLERANCE = 0.001;
const LARGE_METRIC_VALUE = 1000;
const MAX_ROUNDING_ERROR = 0.05;
const REMAINDER_UNITS: Record<string, string[]> = {
  cup: ['tbsp', 'tsp'],
  lb: ['oz'],
};

function groupQuantities(
  quantities: EntryQuantity[],
  getKey: (quantity: EntryQuantity) => string,
): EntryQuantity[][] {
  const groups = groupValues(quantities, getKey);
  return [...groups.keys()].sort().map(key => groups.get(key) ?? []);
}

/** The key also orders the parts: weights, volumes, other units, then the count, which is next to the name. */
function getFamilyKey({ unit, sizeText }: EntryQuantity): string {
  if (unit && isMeasuredUnit(unit)) {
    return `1${unit.kind}`;
  }
  const size = sizeText
    .toLowerCase()
    .replace(/[\s-]|\.$/g, '')
    .replace(/ounces?/, 'oz');
  return unit ? `2${unit.name}:${size}` : `3${size}`;
}

const getBaseValue = ({ unit }: EntryQuantity) => unit?.baseValue ?? 1;

function sumInUnit(
  quantities: EntryQuantity[],
  unit: Unit | undefined,
): EntryQuantity {
  // Rounding removes the floating-point error that would make the sum depend on order.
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

/** Cups come in thirds; spoons and weights do not. */
function isMeasurable({ minValue, maxValue, unit }: EntryQuantity): boolean {
  const stepCounts = unit?.name === 'cup' ? [4, 3] : [4];
  return [minValue, maxValue].every(value =>
    stepCounts.some(
      count =>
        Math.abs(value * count - Math.round(value * count)) <
          EXACTNESS_TOLERANCE && value * count > 0.5,
    ),
  );
}

/** Splits cups or pounds into whole quarters and a remainder: 1¾ cups + 1 tbsp. */
function splitTotal(
  total: EntryQuantity,
  unitCount: number,
): EntryQuantity[] | null {
  const { minValue, maxValue, unit } = total;
  const remainderUnits = REMAINDER_UNITS[unit?.name ?? ''];
  const roundingError = Math.abs(
    formatRange(minValue, null, '').value / minValue - 1,
  );
  if (
    !remainderUnits ||
    minValue !== maxValue ||
    (unitCount === 1 && roundingError < MAX_ROUNDING_ERROR)
  ) {
    return null;
  }
  const createTotal = (value: number) => ({
    ...total,
    minValue: value,
    maxValue: value,
  });
  const mainValue = Math.floor(minValue * 4) / 4;
  const remainders = remainderUnits.map(name =>
    sumInUnit([createTotal(minValue - mainValue)], findUnit(name)),
  );
  const remainder = remainders.filter(
    (candidate, index) =>
      isMeasurable(candidate) || index === remainders.length - 1,
  );
  return [
    ...(mainValue > 0 ? [createTotal(mainValue)] : []),
    ...remainder.slice(0, 1),
  ];
}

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
  const total = unitTotals
    .map(({ unit }) => sumInUnit(unitTotals, unit))
    .find(
      (candidate, index) =>
        isMeasurable(candidate) &&
        (index === 0 || candidate.maxValue <= MAX_SMALL_UNIT_COUNT),
    );
  if (total) {
    return [total];
  }
  return (
    splitTotal(sumInUnit(unitTotals, unitTotals[0]?.unit), unitTotals.length) ??
    unitTotals
  );
}

/** One total per unit family, in several units where a single one would round badly. */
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
