import { buildGroceryItems } from '../../../test/builders/groceryItems';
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
    [['½ cup oil', '21 tbsp oil'], '1¾ cups + 1 tbsp oil'],
    [['⅓ cup cocoa', '½ cup cocoa'], '¾ cup + 4 tsp cocoa'],
    [['1 lb beef', '18 oz beef'], '2 lb + 2 oz beef'],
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
    [['3 scallions', '2 green onions'], '5 scallions'],
    [['1 dozen eggs', '2 eggs'], '14 eggs'],
    [['2 stalks celery', '1 celery rib'], '3 stalks celery'],
    [
      ['1 cup butter, unsalted', '1 cup unsalted butter'],
      '2 cups unsalted butter',
    ],
    [['1 can corn, 15 oz', '2 cans corn (15 oz each)'], '3 (15 oz) cans corn'],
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
    ['1 cup tomatoes, canned', '1 cup tomatoes'],
    ['1 cup flour (gluten-free)', '1 cup flour'],
    ['1 egg, beaten with 1 tsp milk', '2 eggs'],
    ['1 tbsp dill or 1 tsp dried', '1 tbsp dill or 1 tsp dried'],
    ['2 cans corn (30 oz total)', '2 cans corn (30 oz total)'],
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
