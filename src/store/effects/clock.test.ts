import { buildRecipe, buildStep } from '../../../test/builders/recipe';
import {
  advanceTime,
  launchApp,
  setUpStoreTests,
  START_TIME,
  startTimer,
} from '../../../test/storeHarness';
import { disposeAppStore, nowAtom, refreshClockAtom, statusTimeAtom } from '..';

setUpStoreTests();

test('statusTimeAtom changes only at an action, a new minute and a transition', async () => {
  const app = await launchApp();
  const offsetsSec: number[] = [];
  app.store.sub(statusTimeAtom, () =>
    offsetsSec.push((app.store.get(statusTimeAtom) - START_TIME) / 1000),
  );
  app.store.sub(nowAtom, () => {});
  await advanceTime(app, 20_000);
  startTimer(app.store, [
    buildRecipe({ steps: [buildStep({ durationMin: 1 })] }),
  ]);
  await advanceTime(app, 110_000);
  expect(offsetsSec).toEqual([20, 60, 80, 120]);
});

test('nowAtom ticks each second only while subscribed', async () => {
  const app = await launchApp();
  const idleTimerCount = jest.getTimerCount();
  const listener = jest.fn();
  const unsubscribe = app.store.sub(nowAtom, listener);
  await advanceTime(app, 3500);
  expect(listener).toHaveBeenCalledTimes(3);
  unsubscribe();
  expect(jest.getTimerCount()).toBe(idleTimerCount);

  await advanceTime(app, 10_000);
  expect(app.store.get(nowAtom)).toBe(START_TIME + 13_500);
});

test.each(['refreshClockAtom', 'foreground'])(
  '%s catches up after a clock jump',
  async trigger => {
    const { store, services } = await launchApp();
    store.sub(nowAtom, () => {});
    jest.setSystemTime(START_TIME + 180_000);
    if (trigger === 'foreground') {
      services.device.setForeground(true);
    } else {
      store.set(refreshClockAtom);
    }
    expect([store.get(statusTimeAtom), store.get(nowAtom)]).toEqual([
      Date.now(),
      Date.now(),
    ]);
  },
);

test('a disposed store leaves no timer', async () => {
  const app = await launchApp();
  app.services.storage.failsWrites = true;
  startTimer(app.store);
  await advanceTime(app, 601_000);
  disposeAppStore(app.store);
  expect(jest.getTimerCount()).toBe(0);
});
