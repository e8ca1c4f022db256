import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as appTextModule from '../../src/components/ui/AppText';
import { parseStep } from '../../src/domain/step';
import type { Step } from '../../src/domain/recipe/types';
import { setDishServings } from '../../src/domain/schedule';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { handleAlarmResponse } from '../../src/store';
import { buildCookingMeal, buildMeal, getTimeAt } from '../builders/meal';
import { buildIngredient, buildRecipe, buildStep } from '../builders/recipe';
import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  finishAnimations,
  openTab,
  pressControl,
  renderApp,
} from '../renderApp';

const TWO_STEPS = [
  buildStep(),
  buildStep({ label: 'Bake pasta', durationMin: 20 }),
];

const buildParsedStep = (text: string) =>
  buildStep({ ...parseStep(text), text });

async function openCooking(
  steps: Step[] = TWO_STEPS,
  services = createFakeServices(),
) {
  const recipe = buildRecipe({ steps });
  const app = await renderApp({
    services,
    recipes: [recipe],
    meals: [buildCookingMeal([recipe])],
    now: getTimeAt(-30),
  });
  await pressControl(/Keep cooking/);
  return app;
}

async function startFirstStep(steps?: Step[]) {
  const app = await openCooking(steps);
  await pressControl(/^Start, /);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a tick re-renders only the countdown', async () => {
  await startFirstStep();
  const renderText = jest.spyOn(appTextModule, 'AppText');

  await advanceTime(3 * SECOND_MS);

  const renderedTexts = renderText.mock.calls.map(([props]) =>
    String(props.children),
  );
  expect(renderedTexts.filter(text => /^9:\d\d$/.test(text))).not.toHaveLength(
    0,
  );
  expect(renderedTexts.filter(text => !/^9:\d\d$/.test(text))).toEqual([]);
});

test('Pause freezes the countdown and cancels its alarm', async () => {
  const { services } = await startFirstStep();

  await pressControl('Pause, Simmer sauce');
  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText(/^(10:00|9:5\d)$/)).toBeOnTheScreen();
  expect(
    [...services.scheduler.alarms.values()].map(alarm => alarm.kind),
  ).not.toContain('timer');
});

test('+1 min extends the timer', async () => {
  await startFirstStep();
  await pressControl('+1 min, Simmer sauce');
  expect(screen.getByText(/^(11:00|10:5\d)$/)).toBeOnTheScreen();
});

test('Add time restarts an expired timer', async () => {
  await startFirstStep();
  await advanceTime(11 * MINUTE_MS);

  await pressControl('Done, Simmer sauce');
  await pressControl('+5 min', 'radio');
  await pressControl('Add time');

  expect(screen.getByText(/^(5:00|4:5\d)$/)).toBeOnTheScreen();
});

test('opening the check sheet silences the alarm', async () => {
  const { services } = await startFirstStep();
  await advanceTime(10 * MINUTE_MS);
  services.alarmPlayer.stop.mockClear();

  await pressControl('Done, Simmer sauce');

  expect(services.alarmPlayer.stop).toHaveBeenCalled();
});

test('a per-side step asks for a flip and then runs its second timer', async () => {
  await startFirstStep([
    buildParsedStep('Sear the steaks 3 minutes per side.'),
  ]);
  await advanceTime(3 * MINUTE_MS);
  expect(screen.getByText('Time to flip')).toBeOnTheScreen();

  await pressControl(/^Done, /);
  await pressControl('Start next timer');

  expect(screen.getByText(/timer 2 of 2/)).toBeOnTheScreen();
});

test('a skipped step counts toward progress', async () => {
  await openCooking();
  await pressControl(/^Step 1, /);
  await pressControl('Skip this step');
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('Running late opens with the delay that the meal is behind by', async () => {
  await openCooking();
  await advanceTime(8 * MINUTE_MS);
  expect(screen.getByText(/About 8 min behind/)).toBeOnTheScreen();

  await pressControl('Running late');

  expect(screen.getByLabelText('Minutes late')).toHaveDisplayValue('8');
});

test('an invalid custom delay disables Apply', async () => {
  await openCooking();
  await pressControl('Running late');
  await pressControl('Custom', 'radio');

  fireEvent.changeText(screen.getByLabelText('Minutes late'), '1.5');
  await finishAnimations();

  expect(
    screen.getByText('Enter whole minutes from 1 to 1440.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a step lists its scaled ingredients', async () => {
  const recipe = buildRecipe({
    ingredients: [buildIngredient('2 cups rice')],
    steps: [buildStep({ text: 'Simmer the rice.' })],
  });
  await renderApp({
    recipes: [recipe],
    meals: [setDishServings(buildCookingMeal([recipe]), recipe.id, 6)],
  });

  await pressControl(/Keep cooking/);

  expect(screen.getByLabelText(/^Step 1, .*3 cups rice/)).toBeOnTheScreen();
});

test('denied notifications display the "Alarms off" banner', async () => {
  const services = createFakeServices();
  services.alarmPermissions.getStatuses.mockResolvedValue({
    notifications: 'denied',
  });

  await openCooking(TWO_STEPS, services);

  expect(
    screen.getByText('Alarms off — timers ring only while the app is open.'),
  ).toBeOnTheScreen();
});

test('Cooking keeps the display awake until it closes', async () => {
  const services = createFakeServices();
  const release = jest.fn();
  services.device.keepAwake.mockReturnValue(release);
  await openCooking(TWO_STEPS, services);
  expect(release).not.toHaveBeenCalled();

  await pressControl('Minimize');

  expect(release).toHaveBeenCalledTimes(1);
});

test('the timer line opens Cooking from another tab', async () => {
  await startFirstStep();
  await pressControl('Minimize');
  await openTab('Recipes');

  await pressControl('Open Cooking');

  expect(
    screen.getByRole('button', { name: 'Running late' }),
  ).toBeOnTheScreen();
});

test('a timer that expires outside Cooking can be stopped where the cook is', async () => {
  await startFirstStep();
  await pressControl('Minimize');
  await advanceTime(10 * MINUTE_MS);

  await pressControl('Stop, Simmer sauce');

  expect(
    screen.queryByRole('button', { name: 'Stop, Simmer sauce' }),
  ).toBeNull();
  expect(screen.getByText('Check')).toBeOnTheScreen();
});

test('an expired timer is announced once', async () => {
  await startFirstStep();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await advanceTime(13 * MINUTE_MS);

  expect(
    announce.mock.calls.filter(([text]) =>
      text.includes('Timer finished: Simmer sauce'),
    ),
  ).toHaveLength(1);
});

test('tapping a reminder opens its step, and Start begins the meal', async () => {
  const meal = buildMeal();
  const { store } = await renderApp({ meals: [meal], now: getTimeAt(-10) });

  await act(() =>
    handleAlarmResponse(store, {
      action: 'open',
      mealId: meal.id,
      stepId: meal.steps[0]!.id,
      at: getTimeAt(-10),
    }),
  );
  await finishAnimations();
  expect(
    screen.getByRole('button', { name: 'Skip this step' }),
  ).toBeOnTheScreen();

  await pressControl('Start, Simmer sauce');
  expect(
    screen.getByRole('button', { name: 'Pause, Simmer sauce' }),
  ).toBeOnTheScreen();
});

test('the last Done displays the finished dinner, and Undo returns to cooking', async () => {
  await startFirstStep([buildStep()]);

  await pressControl('Done, Simmer sauce');
  await pressControl('Done');
  expect(screen.getByText('Dinner is served')).toBeOnTheScreen();

  await pressControl('Undo');
  expect(
    screen.getByRole('button', { name: 'Pause, Simmer sauce' }),
  ).toBeOnTheScreen();
});

test('tapping a reminder closes the sheet of another screen first', async () => {
  const meal = buildMeal();
  const { store } = await renderApp({ meals: [meal], now: getTimeAt(-10) });
  await openTab('Recipes');
  await pressControl('Add');

  await act(() =>
    handleAlarmResponse(store, {
      action: 'open',
      mealId: meal.id,
      stepId: meal.steps[0]!.id,
      at: getTimeAt(-10),
    }),
  );
  await finishAnimations();

  expect(
    screen.queryByText('Add a recipe', { includeHiddenElements: true }),
  ).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Skip this step' }),
  ).toBeOnTheScreen();
});

test('"Finish meal" ends a meal with steps left and cancels its alarms', async () => {
  const { services } = await startFirstStep();

  await pressControl('More');
  await pressControl('Finish meal');
  await pressControl('Finish meal');

  expect(screen.getByText('Dinner is served')).toBeOnTheScreen();
  expect(services.scheduler.alarms.size).toBe(0);
});

test('Undo names the action and its step', async () => {
  await startFirstStep();
  await pressControl('Undo');
  expect(screen.getByText('Undid “Start” for Simmer sauce')).toBeOnTheScreen();
});

test('a ringing timer below the first two cards is also displayed above the screen', async () => {
  const recipes = [30, 20, 10].map(durationMin =>
    buildRecipe({
      steps: [buildStep({ label: `Simmer ${durationMin}`, durationMin })],
    }),
  );
  await renderApp({ meals: [buildCookingMeal(recipes)], now: getTimeAt(-10) });
  await pressControl(/Keep cooking/);
  for (const durationMin of [30, 20, 10]) {
    await pressControl(`Start, Simmer ${durationMin}`);
  }

  await advanceTime(10 * MINUTE_MS);

  expect(
    screen.getByRole('button', { name: /^Simmer 10, Check the food/ }),
  ).toBeOnTheScreen();
});
