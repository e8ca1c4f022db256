import type { BackupResult } from '../../services/transfer';
import { Banner } from '../feedback';
import { MissingImageList } from './MissingImageList';
import { BACKUP_FAILURE_MESSAGES } from './transferText';

interface BackupNoticeProps {
  result: BackupResult | null;
}

export function BackupNotice({ result }: BackupNoticeProps) {
  switch (result?.status) {
    case 'shared':
      return (
        <>
          <Banner
            icon="check-circle-outline"
            tone="success"
            message={`Shared ${result.fileName}. Keep it somewhere other than this phone.`}
          />
          <MissingImageList missingImages={result.missingImages} />
        </>
      );
    case 'failed':
      return (
        <Banner
          icon="alert-outline"
          title="No backup was made."
          message={BACKUP_FAILURE_MESSAGES[result.reason]}
        />
      );
    default:
      return null;
  }
}
