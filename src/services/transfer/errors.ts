export type EntryFailure = 'unsupported' | 'damaged' | 'tooLarge' | 'encrypted';

export type RefusalReason = EntryFailure | 'newerVersion' | 'cancelled';

/** Fails one entry; the other entries are still read. */
export class EntryError extends Error {
  constructor(readonly reason: EntryFailure, message: string) {
    super(message);
  }
}

/** Ends the whole operation. */
export class RefusalError extends Error {
  constructor(readonly reason: RefusalReason, message: string) {
    super(message);
  }
}

/** Rethrows a `RefusalError`. Decoder and read errors count as `damaged`. */
export function getEntryFailure(error: unknown): EntryFailure {
  if (error instanceof RefusalError) {
    throw error;
  }
  return error instanceof EntryError ? error.reason : 'damaged';
}

export function isCancellation(error: unknown): boolean {
  return error instanceof RefusalError && error.reason === 'cancelled';
}
