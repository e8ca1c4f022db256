import type {
  AlarmPermission,
  AlarmPermissionStatuses,
} from '../../services/alarms';

/** In order of importance. */
export const PERMISSION_ROWS: readonly {
  permission: AlarmPermission;
  title: string;
  description: string;
}[] = [
  {
    permission: 'notifications',
    title: 'Allow notifications',
    description: 'For timers and step reminders',
  },
  {
    permission: 'systemAlarms',
    title: 'Allow alarms',
    description: 'So timers ring with the silent switch on',
  },
  {
    permission: 'exactAlarms',
    title: 'Allow exact alarms',
    description: 'So timers ring on time',
  },
  {
    permission: 'fullScreenAlarms',
    title: 'Allow full-screen alarms',
    description: 'So you can stop a timer without unlocking',
  },
];

/** The worst limit of alarms that can ring on a locked phone, or null when there is none. */
export function describeAlarmLimit({
  notifications,
  systemAlarms,
  exactAlarms,
  fullScreenAlarms,
}: AlarmPermissionStatuses): string | null {
  // Only Android reports `exactAlarms`, and there the alarm stream ignores a muted ringer.
  if (exactAlarms === undefined && systemAlarms !== 'granted') {
    return 'Alarms ring while your phone is locked, but the silent switch mutes them.';
  }
  if (exactAlarms === 'denied') {
    return 'Alarms may ring a few minutes late while your phone is locked.';
  }
  if (notifications !== 'granted') {
    return "Timers ring while your phone is locked, but you won't be reminded to start a step.";
  }
  if (fullScreenAlarms === 'denied') {
    return "Alarms ring while your phone is locked, but don't fill the screen.";
  }
  return null;
}
