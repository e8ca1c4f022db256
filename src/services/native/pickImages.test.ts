import { launchImageLibrary } from 'react-native-image-picker';

import { pickImages } from './pickImages';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchMock = jest.mocked(launchImageLibrary);
const createImage = (name: string) => ({
  uri: `file:///${name}`,
  width: 3,
  height: 4,
});

test('returns at most maxCount images, in the order of the picker', async () => {
  launchMock.mockResolvedValue({ assets: ['b', 'a', 'c'].map(createImage) });

  expect(await pickImages(2)).toEqual(['b', 'a'].map(createImage));
  expect(launchMock).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 2,
    maxWidth: 2400,
    maxHeight: 8000,
    quality: 0.8,
  });
});

test('a cancelled picker gives no images', async () => {
  launchMock.mockResolvedValue({ didCancel: true });

  expect(await pickImages(10)).toEqual([]);
});

test('an error code rejects', async () => {
  launchMock.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'No picker',
  });

  await expect(pickImages(10)).rejects.toThrow('others: No picker');
});
