import { parseIngredient } from '.';

describe('parseIngredient', () => {
  test.each<[string, number | null, string | null, string]>([
    ['2 cups flour', 2, 'cup', 'flour'],
    ['1 1/2 Tbsp. rapeseed oil', 1.5, 'tbsp', 'rapeseed oil'],
    ['1-1/2 t salt', 1.5, 'tsp', 'salt'],
    ['1 T honey', 1, 'tbsp', 'honey'],
    ['2 and ¼ cups rye flour, sifted', 2.25, 'cup', 'rye flour'],
    ['.5 l stock', 0.5, 'l', 'stock'],
    ['2,5 kg pumpkin', 2.5, 'kg', 'pumpkin'],
    ['1,200 g flour', 1200, 'g', 'flour'],
    ['6 fl. oz. cider', 6, 'fl oz', 'cider'],
    ['120g/4oz lard', 120, 'g', 'lard'],
    ['1 cup (200 g) of sugar', 1, 'cup', 'sugar'],
    ['2 (14 oz) cans lentils', 2, 'can', 'lentils'],
    ['3 x 200g tins tuna', 3, 'tin', 'tuna'],
    ['400g tin peaches', 400, 'g', 'peaches'],
    ['Two 5-ounce hake fillets', 2, null, 'hake fillets'],
    ['8 1/2-inch slices rye', 8, 'slice', 'rye'],
    ['2 heaped tbsp cocoa', 2, 'tbsp', 'cocoa'],
    ['3 garlic cloves, bruised', 3, 'clove', 'garlic'],
    ['7 cloves', 7, null, 'cloves'],
    ['2 rib eye steaks', 2, null, 'rib eye steaks'],
    ['2 T-bone steaks', 2, null, 'T-bone steaks'],
    ['2 boneless, skinless thighs', 2, null, 'boneless, skinless thighs'],
    ['half a swede', 0.5, null, 'swede'],
    ['• about 3 quinces', 3, null, 'quinces'],
    ['4. 2 cups oats', 2, 'cup', 'oats'],
    ['Zest of 2 clementines', 2, null, 'clementines'],
    ['Spelt flour: 200 g', 200, 'g', 'Spelt flour'],
    ['Apples x 6', 6, null, 'Apples'],
    ['big pinch of sumac', null, 'pinch', 'sumac'],
    ['a few sprigs chervil', null, 'sprig', 'chervil'],
    ['a little oil', null, null, 'a little oil'],
    ['half-and-half', null, null, 'half-and-half'],
    ['5-spice powder', null, null, '5-spice powder'],
    ['00 flour', null, null, '00 flour'],
    ['2% milk', null, null, '2% milk'],
    ['salt to taste', null, null, 'salt'],
    ['', null, null, ''],
  ])('%j', (text, quantity, unit, name) => {
    expect(parseIngredient(text)).toEqual({
      quantity,
      quantityMax: null,
      unit,
      name,
    });
  });

  test.each([
    '2-3 cups',
    '2 – 3 cups',
    '2 to 3 cups',
    'two or three cups',
    '2 cups to 3 cups',
  ])('reads the range %j', amount => {
    expect(parseIngredient(`${amount} peas`)).toEqual({
      quantity: 2,
      quantityMax: 3,
      unit: 'cup',
      name: 'peas',
    });
  });
});
