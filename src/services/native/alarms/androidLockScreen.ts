import type { Countdown } from '../../../domain/cooking/types';
import type { LockScreen } from '../../alarms';
import { createCountdownChannel } from './androidChannels';
import { createAndroidNotification } from './androidNotification';
import { notifee } from './notifee';
import { encodePayload } from './payload';

const ID_PREFIX = 'countdown:';

const getNotificationId = ({ mealId, stepId }: Countdown) =>
  `${ID_PREFIX}${mealId}:${stepId}`;

async function displayCountdown(countdown: Countdown) {
  const { label, dishTitle, endsAt } = countdown;
  const channelId = await createCountdownChannel();
  const notification = createAndroidNotification(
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
  await notifee.displayNotification(notification);
}

/** One silent notification per running timer. The next step has its own reminder. */
export const androidLockScreen: LockScreen = {
  async setContent({ countdowns }) {
    const expectedIds = countdowns.map(getNotificationId);
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(ID_PREFIX) && !expectedIds.includes(id)) {
        await notifee.cancelDisplayedNotification(id);
      }
    }
    for (const countdown of countdowns) {
      await displayCountdown(countdown);
    }
  },
};
