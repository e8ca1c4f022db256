import { notifeeBridge } from '../testing/notifeeBridge';

import { Linking } from 'react-native';

import { getModuleMock } from '../testing/getModuleMock';
import { iosAlarmPermissions as permissions } from './iosPermissions';

jest.mock('../nativeModules');

test.each([
  [-1, 'unavailable', { notifications: 'undetermined' }],
  [0, 'granted', { notifications: 'denied', systemAlarms: 'granted' }],
  [1, 'denied', { notifications: 'granted', systemAlarms: 'denied' }],
  [2, 'unavailable', { notifications: 'denied' }],
] as const)(
  'authorization %d with AlarmKit %s is %j',
  async (authorizationStatus, systemStatus, expected) => {
    notifeeBridge.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });
    getModuleMock('SystemAlarms').getStatus.mockResolvedValue(systemStatus);

    expect(await permissions.getStatuses()).toStrictEqual(expected);
  },
);

test.each([
  ['undetermined', 1],
  ['denied', 0],
  ['unavailable', 0],
] as const)(
  'with AlarmKit %s, requestAll displays %d AlarmKit prompts',
  async (status, expectedCount) => {
    getModuleMock('SystemAlarms').getStatus.mockResolvedValue(status);

    await permissions.requestAll();

    expect(notifeeBridge.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({
        alert: true,
        sound: true,
        badge: false,
        criticalAlert: false,
      }),
    );
    expect(
      getModuleMock('SystemAlarms').requestAuthorization,
    ).toHaveBeenCalledTimes(expectedCount);
  },
);

test('openSettings opens the page of the app', async () => {
  await permissions.openSettings('systemAlarms');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
