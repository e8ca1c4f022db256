import { getNextTransitionTime } from '../../domain/cooking';
import { MINUTE_MS } from '../../domain/time';
import { activeMealsAtom } from '../atoms/meals';
import { servicesAtom } from '../atoms/runtime';
import { refreshClockAtom, statusTimeAtom } from '../atoms/time';
import { subscribeToAtoms } from '../subscribeToAtoms';
import type { AppStore } from '../types';

/** Refreshes `statusTimeAtom` at each status transition, new minute and foreground change. */
export function startStatusClock(store: AppStore) {
  const { clock, device } = store.get(servicesAtom);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh() {
    const statusTime = store.get(statusTimeAtom);
    const refreshTime = Math.min(
      statusTime - (statusTime % MINUTE_MS) + MINUTE_MS,
      getNextTransitionTime(store.get(activeMealsAtom), statusTime) ?? Infinity,
    );
    clearTimeout(timeout);
    timeout = setTimeout(refreshClock, refreshTime - clock.getNow());
  }

  function refreshClock() {
    store.set(refreshClockAtom);
    scheduleRefresh();
  }

  refreshClock();
  const unsubscribeAtoms = subscribeToAtoms(
    store,
    [activeMealsAtom, statusTimeAtom],
    scheduleRefresh,
  );
  const unsubscribeForeground = device.subscribeToForeground(refreshClock);
  return () => {
    clearTimeout(timeout);
    unsubscribeAtoms();
    unsubscribeForeground();
  };
}
