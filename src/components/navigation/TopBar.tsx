import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { IconButton } from '../forms';
import { AppText } from '../ui';

const LEAVE_BUTTONS = {
  back: { icon: 'arrow-left', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
  minimize: { icon: 'chevron-down', accessibilityLabel: 'Minimize' },
} as const;

interface TopBarProps {
  title: string;
  leaveKind?: keyof typeof LEAVE_BUTTONS;
  onLeave: () => void;
  /** Icon buttons at the right edge. */
  children?: ReactNode;
}

/** The header of a screen above the tabs. */
export function TopBar({
  title,
  leaveKind = 'back',
  onLeave,
  children,
}: TopBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton {...LEAVE_BUTTONS[leaveKind]} onPress={onLeave} />
      </View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        isCentered>
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>
        {children || <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: { flexGrow: 1, flexDirection: 'row' },
  spacer: { width: TOUCH_TARGET_SIZE },
  actions: { justifyContent: 'flex-end' },
});
