import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePrimaryPaneWidth } from '../../hooks/usePrimaryPaneWidth';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook } from '../../theme';

interface SplitViewProps {
  /** Stays mounted when the window changes, so it keeps its state. */
  primary: ReactNode;
  /** Rendered only when there are two panes. */
  secondary: ReactNode;
}

/** Two panes on a tablet or an open foldable, where the split falls on the fold. */
export function SplitView({ primary, secondary }: SplitViewProps) {
  const styles = useStyles();
  const { isTwoPane, fold } = useWindowLayout();
  const width = usePrimaryPaneWidth();
  return (
    <View style={styles.row}>
      <View style={isTwoPane ? { width } : styles.fill}>{primary}</View>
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
