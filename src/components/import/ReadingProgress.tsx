import { Image, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ImportPage } from '../../hooks/useImportPages';
import { createStylesHook, radii, spacing } from '../../theme';
import { Column } from '../layout';
import { AppText, ProgressBar } from '../ui';

interface ReadingProgressProps {
  pages: readonly ImportPage[];
  pageIndex: number;
}

export function ReadingProgress({ pages, pageIndex }: ReadingProgressProps) {
  const styles = useStyles();
  const message = `Reading page ${pageIndex + 1} of ${pages.length}`;
  useAnnouncement(message);
  return (
    <Column gap="md" style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <Image
          source={{ uri: pages[pageIndex]?.image.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.fill}
        />
      </View>
      <AppText variant="heading" isCentered isTabular>
        {message}
      </AppText>
      <ProgressBar
        accessibilityLabel="Reading pages"
        fraction={(pageIndex + 0.5) / pages.length}
      />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
  },
  picture: {
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 400,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  fill: { flex: 1 },
}));
