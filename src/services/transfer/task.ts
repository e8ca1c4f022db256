import {
  MAX_COMPRESSION_RATIO,
  MAX_ENTRY_BYTES,
  MAX_UNPACKED_BYTES,
} from '../../domain/limits';
import { RefusalError } from './errors';

const TIME_SLICE_MS = 24;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a non-decreasing fraction from 0 to 1, at most once per percent. */
  onProgress?: (fraction: number) => void;
}

export interface Task {
  /** Yields to the event loop once per time slice. Throws when `signal` is aborted. */
  checkCancellation(): Promise<void>;
  reportProgress(fraction: number): void;
}

export interface ReadTask extends Task {
  /** Throws when `byteCount` exceeds the limit for the file. */
  assertUnpackedSize(byteCount: number): void;
  /** Throws when the running total exceeds the limit for the file. */
  reserveUnpackedBytes(byteCount: number): void;
}

export function createTask({ signal, onProgress }: TaskOptions): Task {
  let sliceStart = Date.now();
  let reportedPercent = -1;
  return {
    async checkCancellation() {
      if (Math.abs(Date.now() - sliceStart) >= TIME_SLICE_MS) {
        await new Promise(resolve => setTimeout(resolve, 0));
        sliceStart = Date.now();
      }
      if (signal?.aborted) {
        throw new RefusalError('cancelled', 'signal is aborted');
      }
    },
    reportProgress(fraction) {
      const percent = Math.floor(fraction * 100);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.(percent / 100);
      }
    },
  };
}

export function createReadTask(
  fileSize: number,
  options: TaskOptions,
): ReadTask {
  const maxBytes = Math.min(
    MAX_UNPACKED_BYTES,
    fileSize * MAX_COMPRESSION_RATIO + MAX_ENTRY_BYTES,
  );
  let reservedBytes = 0;

  function assertUnpackedSize(byteCount: number) {
    if (byteCount > maxBytes) {
      throw new RefusalError(
        'tooLarge',
        `Unpacked size ${byteCount} exceeds ${maxBytes} bytes`,
      );
    }
  }

  return {
    ...createTask(options),
    assertUnpackedSize,
    reserveUnpackedBytes(byteCount) {
      reservedBytes += byteCount;
      assertUnpackedSize(reservedBytes);
    },
  };
}
