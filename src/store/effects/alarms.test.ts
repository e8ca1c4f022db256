import { generateRecipes } from '../../../test/builders/library';
import { buildStep } from '../../../test/builders/recipe';
import {
  advanceTime,
  createTestStore,
  launchApp,
  planMeal,
  restartApp,
  setUpStoreTests,
  startTimer,
  type TestApp,
} from '../../../test/storeHarness';
import { MINUTE_MS } from '../../domain/time';
import {
  alarmPermissionsAtom,
  deleteAllDataAtom,
  deleteMealAtom,
  disposeAppStore,
  handleAlarmResponse,
  mealsByIdAtom,
  openStepRequestAtom,
  requestAlarmPermissionsAtom,
  ringingStepsAtom,
  saveRecipeAtom,
  undoCookingActionAtom,
  updateSettingsAtom,
  waitUntilIdle,
} from '..';

setUpStoreTests();

const getAlarms = ({ services }: TestApp, kind: string) =>
  [...services.scheduler.alarms.values()].filter(alarm => alarm.kind === kind);

const getAlarmTimes = (app: TestApp, kind: string) =>
  getAlarms(app, kind).map(({ at }) => at);

async function setForeground(app: TestApp, isForeground: boolean) {
  app.services.device.setForeground(isForeground);
  await waitUntilIdle(app.store);
}

async function launchWithTimer() {
  const app = await launchApp();
  const timer = startTimer(app.store);
  await waitUntilIdle(app.store);
  const response = {
    mealId: timer.meal.id,
    stepId: timer.stepId,
    at: timer.endsAt,
  };
  return { ...app, ...timer, response };
}

type TimerApp = Awaited<ReturnType<typeof launchWithTimer>>;

describe('reconciliation', () => {
  test.each<[string, (app: TimerApp) => unknown]>([
    [
      'Pause',
      ({ dispatchAction, stepId }) =>
        dispatchAction({ type: 'pauseStep', stepId }),
    ],
    ['Undo', ({ store, meal }) => store.set(undoCookingActionAtom, meal.id)],
    [
      'deleting the meal',
      ({ store, meal }) => store.set(deleteMealAtom, meal.id),
    ],
    ['deleting all data', ({ store }) => store.set(deleteAllDataAtom)],
  ])('%s cancels the alarm and the countdown', async (_name, changeState) => {
    const app = await launchWithTimer();
    const getCountdowns = () =>
      app.services.lockScreen.setContent.mock.lastCall?.[0];
    expect(getAlarmTimes(app, 'timer')).toEqual([app.endsAt]);
    expect(getCountdowns()).toMatchObject({
      countdowns: [{ endsAt: app.endsAt }],
    });
    await changeState(app);
    await waitUntilIdle(app.store);
    expect(getAlarmTimes(app, 'timer')).toEqual([]);
    expect(getCountdowns()).toMatchObject({ countdowns: [] });
  });

  test.each<[string, number, (app: TestApp) => unknown]>([
    ['a new minute', 0, app => advanceTime(app, MINUTE_MS)],
    [
      'a theme change',
      0,
      ({ store }) => store.set(updateSettingsAtom, { theme: 'dark' }),
    ],
    ['a launch', 2, restartApp],
    [
      'a sound change',
      2,
      ({ store }) => store.set(updateSettingsAtom, { alarmSound: 'beep' }),
    ],
    [
      'a permission change',
      2,
      app => {
        app.services.alarmPermissions.getStatuses.mockResolvedValue({
          notifications: 'granted',
          exactAlarms: 'granted',
        });
        return setForeground(app, true);
      },
    ],
  ])(
    '%s reschedules %i of 2 pending alarms',
    async (_name, callCount, changeState) => {
      const app = await launchWithTimer();
      const schedule = jest.spyOn(app.services.scheduler, 'schedule');
      await changeState(app);
      await waitUntilIdle(app.store);
      expect(schedule).toHaveBeenCalledTimes(callCount);
    },
  );

  test('renaming a recipe updates its reminders', async () => {
    const app = await launchApp();
    const { recipe } = planMeal(app.store);
    await waitUntilIdle(app.store);
    app.store.set(saveRecipeAtom, { ...recipe, title: 'Ragu' });
    await waitUntilIdle(app.store);
    expect(getAlarms(app, 'due').map(({ title }) => title)).toEqual(
      Array(2).fill(expect.stringContaining('Ragu')),
    );
  });

  test('at most 50 alarms are scheduled, timers first', async () => {
    const app = await launchApp();
    const recipes = generateRecipes(8).map(recipe => ({
      ...recipe,
      steps: Array.from({ length: 10 }, () => buildStep({ durationMin: 1 })),
    }));
    const { dispatchAction, stepId } = startTimer(app.store, recipes);
    dispatchAction({ type: 'addTime', stepId, durationSec: 7200 });
    await waitUntilIdle(app.store);
    expect([
      getAlarms(app, 'timer').length,
      getAlarms(app, 'due').length,
    ]).toEqual([1, 49]);
  });

  test.each(['schedule', 'getScheduledAlarms'] as const)(
    'a failed %s is retried',
    async method => {
      const app = await launchApp();
      jest
        .spyOn(app.services.scheduler, method)
        .mockRejectedValueOnce(new Error('Busy'));
      const { endsAt } = startTimer(app.store);
      await waitUntilIdle(app.store);
      expect(getAlarmTimes(app, 'timer')).toEqual([]);
      await advanceTime(app, 5000);
      expect(getAlarmTimes(app, 'timer')).toEqual([endsAt]);
    },
  );

  test.each([true, false])(
    'with isForeground %s, a due reminder stays until its step starts',
    async isForeground => {
      const app = await launchApp();
      const { meal, stepId, dispatchAction } = planMeal(app.store);
      const startTimes = meal.steps.map(step => step.plannedStart);
      await setForeground(app, isForeground);
      await advanceTime(app, 41 * MINUTE_MS);
      expect(getAlarmTimes(app, 'due')).toEqual(startTimes);
      dispatchAction({ type: 'startCooking' });
      dispatchAction({ type: 'startStep', stepId });
      await waitUntilIdle(app.store);
      expect(getAlarmTimes(app, 'due')).not.toContain(startTimes[0]);
    },
  );

  test('a timer is scheduled before any outdated alarm is cancelled', async () => {
    const app = await launchWithTimer();
    const calls: string[] = [];
    const { scheduler } = app.services;
    jest.spyOn(scheduler, 'cancel').mockImplementation(async () => {
      calls.push('cancel');
    });
    jest
      .spyOn(scheduler, 'schedule')
      .mockImplementation(async (_id, _at, { kind }) => {
        calls.push(kind);
      });
    app.dispatchAction({
      type: 'addTime',
      stepId: app.stepId,
      durationSec: 60,
    });
    await waitUntilIdle(app.store);
    expect(calls.slice(0, 2)).toEqual(['timer', 'cancel']);
  });

  test('requesting permissions publishes the new statuses', async () => {
    const { store, services } = await launchApp();
    services.alarmPermissions.requestAll.mockImplementation(async () => {
      services.alarmPermissions.getStatuses.mockResolvedValue({
        notifications: 'denied',
      });
    });
    await store.set(requestAlarmPermissionsAtom);
    expect(store.get(alarmPermissionsAtom)).toEqual({
      notifications: 'denied',
    });
  });
});

describe('ringing', () => {
  test('in the foreground the player replaces the system alarm until every timer is answered', async () => {
    const app = await launchApp();
    const { alarmPlayer, device } = app.services;
    const [first, second] = [startTimer(app.store), startTimer(app.store)];
    await advanceTime(app, 10 * MINUTE_MS + 4000);
    expect(app.store.get(ringingStepsAtom)).toHaveLength(2);
    expect(getAlarms(app, 'timer')).toEqual([]);
    expect(alarmPlayer.startLoop.mock.calls).toEqual([['bell']]);

    first.dispatchAction({ type: 'dismissAlarm', stepId: first.stepId });
    expect(alarmPlayer.stop).not.toHaveBeenCalled();
    second.dispatchAction({ type: 'completeStep', stepId: second.stepId });
    await advanceTime(app, 4000);
    expect(alarmPlayer.stop).toHaveBeenCalledTimes(1);
    expect(device.playHaptic.mock.calls).toEqual(Array(3).fill(['alarm']));
  });

  test('going to the background hands a ringing timer to the system', async () => {
    const app = await launchWithTimer();
    await advanceTime(app, 11 * MINUTE_MS);
    await setForeground(app, false);
    expect(app.services.alarmPlayer.stop).toHaveBeenCalledTimes(1);
    expect(getAlarmTimes(app, 'timer')).toEqual([app.endsAt]);
  });

  test('a fired alarm is left ringing in the background, also after a launch', async () => {
    const app = await launchWithTimer();
    await setForeground(app, false);
    const schedule = jest.spyOn(app.services.scheduler, 'schedule');
    await advanceTime(app, 11 * MINUTE_MS);
    await restartApp(app);
    expect(getAlarmTimes(app, 'timer')).toEqual([app.endsAt]);
    expect(schedule.mock.calls.map(([, , { kind }]) => kind)).toEqual(['due']);
    expect(app.services.alarmPlayer.startLoop).not.toHaveBeenCalled();
  });

  test.each<[string, (app: TestApp) => unknown]>([
    ['the next clock refresh', app => advanceTime(app, MINUTE_MS)],
    [
      'a background launch',
      async app => advanceTime(await restartApp(app), MINUTE_MS),
    ],
  ])(
    'an answered alarm whose response is still queued does not ring again at %s',
    async (_name, wakeApp) => {
      const app = await launchWithTimer();
      await setForeground(app, false);
      await advanceTime(app, 11 * MINUTE_MS);
      app.services.scheduler.alarms.clear();
      await wakeApp(app);
      expect(getAlarms(app, 'timer')).toEqual([]);
    },
  );

  test('a timer is handed to the system each time the cook leaves it ringing', async () => {
    const app = await launchWithTimer();
    await setForeground(app, false);
    await advanceTime(app, 11 * MINUTE_MS);
    const alarmCounts = [];
    for (const isForeground of [true, false, true, false]) {
      await setForeground(app, isForeground);
      alarmCounts.push(getAlarms(app, 'timer').length);
    }
    expect(alarmCounts).toEqual([0, 1, 0, 1]);
  });

  test('a timer that expired while the app was closed rings at launch', async () => {
    const app = await launchWithTimer();
    jest.setSystemTime(app.endsAt + MINUTE_MS);
    await restartApp(app);
    expect(app.services.alarmPlayer.startLoop).toHaveBeenCalledTimes(1);
    expect(getAlarms(app, 'timer')).toEqual([]);
  });
});

describe('handleAlarmResponse', () => {
  test.each([
    ['addMinute', { alarmDismissedAt: null, addedSec: 60 }, [MINUTE_MS]],
    ['stop', { alarmDismissedAt: expect.any(Number), addedSec: 0 }, []],
  ] as const)(
    '%s is saved and reconciled from a cold background launch',
    async (action, expectedFields, alarmOffsets) => {
      const app = await launchWithTimer();
      disposeAppStore(app.store);
      app.services.device.setForeground(false);
      jest.setSystemTime(app.endsAt);
      // The system removes the notification whose button was pressed.
      app.services.scheduler.alarms.clear();
      const schedule = jest.spyOn(app.services.scheduler, 'schedule');
      await handleAlarmResponse(createTestStore(app.services), {
        ...app.response,
        action,
      });

      const storedMeal = JSON.parse(
        app.services.storage.rows.get(`meal:${app.meal.id}`)!,
      );
      expect(storedMeal.steps[0]).toMatchObject({
        state: 'running',
        ...expectedFields,
      });
      expect(getAlarmTimes(app, 'timer').map(at => at - app.endsAt)).toEqual(
        alarmOffsets,
      );
      expect(schedule.mock.calls.map(([, at]) => at)).not.toContain(app.endsAt);
    },
  );

  test('a response to an outdated timer is ignored', async () => {
    const { store, response, getMeal, endsAt } = await launchWithTimer();
    await handleAlarmResponse(store, { ...response, action: 'addMinute' });
    await handleAlarmResponse(store, { ...response, action: 'addMinute' });
    expect(getMeal().steps[0]?.endsAt).toBe(endsAt + MINUTE_MS);
  });

  test('open requests the step, unless it no longer exists', async () => {
    const { store, response, meal, stepId } = await launchWithTimer();
    await handleAlarmResponse(store, {
      ...response,
      action: 'open',
      mealId: 'deleted',
    });
    expect(store.get(openStepRequestAtom)).toBeNull();
    await handleAlarmResponse(store, { ...response, action: 'open' });
    expect(store.get(openStepRequestAtom)).toEqual({ mealId: meal.id, stepId });
  });

  test('it resolves without cancelling alarms when storage is unreadable', async () => {
    const app = await launchWithTimer();
    disposeAppStore(app.store);
    app.services.storage.failsReads = true;
    const store = createTestStore(app.services);
    await handleAlarmResponse(store, { ...app.response, action: 'stop' });
    expect(store.get(mealsByIdAtom).size).toBe(0);
    expect(getAlarmTimes(app, 'timer')).toEqual([app.endsAt]);
  });
});
