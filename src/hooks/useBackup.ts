import { useState } from 'react';

import { createBackup, type BackupResult } from '../services/transfer';
import { useServices } from './useServices';
import { useShowToast } from './useToast';
import { useTransferTask } from './useTransferTask';

export function useBackup() {
  const services = useServices();
  const showToast = useShowToast();
  const { fraction, runTask, cancelTask, readLibraryData } = useTransferTask();
  const [result, setResult] = useState<BackupResult | null>(null);

  function reportResult(newResult: BackupResult) {
    setResult(newResult);
    if (newResult.status === 'cancelled') {
      showToast({ tone: 'warning', message: 'Backup cancelled' });
    } else if (newResult.status === 'failed') {
      showToast({ tone: 'warning', message: "Couldn't back up" });
    } else if (newResult.missingImages.length > 0) {
      showToast({ tone: 'warning', message: 'Backed up without some images' });
    } else {
      showToast({ message: 'Backup shared' });
    }
  }

  return {
    /** Null while no backup is running. */
    fraction,
    result,
    clearResult: () => setResult(null),
    cancelBackup: cancelTask,
    startBackup: () =>
      runTask(async options => {
        setResult(null);
        const data = await readLibraryData(options.signal);
        const now = services.clock.getNow();
        reportResult(
          data
            ? await createBackup(data, services, { ...options, now })
            : { status: 'cancelled' },
        );
      }),
  };
}

export type Backup = ReturnType<typeof useBackup>;
