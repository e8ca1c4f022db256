import { getLockScreenContent } from '../../domain/cooking';
import { alarmPermissionsAtom } from '../atoms/alarms';
import { activeMealsAtom } from '../atoms/meals';
import { servicesAtom } from '../atoms/runtime';
import { isHydratedAtom } from '../atoms/status';
import { isForegroundAtom, statusTimeAtom } from '../atoms/time';
import type { AppStore } from '../types';

/** The returned function makes the lock screen match the state. */
export function createLockScreenReconciler(store: AppStore) {
  let lastSignature: string | null = null;

  return async function reconcileLockScreen() {
    if (!store.get(isHydratedAtom)) {
      return;
    }
    const content = getLockScreenContent(
      store.get(activeMealsAtom),
      store.get(statusTimeAtom),
    );
    // Content is not displayed without permission, and iOS starts a Live Activity only in the foreground.
    const signature = JSON.stringify([
      content,
      store.get(alarmPermissionsAtom),
      store.get(isForegroundAtom),
    ]);
    if (signature !== lastSignature) {
      lastSignature = null;
      await store.get(servicesAtom).lockScreen.setContent(content);
      lastSignature = signature;
    }
  };
}
