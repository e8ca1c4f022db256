import { SECOND_MS } from '../../../domain/time';
import { EventType, notifee, type Event } from './notifee';

/** Lets the reminder finish, and exceeds Android's limit of one sound per app per second. */
const REMINDER_DELAY_MS = 2 * SECOND_MS;

/**
 * Android plays one notification sound at a time: a reminder replaces a timer's loop, and
 * answering one timer silences the rest. After such an `event`, this sounds an unanswered timer again.
 */
export async function restartTimerSound({
  type,
  detail,
}: Event): Promise<void> {
  const alarmKind = detail.notification?.data?.alarmKind;
  const isReminderDelivery =
    type === EventType.DELIVERED && alarmKind && alarmKind !== 'timer';
  const isTimerResponse =
    (type === EventType.ACTION_PRESS || type === EventType.DISMISSED) &&
    alarmKind === 'timer';
  if (isReminderDelivery) {
    await new Promise<void>(resolve => setTimeout(resolve, REMINDER_DELAY_MS));
  } else if (!isTimerResponse) {
    return;
  }
  const timer = (await notifee.getDisplayedNotifications())
    .map(({ notification }) => notification)
    // Android removes the answered notification asynchronously, so it may still be listed.
    .find(
      ({ id, data }) =>
        data?.alarmKind === 'timer' && id !== detail.notification?.id,
    );
  if (timer) {
    await notifee.displayNotification({
      ...timer,
      android: { ...timer.android, fullScreenAction: undefined },
    });
  }
}
