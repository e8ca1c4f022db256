import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  createStylesHook,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
  type ColorName,
} from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';

export type ButtonVariant = 'primary' | 'outline' | 'neutral' | 'text';

interface AppButtonProps {
  label: string;
  /** Defaults to `label`. Set it when several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'primary',
  neutral: 'text',
  text: 'primary',
};

export function AppButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: AppButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isStacked } = useWindowLayout();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isStacked && <Icon name={icon} size={20} color={color} />
      )}
      <AppText weight="semibold" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  neutral: { backgroundColor: colors.fill },
  text: { paddingHorizontal: spacing.xs },
}));
