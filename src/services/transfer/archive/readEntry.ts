import { MAX_ENTRY_BYTES } from '../../../domain/limits';
import { EntryError } from '../errors';
import type { ReadTask } from '../task';
import {
  type ByteSource,
  createMemorySource,
  createView,
  sliceSource,
  verifyChecksum,
} from './byteSource';
import { createInflatedSource, inflateStream } from './inflatedSource';
import type { ZipEntry } from './zipDirectory';

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
const GZIP_TRAILER_BYTES = 8;
const MAX_DEFLATE_RATIO = 1032;

export function assertEntrySize(size: number): void {
  if (size > MAX_ENTRY_BYTES) {
    throw new EntryError(
      'tooLarge',
      `Entry size ${size} exceeds ${MAX_ENTRY_BYTES} bytes`,
    );
  }
}

async function locateData(
  source: ByteSource,
  entry: ZipEntry,
  task: ReadTask,
): Promise<ByteSource> {
  if (entry.isEncrypted) {
    throw new EntryError('encrypted', `Entry "${entry.name}" is encrypted`);
  }
  if (entry.method !== STORED_METHOD && entry.method !== DEFLATE_METHOD) {
    throw new EntryError(
      'unsupported',
      `Compression method ${entry.method} is not supported`,
    );
  }
  const header = createView(
    await source.readRange(entry.headerOffset, LOCAL_HEADER_BYTES, task),
  );
  const headerSize =
    LOCAL_HEADER_BYTES +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  return sliceSource(
    source,
    entry.headerOffset + headerSize,
    entry.compressedSize,
  );
}

export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  task: ReadTask,
): Promise<Uint8Array> {
  assertEntrySize(entry.size);
  const data = await locateData(source, entry, task);
  task.reserveUnpackedBytes(entry.size);
  const bytes =
    entry.method === STORED_METHOD
      ? await data.readRange(0, entry.size, task)
      : await inflateStream(
          { compressed: data, encoding: 'deflate', size: entry.size },
          task,
        );
  await verifyChecksum(bytes, entry.crc, task);
  return bytes;
}

/** Opens an archive within an archive without loading it. Its entries have their own checksums. */
export async function openZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  task: ReadTask,
): Promise<ByteSource> {
  const data = await locateData(source, entry, task);
  return entry.method === STORED_METHOD
    ? data
    : createInflatedSource({
        compressed: data,
        encoding: 'deflate',
        size: entry.size,
      });
}

export const isZip = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b;

export const isGzip = (bytes: Uint8Array) =>
  bytes[0] === 0x1f && bytes[1] === 0x8b;

export async function readGzip(
  gzip: Uint8Array,
  task: ReadTask,
): Promise<Uint8Array> {
  const trailer = createView(gzip.subarray(-GZIP_TRAILER_BYTES));
  const size = trailer.getUint32(4, true);
  // A truncated stream has arbitrary bytes where its size belongs.
  if (size > gzip.length * MAX_DEFLATE_RATIO) {
    throw new EntryError(
      'damaged',
      `${gzip.length} bytes cannot inflate to ${size} bytes`,
    );
  }
  assertEntrySize(size);
  task.reserveUnpackedBytes(size);
  const bytes = await inflateStream(
    { compressed: createMemorySource(gzip), encoding: 'gzip', size },
    task,
  );
  await verifyChecksum(bytes, trailer.getUint32(0, true), task);
  return bytes;
}
