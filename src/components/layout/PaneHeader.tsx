import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

interface PaneHeaderProps {
  children: ReactNode;
}

/** Content pinned above a PaneList or ScrollPane, with the same gutter. */
export function PaneHeader({ children }: PaneHeaderProps) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
