import type { Countdown } from '../../../domain/cooking/types';
import type { LockScreen } from '../../alarms';
import { createCountdownChannel } from './androidChannels';
import { createAndroidNotification } from './androidNotification';
import { notifee, type Notification } from './notifee';
import { encodePayload } from './payload';

const ID_PREFIX = 'countdown:';

const getNotificationId = ({ mealId, stepId }: Countdown) =>
  `${ID_PREFIX}${mealId}:${stepId}`;

const getSignature = ({ id, title, body, data }: Notification) =>
  JSON.stringify([id, title, body, data?.payload]);

function createNotification(countdown: Countdown, channelId: string) {
  const { label, dishTitle, endsAt } = countdown;
  return createAndroidNotification(
    {
      id: getNotificationId(countdown),
      title: label,
      body: dishTitle,
      data: { payload: encodePayload({ ...countdown, at: endsAt }) },
    },
    {
      channelId,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      showTimestamp: true,
      timestamp: endsAt,
      // The system removes the countdown at zero, with the app closed. Notifee requires a positive value.
      timeoutAfter: Math.max(1, endsAt - Date.now()),
    },
  );
}

/** One silent notification per running timer. The next step has its own reminder. */
export const androidLockScreen: LockScreen = {
  async setContent({ countdowns }) {
    const expectedIds = countdowns.map(getNotificationId);
    const displayed = await notifee.getDisplayedNotifications();
    for (const { id } of displayed) {
      if (id?.startsWith(ID_PREFIX) && !expectedIds.includes(id)) {
        await notifee.cancelDisplayedNotification(id);
      }
    }
    const displayedSignatures = displayed.map(({ notification }) =>
      getSignature(notification),
    );
    for (const countdown of countdowns) {
      const notification = createNotification(
        countdown,
        await createCountdownChannel(),
      );
      // Android drops updates above about five a second, so unchanged countdowns are not sent.
      if (!displayedSignatures.includes(getSignature(notification))) {
        await notifee.displayNotification(notification);
      }
    }
  },
};
