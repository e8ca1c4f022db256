import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import uuid from 'react-native-uuid';

import { resolveHttpsUrl } from '../../domain/import/link/url';
import { runWithDeadline } from '../deadline';
import type { ImageStore } from '../images';

const DOWNLOAD_DEADLINE_MS = 15_000;
const MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024;
const NAME_PATTERN = /^[\w-]+\.\w+$/;

// AppDelegate.swift excludes this directory from iCloud backups.
const directory = new Directory(Paths.document, 'images');
const directoryUri = directory.uri.replace(/\/$/, '');

function getFile(name: string): File {
  if (!NAME_PATTERN.test(name)) {
    throw new Error(`name must be a plain file name, received "${name}"`);
  }
  return new File(directory, name);
}

function deleteFile(file: File) {
  if (file.exists) {
    file.delete();
  }
}

/** Resolves to the new image's name. A failed `writeFile` leaves no partial file. */
async function addImage(writeFile: (file: File) => Promise<void> | void) {
  directory.create({ idempotent: true });
  // Both platforms detect the format from the content, but iOS assumes ".png" without an extension.
  const name = `${uuid.v4()}.jpg`;
  const file = getFile(name);
  try {
    await writeFile(file);
  } catch (error) {
    deleteFile(file);
    throw error;
  }
  return name;
}

async function downloadFile(url: string, file: File, signal: AbortSignal) {
  // Both platforms block cleartext requests.
  const httpsUrl = resolveHttpsUrl(url);
  if (!httpsUrl) {
    throw new Error(`url must be an http(s) URL, received "${url}"`);
  }
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  await File.downloadFileAsync(httpsUrl, file, {
    signal: controller.signal,
    onProgress({ bytesWritten, totalBytes }) {
      if (Math.max(bytesWritten, totalBytes) > MAX_DOWNLOAD_BYTES) {
        controller.abort();
      }
    },
  });
  if (controller.signal.aborted) {
    throw new Error(
      `Download was aborted or exceeds ${MAX_DOWNLOAD_BYTES} bytes`,
    );
  }
  // Rejects when the server answered with something other than an image.
  await Image.getSize(file.uri);
}

export const imageStore: ImageStore = {
  getUri: name => `${directoryUri}/${encodeURIComponent(name)}`,
  copyImage: uri => addImage(file => new File(uri).copy(file)),
  writeImage: bytes => addImage(file => file.write(bytes)),
  downloadImage: (url, signal) =>
    addImage(file =>
      runWithDeadline(
        deadlineSignal => downloadFile(url, file, deadlineSignal),
        DOWNLOAD_DEADLINE_MS,
        signal,
      ),
    ),
  readImage: async name => getFile(name).bytes(),
  deleteImage: async name => deleteFile(getFile(name)),
  listImages: async () =>
    directory.exists
      ? directory
          .list()
          .map(({ name }) => name)
          .filter(name => NAME_PATTERN.test(name))
      : [],
};
