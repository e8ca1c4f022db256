import fc from 'fast-check';

import { buildGroceryItems } from '../../../test/builders/groceryItems';
import { parseIngredient } from '../amount';
import { getRowText, type GroceryItem, groupItemsByAisle } from '.';

const getMergedRows = (items: GroceryItem[]) =>
  groupItemsByAisle(items).flatMap(section => section.rows);
const getMergedTexts = (items: GroceryItem[]) =>
  getMergedRows(items).map(getRowText);

describe('merging properties', () => {
  const MILLILITERS: Record<string, number> = {
    tsp: 5,
    tbsp: 15,
    cup: 240,
    ml: 1,
    l: 1000,
  };
  const createLines = (...foods: string[]) =>
    fc.array(
      fc.record({
        value: fc.integer({ min: 1, max: 20 }),
        unit: fc.constantFrom(...Object.keys(MILLILITERS)),
        food: fc.constantFrom(...foods),
        factor: fc.constantFrom(0.5, 1, 1.5, 2),
      }),
      { minLength: 2 },
    );
  type Line = { value: number; unit: string; food: string; factor: number };
  const buildItems = (lines: Line[]) =>
    buildGroceryItems(
      ...lines.map(({ value, unit, food, factor }) => ({
        text: `${value} ${unit} ${food}`,
        factor,
      })),
    );

  test('the total is conserved', () => {
    fc.assert(
      fc.property(createLines('milk'), lines => {
        const expected = lines.reduce(
          (sum, { value, unit, factor }) =>
            sum + value * factor * (MILLILITERS[unit] ?? NaN),
          0,
        );
        const actual = getMergedTexts(buildItems(lines))
          .flatMap(text => text.split(' + '))
          .map(parseIngredient)
          .reduce(
            (sum, { quantity, unit }) =>
              sum + (quantity ?? NaN) * (MILLILITERS[unit ?? ''] ?? NaN),
            0,
          );
        expect(actual / expected).toBeCloseTo(1, 2);
      }),
    );
  });

  test('order does not matter', () => {
    fc.assert(
      fc.property(
        createLines('milk', 'Milk', 'chopped onions', 'onion'),
        lines => {
          expect(getMergedTexts(buildItems([...lines].reverse()))).toEqual(
            getMergedTexts(buildItems(lines)),
          );
        },
      ),
    );
  });

  test('every item of any text is in exactly one row', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' })), texts => {
        const items = buildGroceryItems(...texts);
        expect(
          getMergedRows(items)
            .flatMap(row => row.itemIds)
            .sort(),
        ).toEqual(items.map(item => item.id).sort());
      }),
    );
  });
});
