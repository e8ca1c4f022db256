// Import this before Notifee. It mocks only the native half, so the library's own validation runs.
import { NativeModules } from 'react-native';

const DEFAULT_RESULTS = {
  addListener: undefined,
  removeListeners: undefined,
  cancelAllNotificationsWithIds: undefined,
  cancelNotification: undefined,
  createChannel: undefined,
  createTriggerNotification: undefined,
  displayNotification: undefined,
  getChannels: [],
  getDisplayedNotifications: [],
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  getTriggerNotificationIds: [],
  openAlarmPermissionSettings: undefined,
  openNotificationSettings: undefined,
  requestPermission: {},
  setNotificationCategories: undefined,
};

export const notifeeBridge = Object.fromEntries(
  Object.keys(DEFAULT_RESULTS).map(name => [name, jest.fn()]),
) as Record<keyof typeof DEFAULT_RESULTS, jest.Mock>;

NativeModules.NotifeeApiModule = { ...notifeeBridge, ANDROID_API_LEVEL: 36 };

beforeEach(() => {
  jest.clearAllMocks();
  for (const [name, result] of Object.entries(DEFAULT_RESULTS)) {
    NativeModules.NotifeeApiModule[name].mockReset().mockResolvedValue(result);
  }
});
