import { getScaleFactor, scaleIngredientText, segmentIngredientText } from '.';

type Case = [text: string, factor: number, expected: string];

const CASES: Record<string, Case[]> = {
  fractions: [
    ['2 cups flour', 1.5, '3 cups flour'],
    ['1 ¾ cups buttermilk', 2, '3½ cups buttermilk'],
    ['1 cup milk', 1 / 3, '⅓ cup milk'],
    ['2 tbsp jar pesto', 2, '4 tbsp jar pesto'],
    ['1/3 cup oil', 3, '1 cup oil'],
    ['1/4 tsp mace', 0.5, '⅛ tsp mace'],
    ['1/4 tsp cayenne', 0.25, '1/16 tsp cayenne'],
    ['1/8 tsp nutmeg', 0.01, '1/16 tsp nutmeg'],
    ['1.5 tbsp miso', 1.5, '2¼ tbsp miso'],
  ],
  'metric amounts': [
    ['250g dark chocolate', 1.5, '375g dark chocolate'],
    ['125 g lard', 1.5, '187.5 g lard'],
    ['500 g flour', 2 / 3, '333 g flour'],
    ['0.1 l stock', 3, '0.3 l stock'],
    ['2,5 kg pumpkin', 0.5, '1,25 kg pumpkin'],
    ['½ kg plums', 3, '1.5 kg plums'],
    ['0.1 g saffron', 0.01, '0.001 g saffron'],
  ],
  'number formats': [
    ['1.500 g flour', 2, '3000 g flour'],
    ['1 000 ml stock', 2, '2000 ml stock'],
    ['1,000 g flour', 0.5, '500 g flour'],
    ['1,250 kg plums', 2, '2.5 kg plums'],
    ['1.125 cups oats', 2, '2¼ cups oats'],
    ['1 and 1/2 cups oats', 2, '3 cups oats'],
    ['1 / 2 cup milk', 2, '1 cup milk'],
    ['a 1/2 cup sugar', 2, '1 cup sugar'],
    ['3/4 of a cup of milk', 2, '1½ cups of milk'],
    ['Juice of ½ a lemon', 4, 'Juice of 2 lemons'],
  ],
  'counts after the name': [
    ['Eggs x2', 2, 'Eggs x4'],
    ['Eggs (3)', 2, 'Eggs (6)'],
    ['onions 2', 1.5, 'onions 3'],
  ],
  ranges: [
    ['between 2 and 3 cups flour', 2, 'between 4 and 6 cups flour'],
    ['2-3 leeks', 2, '4-6 leeks'],
    ['1 to 2 cups stock', 0.5, '½ to 1 cup stock'],
    ['60g-80g feta', 2, '120g-160g feta'],
  ],
  'equivalents and additions': [
    ['1 cup (200 g) sugar', 3, '3 cups (600 g) sugar'],
    ['100g/4oz butter', 2, '200g/8oz butter'],
    ['600g/1lb 5oz swede', 1.5, '900g/1lb 15½oz swede'],
    ['1 stick (113 g) butter', 2, '2 sticks (226 g) butter'],
    ['1 cup plus 1 tablespoon rye', 2, '2 cups plus 2 tablespoons rye'],
    ['2 tbsp lime juice (from 1 lime)', 2, '4 tbsp lime juice (from 2 limes)'],
    ['1 lb beets (about 3)', 2, '2 lb beets (about 6)'],
    ['1 tbsp dill or 1 tsp dried', 2, '2 tbsp dill or 2 tsp dried'],
    ['2 eggs plus 1 yolk', 2, '4 eggs plus 2 yolks'],
    ['2 (30 ml) tbsp rum', 2, '4 (60 ml) tbsp rum'],
    ['2 cans beans (30 oz total)', 2, '4 cans beans (60 oz total)'],
    ['1 tsp each cumin and mace', 2, '2 tsp each cumin and mace'],
  ],
  plurals: [
    ['1 carrot', 2, '2 carrots'],
    ['1/2 lime', 2, '1 lime'],
    ['2 cups peas', 0.5, '1 cup peas'],
    ['2 tomatoes, diced', 0.5, '1 tomato, diced'],
    ['1 bay leaf', 2, '2 bay leaves'],
    ['2 red chillies', 0.5, '1 red chilli'],
    ['1 garlic clove', 3, '3 garlic cloves'],
    ['1 pinch salt', 2, '2 pinches salt'],
    ['1 onion finely chopped', 2, '2 onions finely chopped'],
    ['1 whole finely minced chile', 2, '2 whole finely minced chiles'],
    ['1 glass cider', 2, '2 glasses cider'],
    ['1 lemon or lime', 2, '2 lemons or limes'],
    ['1 red or green pepper', 2, '2 red or green peppers'],
    ['1 leg of lamb', 2, '2 legs of lamb'],
    ['1 star anise', 2, '2 star anise'],
    ['2 dozen oysters', 0.5, '1 dozen oysters'],
    ['1 egg white', 2, '2 egg whites'],
    ['2 cookies', 0.5, '1 cookie'],
    ['1 Zwiebel', 2, '2 Zwiebel'],
    ['1 cebolla picada', 2, '2 cebolla picada'],
    ['1 EGG', 2, '2 EGGS'],
    ['Juice of 1 lemon', 2, 'Juice of 2 lemons'],
    ['an apple', 2, '2 apples'],
    ['Half a cup of cream', 4, '2 cups of cream'],
  ],
  'sizes that stay': [
    ['1 (14 oz) can coconut milk', 2, '2 (14 oz) cans coconut milk'],
    ['1 can (14 oz/400 g) lentils', 2, '2 cans (14 oz/400 g) lentils'],
    ['1 14-ounce jar pesto', 2, '2 14-ounce jars pesto'],
    ['3 x 200g tins tuna', 2, '6 x 200g tins tuna'],
    ['400g tin peaches', 2, '2 x 400g tins peaches'],
    ['3cm piece galangal', 2, '2 x 3cm pieces galangal'],
    ['A 3/4-pound swede', 2, '2 x 3/4-pound swedes'],
    ['4 (1/2 inch thick) pork chops', 2, '8 (1/2 inch thick) pork chops'],
    ['2 trout (300g/10oz each)', 2, '4 trout (300g/10oz each)'],
    ['2 quail, each about 150 g', 2, '4 quail, each about 150 g'],
    ['4 hake fillets (5 oz)', 2, '8 hake fillets (5 oz)'],
    ['1 lb prawns (16 to 20 per pound)', 2, '2 lb prawns (16 to 20 per pound)'],
    ['1 lb beef (80/20)', 2, '2 lb beef (80/20)'],
    ['1 cup 2% yogurt', 2, '2 cups 2% yogurt'],
    ['1 cup water (110°F)', 2, '2 cups water (110°F)'],
    ['1 cup water, at 40 C', 2, '2 cups water, at 40 C'],
    ['1 cup rice, soaked 2 hours', 2, '2 cups rice, soaked 2 hours'],
    ['1 lime, cut into 6 wedges', 2, '2 limes, cut into 6 wedges'],
    ['1 tsp 5 spice (see note 2)', 2, '2 tsp 5 spice (see note 2)'],
    ['1-15 oz can corn', 2, '2-15 oz cans corn'],
    ['2 - 8 oz packages tofu', 2, '4 - 8 oz packages tofu'],
    ['14-15 oz can corn', 2, '2 x 14-15 oz cans corn'],
    ['1/2 of a 14 oz can corn', 2, '1 14 oz can corn'],
    ['1 cup 1/2 and 1/2', 2, '2 cups 1/2 and 1/2'],
    [
      '2 chops, 1 inch thick (1 lb total)',
      2,
      '4 chops, 1 inch thick (2 lb total)',
    ],
    ['1 9-inch pie shell', 2, '2 9-inch pie shells'],
  ],
};

describe.each(Object.entries(CASES))('scaleIngredientText: %s', (_, cases) => {
  test.each(cases)('%j × %d', (text, factor, expected) => {
    expect(scaleIngredientText(text, factor)).toBe(expected);
  });

  test.each(cases)('%j with non-breaking spaces', (text, factor, expected) => {
    const scaled = scaleIngredientText(text.replace(/ /g, '\u00a0'), factor);
    expect(scaled.replace(/\u00a0/g, ' ')).toBe(expected);
  });

  test.each(cases)('%j with double spaces', (text, factor, expected) => {
    const scaled = scaleIngredientText(text.replace(/ /g, '  '), factor);
    expect(scaled.replace(/ +/g, ' ')).toBe(expected);
  });

  test.each(cases)('%j in upper case', (text, factor, expected) => {
    const scaled = scaleIngredientText(text.toUpperCase(), factor);
    expect(scaled.toLowerCase()).toBe(expected.toLowerCase());
  });
});

describe('segmentIngredientText', () => {
  test('marks the quantity and unit at factor 1', () => {
    expect(segmentIngredientText('1/2 cup (100 g) rice', 1).segments).toEqual([
      { text: '1/2 cup', kind: 'amount' },
      { text: ' (', kind: 'plain' },
      { text: '100 g', kind: 'amount' },
      { text: ') rice', kind: 'plain' },
    ]);
  });

  test.each([
    ['a pinch of salt', true],
    ['handful of basil', true],
    ['a few sprigs thyme', true],
    ['l/2 cup sugar', true],
    ['11/2 cups sugar', true],
    ['100 g pasta per person', true],
    ['1 cup water for every 2 cups rice', true],
    ['9x13-inch baking pan', true],
    ['garlic 4', true],
    ['7 Up, chilled', false],
    ['flour type 55', false],
    ['salt to taste', false],
    ['2% milk', false],
    ['00 flour', false],
    ['butter for a 9-inch pan', false],
  ])('leaves %j as written, with isUnscaled %s', (text, isUnscaled) => {
    const segments = [{ text, kind: 'plain' }];
    expect(segmentIngredientText(text, 2)).toEqual({ segments, isUnscaled });
    expect(segmentIngredientText(text, 1).isUnscaled).toBe(false);
  });
});

test.each([
  [4, 6, 1.5],
  [null, 6, 1],
  [4, null, 1],
])('getScaleFactor(%s, %s) is %d', (listedServings, servings, expected) => {
  expect(getScaleFactor(listedServings, servings)).toBe(expected);
});
