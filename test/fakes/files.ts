import type { Files, ReadableFile } from '../../src/services/files';

export interface FakeWrittenFile {
  name: string;
  mimeType: string;
  state: 'open' | 'shared' | 'discarded';
  chunks: Uint8Array[];
}

export interface FakeFiles extends Files {
  /** The result of `pickFile`; null cancels the picker. */
  pickedFile: ReadableFile | null;
  /** The result of `share`; false cancels the share sheet. */
  acceptsShare: boolean;
  writtenFiles: FakeWrittenFile[];
}

export function createFakeReadableFile(
  name: string,
  bytes: Uint8Array,
): ReadableFile {
  let isClosed = false;
  return {
    name,
    size: bytes.length,
    async readBytes(offset, length) {
      if (isClosed) {
        throw new Error(`File "${name}" is closed`);
      }
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async close() {
      isClosed = true;
    },
  };
}

export function getLastWrittenBytes(files: FakeFiles): Uint8Array {
  return Buffer.concat(files.writtenFiles.at(-1)?.chunks ?? []);
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    acceptsShare: true,
    writtenFiles: [],
    pickFile: async () => files.pickedFile,
    async createFile(name, mimeType) {
      const file: FakeWrittenFile = {
        name,
        mimeType,
        state: 'open',
        chunks: [],
      };
      files.writtenFiles.push(file);
      return {
        async appendBytes(bytes) {
          if (file.state !== 'open') {
            throw new Error(`File "${name}" is ${file.state}`);
          }
          file.chunks.push(new Uint8Array(bytes));
        },
        async share() {
          file.state = 'shared';
          return files.acceptsShare;
        },
        async discard() {
          file.state = 'discarded';
        },
      };
    },
  };
  return files;
}
