import { StyleSheet } from 'react-native';

import type { ImportFormat } from '../../domain/transfer';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Column, Row } from '../layout';
import { AppText, IconCircle, type IconName } from '../ui';
import { SettingsGroup } from './SettingsGroup';
import { FORMAT_LABELS } from './transferText';

const FORMATS: { format: ImportFormat; icon: IconName; files: string }[] = [
  {
    format: 'backup',
    icon: 'backup-restore',
    files: 'The .zip file from Back up',
  },
  { format: 'paprika', icon: 'chili-mild-outline', files: '.paprikarecipes' },
  {
    format: 'mela',
    icon: 'food-apple-outline',
    files: '.melarecipe or .melarecipes',
  },
  { format: 'crouton', icon: 'bread-slice-outline', files: '.crumb' },
  { format: 'schema', icon: 'code-json', files: '.json, alone or zipped' },
];

export function ImportIntro() {
  const { isStacked } = useWindowLayout();
  return (
    <>
      <AppText color="secondaryText">
        Choose a backup, or a file that you exported from another app. You see
        what it will add first, and nothing on this phone is replaced.
      </AppText>
      <SettingsGroup title="Files that open here">
        {FORMATS.map(({ format, icon, files }) => (
          <Row key={format} accessible style={styles.row}>
            {!isStacked && <IconCircle name={icon} tone="neutral" />}
            <Column gap="none" fills>
              <AppText weight="medium">{FORMAT_LABELS[format]}</AppText>
              <AppText variant="detail" color="secondaryText">
                {files}
              </AppText>
            </Column>
          </Row>
        ))}
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: spacing.sm },
});
