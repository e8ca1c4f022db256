import { useState } from 'react';

import { AppButton } from '../../components/forms';
import { Column, Screen, SectionTitle } from '../../components/layout';
import { TabHeader } from '../../components/navigation';
import { AlarmSettings } from '../../components/settings/AlarmSettings';
import { DataSettings } from '../../components/settings/DataSettings';
import { DeleteDataSheet } from '../../components/settings/DeleteDataSheet';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { ThemeSettings } from '../../components/settings/ThemeSettings';
import { TransferProgress } from '../../components/settings/TransferProgress';
import { AppText, ListRow } from '../../components/ui';
import { useBackup } from '../../hooks/useBackup';
import { useSettings } from '../../hooks/useSettings';

export function SettingsScreen() {
  const { appVersion, deleteAllData } = useSettings();
  const backup = useBackup();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // The progress is pinned instead of in a sheet, because the share sheet opens when it ends.
  const footer = backup.fraction !== null && (
    <>
      <TransferProgress label="Backing up…" fraction={backup.fraction} />
      <AppButton
        variant="outline"
        label="Cancel"
        accessibilityLabel="Cancel backup"
        onPress={backup.cancelBackup}
      />
    </>
  );

  return (
    <Screen hasTabBar footer={footer}>
      <TabHeader title="Settings" />
      <Column gap="lg">
        <AlarmSettings />
        <ThemeSettings />
        <DataSettings backup={backup} />
        <Column>
          <SectionTitle title="Privacy" />
          <AppText variant="detail" color="secondaryText">
            No account, no ads and no tracking. Your recipes and plans stay on
            this phone. Suppertide goes online only to read a link you import,
            and shares only what you choose to.
          </AppText>
        </Column>
        <SettingsGroup>
          <ListRow
            icon="trash-can-outline"
            title="Delete all data"
            isDestructive
            trailing={null}
            disabled={backup.fraction !== null}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </SettingsGroup>
        <AppText variant="detail" color="secondaryText" isCentered>
          Suppertide {appVersion}
        </AppText>
      </Column>
      {isConfirmingDeletion && (
        <DeleteDataSheet
          onDelete={() => {
            backup.clearResult();
            void deleteAllData();
          }}
          onBackUp={backup.startBackup}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
