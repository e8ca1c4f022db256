import { Image, View } from 'react-native';

import { formatCount } from '../../domain/format';
import { MAX_SOURCE_IMAGE_COUNT } from '../../domain/limits';
import type { ImportPage } from '../../hooks/useImportPages';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppButton } from '../forms';
import { AppText, Touchable } from '../ui';

interface CameraControlsProps {
  pages: readonly ImportPage[];
  isVertical: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onDone: () => void;
}

export function CameraControls({
  pages,
  isVertical,
  isCapturing,
  onCapture,
  onDone,
}: CameraControlsProps) {
  const styles = useStyles();
  const lastPage = pages.at(-1);
  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <View style={styles.side}>
        {lastPage && (
          <>
            <Image
              aria-hidden
              source={{ uri: lastPage.image.uri }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
            <AppText variant="caption" maxFontSizeMultiplier={1.5} isTabular>
              {formatCount(pages.length, 'page')}
            </AppText>
          </>
        )}
      </View>
      <Touchable
        accessibilityLabel="Capture page"
        disabled={isCapturing || pages.length >= MAX_SOURCE_IMAGE_COUNT}
        onPress={() => onCapture()}
        style={styles.shutter}>
        <View style={styles.shutterFill} />
      </Touchable>
      <View style={styles.side}>
        {lastPage && (
          <AppButton label="Done" isDisabled={isCapturing} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  controls: { alignItems: 'center', padding: spacing.sm },
  row: { flexDirection: 'row', minHeight: 112 },
  column: { minWidth: 128 },
  side: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  thumbnail: { width: 48, height: 48, borderRadius: radii.control },
  shutter: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.onImage,
  },
  shutterFill: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.onImage,
  },
}));
