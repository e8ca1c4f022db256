import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook } from '../../theme';

interface SplitViewProps {
  /** Stays mounted when the window changes, so it keeps its state. */
  primary: ReactNode;
  /** Rendered only when there are two panes. */
  secondary: ReactNode;
}

const MIN_PRIMARY_WIDTH = 360;
const PRIMARY_WIDTH_FRACTION = 0.42;

/** Two panes on a tablet or an open foldable, where the split falls on the fold. */
export function SplitView({ primary, secondary }: SplitViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTwoPane, fold, width } = useWindowLayout();
  const primaryWidth = fold
    ? fold.left - insets.left
    : Math.max(MIN_PRIMARY_WIDTH, width * PRIMARY_WIDTH_FRACTION);
  return (
    <View style={styles.row}>
      <View style={isTwoPane ? { width: primaryWidth } : styles.fill}>
        {primary}
      </View>
      {isTwoPane && (
        <View
          style={[styles.fill, styles.secondary, { marginLeft: fold?.width }]}>
          {secondary}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  secondary: { borderLeftWidth: 1, borderColor: colors.border },
}));
