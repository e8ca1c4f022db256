import { atom } from 'jotai/vanilla';

import { alarmPermissionsAtom } from '../atoms/alarms';
import { servicesAtom } from '../atoms/runtime';

export const refreshAlarmPermissionsAtom = atom(null, async (get, set) => {
  try {
    const statuses = await get(servicesAtom).alarmPermissions.getStatuses();
    if (
      JSON.stringify(statuses) !== JSON.stringify(get(alarmPermissionsAtom))
    ) {
      set(alarmPermissionsAtom, statuses);
    }
  } catch {
    // The previous statuses remain until the next return to the foreground.
  }
});

/** Never rejects: the outcome is in `alarmPermissionsAtom`. */
export const requestAlarmPermissionsAtom = atom(null, async (get, set) => {
  await get(servicesAtom)
    .alarmPermissions.requestAll()
    .catch(() => {});
  await set(refreshAlarmPermissionsAtom);
});
