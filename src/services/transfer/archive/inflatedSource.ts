import { Gunzip, Inflate } from 'fflate';

import { EntryError } from '../errors';
import type { ReadTask } from '../task';
import { assertRange, type ByteSource } from './byteSource';

const READ_BYTES = 512 * 1024;
/** Deflate expands at most 1,032 times, so this bounds the output of one push. */
const PUSH_BYTES = 32 * 1024;
/** The decoder buffers input that yields no output; a valid block needs at most 64 KiB. */
const MAX_UNPRODUCTIVE_BYTES = 256 * 1024;
/** Recent output is retained so that a short backward seek does not restart the stream. */
const WINDOW_BYTES = 32 * 1024 * 1024;

interface Stream {
  compressed: ByteSource;
  encoding: 'deflate' | 'gzip';
  /** The declared size. More output is an error. */
  size: number;
}

interface Chunk {
  offset: number;
  bytes: Uint8Array;
}

function createDecoder({ compressed, encoding, size }: Stream) {
  const chunks: Chunk[] = [];
  let input: Uint8Array = new Uint8Array(0);
  let readOffset = 0;
  let outputSize = 0;
  let unproductiveBytes = 0;

  function addChunk(bytes: Uint8Array) {
    if (bytes.length > 0) {
      chunks.push({ offset: outputSize, bytes });
      outputSize += bytes.length;
      unproductiveBytes = 0;
    }
  }

  const inflater =
    encoding === 'gzip' ? new Gunzip(addChunk) : new Inflate(addChunk);

  async function pushInput(task: ReadTask) {
    if (input.length === 0) {
      const length = Math.min(READ_BYTES, compressed.size - readOffset);
      if (length === 0) {
        throw new EntryError('damaged', `Stream ends before ${size} bytes`);
      }
      input = await compressed.readRange(readOffset, length, task);
      readOffset += length;
    }
    const piece = input.subarray(0, PUSH_BYTES);
    input = input.subarray(piece.length);
    unproductiveBytes += piece.length;
    inflater.push(piece, input.length === 0 && readOffset === compressed.size);
    if (outputSize > size || unproductiveBytes > MAX_UNPRODUCTIVE_BYTES) {
      throw new EntryError(
        'damaged',
        `Stream does not match its declared size of ${size} bytes`,
      );
    }
  }

  async function readRange(offset: number, length: number, task: ReadTask) {
    const end = offset + length;
    while (outputSize < end) {
      await task.checkCancellation();
      await pushInput(task);
      const retainedOffset = Math.min(offset, outputSize - WINDOW_BYTES);
      while (chunks[1] && chunks[1].offset <= retainedOffset) {
        chunks.shift();
      }
    }
    const result = new Uint8Array(length);
    for (const chunk of chunks) {
      if (chunk.offset < end && chunk.offset + chunk.bytes.length > offset) {
        const start = Math.max(offset, chunk.offset);
        result.set(
          chunk.bytes.subarray(start - chunk.offset, end - chunk.offset),
          start - offset,
        );
      }
    }
    return result;
  }

  return {
    readRange,
    canRead: (offset: number) => offset >= (chunks[0]?.offset ?? 0),
  };
}

export function inflateStream(
  stream: Stream,
  task: ReadTask,
): Promise<Uint8Array> {
  return createDecoder(stream).readRange(0, stream.size, task);
}

/** One decoder per task, so memory does not grow with the number of nested archives. */
const activeDecoders = new WeakMap<
  ReadTask,
  { stream: Stream; decoder: ReturnType<typeof createDecoder> }
>();

/** Random access to a compressed archive within an archive. Ascending reads take linear time. */
export function createInflatedSource(stream: Stream): ByteSource {
  return {
    size: stream.size,
    async readRange(offset, length, task) {
      assertRange(stream.size, offset, length);
      let active = activeDecoders.get(task);
      if (active?.stream !== stream || !active.decoder.canRead(offset)) {
        // Each restart counts toward the limit, which bounds the total work.
        task.reserveUnpackedBytes(stream.size);
        active = { stream, decoder: createDecoder(stream) };
        activeDecoders.set(task, active);
      }
      return active.decoder.readRange(offset, length, task);
    },
  };
}
