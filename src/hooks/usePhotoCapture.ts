import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, useSyncExternalStore } from 'react';

import type { CameraHandle } from '../services/components';
import type { CapturedImage } from '../services/images';
import { useServices } from './useServices';
import { useShowToast } from './useToast';

export function usePhotoCapture(onCapture: (image: CapturedImage) => void) {
  const { device } = useServices();
  const showToast = useShowToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    device.subscribeToForeground,
    device.isForeground,
  );

  async function capturePhoto() {
    setIsCapturing(true);
    const image = await cameraRef.current?.capturePhoto().catch(() => null);
    setIsCapturing(false);
    if (image) {
      device.playHaptic('selection');
      onCapture(image);
    } else {
      showToast({
        tone: 'warning',
        message: "Couldn't take the photo. Try again.",
      });
    }
  }

  return {
    cameraRef,
    isActive: isFocused && isForeground,
    isCapturing,
    capturePhoto,
  };
}
