import type { CookingAction } from '../src/domain/cooking/types';
import type { Recipe } from '../src/domain/recipe/types';
import { addDish, createMeal } from '../src/domain/schedule';
import type { Meal } from '../src/domain/schedule/types';
import { HOUR_MS } from '../src/domain/time';
import {
  type AppStore,
  createAppStore,
  dispatchCookingActionAtom,
  disposeAppStore,
  editorDraftAtom,
  groceryItemsAtom,
  mealsAtom,
  pasteTextAtom,
  recipesAtom,
  saveMealAtom,
  saveRecipeAtom,
  settingsAtom,
  undoableActionsAtom,
  waitUntilIdle,
} from '../src/store';
import { buildRecipe, buildStep, createTestId } from './builders/recipe';
import { createFakeServices, type FakeServices } from './fakes/services';

export const START_TIME = Date.UTC(2027, 0, 11, 16);

const openStores: AppStore[] = [];

/** Installs fake timers at `START_TIME` and disposes each test's stores. */
export function setUpStoreTests() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => {
    openStores.splice(0).forEach(disposeAppStore);
    jest.useRealTimers();
  });
}

export function createTestStore(services: FakeServices): AppStore {
  const store = createAppStore(services);
  openStores.push(store);
  return store;
}

export async function launchApp(services = createFakeServices()) {
  const store = createTestStore(services);
  await waitUntilIdle(store);
  return { store, services };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

export async function restartApp({ store, services }: TestApp) {
  await waitUntilIdle(store);
  disposeAppStore(store);
  return launchApp(services);
}

export async function advanceTime({ store }: TestApp, durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle(store);
}

/** Everything that must survive a restart. */
export function getPersistedState(store: AppStore) {
  return {
    recipes: Object.fromEntries(store.get(recipesAtom)),
    meals: Object.fromEntries(store.get(mealsAtom)),
    undoableActions: Object.fromEntries(store.get(undoableActionsAtom)),
    groceryItems: store.get(groceryItemsAtom),
    settings: store.get(settingsAtom),
    editorDraft: store.get(editorDraftAtom),
    pasteText: store.get(pasteTextAtom),
  };
}

export function buildMeal(recipes: Recipe[], serveAt = Date.now() + HOUR_MS) {
  return recipes.reduce<Meal>((meal, recipe) => {
    const result = addDish(meal, recipe);
    if (typeof result === 'string') {
      throw new Error(`addDish rejected "${recipe.title}": ${result}`);
    }
    return result;
  }, createMeal({ id: createTestId(), serveAt, mode: 'holiday' }));
}

/** Saves `recipes` and schedules them for an hour from now. The default has two 10-minute steps. */
export function planMeal(
  store: AppStore,
  recipes = [buildRecipe({ steps: [buildStep(), buildStep()] })],
) {
  const meal = buildMeal(recipes);
  recipes.forEach(recipe => store.set(saveRecipeAtom, recipe));
  store.set(saveMealAtom, meal);
  return {
    meal,
    recipe: recipes[0]!,
    stepId: meal.steps[0]!.id,
    getMeal: () => store.get(mealsAtom).get(meal.id)!,
    dispatchAction: (action: CookingAction) =>
      store.set(dispatchCookingActionAtom, { mealId: meal.id, action }),
  };
}

/** A cooking meal whose first step's timer started now. */
export function startTimer(store: AppStore, recipes?: Recipe[]) {
  const plan = planMeal(store, recipes);
  plan.dispatchAction({ type: 'startCooking' });
  plan.dispatchAction({ type: 'startStep', stepId: plan.stepId });
  return { ...plan, endsAt: plan.getMeal().steps[0]!.endsAt! };
}
