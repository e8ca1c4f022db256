import { useStore } from 'jotai';
import { useCallback, useEffect } from 'react';

import type { AlarmSound } from '../domain/settings';
import { ringingStepsAtom, settingsAtom } from '../store';
import { useAlarmPermissions } from './useAlarmPermissions';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export const TEST_ALARM_DELAY_SEC = 10;

export function useTestAlarm(): () => Promise<void> {
  const store = useStore();
  const { clock, scheduler } = useServices();
  const { areAlarmsOff } = useAlarmPermissions();
  const showToast = useShowToast();
  return async () => {
    if (areAlarmsOff) {
      showToast({
        tone: 'warning',
        message: 'Turn on alarms first, then try the test.',
      });
      return;
    }
    try {
      await scheduler.scheduleTestAlarm(
        clock.getNow() + TEST_ALARM_DELAY_SEC * 1000,
        store.get(settingsAtom).alarmSound,
      );
      showToast({
        message: `Lock your phone. It rings in ${TEST_ALARM_DELAY_SEC} seconds.`,
      });
    } catch {
      showToast({
        tone: 'warning',
        message: "Couldn't set the test alarm. Try again.",
      });
    }
  };
}

/** Playback stops on unmount. A ringing timer shares the player and is never interrupted. */
export function useSoundPreview(): (sound: AlarmSound) => void {
  const store = useStore();
  const { alarmPlayer } = useServices();
  const isPlayerIdle = useCallback(
    () => store.get(ringingStepsAtom).length === 0,
    [store],
  );

  useEffect(
    () => () => {
      if (isPlayerIdle()) {
        alarmPlayer.stop();
      }
    },
    [alarmPlayer, isPlayerIdle],
  );

  return sound => {
    if (isPlayerIdle()) {
      alarmPlayer.playOnce(sound);
    }
  };
}
