import {
  buildRecipe,
  buildStep,
  createTestId,
} from '../../../test/builders/recipe';
import {
  getPersistedState,
  launchApp,
  planMeal,
  restartApp,
  setUpStoreTests,
} from '../../../test/storeHarness';
import { createRecipeItems } from '../../domain/grocery';
import { setDishServings } from '../../domain/schedule';
import {
  changeGroceryItemsAtom,
  deleteAllDataAtom,
  deleteMealAtom,
  deleteRecipeAtom,
  editorDraftAtom,
  groceryItemsAtom,
  mealsByIdAtom,
  recipesByIdAtom,
  saveMealAtom,
  saveRecipeAtom,
  undoRecipeDeletionAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

/** A scheduled meal of two dishes, with one grocery item for the first. */
async function launchWithMeal() {
  const app = await launchApp();
  const plan = planMeal(app.store, [
    buildRecipe(),
    buildRecipe({ title: 'Rice' }),
  ]);
  const put = createRecipeItems(
    {
      recipeId: plan.recipe.id,
      recipeTitle: plan.recipe.title,
      mealId: plan.meal.id,
      ingredientTexts: ['4 tomatoes'],
      factor: 1,
    },
    { now: 0, createId: createTestId },
  );
  app.store.set(changeGroceryItemsAtom, { put });
  await waitUntilIdle(app.store);
  return { ...app, ...plan };
}

test('saving writes the recipe, its draft removal, its meals and their items at once', async () => {
  const { store, services, recipe, getMeal } = await launchWithMeal();
  const editedRecipe = {
    ...recipe,
    title: 'Ragu',
    steps: [buildStep({ timeConfirmed: false })],
  };
  store.set(editorDraftAtom, { recipe: editedRecipe, isNew: false });
  await waitUntilIdle(store);
  const setMany = jest.spyOn(services.storage, 'setMany');

  expect(store.set(saveRecipeAtom, editedRecipe)).toEqual([getMeal()]);
  await waitUntilIdle(store);
  expect(getMeal().state).toBe('draft');
  expect(
    setMany.mock.calls.map(([entries]) =>
      Object.keys(entries).map(key => key.split(':')[0]),
    ),
  ).toEqual([['version', 'recipe', 'editorDraft', 'meal', 'groceryItem']]);
});

test('editing only the notes rebuilds no meal and keeps the draft of another recipe', async () => {
  const { store, recipe } = await launchWithMeal();
  const draft = { recipe: buildRecipe(), isNew: true };
  store.set(editorDraftAtom, draft);
  expect(store.set(saveRecipeAtom, { ...recipe, notes: 'Less salt' })).toEqual(
    [],
  );
  expect(store.get(editorDraftAtom)).toBe(draft);
});

test('a recipe that is cooking cannot be deleted', async () => {
  const { store, recipe, dispatchAction } = await launchWithMeal();
  dispatchAction({ type: 'startCooking' });
  expect(store.set(deleteRecipeAtom, recipe.id)).toBe('cooking');
  expect(store.get(recipesByIdAtom).has(recipe.id)).toBe(true);
});

test('deleting removes the dish and its items, and Undo restores them', async () => {
  const app = await launchWithMeal();
  const { store, recipe, getMeal } = app;
  const expectedState = getPersistedState(store);
  expect(store.set(deleteRecipeAtom, recipe.id)).toBe('deleted');
  expect(getMeal().dishes.map(dish => dish.title)).toEqual(['Rice']);
  expect(store.get(groceryItemsAtom)).toEqual([]);

  await waitUntilIdle(store);
  store.set(undoRecipeDeletionAtom, recipe.id);
  expect(getPersistedState((await restartApp(app)).store)).toEqual(
    expectedState,
  );
});

test('undoing a deletion keeps later edits to the meal and the servings of the dish', async () => {
  const { store, recipe, getMeal } = await launchWithMeal();
  store.set(saveMealAtom, setDishServings(getMeal(), recipe.id, 8));
  store.set(deleteRecipeAtom, recipe.id);
  store.set(saveMealAtom, { ...getMeal(), title: 'Brunch' });
  store.set(undoRecipeDeletionAtom, recipe.id);
  expect(getMeal()).toMatchObject({
    title: 'Brunch',
    dishes: [{ servings: 4 }, { servings: 8 }],
  });
  expect(store.get(groceryItemsAtom)).toMatchObject([{ factor: 2 }]);
});

test('undoing a deletion does not restore a deleted meal or its items', async () => {
  const { store, recipe, meal } = await launchWithMeal();
  store.set(deleteRecipeAtom, recipe.id);
  store.set(deleteMealAtom, meal.id);
  store.set(undoRecipeDeletionAtom, recipe.id);
  expect([
    store.get(recipesByIdAtom).size,
    store.get(mealsByIdAtom).size,
    store.get(groceryItemsAtom).length,
  ]).toEqual([2, 0, 0]);
});

test('a deletion cannot be undone after deleting all data', async () => {
  const { store, recipe } = await launchWithMeal();
  store.set(deleteRecipeAtom, recipe.id);
  await store.set(deleteAllDataAtom);
  store.set(undoRecipeDeletionAtom, recipe.id);
  expect(store.get(recipesByIdAtom).size).toBe(0);
});
