import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Row } from './Flex';

interface EqualColumnsProps {
  children: ReactNode;
}

/** Gives its children equal widths, and wraps them when large text needs the room. */
export function EqualColumns({ children }: EqualColumnsProps) {
  const { isStacked } = useWindowLayout();
  return (
    <Row align="stretch" wraps={isStacked}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.cell, !isStacked && styles.equalWidth]}>
            {child}
          </View>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  equalWidth: { flexBasis: 0 },
});
