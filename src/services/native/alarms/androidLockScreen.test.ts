import '../testing/setAndroidPlatform';
import { notifeeBridge } from '../testing/notifeeBridge';

import { COUNTDOWN, ENDS_AT, NOW, PAYLOAD } from '../testing/alarmFixtures';
import { androidLockScreen } from './androidLockScreen';
import { notifee } from './notifee';

jest.mock('../nativeModules');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a running timer is a silent countdown that removes itself at zero', async () => {
  await androidLockScreen.setContent({
    countdowns: [COUNTDOWN],
    nextStep: null,
  });

  const [[channel]] = notifeeBridge.createChannel.mock.calls;
  expect([channel.id, channel.sound, channel.vibration]).toEqual([
    'countdown-v1',
    undefined,
    false,
  ]);
  const [[notification]] = notifeeBridge.displayNotification.mock.calls;
  expect(notification.data).toEqual({ payload: PAYLOAD });
  expect(notification).toMatchObject({
    id: 'countdown:meal:step',
    title: 'Simmer',
    body: 'Rice',
    android: {
      channelId: 'countdown-v1',
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: ENDS_AT,
      timeoutAfter: 600_000,
    },
  });
});

test('a timer that ends during the update does not make it fail', async () => {
  jest.setSystemTime(ENDS_AT + 5);

  await androidLockScreen.setContent({
    countdowns: [COUNTDOWN],
    nextStep: null,
  });

  expect(
    notifeeBridge.displayNotification.mock.lastCall[0].android.timeoutAfter,
  ).toBe(1);
});

test('only the countdowns of timers that no longer run are removed', async () => {
  const cancelDisplayed = jest.spyOn(notifee, 'cancelDisplayedNotification');
  notifeeBridge.getDisplayedNotifications.mockResolvedValue(
    [
      'countdown:meal:step',
      'countdown:meal:paused',
      'timer:meal:ringing:1',
    ].map(id => ({ id, notification: { id } })),
  );

  await androidLockScreen.setContent({
    countdowns: [COUNTDOWN],
    nextStep: null,
  });

  expect(cancelDisplayed.mock.calls).toEqual([['countdown:meal:paused']]);
});

test('only the countdown that changed is displayed again', async () => {
  const otherCountdown = { ...COUNTDOWN, stepId: 'other' };
  await androidLockScreen.setContent({
    countdowns: [COUNTDOWN, otherCountdown],
    nextStep: null,
  });
  notifeeBridge.getDisplayedNotifications.mockResolvedValue(
    notifeeBridge.displayNotification.mock.calls.map(([notification]) => ({
      id: notification.id,
      notification,
    })),
  );
  notifeeBridge.displayNotification.mockClear();

  await androidLockScreen.setContent({
    countdowns: [COUNTDOWN, { ...otherCountdown, endsAt: ENDS_AT + 60_000 }],
    nextStep: null,
  });

  expect(notifeeBridge.displayNotification.mock.calls).toMatchObject([
    [{ id: 'countdown:meal:other', android: { timestamp: ENDS_AT + 60_000 } }],
  ]);
});
