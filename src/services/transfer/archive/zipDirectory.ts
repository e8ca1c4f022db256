import { strFromU8 } from 'fflate';

import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ENTRY_BYTES,
} from '../../../domain/limits';
import { normalizeEntryName } from '../../../domain/transfer';
import { EntryError, RefusalError } from '../errors';
import type { ReadTask } from '../task';
import { type ByteSource, createView } from './byteSource';

// Signatures and field offsets are those of the ZIP specification (APPNOTE, section 4.3).
const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const RECORD_SIGNATURE = 0x02014b50;
const RECORD_BYTES = 46;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

function readUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

async function locateDirectory(source: ByteSource, task: ReadTask) {
  const tailSize = Math.min(
    source.size,
    ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = createView(
    await source.readRange(source.size - tailSize, tailSize, task),
  );
  let end = tailSize - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) {
    end -= 1;
  }
  if (end < 0) {
    throw new EntryError('damaged', 'End of central directory is missing');
  }
  const locator = end - ZIP64_LOCATOR_BYTES;
  if (
    locator >= 0 &&
    tail.getUint32(locator, true) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const record = createView(
      await source.readRange(
        readUint64(tail, locator + 8),
        ZIP64_END_BYTES,
        task,
      ),
    );
    return {
      size: readUint64(record, 40),
      offset: readUint64(record, 48),
      end: source.size - tailSize + end,
    };
  }
  return {
    size: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true),
    end: source.size - tailSize + end,
  };
}

function applyZip64Fields(entry: ZipEntry, extra: DataView): void {
  for (
    let offset = 0;
    offset + 4 <= extra.byteLength;
    offset += 4 + extra.getUint16(offset + 2, true)
  ) {
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      (['size', 'compressedSize', 'headerOffset'] as const)
        .filter(field => entry[field] === ZIP64_PLACEHOLDER)
        .forEach((field, index) => {
          entry[field] = readUint64(extra, offset + 4 + index * 8);
        });
    }
  }
}

/** Returns the entries in storage order. */
export async function readZipDirectory(
  source: ByteSource,
  task: ReadTask,
): Promise<ZipEntry[]> {
  const directory = await locateDirectory(source, task);
  // The end record of a stored inner archive is found when the outer archive is truncated.
  if (
    directory.end - directory.offset - directory.size >
    ZIP64_END_BYTES + ZIP64_LOCATOR_BYTES
  ) {
    throw new EntryError(
      'damaged',
      'End record does not follow the central directory',
    );
  }
  if (directory.size > MAX_ENTRY_BYTES) {
    throw new EntryError(
      'tooLarge',
      `Central directory has ${directory.size} bytes`,
    );
  }
  const bytes = await source.readRange(directory.offset, directory.size, task);
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    await task.checkCancellation();
    if (view.getUint32(offset, true) !== RECORD_SIGNATURE) {
      throw new EntryError(
        'damaged',
        `No central directory record at offset ${offset}`,
      );
    }
    const nameEnd = offset + RECORD_BYTES + view.getUint16(offset + 28, true);
    const extraEnd = nameEnd + view.getUint16(offset + 30, true);
    const entry = {
      name: normalizeEntryName(
        strFromU8(bytes.subarray(offset + RECORD_BYTES, nameEnd)),
      ),
      isEncrypted: view.getUint16(offset + 8, true) % 2 === 1,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, createView(bytes.subarray(nameEnd, extraEnd)));
    if (entries.push(entry) > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new RefusalError(
        'tooLarge',
        `Entry count exceeds ${MAX_ARCHIVE_ENTRY_COUNT}`,
      );
    }
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return entries.sort((left, right) => left.headerOffset - right.headerOffset);
}
