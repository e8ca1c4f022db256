import { Linking } from 'react-native';

import type { AlarmPermissions, PermissionStatus } from '../../alarms';
import { getNativeModule } from '../nativeModules';
import { AuthorizationStatus, notifee } from './notifee';

const NOTIFICATION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  // Provisional notifications are delivered without sound.
  [AuthorizationStatus.PROVISIONAL]: 'denied',
};

export const iosAlarmPermissions: AlarmPermissions = {
  async getStatuses() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const systemAlarms = await getNativeModule('SystemAlarms').getStatus();
    return {
      notifications: NOTIFICATION_STATUSES[authorizationStatus],
      ...(systemAlarms !== 'unavailable' && { systemAlarms }),
    };
  },

  async requestAll() {
    await notifee.requestPermission({
      alert: true,
      sound: true,
      badge: false,
      carPlay: false,
    });
    const systemAlarms = getNativeModule('SystemAlarms');
    if ((await systemAlarms.getStatus()) === 'undetermined') {
      await systemAlarms.requestAuthorization();
    }
  },

  // Both permissions are on the app's page in Settings.
  openSettings: () => Linking.openSettings(),
};
