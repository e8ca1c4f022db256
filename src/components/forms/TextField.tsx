import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createStylesHook,
  FONT_FAMILIES,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from '../../theme';
import { AppText, Icon, type IconName } from '../ui';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Takes the remaining height. The text scrolls inside, so that its error stays in view. */
  fills?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  fills,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Neither platform announces `role="alert"`.
  useAnnouncement(error ?? null);
  return (
    <View style={[styles.field, fills && styles.growingField, containerStyle]}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="detail"
          weight="medium"
          color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          fills && styles.growingBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="secondaryText" style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" variant="detail" color="primary">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.xs },
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  growingField: { flexGrow: 1 },
  // In a scroll view Yoga ignores `flexBasis` and measures the whole text, unless `height` is set.
  growingBox: { height: 160 },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.primary },
  icon: { marginLeft: 12, marginRight: -spacing.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
