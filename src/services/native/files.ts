import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { Files, ReadableFile, WritableFile } from '../files';

async function pickDocument() {
  try {
    // No type filter: recipe exports have extensions that the system does not know.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickFile(): Promise<ReadableFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  // A document provider's stream may not be seekable. The picked name never becomes a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const file = new File(copy.localUri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: document.name ?? '',
    size: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      if (file.exists) {
        handle.close();
        file.delete();
      }
    },
  };
}

async function createFile(
  name: string,
  mimeType: string,
): Promise<WritableFile> {
  // The receiving app reads a shared file after the sheet closes, so it stays until the next export.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle() {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  return {
    appendBytes: async bytes => handle.writeBytes(bytes),
    async share() {
      closeHandle();
      const { success } = await Share.open({
        url: file.uri,
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    },
    async discard() {
      closeHandle();
      if (file.exists) {
        file.delete();
      }
    },
  };
}

export const files: Files = { pickFile, createFile };
