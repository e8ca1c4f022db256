import { useAtomValue, useSetAtom } from 'jotai';

import { alarmPermissionsAtom, requestAlarmPermissionsAtom } from '../store';
import { useServices } from './useServices';

export function useAlarmPermissions() {
  const { alarmPermissions } = useServices();
  const statuses = useAtomValue(alarmPermissionsAtom);
  const requestPermissions = useSetAtom(requestAlarmPermissionsAtom);
  const { notifications, systemAlarms, exactAlarms } = statuses ?? {};
  return {
    /** Null until the first query has answered. */
    statuses,
    isUndetermined: notifications === 'undetermined',
    areAlarmsOff:
      statuses !== null &&
      notifications !== 'granted' &&
      systemAlarms !== 'granted',
    areAlarmsInexact: exactAlarms === 'denied',
    requestPermissions,
    openPermissionSettings: alarmPermissions.openSettings,
  };
}
