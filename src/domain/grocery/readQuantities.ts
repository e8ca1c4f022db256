import {
  findUnit,
  type IngredientLine,
  isMeasuredUnit,
  type Unit,
} from '../amount';

export interface EntryQuantity {
  minValue: number;
  maxValue: number;
  unit: Unit | undefined;
  /** The size of one package or piece as written, such as "14 oz"; otherwise empty. */
  sizeText: string;
}

const DOZEN = 12;
/** "(15 oz)", ", 15 oz each", "(about 400 g)". */
const PACKAGE_SIZE_PATTERN =
  /[(,]\s{0,8}(?:about\s{1,8})?([\d¼-¾⅐-⅞][^(),]{0,30}?)(?:\s{1,8}each)?\s{0,8}(?:[),]|$)/i;

function readSizeText(text: string, { amount }: IngredientLine): string {
  if (amount?.size && !isMeasuredUnit(amount.unitMatch?.unit)) {
    return text.slice(amount.size.startIndex, amount.size.endIndex);
  }
  return amount?.unitMatch?.unit.kind === 'package'
    ? PACKAGE_SIZE_PATTERN.exec(text.slice(amount.endIndex))?.[1] ?? ''
    : '';
}

/** Dozens become counts and celery ribs become stalks, so that both wordings add up. */
function normalizeUnit(text: string, quantity: EntryQuantity): EntryQuantity {
  switch (quantity.unit?.name) {
    case 'dozen':
      return { ...multiplyQuantity(quantity, DOZEN), unit: undefined };
    case 'rib':
      return /celery/i.test(text)
        ? { ...quantity, unit: findUnit('stalk') }
        : quantity;
    default:
      return quantity;
  }
}

export const multiplyQuantity = (
  quantity: EntryQuantity,
  factor: number,
): EntryQuantity => ({
  ...quantity,
  minValue: quantity.minValue * factor,
  maxValue: quantity.maxValue * factor,
});

/** The line's main amount and its additions. Empty when it has no amount. */
export function readQuantities(
  text: string,
  line: IngredientLine,
): EntryQuantity[] {
  const { amount, additions, trailingUnit } = line;
  if (!amount) {
    return [];
  }
  return [amount, ...additions].map(({ quantity, unitMatch }, index) =>
    normalizeUnit(text, {
      minValue: quantity?.value ?? 1,
      maxValue: quantity?.maxValue ?? quantity?.value ?? 1,
      unit: (unitMatch ?? trailingUnit)?.unit,
      sizeText: index === 0 ? readSizeText(text, line) : '',
    }),
  );
}
