import { launchImageLibrary } from 'react-native-image-picker';

import type { PickImages } from '../images';

export const pickImages: PickImages = async maxCount => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // The height limit keeps a long scrolling screenshot legible.
    maxWidth: 2400,
    maxHeight: 8000,
    // A quality below 1 makes iOS re-encode HEIC as JPEG.
    quality: 0.8,
  });
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
    );
  }
  // Before Android 13 the system picker ignores `selectionLimit`.
  return assets
    .flatMap(({ uri, width, height }) =>
      uri && width && height ? [{ uri, width, height }] : [],
    )
    .slice(0, maxCount);
};
