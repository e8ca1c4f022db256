import type { AlarmSound } from '../../../domain/settings';
import { SECOND_MS, type Timestamp } from '../../../domain/time';
import type { AlarmContent } from '../../alarms';
import { notifee } from './notifee';

export const TEST_ALARM_ID = 'test';

const MIN_LEAD_MS = 2 * SECOND_MS;
/** The time that the open app has to cancel an expired timer, which it rings itself. */
const CANCEL_MARGIN_MS = 500;

export const TIMER_ACTIONS = [
  { id: 'addMinute', title: '+1 min' },
  { id: 'stop', title: 'Stop' },
] as const;

/**
 * Notifee and AlarmKit reject a time that has passed when they receive it, and
 * Notifee truncates to whole seconds on iOS, which would ring before `at`.
 */
export function getFireTime(at: Timestamp): Timestamp {
  const earliestTime = Math.max(
    at + CANCEL_MARGIN_MS,
    Date.now() + MIN_LEAD_MS,
  );
  return Math.ceil(earliestTime / SECOND_MS) * SECOND_MS;
}

/** It refers to no meal, so the store ignores responses to it. */
export function createTestAlarmContent(sound: AlarmSound): AlarmContent {
  return {
    kind: 'timer',
    mealId: '',
    stepId: '',
    title: 'Test alarm',
    body: 'Your timers will ring like this.',
    sound,
  };
}

/** Notifee's pending and displayed alarms, without countdowns and the test alarm. */
export async function getNotificationAlarms(): Promise<string[]> {
  // A firing trigger is displayed before it is deleted, so this order cannot miss it.
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayed = await notifee.getDisplayedNotifications();
  const firedIds = displayed.flatMap(({ notification: { id, data } }) =>
    id && data?.alarmKind ? [id] : [],
  );
  return [...new Set([...pendingIds, ...firedIds])].filter(
    id => id !== TEST_ALARM_ID,
  );
}
