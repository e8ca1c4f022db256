import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { getStepStatus } from '../domain/cooking';
import type { ScheduledStep, StepStatus } from '../domain/schedule';
import { MINUTE_MS, type Timestamp } from '../domain/time';
import { nowAtom, statusTimeAtom } from '../store';

const currentMinuteAtom = atom(
  get => Math.floor(get(statusTimeAtom) / MINUTE_MS) * MINUTE_MS,
);

/** Re-renders every second. Only a component that displays a countdown may call it. */
export function useTickingTime(): Timestamp {
  return useAtomValue(nowAtom);
}

/** Re-renders after each action, when any step's status changes, and once a minute. */
export function useStatusTime(): Timestamp {
  return useAtomValue(statusTimeAtom);
}

/** The start of the current minute, for text that does not depend on a step's status. */
export function useCurrentMinute(): Timestamp {
  return useAtomValue(currentMinuteAtom);
}

/** Re-renders only when the status of `step` changes. */
export function useStepStatus(step: ScheduledStep): StepStatus {
  return useAtomValue(
    useMemo(
      () => atom(get => getStepStatus(step, get(statusTimeAtom))),
      [step],
    ),
  );
}
