import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePrimaryPaneWidth } from '../../hooks/usePrimaryPaneWidth';
import { createStylesHook, MAX_CONTENT_WIDTH, spacing } from '../../theme';

interface FooterProps {
  /** With two panes, keeps the actions under the left one and off the fold. */
  isUnderPrimaryPane?: boolean;
  children: ReactNode;
}

/** Actions pinned below scrolling content. */
export function Footer({ isUnderPrimaryPane, children }: FooterProps) {
  const styles = useStyles();
  const paneWidth = usePrimaryPaneWidth();
  const width = isUnderPrimaryPane ? paneWidth : undefined;
  return (
    <View style={styles.footer}>
      <View style={[styles.content, width ? { width } : styles.centered]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { borderTopWidth: 1, borderColor: colors.border },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  centered: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
