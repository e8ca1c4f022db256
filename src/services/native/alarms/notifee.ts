// Notifee is no longer maintained. This is its only import, so that replacing it changes one file.
export {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  default as notifee,
} from '@notifee/react-native';
export type {
  Event,
  Notification,
  NotificationAndroid,
} from '@notifee/react-native';
