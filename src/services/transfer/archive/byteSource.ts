import { updateCrc32 } from '../../../domain/transfer';
import type { ReadableFile } from '../../files';
import { EntryError } from '../errors';
import type { ReadTask, Task } from '../task';

const CHECKSUM_CHUNK_BYTES = 256 * 1024;

export interface ByteSource {
  size: number;
  /** Returns exactly `length` bytes or throws. */
  readRange(
    offset: number,
    length: number,
    task: ReadTask,
  ): Promise<Uint8Array>;
}

export function assertRange(
  size: number,
  offset: number,
  length: number,
): void {
  if (offset < 0 || length < 0 || offset + length > size) {
    throw new EntryError(
      'damaged',
      `Range ${offset}+${length} is outside ${size} bytes`,
    );
  }
}

export function createFileSource(file: ReadableFile): ByteSource {
  return {
    size: file.size,
    async readRange(offset, length) {
      assertRange(file.size, offset, length);
      const bytes = await file.readBytes(offset, length);
      assertRange(bytes.length, 0, length);
      return bytes;
    },
  };
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    async readRange(offset, length) {
      assertRange(bytes.length, offset, length);
      return bytes.subarray(offset, offset + length);
    },
  };
}

export function sliceSource(
  source: ByteSource,
  start: number,
  size: number,
): ByteSource {
  assertRange(source.size, start, size);
  return {
    size,
    async readRange(offset, length, task) {
      assertRange(size, offset, length);
      return source.readRange(start + offset, length, task);
    },
  };
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function computeChecksum(
  bytes: Uint8Array,
  task: Task,
): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_CHUNK_BYTES) {
    await task.checkCancellation();
    crc = updateCrc32(
      crc,
      bytes.subarray(offset, offset + CHECKSUM_CHUNK_BYTES),
    );
  }
  return crc;
}

export async function verifyChecksum(
  bytes: Uint8Array,
  expectedCrc: number,
  task: Task,
): Promise<void> {
  const crc = await computeChecksum(bytes, task);
  if (crc !== expectedCrc) {
    throw new EntryError(
      'damaged',
      `CRC-32 is ${crc}, expected ${expectedCrc}`,
    );
  }
}
