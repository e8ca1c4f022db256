import { getExpectedAlarms } from '../../domain/cooking';
import type { Alarm } from '../../domain/cooking/types';
import type { Meal } from '../../domain/schedule/types';
import type { Timestamp } from '../../domain/time';

/** iOS keeps 64 pending notifications and Notifee documents 50 on Android. */
const MAX_ALARM_COUNT = 50;

interface AlarmPlan {
  timers: Alarm[];
  /** Earliest first. */
  reminders: Alarm[];
  /** May exist in the scheduler; any other alarm is cancelled. */
  retainedIds: Set<string>;
}

const isTimer = ({ kind }: Alarm) => kind === 'timer';

export function getAlarmPlan(
  meals: readonly Meal[],
  now: Timestamp,
  isForeground: boolean,
): AlarmPlan {
  // In the foreground the app rings an expired timer itself.
  const alarms = getExpectedAlarms(meals, now)
    .filter(alarm => !isForeground || alarm.at > now)
    .slice(0, MAX_ALARM_COUNT);
  // The app has no sound of its own for a reminder, so one that is due stays while its step is unchanged.
  const dueReminders = getExpectedAlarms(meals, -Infinity).filter(
    alarm => !isTimer(alarm) && alarm.at <= now,
  );
  return {
    timers: alarms.filter(isTimer),
    reminders: alarms.filter(alarm => !isTimer(alarm)),
    retainedIds: new Set([...alarms, ...dueReminders].map(({ id }) => id)),
  };
}
