import { buildGroceryItems } from '../../../test/builders/groceryItems';
import { RECIPE_COLORS } from '../recipe/colors';
import type { Dish } from '../schedule/types';
import {
  editRowText,
  type GroceryItem,
  groupItemsByAisle,
  syncItemsWithMeal,
} from '.';

const NO_CHANGES = { changedItems: [], deletedIds: [] };

function editFirstRow(items: GroceryItem[], text: string) {
  const row = groupItemsByAisle(items)[0]?.rows[0];
  return row && editRowText(items, row, text);
}

describe('editRowText', () => {
  test('the displayed text changes nothing', () => {
    expect(editFirstRow(buildGroceryItems({}, {}), '2 leeks')).toEqual(
      NO_CHANGES,
    );
  });

  test.each([
    [1, 'meal'],
    [2, null],
  ])(
    'an item at factor %d keeps its recipe and gets mealId %s',
    (factor, mealId) => {
      expect(
        editFirstRow(buildGroceryItems({ factor, mealId: 'meal' }), '5 leeks'),
      ).toMatchObject({
        changedItems: [
          { id: '0', text: '5 leeks', factor: 1, recipeId: 'soup', mealId },
        ],
        deletedIds: [],
      });
    },
  );

  test('a row of two recipes becomes one typed item', () => {
    expect(
      editFirstRow(buildGroceryItems({}, { recipeId: 'pie' }), '5 leeks'),
    ).toMatchObject({
      changedItems: [
        { id: '0', text: '5 leeks', recipeId: null, recipeTitle: null },
      ],
      deletedIds: ['1'],
    });
  });

  test('blank text deletes the unchecked share only', () => {
    expect(editFirstRow(buildGroceryItems({ checked: true }, {}), ' ')).toEqual(
      { changedItems: [], deletedIds: ['1'] },
    );
  });
});

describe('syncItemsWithMeal', () => {
  const items = buildGroceryItems(
    { mealId: 'meal', checked: true },
    { mealId: 'meal', text: 'salt', checked: true },
    { mealId: 'other' },
    {},
  );
  const syncServings = (servings: number) => {
    const dish: Dish = {
      recipeId: 'soup',
      title: 'Soup',
      color: RECIPE_COLORS[0],
      listedServings: 4,
      servings,
      serveOffsetMin: 0,
      ingredientTexts: [],
      ingredientSections: [],
      advancePrepSteps: [],
      unconfirmedStepNumbers: [],
    };
    return syncItemsWithMeal(items, { id: 'meal', dishes: [dish] });
  };

  test('equal servings change nothing', () => {
    expect(syncServings(4)).toEqual(NO_CHANGES);
  });

  test('more servings uncheck only the items that grow', () => {
    expect(syncServings(6).changedItems).toMatchObject([
      { id: '0', factor: 1.5, checked: false },
      { id: '1', factor: 1.5, checked: true },
    ]);
  });

  test('fewer servings keep the checks', () => {
    expect(syncServings(2).changedItems[0]).toMatchObject({
      factor: 0.5,
      checked: true,
    });
  });

  test("a removed dish deletes only that meal's items", () => {
    expect(syncItemsWithMeal(items, { id: 'meal', dishes: [] })).toEqual({
      changedItems: [],
      deletedIds: ['0', '1'],
    });
  });
});
