import { atom } from 'jotai/vanilla';

import { SECOND_MS, type Timestamp } from '../../domain/time';
import { servicesAtom } from './runtime';

/** The time for deriving statuses. It changes at a transition, a new minute, an action or a foreground change. */
export const statusTimeAtom = atom<Timestamp>(0);

export const isForegroundAtom = atom(false);

const tickCountAtom = atom(0);

/** The current time, updated each second while subscribed. Only countdowns read it. */
export const nowAtom = atom(
  (get): Timestamp => {
    get(tickCountAtom);
    get(statusTimeAtom);
    return get(servicesAtom).clock.getNow();
  },
  /** Invalidates the value and returns the delay until the next whole second. */
  (get, set): number => {
    set(tickCountAtom, count => count + 1);
    return SECOND_MS - (get(servicesAtom).clock.getNow() % SECOND_MS);
  },
);

nowAtom.onMount = invalidateNow => {
  let timeout: ReturnType<typeof setTimeout>;
  const runTick = () => {
    timeout = setTimeout(runTick, invalidateNow());
  };
  runTick();
  return () => {
    clearTimeout(timeout);
    // Otherwise the next subscriber's first render would display the cached time.
    invalidateNow();
  };
};

export const refreshClockAtom = atom(null, (get, set) => {
  const { clock, device } = get(servicesAtom);
  set(statusTimeAtom, clock.getNow());
  set(isForegroundAtom, device.isForeground());
});
