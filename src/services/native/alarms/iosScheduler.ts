import type { Timestamp } from '../../../domain/time';
import type { AlarmContent, Scheduler } from '../../alarms';
import { getNativeModule } from '../nativeModules';
import {
  AuthorizationStatus,
  notifee,
  TriggerType,
  type Notification,
} from './notifee';
import { encodePayload } from './payload';
import {
  createTestAlarmContent,
  getFireTime,
  getNotificationAlarms,
  TEST_ALARM_ID,
  TIMER_ACTIONS,
} from './scheduling';

const TIMER_CATEGORY_ID = 'timer';

/** The long version of the sound, because a notification plays its file once. */
const getSoundFileName = ({ sound }: AlarmContent) => `${sound}_alarm.wav`;

function createNotification(
  id: string,
  at: Timestamp,
  content: AlarmContent,
): Notification {
  const { kind, title, body } = content;
  const isCookingTimer = kind === 'timer' && id !== TEST_ALARM_ID;
  // In the foreground the app rings a cooking timer itself.
  const isPresented = !isCookingTimer;
  return {
    id,
    title,
    body,
    data: { alarmKind: kind, payload: encodePayload({ ...content, at }) },
    ios: {
      ...(isCookingTimer && { categoryId: TIMER_CATEGORY_ID }),
      sound: kind === 'timer' ? getSoundFileName(content) : 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {
        alert: isPresented,
        banner: isPresented,
        list: isPresented,
        sound: isPresented,
      },
    },
  };
}

async function scheduleNotification(
  id: string,
  at: Timestamp,
  content: AlarmContent,
) {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // iOS rejects the request without authorization. The store schedules again once it is granted.
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return;
  }
  const notification = createNotification(id, at, content);
  if (notification.ios?.categoryId) {
    await notifee.setNotificationCategories([
      { id: TIMER_CATEGORY_ID, actions: [...TIMER_ACTIONS] },
    ]);
  }
  if (at <= Date.now()) {
    await notifee.displayNotification(notification);
  } else {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: getFireTime(at),
    });
  }
}

/** Resolves to false when AlarmKit is unavailable, unauthorized or rejects the alarm. */
async function scheduleSystemAlarm(
  id: string,
  at: Timestamp,
  content: AlarmContent,
) {
  const systemAlarms = getNativeModule('SystemAlarms');
  if ((await systemAlarms.getStatus()) !== 'granted') {
    return false;
  }
  try {
    await systemAlarms.scheduleAlarm({
      id,
      fireAt: getFireTime(at),
      // An AlarmKit alert has no body.
      title: `${content.title}. ${content.body}`,
      soundFileName: getSoundFileName(content),
      canAddMinute: id !== TEST_ALARM_ID,
      payload: encodePayload({ ...content, at }),
    });
    return true;
  } catch {
    return false;
  }
}

async function cancelAlarm(id: string) {
  await notifee.cancelNotification(id);
  await getNativeModule('SystemAlarms').cancelAlarm(id);
}

// The route may have changed with a permission, and one timer must never ring by both. The other
// route is cancelled last, so that a suspension in between cannot leave the timer without an alarm.
async function scheduleAlarm(id: string, at: Timestamp, content: AlarmContent) {
  if (
    content.kind === 'timer' &&
    (await scheduleSystemAlarm(id, at, content))
  ) {
    await notifee.cancelNotification(id);
  } else {
    await scheduleNotification(id, at, content);
    await getNativeModule('SystemAlarms').cancelAlarm(id);
  }
}

export const iosScheduler: Scheduler = {
  schedule: scheduleAlarm,
  cancel: cancelAlarm,
  async getScheduledAlarms() {
    const ids = await getNativeModule('SystemAlarms').getAlarms();
    const systemAlarms = ids.filter(id => id !== TEST_ALARM_ID);
    return [...systemAlarms, ...(await getNotificationAlarms())];
  },
  scheduleTestAlarm: (at, sound) =>
    scheduleAlarm(TEST_ALARM_ID, at, createTestAlarmContent(sound)),
};
