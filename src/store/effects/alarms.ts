import { getExpectedAlarms } from '../../domain/cooking';
import type { Alarm } from '../../domain/cooking/types';
import type { Meal } from '../../domain/schedule/types';
import type { Timestamp } from '../../domain/time';
import { alarmPermissionsAtom } from '../atoms/alarms';
import { activeMealsAtom } from '../atoms/meals';
import { runtimeAtom, servicesAtom } from '../atoms/runtime';
import { settingsAtom } from '../atoms/settings';
import { isHydratedAtom } from '../atoms/status';
import { isForegroundAtom, statusTimeAtom } from '../atoms/time';
import { subscribeToAtoms } from '../subscribeToAtoms';
import type { AppStore } from '../types';

/** iOS keeps 64 pending notifications and Notifee documents 50 on Android. */
const MAX_ALARM_COUNT = 50;

interface AlarmPlan {
  /** Must exist in the scheduler, in order of priority. */
  alarms: Alarm[];
  /** May exist in the scheduler; any other alarm is cancelled. */
  retainedIds: Set<string>;
}

function getAlarmPlan(
  meals: readonly Meal[],
  now: Timestamp,
  isForeground: boolean,
): AlarmPlan {
  // In the foreground the app rings an expired timer itself.
  const alarms = getExpectedAlarms(meals, now)
    .filter(alarm => !isForeground || alarm.at > now)
    .slice(0, MAX_ALARM_COUNT);
  // In the background a fired reminder stays displayed while its step is unchanged.
  const firedAlarms = isForeground
    ? []
    : getExpectedAlarms(meals, -Infinity).filter(alarm => alarm.at <= now);
  return {
    alarms,
    retainedIds: new Set([...alarms, ...firedAlarms].map(({ id }) => id)),
  };
}

/** The returned function makes the scheduler match the state. It rejects if any scheduler call did. */
export function createAlarmReconciler(store: AppStore) {
  // Empty at launch, so every pending alarm is scheduled again: a force stop cancels alarms that stay listed.
  const signaturesById = new Map<string, string>();

  return async function reconcileAlarms() {
    // Before hydration, and after a failed read, no meals does not mean no alarms.
    if (!store.get(isHydratedAtom)) {
      return;
    }
    const { clock, device, scheduler } = store.get(servicesAtom);
    const scheduledAlarms = await scheduler.getScheduledAlarms();
    const scheduledIds = new Set(scheduledAlarms.map(({ id }) => id));
    const now = clock.getNow();
    const { alarms, retainedIds } = getAlarmPlan(
      store.get(activeMealsAtom),
      now,
      device.isForeground(),
    );
    const sound = store.get(settingsAtom).alarmSound;
    const settingsSignature = JSON.stringify([
      sound,
      store.get(alarmPermissionsAtom),
    ]);
    const errors: unknown[] = [];

    for (const id of signaturesById.keys()) {
      if (!retainedIds.has(id)) {
        signaturesById.delete(id);
      }
    }
    for (const id of scheduledIds) {
      if (!retainedIds.has(id)) {
        await scheduler.cancel(id).catch(error => errors.push(error));
      }
    }
    for (const { id, at, ...content } of alarms) {
      const signature = [settingsSignature, content.title, content.body].join();
      const isCurrent = at <= now || signaturesById.get(id) === signature;
      if (!scheduledIds.has(id) || !isCurrent) {
        await scheduler.schedule(id, at, { ...content, sound }).then(
          () => signaturesById.set(id, signature),
          error => errors.push(error),
        );
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}

/** Resolves after one attempt to reconcile the scheduler and the lock screen. A failure is retried and never rejects. */
export async function syncAlarms(store: AppStore): Promise<void> {
  const { alarmSync, lockScreenSync } = store.get(runtimeAtom);
  await Promise.all([alarmSync.run(), lockScreenSync.run()]);
}

export function startAlarmSync(store: AppStore) {
  return subscribeToAtoms(
    store,
    [
      isHydratedAtom,
      activeMealsAtom,
      statusTimeAtom,
      isForegroundAtom,
      settingsAtom,
      alarmPermissionsAtom,
    ],
    () => syncAlarms(store),
  );
}
