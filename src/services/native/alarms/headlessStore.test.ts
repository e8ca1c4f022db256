// The real store and the Android adapters together, with no React tree.
import '../testing/setAndroidPlatform';
import { notifeeBridge } from '../testing/notifeeBridge';

import { buildRecipe, buildStep } from '../../../../test/builders/recipe';
import { createFakeServices } from '../../../../test/fakes/services';
import {
  launchApp,
  restartApp,
  setUpStoreTests,
  startTimer,
} from '../../../../test/storeHarness';
import { getStepStatus } from '../../../domain/cooking';
import {
  handleAlarmResponse,
  mealsByIdAtom,
  waitUntilIdle,
} from '../../../store';
import { androidScheduler } from './androidScheduler';
import { EventType, notifee, type Notification } from './notifee';
import { registerAlarmResponseHandler } from './responses';

jest.mock('../nativeModules');

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const triggersById = new Map<
  string,
  { notification: Notification; timestamp: number }
>();

const getTimerTriggers = () =>
  [...triggersById.values()].filter(
    ({ notification }) => notification.data?.alarmKind === 'timer',
  );

setUpStoreTests();

beforeEach(() => {
  triggersById.clear();
  notifeeBridge.createTriggerNotification.mockImplementation(
    async (notification, { timestamp }) =>
      triggersById.set(notification.id, { notification, timestamp }),
  );
  notifeeBridge.cancelAllNotificationsWithIds.mockImplementation(async ([id]) =>
    triggersById.delete(id),
  );
  notifeeBridge.getTriggerNotificationIds.mockImplementation(async () => [
    ...triggersById.keys(),
  ]);
});

function launchAndroidApp() {
  const services = createFakeServices();
  Object.assign(services.scheduler, androidScheduler);
  return launchApp(services);
}

/** Starts a timer, presses `actionId` on its alarm with the app closed, and reads the stored step. */
async function pressAlarmButton(actionId: string) {
  const app = await launchAndroidApp();
  const { meal, endsAt } = startTimer(app.store);
  await waitUntilIdle(app.store);
  const { notification } = getTimerTriggers()[0]!;
  app.services.device.setForeground(false);
  jest.setSystemTime(endsAt);
  // Notifee deletes a trigger that has fired, and the press removes its notification.
  triggersById.delete(notification.id!);

  const headlessApp = await restartApp(app);
  registerAlarmResponseHandler(response =>
    handleAlarmResponse(headlessApp.store, response),
  );
  await onBackgroundEvent.mock.lastCall![0]({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: actionId } },
  });
  const timerTimes = getTimerTriggers().map(({ timestamp }) => timestamp);

  const { store } = await restartApp(headlessApp);
  return {
    endsAt,
    timerTimes,
    step: store.get(mealsByIdAtom).get(meal.id)!.steps[0]!,
  };
}

test('"+1 min" stores the new end and replaces the alarm before the task ends', async () => {
  const { endsAt, timerTimes, step } = await pressAlarmButton('addMinute');

  expect(step.endsAt).toBe(endsAt + 60_000);
  expect(timerTimes).toEqual([endsAt + 61_000]);
});

test('"Stop" removes the alarm and leaves the step awaiting its check', async () => {
  const { endsAt, timerTimes, step } = await pressAlarmButton('stop');

  expect(getStepStatus(step, endsAt)).toBe('awaitingCheck');
  expect(timerTimes).toEqual([]);
  expect(notifeeBridge.displayNotification).not.toHaveBeenCalled();
});

test('an eight-dish meal stays within 50 triggers and keeps every running timer', async () => {
  const { store } = await launchAndroidApp();
  const recipes = Array.from({ length: 8 }, () =>
    buildRecipe({
      steps: Array.from({ length: 10 }, () => buildStep({ durationMin: 5 })),
    }),
  );
  const { meal, dispatchAction } = startTimer(store, recipes);
  meal.steps
    .filter(step => step.number === 1)
    .forEach(step => dispatchAction({ type: 'startStep', stepId: step.id }));
  await waitUntilIdle(store);

  expect(triggersById.size).toBe(50);
  expect(getTimerTriggers()).toHaveLength(8);
});
