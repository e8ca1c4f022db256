import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { getAllRunningSteps, type MealEntry } from '../domain/cooking';
import { activeMealsAtom, refreshClockAtom, ringingStepsAtom } from '../store';
import { useServices } from './useServices';

const runningStepsAtom = atom(get => getAllRunningSteps(get(activeMealsAtom)));

/** The steps in progress in every meal, earliest timer first. */
export function useRunningSteps(): MealEntry[] {
  return useAtomValue(runningStepsAtom);
}

export function useRingingSteps(): MealEntry[] {
  return useAtomValue(ringingStepsAtom);
}

/** Null until the clock has been re-read: JavaScript timers do not run while the app is in the background. */
export function useCurrentRingingSteps(): MealEntry[] | null {
  const entries = useRingingSteps();
  const refreshClock = useSetAtom(refreshClockAtom);
  const [isCurrent, setIsCurrent] = useState(false);
  useEffect(() => {
    refreshClock();
    setIsCurrent(true);
  }, [refreshClock]);
  return isCurrent ? entries : null;
}

export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices();
  useEffect(
    () => (isEnabled ? device.keepAwake() : undefined),
    [device, isEnabled],
  );
}
