import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Always decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text', style }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
