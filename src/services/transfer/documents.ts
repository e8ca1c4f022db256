import { strFromU8 } from 'fflate';

import { getEntryKind, getSiblingName } from '../../domain/transfer';
import type { ReadableFile } from '../files';
import { type ByteSource, createFileSource } from './archive/byteSource';
import {
  assertEntrySize,
  isGzip,
  isZip,
  openZipEntry,
  readGzip,
  readZipEntry,
} from './archive/readEntry';
import { readZipDirectory, type ZipEntry } from './archive/zipDirectory';
import { EntryError, getEntryFailure } from './errors';
import type { ReadTask } from './task';
import type { ReadBytes, UnreadableEntry } from './types';

export interface ImportDocument {
  name: string;
  isArchiveEntry: boolean;
  readJson(task: ReadTask): Promise<unknown>;
  /** Looks `relativePath` up among the archive's entry names; the file system is not involved. */
  findImage(relativePath: string): ReadBytes | undefined;
}

interface DocumentVisitor {
  visitDocument(document: ImportDocument): Promise<void>;
  addUnreadableEntry(entry: UnreadableEntry): void;
}

/** The part of the whole file that an entry occupies, as fractions. */
interface ProgressRange {
  start: number;
  length: number;
}

const SIGNATURE_BYTES = 2;
const JSON_PREFIX_BYTES = 1024;

function getProgressRange(
  entry: ZipEntry,
  source: ByteSource,
  { start, length }: ProgressRange = { start: 0, length: 1 },
): ProgressRange {
  return {
    start: start + length * Math.min(1, entry.headerOffset / source.size),
    length: (length * entry.compressedSize) / source.size,
  };
}

async function parseJson(bytes: Uint8Array, task: ReadTask): Promise<unknown> {
  const json = isGzip(bytes) ? await readGzip(bytes, task) : bytes;
  if (!/^\s*[[{]/.test(strFromU8(json.subarray(0, JSON_PREFIX_BYTES)))) {
    throw new EntryError(
      'unsupported',
      'Document is not a JSON object or array',
    );
  }
  return JSON.parse(strFromU8(json));
}

async function visitArchive(
  source: ByteSource,
  visitor: DocumentVisitor,
  task: ReadTask,
  parentRange?: ProgressRange,
): Promise<void> {
  const entries = await readZipDirectory(source, task);
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  task.assertUnpackedSize(entries.reduce((sum, entry) => sum + entry.size, 0));

  for (const entry of entries) {
    await task.checkCancellation();
    const { name } = entry;
    const kind = getEntryKind(name);
    const range = getProgressRange(entry, source, parentRange);
    task.reportProgress(range.start);
    try {
      if (kind === 'document') {
        await visitor.visitDocument({
          name,
          isArchiveEntry: true,
          readJson: async readTask =>
            parseJson(await readZipEntry(source, entry, readTask), readTask),
          findImage(relativePath) {
            const image = entriesByName.get(getSiblingName(name, relativePath));
            return image && getEntryKind(image.name) === 'image'
              ? readTask => readZipEntry(source, image, readTask)
              : undefined;
          },
        });
      } else if (kind === 'archive' && !parentRange) {
        const nested = await openZipEntry(source, entry, task);
        await visitArchive(nested, visitor, task, range);
      } else if (kind === 'archive' || kind === 'other') {
        visitor.addUnreadableEntry({ name, reason: 'unsupported' });
      }
    } catch (error) {
      visitor.addUnreadableEntry({ name, reason: getEntryFailure(error) });
    }
  }
}

/** Visits `file` itself, or each document in it and in the archives directly inside it. */
export async function visitDocuments(
  file: ReadableFile,
  visitor: DocumentVisitor,
  task: ReadTask,
): Promise<void> {
  const source = createFileSource(file);
  try {
    if (isZip(await source.readRange(0, SIGNATURE_BYTES, task))) {
      await visitArchive(source, visitor, task);
    } else {
      assertEntrySize(source.size);
      await visitor.visitDocument({
        name: file.name,
        isArchiveEntry: false,
        readJson: async readTask =>
          parseJson(await source.readRange(0, source.size, readTask), readTask),
        findImage: () => undefined,
      });
    }
  } catch (error) {
    visitor.addUnreadableEntry({
      name: file.name,
      reason: getEntryFailure(error),
    });
  }
}
