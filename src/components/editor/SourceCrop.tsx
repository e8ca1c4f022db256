import { Image, View } from 'react-native';

import { getCropRegion } from '../../domain/recipe/sourceCrop';
import type { SourceImage, SourceRegion } from '../../domain/recipe/types';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { Touchable } from '../ui';

interface SourceCropProps {
  image: SourceImage;
  region: SourceRegion;
  onPress?: () => void;
}

/** The part of a scanned page that a line was read from. */
export function SourceCrop({ image, region, onPress }: SourceCropProps) {
  const styles = useStyles();
  const { imageStore } = useServices();
  const { left, top, width, height } = getCropRegion(region, image);
  const aspectRatio = (width * image.width) / (height * image.height);
  const crop = (
    <View style={styles.bounds}>
      <View style={[styles.frame, { aspectRatio }]}>
        <Image
          aria-hidden
          source={{ uri: imageStore.getUri(image.name) }}
          resizeMode="stretch"
          style={[
            styles.image,
            {
              left: `${(-100 * left) / width}%`,
              top: `${(-100 * top) / height}%`,
              width: `${100 / width}%`,
              height: `${100 / height}%`,
            },
          ]}
        />
      </View>
    </View>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={`View original page ${region.imageIndex + 1}`}
      onPress={onPress}
      style={styles.button}>
      {crop}
    </Touchable>
  ) : (
    crop
  );
}

const useStyles = createStylesHook(colors => ({
  button: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  // Yoga applies `aspectRatio` before `maxWidth`, so they cannot share a view.
  bounds: { width: '100%', maxWidth: 420 },
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.fill,
  },
  image: { position: 'absolute' },
}));
