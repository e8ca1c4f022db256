import { notifeeBridge } from '../testing/notifeeBridge';

import { Platform } from 'react-native';

import { PAYLOAD, TARGET } from '../testing/alarmFixtures';
import { getModuleMock } from '../testing/getModuleMock';
import { EventType, notifee } from './notifee';
import { registerAlarmResponseHandler } from './responses';

jest.mock('../nativeModules');

const REGISTRATIONS = {
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
};
const handleResponse = jest.fn(async () => {});
const waitForPromises = () => new Promise(setImmediate);
const createCalls = (actions: readonly string[]) =>
  actions.map(action => [{ action, ...TARGET }]);

describe.each(['background', 'foreground'] as const)('a %s event', state => {
  test.each([
    ['PRESS', 'default', 'timer', ['open']],
    ['PRESS', 'default', 'due', ['open']],
    ['ACTION_PRESS', 'addMinute', 'timer', ['addMinute']],
    ['ACTION_PRESS', 'stop', 'timer', ['stop']],
    ['ACTION_PRESS', 'unknown', 'timer', []],
    ['DISMISSED', '', 'timer', ['stop']],
    ['DISMISSED', '', 'due', []],
    ['DELIVERED', '', 'timer', []],
  ] as const)(
    '%s "%s" on a %s alarm gives %j',
    async (type, id, alarmKind, expected) => {
      registerAlarmResponseHandler(handleResponse);

      await REGISTRATIONS[state].mock.lastCall![0]({
        type: EventType[type],
        detail: {
          pressAction: { id },
          notification: { data: { alarmKind, payload: PAYLOAD } },
        },
      });

      expect(handleResponse.mock.calls).toEqual(createCalls(expected));
    },
  );
});

test.each(['', '{', 'null', '{"mealId":"meal"}'])(
  'payload %j is ignored',
  async payload => {
    registerAlarmResponseHandler(handleResponse);

    await REGISTRATIONS.background.mock.lastCall![0]({
      type: EventType.PRESS,
      detail: { notification: { data: { payload } } },
    });

    expect(handleResponse).not.toHaveBeenCalled();
  },
);

test.each([
  ['default', ['open']],
  ['addMinute', []],
])(
  'on Android, an initial notification with press action %s gives %j',
  async (id, expected) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    notifeeBridge.getInitialNotification.mockResolvedValue({
      pressAction: { id },
      notification: { data: { payload: PAYLOAD } },
    });

    registerAlarmResponseHandler(handleResponse);
    platform.restore();
    await waitForPromises();

    expect(handleResponse.mock.calls).toEqual(createCalls(expected));
  },
);

test('queued AlarmKit responses are applied in order, and "+1 min" opens its step', async () => {
  const systemAlarms = getModuleMock('SystemAlarms');
  systemAlarms.takeResponses.mockResolvedValue([
    { action: 'stop', payload: PAYLOAD },
    { action: 'addMinute', payload: PAYLOAD },
  ]);
  registerAlarmResponseHandler(handleResponse);

  const [event, listener] = systemAlarms.addListener.mock.lastCall!;
  listener();
  await waitForPromises();

  expect(event).toBe('onResponse');
  expect(handleResponse.mock.calls).toEqual(
    createCalls(['stop', 'addMinute', 'open']),
  );
});
