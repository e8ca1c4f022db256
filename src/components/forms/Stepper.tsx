import { AccessibilityInfo, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { createStylesHook, radii } from '../../theme';
import { AppText } from '../ui';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes "Decrease …" and "Increase …", such as "servings". */
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  accessibilityLabel,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const styles = useStyles();
  const { device } = useServices();

  function changeBy(difference: number) {
    device.playHaptic('selection');
    const nextValue = Math.min(max, Math.max(min, value + difference));
    onChange(nextValue);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText variant="detail" weight="semibold" isTabular isCentered>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    borderRadius: radii.panel,
    backgroundColor: colors.fill,
  },
}));
