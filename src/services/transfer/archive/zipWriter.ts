import { Zip, type ZipInputFile } from 'fflate';

import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
} from '../../../domain/limits';
import type { WritableFile } from '../../files';
import { RefusalError } from '../errors';
import type { Task } from '../task';
import { computeChecksum } from './byteSource';
import { assertEntrySize, STORED_METHOD } from './readEntry';

/** Small entries are coalesced, because each write is a native call. */
const WRITE_BYTES = 256 * 1024;
/** The earliest date that the format can hold. A constant is valid whatever the device's clock says. */
const MODIFIED_AT = '1980-01-02T00:00:00';

/** Stores entries uncompressed: images do not shrink, and deflate is slow in an interpreter. */
export function createZipWriter(file: WritableFile, task: Task) {
  let chunks: Uint8Array[] = [];
  let pendingBytes = 0;
  let writtenBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
    pendingBytes += chunk.length;
  });

  async function flushChunks() {
    writtenBytes += pendingBytes;
    // An archive past the import limits could never be restored.
    if (
      writtenBytes > MAX_ARCHIVE_BYTES ||
      entryCount > MAX_ARCHIVE_ENTRY_COUNT
    ) {
      throw new RefusalError(
        'tooLarge',
        `Archive has ${entryCount} entries and ${writtenBytes} bytes`,
      );
    }
    const bytes = new Uint8Array(pendingBytes);
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    chunks = [];
    pendingBytes = 0;
    await file.appendBytes(bytes);
  }

  return {
    async addEntry(filename: string, bytes: Uint8Array): Promise<void> {
      assertEntrySize(bytes.length);
      const entry: ZipInputFile = {
        filename,
        size: bytes.length,
        crc: await computeChecksum(bytes, task),
        compression: STORED_METHOD,
        mtime: MODIFIED_AT,
      };
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      entryCount += 1;
      if (pendingBytes >= WRITE_BYTES) {
        await flushChunks();
      }
    },
    async finishArchive(): Promise<void> {
      zip.end();
      await flushChunks();
    },
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
