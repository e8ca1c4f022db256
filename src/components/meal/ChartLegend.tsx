import { View } from 'react-native';

import { createStylesHook, spacing } from '../../theme';
import { Row } from '../layout';
import { AppText } from '../ui';

interface ChartLegendProps {
  hasConflicts: boolean;
  hasNowLine: boolean;
}

export function ChartLegend({ hasConflicts, hasNowLine }: ChartLegendProps) {
  const styles = useStyles();
  const keys = [
    { label: 'Active', style: styles.active, isVisible: true },
    { label: 'Hands-off', style: styles.handsOff, isVisible: true },
    { label: 'Conflict', style: styles.conflict, isVisible: hasConflicts },
    { label: 'Now', style: styles.now, isVisible: hasNowLine },
  ];
  return (
    <Row aria-hidden wraps style={styles.legend}>
      {keys
        .filter(key => key.isVisible)
        .map(({ label, style }) => (
          <Row key={label} gap="xs">
            <View style={style} />
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </Row>
        ))}
    </Row>
  );
}

const SWATCH = { width: 14, height: 10, borderRadius: 3 };

const useStyles = createStylesHook(colors => ({
  legend: { columnGap: spacing.md, rowGap: 0, marginTop: spacing.xs },
  active: { ...SWATCH, backgroundColor: colors.secondaryText },
  handsOff: { ...SWATCH, borderWidth: 1, borderColor: colors.secondaryText },
  conflict: { width: 14, height: 3, backgroundColor: colors.warning },
  now: { width: 2, height: 12, backgroundColor: colors.text },
}));
