import '../testing/setAndroidPlatform';
import { notifeeBridge } from '../testing/notifeeBridge';

import { ENDS_AT, NOW, TIMER } from '../testing/alarmFixtures';
import { androidScheduler } from './androidScheduler';
import { EventType, notifee } from './notifee';
import { registerAlarmResponseHandler } from './responses';

jest.mock('../nativeModules');

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

/** Delivers a background event while the timer alarm "ringing" is displayed, and returns that alarm. */
async function deliverEvent(
  type: keyof typeof EventType,
  id: string,
  alarmKind: string,
) {
  await androidScheduler.schedule('ringing', ENDS_AT, TIMER);
  const [notification] = notifeeBridge.createTriggerNotification.mock.lastCall;
  notifeeBridge.getDisplayedNotifications.mockResolvedValue([{ notification }]);
  registerAlarmResponseHandler(async () => {});
  const handling = onBackgroundEvent.mock.lastCall![0]({
    type: EventType[type],
    detail: { notification: { id, data: { alarmKind } } },
  });
  await jest.advanceTimersByTimeAsync(2000);
  await handling;
  return notification;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['DELIVERED', 'due'],
  ['DELIVERED', 'earlyCheck'],
  ['ACTION_PRESS', 'timer'],
  ['DISMISSED', 'timer'],
] as const)(
  '%s of another %s alarm displays the ringing timer again, without its full-screen intent',
  async (type, alarmKind) => {
    const notification = await deliverEvent(type, 'other', alarmKind);

    expect(notifeeBridge.displayNotification.mock.calls).toEqual([
      [
        {
          ...notification,
          android: { ...notification.android, fullScreenAction: undefined },
        },
      ],
    ]);
  },
);

test.each([
  ['DELIVERED', 'other', 'timer'],
  ['DELIVERED', 'countdown', ''],
  ['TRIGGER_NOTIFICATION_CREATED', 'other', 'due'],
  ['ACTION_PRESS', 'ringing', 'timer'],
] as const)('%s of "%s" (%s) displays nothing', async (type, id, alarmKind) => {
  await deliverEvent(type, id, alarmKind);

  expect(notifeeBridge.displayNotification).not.toHaveBeenCalled();
});
