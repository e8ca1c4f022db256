import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children' | 'accessibilityLabel'> {
  /** It must contain the visible text, in order. Null names the control by its content. */
  accessibilityLabel: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  accessibilityLabel,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? undefined}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
