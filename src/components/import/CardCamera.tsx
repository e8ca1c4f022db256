import type { ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, View } from 'react-native';

import { MAX_SOURCE_IMAGE_COUNT } from '../../domain/limits';
import type { ImportPage } from '../../hooks/useImportPages';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { CapturedImage } from '../../services/images';
import { COLORS, ColorSchemeContext, radii, spacing } from '../../theme';
import { Screen } from '../layout';
import { AppText } from '../ui';
import { CameraControls } from './CameraControls';

export interface CardCameraProps {
  header: ReactNode;
  pages: readonly ImportPage[];
  onCapture: (image: CapturedImage) => void;
  onDone: () => void;
  onError: () => void;
}

function getHint(pageCount: number): string {
  if (pageCount >= MAX_SOURCE_IMAGE_COUNT) {
    return `A recipe holds up to ${MAX_SOURCE_IMAGE_COUNT} pages`;
  }
  return pageCount === 0
    ? 'Fill the frame with the card'
    : 'Scan the next page, or tap Done';
}

/** Always dark, like the system camera. */
export function CardCamera({
  header,
  pages,
  onCapture,
  onDone,
  onError,
}: CardCameraProps) {
  const { CameraView } = useServices().components;
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  const { cameraRef, isActive, isCapturing, capturePhoto } = usePhotoCapture(
    image => {
      onCapture(image);
      AccessibilityInfo.announceForAccessibility(
        `Page ${pages.length + 1} captured`,
      );
    },
  );
  return (
    <ColorSchemeContext value="dark">
      {isActive && <StatusBar barStyle="light-content" />}
      <Screen scrolls={false} header={header}>
        <View style={[styles.fill, isLandscape && styles.landscape]}>
          <View style={styles.preview}>
            <CameraView
              ref={cameraRef}
              isActive={isActive}
              style={StyleSheet.absoluteFill}
              onError={onError}
            />
            <View pointerEvents="none" style={styles.hint}>
              <AppText variant="detail" maxFontSizeMultiplier={1.5} isCentered>
                {getHint(pages.length)}
              </AppText>
            </View>
          </View>
          <CameraControls
            pages={pages}
            isVertical={isLandscape}
            isCapturing={isCapturing}
            onCapture={capturePhoto}
            onDone={onDone}
          />
        </View>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  preview: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.dark.fill,
  },
  hint: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: COLORS.dark.surface,
  },
});
