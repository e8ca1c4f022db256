import fc from 'fast-check';

import { buildGroceryItems } from '../../../test/builders/groceryItems';
import { parseIngredient } from '../amount';
import {
  formatGroceryList,
  getRowText,
  type GroceryItem,
  groupItemsByAisle,
  groupItemsByRecipe,
} from '.';

const SALAD = { recipeId: 'salad', recipeTitle: 'Salad' };
const getMergedRows = (items: GroceryItem[]) =>
  groupItemsByAisle(items).flatMap(section => section.rows);
const getMergedTexts = (items: GroceryItem[]) =>
  getMergedRows(items).map(getRowText);

describe('groupItemsByAisle', () => {
  test.each([
    [['1 shallot', '2 shallots, minced'], '3 shallots'],
    [['2 cloves garlic', '1 garlic clove'], '3 cloves garlic'],
    [['1 cup milk', '8 tbsp milk'], '1½ cups milk'],
    [['1 cup milk', '1 tbsp milk'], '1 cup + 1 tbsp milk'],
    [['½ tbsp mace', '½ tsp mace'], '2 tsp mace'],
    [['100 g butter', '50 g butter', '1 tbsp butter'], '150 g + 1 tbsp butter'],
    [['750 g flour', '0.5 kg Flour'], '1.25 kg flour'],
    [['1 lb 4 oz beef', '4 oz beef'], '1½ lb beef'],
    [['100 ml cream', '2 tbsp cream'], '130 ml cream'],
    [['1-2 limes', 'Juice of 1 lime'], '2–3 limes'],
    [['2 carrots', '100 g carrots'], '100 g + 2 carrots'],
    [['2 large eggs', '1 large egg, beaten'], '3 large eggs'],
    [['2 large eggs', '1 small egg'], '3 eggs'],
    [['1 tbsp finely chopped parsley', '1 tbsp parsley'], '2 tbsp parsley'],
    [
      ['1 (14 oz) can lentils', '1 can (14 ounce) lentils'],
      '2 (14 ounce) cans lentils',
    ],
    [
      ['400g tin peaches', '1 x 200g tin peaches'],
      '1 (200g) tin + 1 (400g) tin peaches',
    ],
    [['1 tsp salt', 'salt, to taste'], '1 tsp salt, plus extra'],
    [['Salt', 'salt to taste'], 'salt'],
    [['1 jalapeño', '1\u00a0JALAPEN\u0303O'], '2 jalapeños'],
  ])('merges %j', (texts, expected) => {
    expect(getMergedTexts(buildGroceryItems(...texts))).toEqual([expected]);
  });

  test.each([
    ['1 cup brown sugar', '1 cup sugar'],
    ['1 tsp dried thyme', '1 tsp thyme'],
    ['500 g minced beef', '500 g beef'],
    ['1 can tomatoes', '2 tomatoes'],
    ['1 cup 2% milk', '1 cup 1% milk'],
    ['2 яйца', '2 лука'],
    ['1 lb small (baby) leeks', '1 lb small (new) potatoes'],
    ['50 g butter, plus 10 g for the pan', '20 g butter'],
    ['80 g rice per person', '100 g rice'],
  ])('keeps %j and %j apart', (...texts) => {
    expect(getMergedTexts(buildGroceryItems(...texts)).sort()).toEqual(
      texts.sort(),
    );
  });

  test.each([
    ['2 red bell peppers', 'Produce'],
    ['black pepper', 'Spices'],
    ['1 tsp ground ginger', 'Spices'],
    ['1 l chicken stock', 'Cans and jars'],
    ['2 tbsp peanut butter', 'Cans and jars'],
    ['500 g ground beef', 'Meat and fish'],
    ['1 cup frozen spinach', 'Frozen'],
    ['birthday card', 'Other'],
  ])('puts %j in %s', (text, title) => {
    expect(groupItemsByAisle(buildGroceryItems(text))[0]?.title).toBe(title);
  });

  test('a removed recipe takes its scaled share', () => {
    const items = buildGroceryItems(
      { text: '150 g carrots', factor: 2 },
      { text: '100 g carrots', ...SALAD },
    );
    expect(getMergedRows(items)).toMatchObject([
      { itemIds: ['0', '1'], recipeTitles: ['Soup', 'Salad'] },
    ]);
    expect(getMergedTexts(items)).toEqual(['400 g carrots']);
    expect(getMergedTexts(items.slice(1))).toEqual(['100 g carrots']);
  });

  test('a partly checked row displays what is left', () => {
    const items = buildGroceryItems(
      { text: '300 g carrots', checked: true },
      '100 g carrots',
    );
    expect(getMergedRows(items)).toMatchObject([
      { checked: false, checkedText: '300 g carrots' },
    ]);
    expect(formatGroceryList(groupItemsByAisle(items))).toBe(
      'Produce\n• 100 g carrots (already have 300 g carrots)',
    );
  });

  test('a row is checked when all its items are', () => {
    const items = buildGroceryItems({ checked: true }, { checked: true });
    expect(getMergedRows(items)).toMatchObject([
      { checked: true, checkedText: null },
    ]);
  });
});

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

describe('groupItemsByRecipe', () => {
  const sections = groupItemsByRecipe(
    buildGroceryItems(
      { text: 'foil', recipeId: null, recipeTitle: null },
      { text: '2 cups flour', factor: 1.5, checked: true },
      '1 leek',
      { text: 'pinch of salt', factor: 2, ...SALAD },
    ),
  );

  test('typed items and checked rows come last', () => {
    expect(
      sections.map(({ title, rows }) => [title, ...rows.map(getRowText)]),
    ).toEqual([
      ['Soup', '1 leek', '3 cups flour'],
      ['Salad', 'pinch of salt'],
      ['Other items', 'foil'],
    ]);
  });

  test('shared text keeps a checked item in its position', () => {
    expect(formatGroceryList(sections)).toBe(
      'Soup\n✓ 3 cups flour\n• 1 leek\n\nSalad\n• pinch of salt (not scaled)\n\nOther items\n• foil',
    );
  });
});
