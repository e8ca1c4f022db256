import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';

import { spacing, type SpacingName } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  fills,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align },
        fills && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  isSpread,
  style,
  ...columnProps
}: RowProps) {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[
        styles.row,
        wraps && styles.wrap,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
