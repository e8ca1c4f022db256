import { Image } from 'react-native';

import { imageStore } from './imageStore';
import { contentsByUri, File } from './testing/expoFileSystem';

jest.mock('expo-file-system', () => require('./testing/expoFileSystem'));

const PHOTO_URL = 'https://example.com/pie.jpg';
const getSize = jest.fn();
jest.spyOn(Image, 'getSize').mockImplementation(getSize);

function serveDownload(totalBytes: number) {
  File.downloadFileAsync.mockImplementation(
    async (_url, file, { onProgress }) => {
      file.write([7]);
      onProgress({ bytesWritten: 1, totalBytes });
    },
  );
}

beforeEach(() => {
  getSize.mockResolvedValue({ width: 4, height: 3 });
});

test('a written image is listed, read and deleted by its relative name', async () => {
  expect(await imageStore.listImages()).toEqual([]);

  const name = await imageStore.writeImage(Uint8Array.of(1, 2));

  expect(name).toMatch(/^[\da-f-]{36}\.jpg$/);
  expect([...contentsByUri.keys()]).toEqual([
    `file:///documents/images/${name}`,
  ]);
  expect(imageStore.getUri(name)).toBe(`file:///documents/images/${name}`);
  expect(await imageStore.listImages()).toEqual([name]);
  expect(await imageStore.readImage(name)).toEqual(Uint8Array.of(1, 2));
  await imageStore.deleteImage(name);
  await imageStore.deleteImage(name);
  expect(await imageStore.listImages()).toEqual([]);
});

test('copyImage leaves the source in place', async () => {
  contentsByUri.set('file:///cache/photo.jpg', [5]);

  const name = await imageStore.copyImage('file:///cache/photo.jpg');

  expect(await imageStore.readImage(name)).toEqual(Uint8Array.of(5));
  expect(contentsByUri.has('file:///cache/photo.jpg')).toBe(true);
});

test.each(['../other.jpg', 'nested/other.jpg', ''])(
  'name %j never becomes a path',
  async name => {
    await expect(imageStore.readImage(name)).rejects.toThrow('plain file name');
    await expect(imageStore.deleteImage(name)).rejects.toThrow(
      'plain file name',
    );
  },
);

test('a download is upgraded to HTTPS', async () => {
  serveDownload(1);

  const name = await imageStore.downloadImage('http://example.com/pie.jpg');

  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(PHOTO_URL);
  expect(await imageStore.listImages()).toEqual([name]);
});

test('a URL that is not http(s) is not requested', async () => {
  await expect(imageStore.downloadImage('file:///photo.jpg')).rejects.toThrow(
    'http(s)',
  );
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test('an oversize download is aborted and leaves no file', async () => {
  serveDownload(11 * 1024 * 1024);

  await expect(imageStore.downloadImage(PHOTO_URL)).rejects.toThrow('exceeds');
  expect(File.downloadFileAsync.mock.lastCall[2].signal.aborted).toBe(true);
  expect(await imageStore.listImages()).toEqual([]);
});

test('a response that is not an image leaves no file', async () => {
  serveDownload(1);
  getSize.mockRejectedValue(new Error('Cannot decode'));

  await expect(imageStore.downloadImage(PHOTO_URL)).rejects.toThrow(
    'Cannot decode',
  );
  expect(await imageStore.listImages()).toEqual([]);
});

test('the signal of the caller cancels the native download', async () => {
  File.downloadFileAsync.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();

  const download = imageStore.downloadImage(PHOTO_URL, controller.signal);
  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(File.downloadFileAsync.mock.lastCall[2].signal.aborted).toBe(true);
});
