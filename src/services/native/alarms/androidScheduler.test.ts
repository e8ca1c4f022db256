import '../testing/setAndroidPlatform';
import { notifeeBridge } from '../testing/notifeeBridge';

import {
  ENDS_AT,
  FIRE_AT,
  NOW,
  PAYLOAD,
  TIMER,
} from '../testing/alarmFixtures';
import { getModuleMock } from '../testing/getModuleMock';
import { androidScheduler } from './androidScheduler';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  notifee,
  TriggerType,
} from './notifee';

jest.mock('../nativeModules');

const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');
const getNotification = () => createTrigger.mock.lastCall![0];
const getTrigger = () => createTrigger.mock.lastCall![1];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a timer is a looping full-screen alarm clock on the channel of its sound', async () => {
  await androidScheduler.schedule('alarm', ENDS_AT, TIMER);

  expect(getModuleMock('AndroidAlarms').createAlarmChannel.mock.calls).toEqual([
    ['timer-v1-chime', 'Timer alarms (chime)', 'chime'],
  ]);
  expect(createTrigger.mock.calls).toEqual([
    [
      {
        id: 'alarm',
        title: TIMER.title,
        body: TIMER.body,
        data: { alarmKind: 'timer', payload: PAYLOAD },
        android: {
          channelId: 'timer-v1-chime',
          category: AndroidCategory.ALARM,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: 'ic_notification',
          color: '#F24F48',
          style: { type: AndroidStyle.BIGTEXT, text: TIMER.body },
          loopSound: true,
          ongoing: true,
          pressAction: { id: 'default' },
          fullScreenAction: {
            id: 'alarm',
            launchActivity: 'app.suppertide.AlarmActivity',
          },
          actions: [
            { title: '+1 min', pressAction: { id: 'addMinute' } },
            { title: 'Stop', pressAction: { id: 'stop' } },
          ],
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: FIRE_AT,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    ],
  ]);
  expect(notifeeBridge.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
});

test.each(['due', 'earlyCheck'] as const)(
  'a %s reminder sounds once and has no buttons',
  async kind => {
    await androidScheduler.schedule('alarm', ENDS_AT, { ...TIMER, kind });

    expect(notifeeBridge.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'reminder-v1',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),
    );
    const { channelId, loopSound, actions, fullScreenAction } =
      getNotification().android!;
    expect({ channelId, loopSound, actions, fullScreenAction }).toEqual({
      channelId: 'reminder-v1',
    });
    expect(getTrigger()).toMatchObject({
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },
);

test('denied exact alarms fall back to an inexact trigger', async () => {
  notifeeBridge.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm: 0 },
  });

  await androidScheduler.schedule('alarm', ENDS_AT, TIMER);

  expect(getTrigger()).toMatchObject({
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([NOW, NOW - 60_000])(
  'an alarm at %d is displayed at once, without a full-screen intent',
  async at => {
    await androidScheduler.schedule('alarm', at, TIMER);

    expect(createTrigger).not.toHaveBeenCalled();
    const [[notification]] = notifeeBridge.displayNotification.mock.calls;
    expect(notification).toMatchObject({
      id: 'alarm',
      android: { loopSound: true },
    });
    expect(notification.android.fullScreenAction).toBeUndefined();
  },
);

test.each([
  [1, 2000],
  [1500, 2000],
  [60_500, 61_000],
  [60_501, 62_000],
])('an alarm %d ms ahead fires %d ms ahead', async (offsetMs, expectedMs) => {
  await androidScheduler.schedule('alarm', NOW + offsetMs, TIMER);

  expect(getTrigger()).toMatchObject({ timestamp: NOW + expectedMs });
});

test('markup characters in a title stay text', async () => {
  await androidScheduler.schedule('alarm', ENDS_AT, {
    ...TIMER,
    title: 'Mac & <b>cheese',
  });

  expect(getNotification().title).toBe('Mac &amp; &lt;b&gt;cheese');
});

test('the test alarm has only Stop and ends by itself', async () => {
  await androidScheduler.scheduleTestAlarm(NOW + 10_000, 'beep');

  expect(getNotification()).toMatchObject({
    id: 'test',
    android: {
      channelId: 'timer-v1-beep',
      actions: [{ title: 'Stop' }],
      timeoutAfter: 30_000,
    },
  });
  expect(getNotification().android?.fullScreenAction).toBeUndefined();
});

test('cancel removes both the trigger and the displayed notification', async () => {
  const cancelNotification = jest.spyOn(notifee, 'cancelNotification');

  await androidScheduler.cancel('alarm');

  expect(cancelNotification.mock.calls).toEqual([['alarm']]);
});

test('the list holds each pending or displayed alarm once, and nothing else', async () => {
  const data = { alarmKind: 'timer' };
  notifeeBridge.getTriggerNotificationIds.mockResolvedValue([
    'pending',
    'firing',
    'test',
  ]);
  notifeeBridge.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'firing', data } },
    { notification: { id: 'fired', data } },
    { notification: { id: 'countdown:meal:step', data: { payload: PAYLOAD } } },
    { notification: { id: '2147483647' } },
  ]);

  expect(await androidScheduler.getScheduledAlarms()).toEqual([
    'pending',
    'firing',
    'fired',
  ]);
});
