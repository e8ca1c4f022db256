import { readIngredientLine } from './readIngredientLine';
import type { ParsedIngredient } from './types';
import { isMeasuredUnit } from './units';

/** With several amounts the first counts: "2 (14 oz) cans" is 2 cans, "400g tin" is 400 g. */
export function parseIngredient(text: string): ParsedIngredient {
  const { amount, trailingUnit, name } = readIngredientLine(text);
  const isSizeFirst =
    amount?.quantity?.notation !== 'digits' &&
    amount?.quantity?.notation !== 'words' &&
    isMeasuredUnit(amount?.size?.unitMatch?.unit);
  const measure = isSizeFirst ? amount?.size : amount;
  const nameEndIndex = trailingUnit?.startIndex ?? name.endIndex;
  return {
    quantity: measure?.quantity?.value ?? null,
    quantityMax: measure?.quantity?.maxValue ?? null,
    unit: (measure?.unitMatch ?? trailingUnit)?.unit.name ?? null,
    name: text.slice(name.startIndex, nameEndIndex).trimEnd(),
  };
}
