import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { AlarmPermissions, PermissionStatus } from '../../alarms';
import { getNativeModule } from '../nativeModules';
import { TIMER_CHANNEL_PREFIX } from './androidChannels';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  notifee,
} from './notifee';

/** Android 13 introduced the notification prompt. */
const PROMPT_API_LEVEL = 33;
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

// Android reports "never asked" as denied. The flag has its own database so that it
// survives "Delete all data", as the permission does.
const permissionStorage = createAsyncStorage('suppertide-permissions');

const getStatus = (isGranted: boolean) => (isGranted ? 'granted' : 'denied');

async function getNotificationStatus(
  authorizationStatus: AuthorizationStatus,
): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    const channels = await notifee.getChannels();
    return getStatus(
      !channels.some(
        ({ id, blocked }) => blocked && id.startsWith(TIMER_CHANNEL_PREFIX),
      ),
    );
  }
  const canPrompt =
    Number(Platform.Version) >= PROMPT_API_LEVEL &&
    (await permissionStorage.getItem(HAS_PROMPTED_KEY)) === null;
  return canPrompt ? 'undetermined' : 'denied';
}

export const androidAlarmPermissions: AlarmPermissions = {
  async getStatuses() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    return {
      notifications: await getNotificationStatus(authorizationStatus),
      exactAlarms: getStatus(
        android.alarm !== AndroidNotificationSetting.DISABLED,
      ),
      fullScreenAlarms: getStatus(
        await getNativeModule('AndroidAlarms').canUseFullScreenIntent(),
      ),
    };
  },

  // Exact and full-screen alarms have no prompt, only a settings page.
  async requestAll() {
    await notifee.requestPermission();
    await permissionStorage.setItem(HAS_PROMPTED_KEY, 'true');
  },

  openSettings(permission) {
    switch (permission) {
      case 'exactAlarms':
        return notifee.openAlarmPermissionSettings();
      case 'fullScreenAlarms':
        return getNativeModule('AndroidAlarms').openFullScreenIntentSettings();
      default:
        return notifee.openNotificationSettings();
    }
  },
};
