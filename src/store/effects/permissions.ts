import { refreshAlarmPermissionsAtom } from '../actions/permissions';
import { runtimeAtom } from '../atoms/runtime';
import type { AppStore } from '../types';

/** The cook changes permissions in the system settings, so each return to the foreground reads them. */
export function startPermissionRefresh(store: AppStore) {
  const { services, tasks } = store.get(runtimeAtom);
  const refreshPermissions = () =>
    tasks.trackTask(store.set(refreshAlarmPermissionsAtom));
  void refreshPermissions();
  return services.device.subscribeToForeground(isForeground => {
    if (isForeground) {
      void refreshPermissions();
    }
  });
}
