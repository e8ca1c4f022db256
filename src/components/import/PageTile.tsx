import { Image, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { ImportPage } from '../../hooks/useImportPages';
import { createStylesHook, radii, spacing } from '../../theme';
import { IconButton } from '../forms';
import { Row } from '../layout';
import { AppText } from '../ui';

interface PageTileProps {
  page: ImportPage;
  index: number;
  pageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (id: string) => void;
}

export function PageTile({
  page,
  index,
  pageCount,
  onMove,
  onRemove,
}: PageTileProps) {
  const styles = useStyles();
  const pageNumber = index + 1;
  const moves = [
    { name: 'moveEarlier', label: 'Move earlier', toIndex: index - 1 },
    { name: 'moveLater', label: 'Move later', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < pageCount);

  function runMove(actionName: string) {
    const move = moves.find(({ name }) => name === actionName);
    if (move) {
      onMove(index, move.toIndex);
    }
  }

  return (
    <View style={styles.tile}>
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={`Page ${pageNumber} of ${pageCount}`}
          accessibilityActions={moves.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={event => runMove(event.nativeEvent.actionName)}
          style={styles.picture}>
          <View aria-hidden pointerEvents="none" style={styles.fill}>
            <Image
              source={{ uri: page.image.uri }}
              resizeMode="contain"
              resizeMethod="resize"
              style={styles.fill}
            />
          </View>
        </View>
      </Sortable.Handle>
      <Row gap="none" style={styles.caption}>
        <AppText
          aria-hidden
          variant="detail"
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          fills>
          Page {pageNumber}
        </AppText>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={`Remove page ${pageNumber}`}
          color="secondaryText"
          onPress={() => onRemove(page.id)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picture: {
    aspectRatio: 0.85,
    padding: spacing.sm,
    backgroundColor: colors.fill,
  },
  fill: { flex: 1 },
  caption: { paddingLeft: 12 },
}));
