import { View } from 'react-native';

import { createStylesHook, radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: string;
  height?: number;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color,
  height = 6,
}: ProgressBarProps) {
  const styles = useStyles();
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  bar: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
}));
