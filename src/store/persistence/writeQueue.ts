import type { KeyValueStorage } from '../../services/storage';
import type { TaskRunner } from '../tasks';
import { SCHEMA_VERSION, VERSION_KEY } from './tables';

/**
 * Writes all waiting rows in one `setMany`, so storage always holds a state that the app was in.
 * `setMany` cannot delete: a deletion is written as the tombstone `null` and removed afterwards.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  tasks: TaskRunner,
  onResult: (hasFailed: boolean) => void,
) {
  const unsavedRows = new Map<string, unknown>();
  const modifiedKeys = new Set<string>();
  let hasFailed = false;

  async function writeUnsavedRows() {
    const batch = [...unsavedRows];
    if (batch.length === 0) {
      return;
    }
    try {
      const entries: Record<string, string> = {
        [VERSION_KEY]: String(SCHEMA_VERSION),
      };
      batch.forEach(([key, row]) => (entries[key] = JSON.stringify(row)));
      await storage.setMany(entries);
      hasFailed = false;
    } catch (error) {
      hasFailed = true;
      throw error;
    } finally {
      onResult(hasFailed);
    }
    batch
      .filter(([key, row]) => unsavedRows.get(key) === row)
      .forEach(([key]) => unsavedRows.delete(key));

    const deletedKeys = batch
      .filter(([, row]) => row === null)
      .map(([key]) => key);
    if (deletedKeys.length > 0) {
      // A remaining tombstone reads as a deleted row and is removed at the next launch.
      await storage.removeMany(deletedKeys).catch(() => {});
    }
  }

  const writeTask = tasks.createSerialTask(writeUnsavedRows);

  return {
    /** Rows enqueued in one synchronous block are written together. A null `row` deletes `key`. */
    enqueueRow(key: string, row: unknown) {
      unsavedRows.set(key, row);
      modifiedKeys.add(key);
      void writeTask.run();
    },
    /** Resolves to true when the rows enqueued so far are in storage. */
    async flushRows(): Promise<boolean> {
      await writeTask.run();
      return !hasFailed;
    },
    hasUnsavedRows: () => unsavedRows.size > 0,
    /** The keys enqueued since launch. For these, memory is newer than any read. */
    modifiedKeys: modifiedKeys as ReadonlySet<string>,
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
