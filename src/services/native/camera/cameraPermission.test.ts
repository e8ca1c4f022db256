import { VisionCamera } from 'react-native-vision-camera';

import { cameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('status %s is %s', async (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });

  expect(await cameraPermission.getStatus()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('answer %s to the prompt is %s', async (isGranted, expected) => {
  jest
    .mocked(VisionCamera.requestCameraPermission)
    .mockResolvedValue(isGranted);

  expect(await cameraPermission.request()).toBe(expected);
});
