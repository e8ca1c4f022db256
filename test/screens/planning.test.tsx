import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Recipe } from '../../src/domain/recipe/types';
import { cancelMeal, type Meal } from '../../src/domain/schedule';
import type { Timestamp } from '../../src/domain/time';
import { mealsByIdAtom } from '../../src/store';
import { buildCookingMeal, buildMeal, getTimeAt } from '../builders/meal';
import { buildRecipe, buildStep } from '../builders/recipe';
import { createFakeServices } from '../fakes/services';
import {
  finishAnimations,
  openTab,
  pressControl,
  renderApp,
} from '../renderApp';

const DAY_MIN = 24 * 60;

const buildActiveRecipe = (title: string, label: string) =>
  buildRecipe({ title, steps: [buildStep({ label, kind: 'active' })] });

async function openPlanner(
  recipes: Recipe[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    recipes,
    meals: [buildMeal(recipes)],
    ...options,
  });
  await pressControl(/View plan/);
  return app;
}

async function confirmPicker(time: Timestamp) {
  await act(async () =>
    screen.getByTestId('date-time-picker').props.onConfirm(new Date(time)),
  );
  await finishAnimations();
}

async function openRecipeMenu(recipe: Recipe, meals: Meal[]) {
  const app = await renderApp({ recipes: [recipe], meals });
  await openTab('Recipes');
  await pressControl(/^Tomato Sauce/);
  await pressControl('More');
  return app;
}

describe('Tonight', () => {
  test('an empty app displays the empty card', async () => {
    await renderApp();
    expect(
      screen.getByText('No dinner planned. Pick recipes to start.'),
    ).toBeOnTheScreen();
  });

  test('a meal three weeks away is listed under Later', async () => {
    await renderApp({
      meals: [
        buildMeal(undefined, {
          title: 'Feast',
          serveAt: getTimeAt(21 * DAY_MIN),
        }),
      ],
    });
    expect(
      screen.getByRole('button', { name: /^Feast, Fri, Feb 5/ }),
    ).toBeOnTheScreen();
  });

  test('a new dinner takes the selected day', async () => {
    await renderApp();
    await pressControl(/^Sat 16/, 'radio');
    await pressControl('Plan a dinner');
    expect(
      screen.getByRole('button', { name: 'Date, Tomorrow' }),
    ).toBeOnTheScreen();
  });

  test('leaving an unedited plan stores no meal', async () => {
    const { store } = await renderApp();
    await pressControl('Plan a dinner');
    await pressControl('Back');
    expect(store.get(mealsByIdAtom).size).toBe(0);
  });
});

describe('the planner', () => {
  test('a new dinner time moves the steps', async () => {
    await openPlanner([buildRecipe()]);
    await pressControl('Dinner time, 18:00');
    await confirmPicker(getTimeAt(90));
    expect(screen.getByLabelText(/^Step 1, 19:20/)).toBeOnTheScreen();
  });

  test('an unconfirmed time blocks Start and is named', async () => {
    await openPlanner([
      buildRecipe({
        steps: [buildStep(), buildStep({ timeConfirmed: false })],
      }),
    ]);
    expect(
      screen.getByRole('button', { name: 'Start cooking' }),
    ).toBeDisabled();
    expect(screen.getByText(/confirm the time of step 2/)).toBeOnTheScreen();
  });

  test('a start in the past offers a later serve time and starts cooking', async () => {
    await openPlanner([buildRecipe()], { now: getTimeAt(-4) });
    await pressControl('Start now, serve later at 18:06');
    expect(screen.getByText(/Dinner at 18:06/)).toBeOnTheScreen();
  });

  test('"Fix it" removes a conflict of hands', async () => {
    await openPlanner([
      buildActiveRecipe('Roast', 'Carve roast'),
      buildActiveRecipe('Beans', 'Fry beans'),
    ]);
    expect(screen.getByText(/Two jobs at 17:50/)).toBeOnTheScreen();

    await pressControl('Fix it');
    await pressControl('Apply');

    expect(screen.queryByText(/Two jobs/)).toBeNull();
  });

  test('an edit that resets "Fix it" says so', async () => {
    await openPlanner([
      buildActiveRecipe('Roast', 'Carve roast'),
      buildActiveRecipe('Beans', 'Fry beans'),
    ]);
    await pressControl('Fix it');
    await pressControl('Apply');

    await pressControl(/^Your kitchen/);
    await pressControl('Increase ovens');
    await pressControl('Done');

    expect(screen.getByText('This change reset “Fix it”.')).toBeOnTheScreen();
  });

  test('a second cook removes a conflict of hands', async () => {
    await openPlanner([
      buildActiveRecipe('Roast', 'Carve roast'),
      buildActiveRecipe('Beans', 'Fry beans'),
    ]);
    await pressControl(/^Your kitchen/);
    await pressControl('Increase cooks');
    await pressControl('Done');
    expect(screen.queryByText(/Two jobs/)).toBeNull();
  });

  test('a dish that is ready earlier starts earlier', async () => {
    await openPlanner([buildRecipe()]);
    await pressControl(/^Tomato Sauce, 4 servings/);
    await pressControl('Decrease ready time');
    await pressControl('Done');
    expect(screen.getByLabelText(/^Step 1, 17:40/)).toBeOnTheScreen();
  });

  test('the alarm permission is requested after its reason', async () => {
    const services = createFakeServices();
    services.alarmPermissions.getStatuses.mockResolvedValue({
      notifications: 'undetermined',
    });
    await openPlanner([buildRecipe()], { services });
    expect(services.alarmPermissions.requestAll).not.toHaveBeenCalled();

    await pressControl('Allow alarms');

    expect(services.alarmPermissions.requestAll).toHaveBeenCalledTimes(1);
  });

  test('a meal can be renamed', async () => {
    await openPlanner([buildRecipe()]);
    await pressControl('More');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Meal name'), ' Pasta night ');
    await pressControl('Save');
    expect(
      screen.getByRole('heading', { name: 'Pasta night' }),
    ).toBeOnTheScreen();
  });

  test('cancelling a meal removes its reminders', async () => {
    const { services } = await openPlanner([buildRecipe()]);
    expect(services.scheduler.alarms.size).toBe(1);

    await pressControl('More');
    await pressControl('Cancel meal');
    await pressControl('Cancel meal');

    expect(services.scheduler.alarms.size).toBe(0);
  });

  test('deleting a meal can be undone', async () => {
    await openPlanner([buildRecipe()]);
    await pressControl('More');
    await pressControl('Delete meal');
    await pressControl('Delete');
    expect(
      screen.getByText('No dinner planned. Pick recipes to start.'),
    ).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /View plan/ })).toBeOnTheScreen();
  });

  test('the timeline is shared as text', async () => {
    const { services } = await openPlanner([buildRecipe()]);
    await pressControl('More');
    await pressControl('Share timeline');
    expect(services.device.shareText).toHaveBeenCalledWith(
      expect.stringContaining('17:50 · Tomato Sauce, step 1'),
    );
  });

  test('"Cook this again" plans a copy on the chosen date at the same time', async () => {
    const recipes = [buildRecipe()];
    await renderApp({ recipes, meals: [cancelMeal(buildMeal(recipes))] });
    await pressControl(/Cancelled$/);

    await pressControl('Cook this again');
    await confirmPicker(getTimeAt(DAY_MIN - 300));

    expect(
      screen.getByRole('button', { name: 'Date, Tomorrow' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Dinner time, 18:00' }),
    ).toBeOnTheScreen();
  });
});

describe('a recipe', () => {
  test('search keeps only matching titles', async () => {
    await renderApp({
      recipes: [buildRecipe({ title: 'Crème Brûlée' }), buildRecipe()],
    });
    await openTab('Recipes');

    fireEvent.changeText(screen.getByLabelText('Search recipes'), 'creme');
    await finishAnimations();

    expect(screen.getByText('Crème Brûlée')).toBeOnTheScreen();
    expect(screen.queryByText('Tomato Sauce')).toBeNull();
  });

  test('without listed servings has no stepper', async () => {
    await renderApp({ recipes: [buildRecipe({ listedServings: null })] });
    await openTab('Recipes');
    await pressControl(/^Tomato Sauce/);
    expect(screen.getByText('Ingredients')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Increase servings' }),
    ).toBeNull();
  });

  test('is added to a new dinner with the chosen servings', async () => {
    await renderApp({ recipes: [buildRecipe()] });
    await openTab('Recipes');
    await pressControl(/^Tomato Sauce/);
    await pressControl('Increase servings');

    await pressControl('Add to meal');
    await pressControl('New dinner');

    expect(
      screen.getByLabelText(/^Tomato Sauce, 5 servings/),
    ).toBeOnTheScreen();
  });

  test('is removed from its scheduled meal when deleted', async () => {
    const recipe = buildRecipe();
    const meal = buildMeal([recipe]);
    const { store } = await openRecipeMenu(recipe, [meal]);
    await pressControl('Delete');
    expect(screen.getByText(/is planned for Dinner/)).toBeOnTheScreen();

    await pressControl('Delete');

    expect(store.get(mealsByIdAtom).get(meal.id)?.dishes).toEqual([]);
  });

  test('returns when its deletion is undone', async () => {
    await openRecipeMenu(buildRecipe(), []);
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Tomato Sauce')).toBeOnTheScreen();
  });

  test('cannot be deleted while it is cooking', async () => {
    const recipe = buildRecipe();
    await openRecipeMenu(recipe, [buildCookingMeal([recipe])]);
    await pressControl('Delete');
    expect(screen.getByText('This recipe is cooking')).toBeOnTheScreen();
  });
});

test('the planner displays edits after a second tap on Plan a dinner', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: 'Plan a dinner' });
  fireEvent.press(button);
  // A phone delivers a queued tap although the covered screen no longer accepts touches.
  act(() => button.props.onClick({ currentTarget: button, target: button }));
  await finishAnimations();

  await pressControl(/^Holiday/, 'radio');

  expect(screen.getByRole('radio', { name: /^Holiday/ })).toBeChecked();
});
