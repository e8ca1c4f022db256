import { useImperativeHandle } from 'react';
import { Image } from 'react-native';

import type { CameraViewProps } from '../../components';
import { loadVisionCamera } from './loadVisionCamera';

export function CameraView({ ref, isActive, style, onError }: CameraViewProps) {
  const { Camera, CommonResolutions, usePhotoOutput } = loadVisionCamera();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        const uri = `file://${filePath}`;
        // getSize applies the EXIF orientation, as both text recognizers do.
        const { width, height } = await Image.getSize(uri);
        return { uri, width, height };
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      style={style}
      // A card lies flat, where the accelerometer cannot tell the orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
