import { SECOND_MS, type Timestamp } from '../../../domain/time';
import type { AlarmContent, Scheduler } from '../../alarms';
import { ALARM_ACTIVITY_CLASS } from './alarmActivity';
import { createReminderChannel, createTimerChannel } from './androidChannels';
import { createAndroidNotification } from './androidNotification';
import {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  notifee,
  TriggerType,
  type NotificationAndroid,
} from './notifee';
import { encodePayload } from './payload';
import {
  createTestAlarmContent,
  getFireTime,
  getNotificationAlarms,
  TEST_ALARM_ID,
  TIMER_ACTIONS,
} from './scheduling';

const TEST_ALARM_TIMEOUT_MS = 30 * SECOND_MS;

const ACTIONS = TIMER_ACTIONS.map(({ id, title }) => ({
  title,
  pressAction: { id },
}));

async function getOptions(
  id: string,
  { kind, sound }: AlarmContent,
  isOverdue: boolean,
): Promise<NotificationAndroid> {
  if (kind !== 'timer') {
    return {
      channelId: await createReminderChannel(),
      category: AndroidCategory.REMINDER,
    };
  }
  const options = {
    channelId: await createTimerChannel(sound),
    category: AndroidCategory.ALARM,
    loopSound: true,
    ongoing: true,
    actions: ACTIONS,
  };
  if (id === TEST_ALARM_ID) {
    return {
      ...options,
      actions: ACTIONS.filter(({ pressAction }) => pressAction.id === 'stop'),
      timeoutAfter: TEST_ALARM_TIMEOUT_MS,
    };
  }
  // An alarm is overdue when the cook leaves it ringing; a full-screen intent would reopen it at once.
  return isOverdue
    ? options
    : {
        ...options,
        fullScreenAction: { id: 'alarm', launchActivity: ALARM_ACTIVITY_CLASS },
      };
}

async function getAlarmType({ kind }: AlarmContent): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  // Without the permission, Notifee silently drops a trigger of an exact type.
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  // A reminder days ahead must not appear as the phone's next alarm clock.
  return kind === 'timer'
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function scheduleAlarm(id: string, at: Timestamp, content: AlarmContent) {
  const isOverdue = at <= Date.now();
  const { kind, title, body } = content;
  const data = { alarmKind: kind, payload: encodePayload({ ...content, at }) };
  const notification = createAndroidNotification(
    { id, title, body, data },
    await getOptions(id, content, isOverdue),
  );
  if (isOverdue) {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
    return;
  }
  const type = await getAlarmType(content);
  // This replaces a trigger with the same id. Cancelling first would race: Notifee deletes asynchronously.
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: getFireTime(at),
    alarmManager: { type },
  });
}

export const androidScheduler: Scheduler = {
  schedule: scheduleAlarm,
  cancel: id => notifee.cancelNotification(id),
  getScheduledAlarms: getNotificationAlarms,
  scheduleTestAlarm: (at, sound) =>
    scheduleAlarm(TEST_ALARM_ID, at, createTestAlarmContent(sound)),
};
