import type { PermissionStatus } from '../../alarms';
import type { CameraPermission } from '../../images';
import { loadVisionCamera } from './loadVisionCamera';

export const cameraPermission: CameraPermission = {
  async getStatus(): Promise<PermissionStatus> {
    switch (loadVisionCamera().VisionCamera.cameraPermissionStatus) {
      case 'authorized':
        return 'granted';
      case 'not-determined':
        return 'undetermined';
      default:
        return 'denied';
    }
  },

  async request() {
    const isGranted =
      await loadVisionCamera().VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
};
