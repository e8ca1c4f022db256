import type { PermissionStatus } from '../src/services/alarms';

/** The state of the simulated phone. It survives a reload, as a phone's would. */
export interface Conditions {
  clockOffsetMs: number;
  /** Replaces the real time, so that the clock moves only when it is advanced. */
  fixedTime: number | null;
  isOffline: boolean;
  alarmPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  fontScale: number;
  hasFold: boolean;
  uses24HourClock: boolean;
  failsReads: boolean;
  failsWrites: boolean;
}

const DEFAULT_CONDITIONS: Conditions = {
  clockOffsetMs: 0,
  fixedTime: null,
  isOffline: false,
  alarmPermission: 'undetermined',
  cameraPermission: 'undetermined',
  fontScale: 1,
  hasFold: false,
  uses24HourClock: false,
  failsReads: false,
  failsWrites: false,
};

export const CONDITIONS_KEY = 'conditions';

export function getConditions(): Conditions {
  const storedJson = localStorage.getItem(CONDITIONS_KEY) ?? '{}';
  return { ...DEFAULT_CONDITIONS, ...JSON.parse(storedJson) };
}

export function getSimulatedTime(): number {
  const { fixedTime, clockOffsetMs } = getConditions();
  return (fixedTime ?? Date.now()) + clockOffsetMs;
}

export function setConditions(changes: Partial<Conditions>): void {
  const conditions = { ...getConditions(), ...changes };
  localStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions));
}
