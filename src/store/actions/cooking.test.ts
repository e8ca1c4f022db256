import fc from 'fast-check';

import { generateRecipes } from '../../../test/builders/library';
import {
  advanceTime,
  cookingActionArbitrary,
  launchApp,
  planMeal,
  restartApp,
  setUpStoreTests,
  startTimer,
} from '../../../test/storeHarness';
import { type Alarm, getExpectedAlarms } from '../../domain/cooking';
import {
  cancelMeal,
  type Meal,
  setDishServings,
  setServeAt,
} from '../../domain/schedule';
import { MINUTE_MS } from '../../domain/time';
import {
  disposeAppStore,
  mealsByIdAtom,
  ringingStepsAtom,
  saveMealAtom,
  saveRecipeAtom,
  undoableActionsAtom,
  undoCookingActionAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

const commandsArbitrary = fc.array(
  fc.record({
    chooseAction: cookingActionArbitrary,
    elapsedSec: fc.nat(300),
    isForeground: fc.boolean(),
    isUndo: fc.constantFrom(false, false, false, true),
  }),
  { maxLength: 100, size: 'max' },
);

/** Dismissal is not an undo step, so Undo does not restore it. */
const omitDismissals = (meal: Meal | undefined) =>
  meal && {
    ...meal,
    steps: meal.steps.map(step => ({ ...step, alarmDismissedAt: null })),
  };

test('Undo restores each earlier meal after up to 100 actions and a restart', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const app = await launchApp();
      const { meal, getMeal, dispatchAction } = planMeal(
        app.store,
        generateRecipes(2),
      );
      const history: ReturnType<typeof omitDismissals>[] = [];
      for (const { chooseAction, elapsedSec } of commands) {
        jest.advanceTimersByTime(elapsedSec * 1000);
        const previous = omitDismissals(getMeal());
        dispatchAction(chooseAction(getMeal()));
        if (
          JSON.stringify(omitDismissals(getMeal())) !== JSON.stringify(previous)
        ) {
          history.push(previous);
        }
      }
      const { store } = await restartApp(app);
      for (const expectedMeal of history.reverse()) {
        store.set(undoCookingActionAtom, meal.id);
        expect(omitDismissals(store.get(mealsByIdAtom).get(meal.id))).toEqual(
          expectedMeal,
        );
      }
      expect(store.get(undoableActionsAtom).size).toBe(0);
      disposeAppStore(store);
    }),
    { numRuns: 25, endOnFailure: true },
  ));

test('scheduled alarms equal expected alarms after every action', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const { store, services } = await launchApp();
      const { meal, getMeal, dispatchAction } = startTimer(
        store,
        generateRecipes(3),
      );
      for (const {
        chooseAction,
        elapsedSec,
        isForeground,
        isUndo,
      } of commands) {
        services.device.setForeground(isForeground);
        jest.advanceTimersByTime(elapsedSec * 1000);
        if (isUndo) {
          store.set(undoCookingActionAtom, meal.id);
        } else {
          dispatchAction(chooseAction(getMeal()));
        }
        await waitUntilIdle(store);

        const now = Date.now();
        // An alarm that has fired keeps the text that it fired with.
        const formatAlarm = ({ id, at, body }: Alarm) =>
          [id, at, at > now && body].join();
        const expectedAlarms = getExpectedAlarms([getMeal()], now).filter(
          ({ at }) => !isForeground || at > now,
        );
        // A fired reminder may stay displayed.
        const scheduledAlarms = [...services.scheduler.alarms]
          .map(([id, alarm]) => ({ id, ...alarm }))
          .filter(({ at, kind }) => kind === 'timer' || at > now);
        expect(scheduledAlarms.map(formatAlarm).sort()).toEqual(
          expectedAlarms.map(formatAlarm).sort(),
        );
      }
      disposeAppStore(store);
    }),
    { numRuns: 20, endOnFailure: true },
  ));

test('the history holds the latest 100 actions', async () => {
  const { store, services } = await launchApp();
  const { meal, getMeal, dispatchAction } = startTimer(store);
  for (let count = 0; count < 130; count++) {
    dispatchAction({ type: 'applyDelay', delayMin: 1 });
  }
  await waitUntilIdle(store);
  const keys = [...services.storage.rows.keys()];
  expect(keys.filter(key => key.startsWith('undoEntry:'))).toHaveLength(100);
  for (let count = 0; count < 130; count++) {
    store.set(undoCookingActionAtom, meal.id);
  }
  expect(getMeal().delayMin).toBe(30);
});

test('a dismissal is not an undo step and survives the undoing of an earlier action', async () => {
  const app = await launchApp();
  const { meal, stepId, dispatchAction } = startTimer(app.store);
  await advanceTime(app, 11 * MINUTE_MS);
  dispatchAction({ type: 'applyDelay', delayMin: 5 });
  dispatchAction({ type: 'dismissAlarm', stepId });
  expect(app.store.get(undoableActionsAtom).get(meal.id)).toEqual({
    type: 'applyDelay',
    delayMin: 5,
  });
  app.store.set(undoCookingActionAtom, meal.id);
  expect(app.store.get(ringingStepsAtom)).toEqual([]);
});

test.each<[string, boolean, (meal: Meal) => Meal]>([
  ['a rename', true, meal => ({ ...meal, title: 'Brunch' })],
  [
    'new servings',
    true,
    meal => setDishServings(meal, meal.dishes[0]!.recipeId, 9),
  ],
  [
    'a new serve time',
    false,
    meal => setServeAt(meal, meal.serveAt + MINUTE_MS),
  ],
  ['a cancellation', false, cancelMeal],
])(
  'Undo never reverts %s (history kept: %s)',
  async (_name, keepsHistory, editMeal) => {
    const { store } = await launchApp();
    const { meal, getMeal } = startTimer(store);
    const editedMeal = editMeal(getMeal());
    store.set(saveMealAtom, editedMeal);
    store.set(undoCookingActionAtom, meal.id);
    expect(getMeal()).toEqual({
      ...editedMeal,
      steps: (keepsHistory ? meal : editedMeal).steps,
    });
  },
);

test('undoing the start of cooking applies a recipe edit made meanwhile', async () => {
  const app = await launchApp();
  const { meal, recipe, getMeal, dispatchAction } = planMeal(app.store);
  dispatchAction({ type: 'startCooking' });
  await advanceTime(app, MINUTE_MS);
  app.store.set(saveRecipeAtom, { ...recipe, steps: recipe.steps.slice(1) });
  expect(getMeal().steps).toHaveLength(2);
  app.store.set(undoCookingActionAtom, meal.id);
  expect(getMeal().steps).toHaveLength(1);
});
