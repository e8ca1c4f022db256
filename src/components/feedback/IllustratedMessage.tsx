import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Column } from '../layout/Flex';
import { AppText } from '../ui';
import { Artwork, type ArtworkName } from './Artwork';

interface IllustratedMessageProps {
  artwork: ArtworkName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

const MIN_ARTWORK_WINDOW_HEIGHT = 600;

/** An empty, finished or failed state, centered in the available space. */
export function IllustratedMessage({
  artwork,
  title,
  message,
  children,
}: IllustratedMessageProps) {
  const { isStacked, height } = useWindowLayout();
  const textStyle = !isStacked && styles.text;
  return (
    <Column align="center" style={styles.container}>
      {!isStacked && height >= MIN_ARTWORK_WINDOW_HEIGHT && (
        <Artwork name={artwork} />
      )}
      <AppText role="heading" variant="heading" isCentered style={textStyle}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" isCentered style={textStyle}>
          {message}
        </AppText>
      ) : null}
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: 290 },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
