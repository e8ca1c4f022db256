import { createRecipeItems, createTypedItem } from '.';

const context = { now: 5, createId: () => 'id' };
const source = {
  recipeId: 'soup',
  recipeTitle: 'Soup',
  mealId: 'meal',
  factor: 2,
};
const createItems = (...ingredientTexts: string[]) =>
  createRecipeItems({ ...source, ingredientTexts }, context);

test('a recipe item keeps its unscaled text, factor and order', () => {
  expect(createItems('1 leek', ' 2 carrots ')[1]).toEqual({
    ...source,
    id: 'id',
    text: '2 carrots',
    checked: false,
    createdAt: 5,
    order: 1,
  });
});

test.each([
  '',
  'For the glaze',
  'Topping:',
  '2 cups water',
  '250ml/9fl oz boiling water',
  'Cold Water, as needed',
  '1 cup ice-cold water',
])('leaves out %j', text => {
  expect(createItems(text)).toEqual([]);
});

test.each([
  '1 tsp rose water',
  '1 can water chestnuts',
  '200 ml sparkling water',
  '1 cup water or stock',
  'For the top: 1 egg',
])('keeps %j', text => {
  expect(createItems(text)).toHaveLength(1);
});

test('a typed item can be water, but not blank', () => {
  expect(createTypedItem(' water ', context)).toMatchObject({
    text: 'water',
    recipeId: null,
    factor: 1,
  });
  expect(createTypedItem(' \n', context)).toBeNull();
});
