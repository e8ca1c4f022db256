import { useAtomValue } from 'jotai';

import type { Timestamp } from '../domain/time';
import { nowAtom, statusTimeAtom } from '../store';

/** Re-renders every second. Only a component that displays a countdown may call it. */
export function useTickingTime(): Timestamp {
  return useAtomValue(nowAtom);
}

/** Re-renders when a step's status changes and once a minute. */
export function useStatusTime(): Timestamp {
  return useAtomValue(statusTimeAtom);
}
