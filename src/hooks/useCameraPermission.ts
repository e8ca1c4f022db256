import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../services/alarms';
import { useServices } from './useServices';

/** Requests the permission on mount and re-reads it on each return to the foreground. Null until the cook has answered. */
export function useCameraPermission(): PermissionStatus | null {
  const { cameraPermission, device } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const storeStatus = (result: Promise<PermissionStatus>) =>
      result.then(setStatus, () => setStatus('denied'));
    void storeStatus(
      cameraPermission
        .getStatus()
        .then(current =>
          current === 'undetermined' ? cameraPermission.request() : current,
        ),
    );
    return device.subscribeToForeground(isForeground => {
      if (isForeground) {
        void storeStatus(cameraPermission.getStatus());
      }
    });
  }, [cameraPermission, device]);

  return status;
}
