import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { CameraHandle } from '../../components';
import { CameraView } from './CameraView';

const mockPhotoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/card.jpg' })),
};

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: () => mockPhotoOutput,
}));

test('the back camera reports its errors to onError', () => {
  const onError = jest.fn();

  render(<CameraView ref={null} isActive onError={onError} />);

  expect(jest.mocked(Camera).mock.lastCall![0]).toMatchObject({
    device: 'back',
    isActive: true,
    outputs: [mockPhotoOutput],
    onError,
  });
});

test('capturePhoto returns a file URI and the upright size', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async () => ({ width: 300, height: 400 }));
  const ref = createRef<CameraHandle>();
  render(<CameraView ref={ref} isActive onError={jest.fn()} />);

  expect(await ref.current!.capturePhoto()).toEqual({
    uri: 'file:///tmp/card.jpg',
    width: 300,
    height: 400,
  });
});
