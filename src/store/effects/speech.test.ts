import {
  buildIngredient,
  buildRecipe,
  buildStep,
} from '../../../test/builders/recipe';
import {
  advanceTime,
  launchApp,
  planMeal,
  restartApp,
  setUpStoreTests,
} from '../../../test/storeHarness';
import { setDishServings } from '../../domain/schedule';
import { MINUTE_MS } from '../../domain/time';
import { saveMealAtom, undoCookingActionAtom, updateSettingsAtom } from '..';

setUpStoreTests();

async function launchCooking(readsStepsAloud: boolean) {
  const app = await launchApp();
  app.store.set(updateSettingsAtom, { readsStepsAloud });
  const recipe = buildRecipe({
    title: 'Bread',
    ingredients: [buildIngredient('2 cups flour')],
    steps: [buildStep({ text: 'Add 2 cups flour.' })],
  });
  const plan = planMeal(app.store, [recipe]);
  app.store.set(saveMealAtom, setDishServings(plan.meal, recipe.id, 6));
  plan.dispatchAction({ type: 'startCooking' });
  return { ...app, ...plan, speakText: app.services.device.speakText };
}

test('a step is read once, scaled, when it becomes due', async () => {
  const app = await launchCooking(true);
  await advanceTime(app, 49 * MINUTE_MS);
  expect(app.speakText).not.toHaveBeenCalled();
  await advanceTime(app, 3 * MINUTE_MS);
  app.dispatchAction({ type: 'startStep', stepId: app.stepId });
  app.store.set(undoCookingActionAtom, app.meal.id);
  await restartApp(app);
  expect(app.speakText.mock.calls).toEqual([
    ['Bread, step 1. Add 3 cups flour.'],
  ]);
});

test.each([
  ['the setting is off', false, true],
  ['it became due in the background', true, false],
])(
  'a step is not read when %s',
  async (_name, readsStepsAloud, isForeground) => {
    const app = await launchCooking(readsStepsAloud);
    app.services.device.setForeground(isForeground);
    await advanceTime(app, 51 * MINUTE_MS);
    app.services.device.setForeground(true);
    await advanceTime(app, MINUTE_MS);
    expect(app.speakText).not.toHaveBeenCalled();
  },
);
