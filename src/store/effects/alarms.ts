import type { Alarm } from '../../domain/cooking/types';
import { alarmPermissionsAtom } from '../atoms/alarms';
import { activeMealsAtom } from '../atoms/meals';
import { runtimeAtom, servicesAtom } from '../atoms/runtime';
import { settingsAtom } from '../atoms/settings';
import { isHydratedAtom } from '../atoms/status';
import { isForegroundAtom, statusTimeAtom } from '../atoms/time';
import { subscribeToAtoms } from '../subscribeToAtoms';
import type { AppStore } from '../types';
import { getAlarmPlan } from './alarmPlan';

/** The returned function makes the scheduler match the state. It rejects if any scheduler call did. */
export function createAlarmReconciler(store: AppStore) {
  // Empty at launch, so every pending alarm is scheduled again: a force stop cancels alarms that stay listed.
  const signaturesById = new Map<string, string>();
  let isFirstRun = true;

  return async function reconcileAlarms() {
    // Before hydration, and after a failed read, no meals does not mean no alarms.
    if (!store.get(isHydratedAtom)) {
      return;
    }
    const { clock, device, scheduler } = store.get(servicesAtom);
    const scheduledIds = new Set(await scheduler.getScheduledAlarms());
    const now = clock.getNow();
    const { timers, reminders, retainedIds } = getAlarmPlan(
      store.get(activeMealsAtom),
      now,
      device.isForeground(),
    );
    const sound = store.get(settingsAtom).alarmSound;
    const permissions = store.get(alarmPermissionsAtom);
    const errors: unknown[] = [];

    async function ensureAlarmScheduled({ id, at, ...content }: Alarm) {
      const signature = JSON.stringify([sound, permissions, content]);
      // The system removes an answered alarm before JavaScript receives the response. An expired
      // timer that this process or the previous one scheduled must therefore not be scheduled again.
      const isCurrent =
        at <= now
          ? isFirstRun || signaturesById.has(id) || scheduledIds.has(id)
          : signaturesById.get(id) === signature && scheduledIds.has(id);
      try {
        if (!isCurrent) {
          await scheduler.schedule(id, at, { ...content, sound });
        }
        signaturesById.set(id, signature);
      } catch (error) {
        errors.push(error);
      }
    }

    for (const id of signaturesById.keys()) {
      if (!retainedIds.has(id)) {
        signaturesById.delete(id);
      }
    }
    // Timers come first: one action can move every reminder, and the app may be closed at any moment.
    for (const timer of timers) {
      await ensureAlarmScheduled(timer);
    }
    for (const id of scheduledIds) {
      if (!retainedIds.has(id)) {
        await scheduler.cancel(id).catch(error => errors.push(error));
      }
    }
    for (const reminder of reminders) {
      await ensureAlarmScheduled(reminder);
    }
    isFirstRun = false;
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
