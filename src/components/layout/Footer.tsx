import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, MAX_CONTENT_WIDTH, spacing } from '../../theme';

interface FooterProps {
  children: ReactNode;
}

/** Actions pinned below scrolling content. */
export function Footer({ children }: FooterProps) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
}));
