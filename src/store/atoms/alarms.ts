import { atom } from 'jotai/vanilla';

import { getRingingSteps } from '../../domain/cooking';
import type { StepReference } from '../../domain/cooking/types';
import type { AlarmPermissionStatuses } from '../../services/alarms';
import { activeMealsAtom } from './meals';
import { statusTimeAtom } from './time';

/** Null until the first query has answered. */
export const alarmPermissionsAtom = atom<AlarmPermissionStatuses | null>(null);

/** The expired timers that have not been answered. */
export const ringingStepsAtom = atom(get =>
  getRingingSteps(get(activeMealsAtom), get(statusTimeAtom)),
);

/** Set when the cook taps an alarm. Navigation opens the step and resets it to null. */
export const openStepRequestAtom = atom<StepReference | null>(null);
