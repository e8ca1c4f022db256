import fc from 'fast-check';

import type { CookingAction } from '../src/domain/cooking/types';
import type { Recipe } from '../src/domain/recipe/types';
import type { Meal } from '../src/domain/schedule/types';
import { HOUR_MS } from '../src/domain/time';
import {
  type AppStore,
  createAppStore,
  dispatchCookingActionAtom,
  disposeAppStore,
  editorDraftAtom,
  groceryItemsAtom,
  mealsByIdAtom,
  pasteTextAtom,
  recipesByIdAtom,
  saveMealAtom,
  saveRecipeAtom,
  settingsAtom,
  undoableActionsAtom,
  waitUntilIdle,
} from '../src/store';
import { buildMeal } from './builders/meal';
import { buildRecipe, buildStep } from './builders/recipe';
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
    recipes: Object.fromEntries(store.get(recipesByIdAtom)),
    meals: Object.fromEntries(store.get(mealsByIdAtom)),
    undoableActions: Object.fromEntries(store.get(undoableActionsAtom)),
    groceryItems: store.get(groceryItemsAtom),
    settings: store.get(settingsAtom),
    editorDraft: store.get(editorDraftAtom),
    pasteText: store.get(pasteTextAtom),
  };
}

/** Saves `recipes` and schedules them for an hour from now. The default has two 10-minute steps. */
export function planMeal(
  store: AppStore,
  recipes = [buildRecipe({ steps: [buildStep(), buildStep()] })],
) {
  const meal = buildMeal(recipes, { serveAt: Date.now() + HOUR_MS });
  recipes.forEach(recipe => store.set(saveRecipeAtom, recipe));
  store.set(saveMealAtom, meal);
  return {
    meal,
    recipe: recipes[0]!,
    stepId: meal.steps[0]!.id,
    getMeal: () => store.get(mealsByIdAtom).get(meal.id)!,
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

const STEP_ACTION_TYPES = [
  'startStep',
  'pauseStep',
  'startNextTimer',
  'completeStep',
  'skipStep',
  'dismissAlarm',
] as const;

/** Yields functions that choose an action for a meal. Many of the actions do not apply. */
export const cookingActionArbitrary = fc
  .tuple(fc.noBias(fc.nat(1000)), fc.noBias(fc.nat(1000)))
  .map(([actionIndex, stepIndex]) => ({ steps }: Meal): CookingAction => {
    const stepId = steps[stepIndex % steps.length]?.id ?? 'missing';
    const actions: CookingAction[] = [
      ...STEP_ACTION_TYPES.map(type => ({ type, stepId })),
      { type: 'startStep', stepId },
      { type: 'addTime', stepId, durationSec: 60 },
      { type: 'startCooking' },
      { type: 'applyDelay', delayMin: 5 },
      { type: 'serveAtEarliestTime' },
      { type: 'resolveConflicts' },
      { type: 'resolveConflictsWithDelay' },
    ];
    return actions[actionIndex % actions.length]!;
  });
