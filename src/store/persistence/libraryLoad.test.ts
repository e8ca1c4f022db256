// Actions in the second load stage, when the app is usable and recipes are still loading.
import { generateRecipes } from '../../../test/builders/library';
import { buildMeal } from '../../../test/builders/meal';
import {
  createStoredApp,
  launchWithHeldLibrary,
} from '../../../test/builders/storedApp';
import {
  createTestStore,
  launchApp,
  setUpStoreTests,
  START_TIME,
} from '../../../test/storeHarness';
import type { Recipe } from '../../domain/recipe/types';
import {
  addLibraryDataAtom,
  type AppStore,
  deleteAllDataAtom,
  disposeAppStore,
  editorDraftAtom,
  handleAlarmResponse,
  isLibraryLoadedAtom,
  recipesByIdAtom,
  saveMealAtom,
  saveRecipeAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

test('an alarm response completes', async () => {
  const { services, rows, meal, stepId, endsAt } = await createStoredApp();
  const { store } = await launchWithHeldLibrary(services);
  await handleAlarmResponse(store, {
    action: 'addMinute',
    mealId: meal.id,
    stepId,
    at: endsAt,
  });
  expect(store.get(isLibraryLoadedAtom)).toBe(false);
  expect(rows.get(`meal:${meal.id}`)).toContain(`"endsAt":${endsAt + 60000}`);
});

test('a saved recipe is not replaced by its stored version', async () => {
  const { services, recipe } = await createStoredApp();
  const { store, releaseLibrary } = await launchWithHeldLibrary(services);
  store.set(saveRecipeAtom, { ...recipe, title: 'Edited' });
  releaseLibrary();
  await waitUntilIdle(store);
  expect(store.get(recipesByIdAtom).get(recipe.id)?.title).toBe('Edited');
});

test('deleting all data includes the recipes that are not loaded', async () => {
  const { services, rows } = await createStoredApp(60);
  const { store, releaseLibrary } = await launchWithHeldLibrary(services);
  await store.set(deleteAllDataAtom);
  releaseLibrary();
  await waitUntilIdle(store);
  expect(store.get(recipesByIdAtom).size).toBe(0);
  expect([...rows.keys()]).toEqual(['version']);
});

const saveMealInState =
  (state: 'draft' | 'scheduled' | 'finished') =>
  (store: AppStore, recipe: Recipe) =>
    store.set(saveMealAtom, {
      ...buildMeal([recipe], { serveAt: START_TIME }),
      state,
    });

test.each([
  ['a draft meal', saveMealInState('draft')],
  ['a scheduled meal', saveMealInState('scheduled')],
  ['a finished meal', saveMealInState('finished')],
  [
    'the editor draft',
    (store: AppStore, recipe: Recipe) =>
      store.set(editorDraftAtom, { recipe, isNew: false }),
  ],
])('the recipe of %s is in the first batch', async (_, addReference) => {
  const app = await launchApp();
  const recipes = generateRecipes(60);
  const lastRecipe = recipes.at(-1)!;
  await app.store.set(addLibraryDataAtom, { recipes });
  addReference(app.store, lastRecipe);
  await waitUntilIdle(app.store);
  disposeAppStore(app.store);

  const store = createTestStore(app.services);
  const loadedIdsByBatch: string[][] = [];
  store.sub(recipesByIdAtom, () =>
    loadedIdsByBatch.push([...store.get(recipesByIdAtom).keys()]),
  );
  await waitUntilIdle(store);
  expect(loadedIdsByBatch.length).toBeGreaterThan(1);
  expect(loadedIdsByBatch[0]).toContain(lastRecipe.id);
});
