import type { AlarmSound } from '../../../domain/settings';
import { getNativeModule } from '../nativeModules';
import { AndroidImportance, AndroidVisibility, notifee } from './notifee';

// Android freezes a channel's settings at creation: changing one requires a new version in its ID.
// Creating a channel that exists does nothing. Each function resolves to the channel ID.

export const TIMER_CHANNEL_PREFIX = 'timer-v1-';

export async function createTimerChannel(sound: AlarmSound): Promise<string> {
  const id = TIMER_CHANNEL_PREFIX + sound;
  await getNativeModule('AndroidAlarms').createAlarmChannel(
    id,
    `Timer alarms (${sound})`,
    sound,
  );
  return id;
}

export function createReminderChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'reminder-v1',
    name: 'Step reminders',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  });
}

export function createCountdownChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'countdown-v1',
    name: 'Running timers',
    // Lock screens hide LOW importance by default. Omitting `sound` keeps the channel silent.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
  });
}
