import type { Backup } from '../../hooks/useBackup';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Column } from '../layout';
import { ListRow } from '../ui';
import { BackupNotice } from './BackupNotice';
import { SettingsGroup } from './SettingsGroup';

interface DataSettingsProps {
  backup: Backup;
}

export function DataSettings({ backup }: DataSettingsProps) {
  const { navigate } = useStackNavigation();
  const isBackingUp = backup.fraction !== null;
  return (
    <Column>
      <SettingsGroup title="Your data">
        <ListRow
          icon="tray-arrow-up"
          title="Back up"
          description="Recipes, photos, meals and your list in one file"
          disabled={isBackingUp}
          onPress={backup.startBackup}
        />
        <ListRow
          icon="backup-restore"
          title="Restore"
          description="From a Suppertide backup"
          disabled={isBackingUp}
          onPress={() => navigate('FileImport')}
        />
        <ListRow
          icon="import"
          title="Move in from another app"
          description="Paprika, Mela, Crouton and more"
          disabled={isBackingUp}
          onPress={() => navigate('FileImport')}
        />
      </SettingsGroup>
      <BackupNotice result={backup.result} />
    </Column>
  );
}
