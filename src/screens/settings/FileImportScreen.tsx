import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Screen, ScrollPane } from '../../components/layout';
import { TopBar } from '../../components/navigation';
import { FileImportBody } from '../../components/settings/FileImportBody';
import { FileImportFooter } from '../../components/settings/FileImportFooter';
import { useFileImport, type FileImportState } from '../../hooks/useFileImport';
import type { RootScreenProps } from '../../navigation/routes';

const ANNOUNCEMENTS: Partial<Record<FileImportState['name'], string>> = {
  reading: 'Reading your file',
  refused: "Couldn't use this file",
  preview: 'Preview ready',
  adding: 'Adding your recipes',
  result: 'Import ended',
};

export function FileImportScreen({
  navigation,
}: RootScreenProps<'FileImport'>) {
  const fileImport = useFileImport();
  const stateName = fileImport.state.name;

  // Back stops the import and stays, so that the cook sees how much was added.
  usePreventRemove(stateName === 'adding', fileImport.cancelTask);

  useEffect(() => {
    const announcement = ANNOUNCEMENTS[stateName];
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [stateName]);

  return (
    <Screen
      scrolls={false}
      header={<TopBar title="Restore or move in" onLeave={navigation.goBack} />}
      footer={<FileImportFooter fileImport={fileImport} />}>
      {/* The key resets the scroll offset for each state. */}
      <ScrollPane key={stateName}>
        <FileImportBody fileImport={fileImport} />
      </ScrollPane>
    </Screen>
  );
}
