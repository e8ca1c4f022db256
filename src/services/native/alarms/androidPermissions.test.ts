import '../testing/setAndroidPlatform';
import { notifeeBridge } from '../testing/notifeeBridge';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { getModuleMock } from '../testing/getModuleMock';
import { androidAlarmPermissions as permissions } from './androidPermissions';

jest.mock('../nativeModules');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

function denyNotifeePermissions() {
  notifeeBridge.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 0,
    android: { alarm: 0 },
  });
}

beforeEach(async () => {
  Object.assign(Platform, { Version: 36 });
  await createAsyncStorage('suppertide-permissions').clear();
});

test('reports the three Android permissions', async () => {
  expect(await permissions.getStatuses()).toEqual({
    notifications: 'granted',
    exactAlarms: 'granted',
    fullScreenAlarms: 'granted',
  });
});

test('notifications are undetermined until the prompt has been displayed', async () => {
  denyNotifeePermissions();
  getModuleMock('AndroidAlarms').canUseFullScreenIntent.mockResolvedValue(
    false,
  );
  expect(await permissions.getStatuses()).toEqual({
    notifications: 'undetermined',
    exactAlarms: 'denied',
    fullScreenAlarms: 'denied',
  });

  await permissions.requestAll();

  expect(notifeeBridge.requestPermission).toHaveBeenCalledTimes(1);
  expect((await permissions.getStatuses()).notifications).toBe('denied');
});

test('Android 12 has no prompt, so disabled notifications are denied', async () => {
  Object.assign(Platform, { Version: 32 });
  denyNotifeePermissions();

  expect((await permissions.getStatuses()).notifications).toBe('denied');
});

test.each([
  ['timer-v1-bell', 'denied'],
  ['countdown-v1', 'granted'],
])('with channel %s blocked, notifications are %s', async (id, expected) => {
  notifeeBridge.getChannels.mockResolvedValue([{ id, blocked: true }]);

  expect((await permissions.getStatuses()).notifications).toBe(expected);
});

test.each([
  ['notifications', [1, 0, 0]],
  ['exactAlarms', [0, 1, 0]],
  ['fullScreenAlarms', [0, 0, 1]],
] as const)(
  '%s opens its own settings page',
  async (permission, expectedCounts) => {
    await permissions.openSettings(permission);

    const openers = [
      notifeeBridge.openNotificationSettings,
      notifeeBridge.openAlarmPermissionSettings,
      getModuleMock('AndroidAlarms').openFullScreenIntentSettings,
    ];
    expect(openers.map(opener => opener.mock.calls.length)).toEqual(
      expectedCounts,
    );
  },
);
