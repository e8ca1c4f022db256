import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time';
import { buildCookingMeal, getTimeAt } from '../builders/meal';
import { buildRecipe, buildStep } from '../builders/recipe';
import { advanceTime, pressControl, renderApp, restartApp } from '../renderApp';

/** Opens Cooking at 17:30, when "Simmer sauce" (10 min) is due, followed by "Bake pasta" (20 min). */
async function openCooking() {
  const recipe = buildRecipe({
    steps: [buildStep(), buildStep({ label: 'Bake pasta', durationMin: 20 })],
  });
  const app = await renderApp({
    recipes: [recipe],
    meals: [buildCookingMeal([recipe])],
    now: getTimeAt(-30),
  });
  await pressControl(/Keep cooking/);
  return app;
}

async function runTimerToZero() {
  const app = await openCooking();
  await pressControl('Start, Simmer sauce');
  await advanceTime(10 * MINUTE_MS);
  return app;
}

test('check 5: a 10-minute timer has about 7 minutes left after a 3-minute force quit', async () => {
  const { services } = await openCooking();
  await pressControl('Start, Simmer sauce');

  await restartApp(services, 3);

  expect(screen.getByText(/^(7:00|6:5\d)$/)).toBeOnTheScreen();
});

test('check 6: at zero the alarm rings and the step awaits its check', async () => {
  const { services } = await runTimerToZero();

  expect(services.alarmPlayer.startLoop).toHaveBeenCalledWith('bell');
  expect(screen.getByLabelText(/^Step 1, .*Check the food/)).toBeOnTheScreen();
});

test('check 6: Done completes the step only after confirmation', async () => {
  await runTimerToZero();

  await pressControl('Done, Simmer sauce');
  expect(screen.getByText('Check the food — is it ready?')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();

  await pressControl('Done');
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('check 7: the preview of a 10-minute delay lists each shifted step and the new serve time', async () => {
  await openCooking();

  await pressControl('Running late');
  await pressControl('10 min', 'radio');

  expect(
    screen.getByLabelText(/Simmer sauce: from 17:30 to 17:40/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Bake pasta: from 17:40 to 17:50/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Dinner moves from 18:00 to 18:10'),
  ).toBeOnTheScreen();
});

test('check 7: Undo after Apply restores the original times', async () => {
  await openCooking();
  await pressControl('Running late');
  await pressControl('10 min', 'radio');

  await pressControl('Apply');
  expect(screen.getByLabelText(/^Step 2, 17:50/)).toBeOnTheScreen();

  await pressControl('Undo');
  expect(screen.getByLabelText(/^Step 2, 17:40/)).toBeOnTheScreen();
  expect(screen.getByText(/Dinner at 18:00/)).toBeOnTheScreen();
});
