import type {
  Alarm,
  LockScreenContent,
  StepReference,
} from '../domain/cooking/types';
import type { AlarmSound } from '../domain/settings';
import type { Timestamp } from '../domain/time';

export interface AlarmContent extends Omit<Alarm, 'id' | 'at'> {
  sound: AlarmSound;
}

export interface Scheduler {
  /** Replaces any alarm with the same `id`. An `at` in the past fires immediately. */
  schedule(id: string, at: Timestamp, content: AlarmContent): Promise<void>;
  /** Removes a pending alarm, or silences and removes one that has fired. */
  cancel(id: string): Promise<void>;
  /** The ids of pending alarms, and of fired alarms that are still ringing or displayed. */
  getScheduledAlarms(): Promise<string[]>;
  /** Fires a sample alarm that `getScheduledAlarms` does not list. */
  scheduleTestAlarm(at: Timestamp, sound: AlarmSound): Promise<void>;
}

export type AlarmPermission =
  | 'notifications'
  | 'exactAlarms'
  | 'fullScreenAlarms'
  | 'systemAlarms';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Holds only the permissions that apply to the platform, besides `notifications`. */
export type AlarmPermissionStatuses = Record<
  'notifications',
  PermissionStatus
> &
  Partial<Record<AlarmPermission, PermissionStatus>>;

export interface AlarmPermissions {
  getStatuses(): Promise<AlarmPermissionStatuses>;
  /** Displays the system prompt for each undetermined permission. */
  requestAll(): Promise<void>;
  openSettings(permission: AlarmPermission): Promise<void>;
}

/** The cook's response to a notification or system alarm. */
export interface AlarmResponse extends StepReference {
  action: 'open' | 'addMinute' | 'stop';
  /** The `at` of the alarm; a response to an outdated timer is ignored. */
  at: Timestamp;
}

export interface LockScreen {
  setContent(content: LockScreenContent): Promise<void>;
}

export interface AlarmPlayer {
  startLoop(sound: AlarmSound): void;
  playOnce(sound: AlarmSound): void;
  stop(): void;
}
