import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { Column } from '../layout';
import { AppText } from '../ui';

const MESSAGE = 'Reading the link…';

export function LinkProgress() {
  const { colors } = useTheme();
  useAnnouncement(MESSAGE);
  return (
    <Column align="center" gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="heading" isCentered>
        {MESSAGE}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
