import fc from 'fast-check';

import { createFakeStorage } from '../../../dev/fakes/storage';
import { generateRecipes } from '../../../test/builders/library';
import { buildMeal } from '../../../test/builders/meal';
import { createTestId } from '../../../test/builders/recipe';
import { createFakeServices } from '../../../test/fakes/services';
import {
  cookingActionArbitrary,
  getPersistedState,
  launchApp,
  setUpStoreTests,
} from '../../../test/storeHarness';
import type { CookingAction } from '../../domain/cooking';
import { createRecipeItems } from '../../domain/grocery';
import type { Meal } from '../../domain/schedule';
import { HOUR_MS } from '../../domain/time';
import * as api from '..';
import { recipeDeletionsAtom } from '../atoms/recipes';
import { TABLE_ATOMS } from '../atoms/tables';

setUpStoreTests();

const ACTION_COUNT = 1000;
const RECIPES = generateRecipes(6).map(recipe => ({
  ...recipe,
  steps: recipe.steps.slice(0, 3),
  ingredients: recipe.ingredients.slice(0, 2),
}));

const pickItem = <Item>(items: Iterable<Item>, index: number) => {
  const array = [...items];
  return array[index % array.length];
};

type Operation = (
  store: api.AppStore,
  index: number,
  chooseAction: (meal: Meal) => CookingAction,
) => unknown;

const pickMeal = (store: api.AppStore, index: number) =>
  pickItem(store.get(api.mealsByIdAtom).values(), index);

/** Each operation with its relative frequency. */
const OPERATIONS: [number, Operation][] = [
  [
    20,
    (store, index) =>
      store.set(api.saveRecipeAtom, {
        ...pickItem(RECIPES, index)!,
        title: `Title ${index}`,
      }),
  ],
  [
    10,
    (store, index) =>
      store.set(api.deleteRecipeAtom, pickItem(RECIPES, index)!.id),
  ],
  [
    8,
    store =>
      store.set(
        api.undoRecipeDeletionAtom,
        store.get(recipeDeletionsAtom).at(-1)?.recipe.id ?? '',
      ),
  ],
  [
    10,
    (store, index) =>
      store.set(api.editorDraftAtom, {
        recipe: { ...pickItem(RECIPES, index)!, title: '' },
        isNew: false,
      }),
  ],
  [5, (store, index) => store.set(api.pasteTextAtom, 'x'.repeat(index % 3))],
  [
    5,
    (store, index) =>
      store.set(api.updateSettingsAtom, {
        theme: index % 2 ? 'dark' : 'light',
      }),
  ],
  [
    8,
    (store, index) => {
      const recipes = store
        .get(api.sortedRecipesAtom)
        .slice(index % 3, (index % 3) + 2);
      const meal = buildMeal(recipes, { serveAt: Date.now() + HOUR_MS });
      const put = meal.dishes.flatMap(({ recipeId, title, ingredientTexts }) =>
        createRecipeItems(
          {
            recipeId,
            recipeTitle: title,
            mealId: meal.id,
            ingredientTexts,
            factor: 1,
          },
          { now: index, createId: createTestId },
        ),
      );
      store.set(api.saveMealAtom, meal);
      store.set(api.changeGroceryItemsAtom, { put });
    },
  ],
  [
    8,
    (store, index) =>
      store.set(api.deleteMealAtom, pickMeal(store, index)?.id ?? ''),
  ],
  [
    8,
    (store, index) =>
      store.set(api.dispatchCookingActionAtom, {
        mealId: pickMeal(store, index)?.id ?? '',
        action: { type: 'startCooking' },
      }),
  ],
  [
    60,
    (store, index, chooseAction) => {
      const meal = pickMeal(store, index);
      return (
        meal &&
        store.set(api.dispatchCookingActionAtom, {
          mealId: meal.id,
          action: chooseAction(meal),
        })
      );
    },
  ],
  [
    12,
    (store, index) =>
      store.set(api.undoCookingActionAtom, pickMeal(store, index)?.id ?? ''),
  ],
  [3, store => store.set(api.addLibraryDataAtom, { recipes: RECIPES })],
  [1, store => store.set(api.deleteAllDataAtom)],
];

const commandArbitrary = fc.noBias(
  fc.record({
    operation: fc.constantFrom(
      ...OPERATIONS.flatMap(([weight, operation]) =>
        Array<Operation>(weight).fill(operation),
      ),
    ),
    index: fc.nat(1000),
    chooseAction: cookingActionArbitrary,
    fault: fc.constantFrom(
      null,
      null,
      null,
      null,
      'beforeWrite',
      'afterWrite',
      'removal',
    ),
    // 'overlap' starts the next action while this one's write is in flight.
    ending: fc.constantFrom(
      'idle',
      'idle',
      'idle',
      'idle',
      'idle',
      'overlap',
      'overlap',
      'restart',
    ),
  }),
);

const getState = (store: api.AppStore) => ({
  ...getPersistedState(store),
  undoEntries: Object.fromEntries(store.get(TABLE_ATOMS.undoEntry)),
});

const launchFromRows = (rows: Map<string, string>) =>
  launchApp({
    ...createFakeServices(),
    storage: createFakeStorage(new Map(rows)),
  });

test('1,000 random actions with write failures and a restart at every point lose nothing that was saved', async () => {
  const commands = fc.sample(commandArbitrary, ACTION_COUNT);
  /** Storage after each of its mutations, with the state that a launch from it must give. */
  const crashPoints: { rows: Map<string, string>; expectedState: unknown }[] =
    [];
  let fault: string | null = null;

  async function launchWithFaults(rows: Map<string, string>) {
    const {
      store,
      services: { storage },
    } = await launchFromRows(rows);
    const { setMany, removeMany } = storage;
    const app = { store, rows: storage.rows, savedState: getState(store) };
    const recordCrashPoint = () =>
      crashPoints.push({
        rows: new Map(app.rows),
        expectedState: app.savedState,
      });
    const injectFault = (point: string) =>
      fault === point ? Promise.reject(new Error(point)) : Promise.resolve();
    storage.setMany = async entries => {
      const state = getState(store);
      await injectFault('beforeWrite');
      await setMany(entries);
      app.savedState = state;
      recordCrashPoint();
      await injectFault('afterWrite');
    };
    storage.removeMany = async keys => {
      await injectFault('removal');
      await removeMany(keys);
      recordCrashPoint();
    };
    return app;
  }

  let app = await launchWithFaults(new Map());
  let saveErrorCount = 0;
  for (const command of commands) {
    fault = command.fault;
    jest.advanceTimersByTime(1000);
    command.operation(app.store, command.index, command.chooseAction);
    if (command.ending === 'overlap') {
      await Promise.resolve();
      continue;
    }
    await api.waitUntilIdle(app.store);
    if (app.store.get(api.hasSaveErrorAtom)) {
      saveErrorCount += 1;
    } else {
      expect(app.savedState).toEqual(getState(app.store));
    }
    if (command.ending === 'restart') {
      api.disposeAppStore(app.store);
      app = await launchWithFaults(app.rows);
    }
  }
  await api.waitUntilIdle(app.store);
  api.disposeAppStore(app.store);

  for (const { rows, expectedState } of crashPoints) {
    const { store } = await launchFromRows(rows);
    expect(store.get(api.corruptRowsAtom)).toEqual([]);
    expect(getState(store)).toEqual(expectedState);
    api.disposeAppStore(store);
  }
  expect(saveErrorCount).toBeGreaterThan(ACTION_COUNT / 10);
  expect(crashPoints.length).toBeGreaterThan(ACTION_COUNT / 3);
});
