import { act, render, screen } from '@testing-library/react-native';

import AlarmApp from '../../AlarmApp';
import { applyCookingAction } from '../../src/domain/cooking';
import { MINUTE_MS } from '../../src/domain/time';
import type { Fold } from '../../src/services/device';
import { generateRecipes } from '../builders/library';
import { buildCookingMeal, getTimeAt } from '../builders/meal';
import { buildRecipe } from '../builders/recipe';
import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  finishAnimations,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

/** A meal whose 10-minute timer started at 17:50. */
function buildMealWithTimer() {
  const meal = buildCookingMeal();
  return applyCookingAction(
    meal,
    { type: 'startStep', stepId: meal.steps[0]!.id },
    getTimeAt(-10),
  );
}

afterEach(() => jest.restoreAllMocks());

test('a failed write displays "Couldn\'t save" until Retry succeeds', async () => {
  const { services } = await renderApp({ recipes: [buildRecipe()] });
  services.storage.failsWrites = true;
  await pressControl('Plan a dinner');
  await pressControl(/^Holiday/, 'radio');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

  services.storage.failsWrites = false;
  await pressControl('Retry');

  expect(screen.queryByText("Couldn't save")).toBeNull();
});

test('a failed read offers Retry, which opens the stored recipes', async () => {
  const { services } = await renderApp({ recipes: [buildRecipe()] });
  services.storage.failsReads = true;
  await restartApp(services);
  expect(screen.getByText("Couldn't open your recipes")).toBeOnTheScreen();

  services.storage.failsReads = false;
  await pressControl('Retry');
  await openTab('Recipes');

  expect(screen.getByText('Tomato Sauce')).toBeOnTheScreen();
});

test('a corrupt recipe is named on Tonight', async () => {
  const recipe = buildRecipe();
  const { services } = await renderApp({ recipes: [recipe] });
  const key = [...services.storage.rows.keys()].find(rowKey =>
    rowKey.includes(recipe.id),
  )!;
  services.storage.rows.set(key, JSON.stringify({ title: recipe.title }));

  await restartApp(services);

  expect(screen.getByText(/Tomato Sauce.*couldn't be read/)).toBeOnTheScreen();
});

test('a timer rings while the recovery screen is displayed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.imageStore.getUri = () => {
    throw new Error('getUri failed during render');
  };
  await renderApp({
    services,
    recipes: [buildRecipe({ photoName: 'photo.jpg' })],
    meals: [buildMealWithTimer()],
    now: getTimeAt(-1),
  });
  await openTab('Recipes');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(services.alarmPlayer.startLoop).toHaveBeenCalled();
  expect(
    screen.getByRole('button', { name: 'Stop, Simmer sauce' }),
  ).toBeOnTheScreen();
});

test('a library of 2,000 recipes renders only the visible cards', async () => {
  await renderApp({ recipes: generateRecipes(2000) });
  await openTab('Recipes');
  expect(screen.getAllByText(/^Serves /).length).toBeLessThan(40);
});

describe('folding', () => {
  async function renderFoldable() {
    const services = createFakeServices();
    await renderApp({ services, recipes: [buildRecipe()] });
    const [reportFold] = services.device.subscribeToFold.mock.calls[0]!;
    return async (fold: Fold | null) => {
      act(() => reportFold(fold));
      await finishAnimations();
    };
  }

  const FOLD = { left: 195, width: 0 };

  test('unfolding places the open recipe beside the list', async () => {
    const setFold = await renderFoldable();
    await openTab('Recipes');
    await pressControl(/^Tomato Sauce/);

    await setFold(FOLD);

    expect(screen.getByLabelText('Search recipes')).toBeOnTheScreen();
    expect(screen.getByText('Directions')).toBeOnTheScreen();
  });

  test('folding keeps the selected recipe open', async () => {
    const setFold = await renderFoldable();
    await setFold(FOLD);
    await openTab('Recipes');
    await pressControl(/^Tomato Sauce/);

    await setFold(null);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.getByText('Directions')).toBeOnTheScreen();
  });
});

test('the lock-screen alarm closes once its timer is stopped', async () => {
  const { services, store } = await renderApp({
    meals: [buildMealWithTimer()],
    now: getTimeAt(1),
  });
  const onClose = jest.fn();
  render(<AlarmApp services={services} store={store} onClose={onClose} />);
  expect(onClose).not.toHaveBeenCalled();

  await pressControl('Stop, Simmer sauce');

  expect(onClose).toHaveBeenCalledTimes(1);
});
