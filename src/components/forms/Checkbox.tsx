import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Touchable } from '../ui';
import { CheckMark } from './CheckMark';

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The visible label. */
  children: ReactNode;
}

export function Checkbox({
  accessibilityLabel,
  isChecked,
  onChange,
  isDisabled,
  style,
  children,
}: CheckboxProps) {
  const { device } = useServices();
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        device.playHaptic('selection');
        onChange(!isChecked);
      }}
      style={[styles.row, style]}>
      <CheckMark isChecked={isChecked} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
});
