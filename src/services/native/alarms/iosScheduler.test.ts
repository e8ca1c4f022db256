import { notifeeBridge } from '../testing/notifeeBridge';

import {
  ENDS_AT,
  FIRE_AT,
  NOW,
  PAYLOAD,
  TIMER,
} from '../testing/alarmFixtures';
import { getModuleMock } from '../testing/getModuleMock';
import { iosScheduler } from './iosScheduler';
import { notifee, TriggerType } from './notifee';

jest.mock('../nativeModules');

const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');
const setCategories = jest.spyOn(notifee, 'setNotificationCategories');
const getSystemAlarms = () => getModuleMock('SystemAlarms');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('with AlarmKit authorized', () => {
  beforeEach(() => {
    getSystemAlarms().getStatus.mockResolvedValue('granted');
  });

  test('a timer rings through AlarmKit alone', async () => {
    await iosScheduler.schedule('alarm', ENDS_AT, TIMER);

    expect(getSystemAlarms().scheduleAlarm.mock.calls).toEqual([
      [
        {
          id: 'alarm',
          fireAt: FIRE_AT,
          title: 'Rice: Simmer. Step 2. Check the food.',
          soundFileName: 'chime_alarm.wav',
          canAddMinute: true,
          payload: PAYLOAD,
        },
      ],
    ]);
    expect(notifeeBridge.cancelNotification.mock.calls).toEqual([['alarm']]);
    expect(getSystemAlarms().cancelAlarm).not.toHaveBeenCalled();
    expect(createTrigger).not.toHaveBeenCalled();
  });

  test('an overdue timer fires in two seconds and keeps its own time in the payload', async () => {
    jest.setSystemTime(ENDS_AT + 5000);

    await iosScheduler.schedule('alarm', ENDS_AT, TIMER);

    expect(getSystemAlarms().scheduleAlarm).toHaveBeenCalledWith(
      expect.objectContaining({ fireAt: ENDS_AT + 7000, payload: PAYLOAD }),
    );
  });

  test('a timer that AlarmKit rejects becomes a notification', async () => {
    getSystemAlarms().scheduleAlarm.mockRejectedValue(
      new Error('maximumLimitReached'),
    );

    await iosScheduler.schedule('alarm', ENDS_AT, TIMER);

    expect(createTrigger).toHaveBeenCalledTimes(1);
  });

  test('a reminder is a notification with the default sound and no buttons', async () => {
    await iosScheduler.schedule('alarm', ENDS_AT, { ...TIMER, kind: 'due' });

    expect(getSystemAlarms().scheduleAlarm).not.toHaveBeenCalled();
    expect(createTrigger.mock.lastCall![0].ios).toEqual({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {
        alert: true,
        banner: true,
        list: true,
        sound: true,
      },
    });
  });

  test('the test alarm has no "+1 min"', async () => {
    await iosScheduler.scheduleTestAlarm(ENDS_AT, 'bell');

    expect(getSystemAlarms().scheduleAlarm).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'test',
        canAddMinute: false,
        soundFileName: 'bell_alarm.wav',
      }),
    );
  });
});

test.each(['unavailable', 'denied', 'undetermined'] as const)(
  'with AlarmKit %s, a timer is a time-sensitive notification with buttons',
  async status => {
    getSystemAlarms().getStatus.mockResolvedValue(status);

    await iosScheduler.schedule('alarm', ENDS_AT, TIMER);

    expect(getSystemAlarms().cancelAlarm.mock.calls).toEqual([['alarm']]);
    expect(getSystemAlarms().scheduleAlarm).not.toHaveBeenCalled();
    expect(notifeeBridge.cancelNotification).not.toHaveBeenCalled();
    expect(setCategories.mock.calls).toEqual([
      [
        [
          {
            id: 'timer',
            actions: [
              { id: 'addMinute', title: '+1 min' },
              { id: 'stop', title: 'Stop' },
            ],
          },
        ],
      ],
    ]);
    expect(createTrigger.mock.calls).toEqual([
      [
        {
          id: 'alarm',
          title: TIMER.title,
          body: TIMER.body,
          data: { alarmKind: 'timer', payload: PAYLOAD },
          ios: {
            categoryId: 'timer',
            sound: 'chime_alarm.wav',
            interruptionLevel: 'timeSensitive',
            foregroundPresentationOptions: {
              alert: false,
              banner: false,
              list: false,
              sound: false,
            },
          },
        },
        { type: TriggerType.TIMESTAMP, timestamp: FIRE_AT },
      ],
    ]);
  },
);

test('an overdue notification is displayed at once', async () => {
  await iosScheduler.schedule('alarm', NOW - 1, TIMER);

  expect(createTrigger).not.toHaveBeenCalled();
  expect(notifeeBridge.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alarm' }),
  );
});

test.each([-1, 0])(
  'nothing is scheduled with authorization status %d',
  async authorizationStatus => {
    notifeeBridge.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    await iosScheduler.schedule('alarm', ENDS_AT, TIMER);

    expect(createTrigger).not.toHaveBeenCalled();
  },
);

test('cancel covers both routes', async () => {
  await iosScheduler.cancel('alarm');

  expect(notifeeBridge.cancelNotification.mock.calls).toEqual([['alarm']]);
  expect(getSystemAlarms().cancelAlarm.mock.calls).toEqual([['alarm']]);
});

test('the list joins both routes, without the test alarm', async () => {
  getSystemAlarms().getAlarms.mockResolvedValue(['ringing', 'pending', 'test']);
  notifeeBridge.getTriggerNotificationIds.mockResolvedValue(['reminder']);

  expect(await iosScheduler.getScheduledAlarms()).toEqual([
    'ringing',
    'pending',
    'reminder',
  ]);
});
