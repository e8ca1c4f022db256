import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  createStylesHook,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { AppText, Touchable } from '../ui';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const TRACK_PADDING = 2;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { device } = useServices();
  const { isStacked } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isStacked && styles.wrapped, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => {
              device.playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isStacked && styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant="detail"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'secondaryText'}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    backgroundColor: colors.fill,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  equalWidth: { flexBasis: 0 },
  selected: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
