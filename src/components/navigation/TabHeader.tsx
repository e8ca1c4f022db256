import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Column, Row } from '../layout';
import { AppText } from '../ui';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Controls at the right edge. */
  children?: ReactNode;
}

/** The large title of a tab. The parent provides the page gutter. */
export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <Row isSpread wraps style={styles.header}>
      <Column gap="none" style={styles.titles}>
        {overline ? (
          <AppText variant="detail" color="secondaryText">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
      </Column>
      <Row gap="none">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE + spacing.xs, marginTop: spacing.xs },
  titles: { flexShrink: 1 },
});
