import { atom } from 'jotai/vanilla';

import { ringingStepsAtom } from '../atoms/alarms';
import { servicesAtom } from '../atoms/runtime';
import { settingsAtom } from '../atoms/settings';
import { isForegroundAtom } from '../atoms/time';
import type { AppStore } from '../types';

const HAPTIC_INTERVAL_MS = 2000;

/** Null when the app itself is silent. In the background the system alarm rings instead. */
const ringingSoundAtom = atom(get =>
  get(isForegroundAtom) && get(ringingStepsAtom).length > 0
    ? get(settingsAtom).alarmSound
    : null,
);

export function startForegroundRinging(store: AppStore) {
  const { alarmPlayer, device } = store.get(servicesAtom);
  const playHaptic = () => device.playHaptic('alarm');
  let hapticInterval: ReturnType<typeof setInterval> | null = null;

  function stopRinging() {
    if (hapticInterval !== null) {
      clearInterval(hapticInterval);
      hapticInterval = null;
      alarmPlayer.stop();
    }
  }

  const unsubscribe = store.sub(ringingSoundAtom, () => {
    stopRinging();
    const sound = store.get(ringingSoundAtom);
    if (sound) {
      hapticInterval = setInterval(playHaptic, HAPTIC_INTERVAL_MS);
      alarmPlayer.startLoop(sound);
      playHaptic();
    }
  });
  return () => {
    unsubscribe();
    stopRinging();
  };
}
