import type { KeyValueStorage } from '../../src/services/storage';

export interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createFakeStorage(
  rows = new Map<string, string>(),
): FakeStorage {
  function assertAvailable(flag: 'failsReads' | 'failsWrites') {
    if (storage[flag]) {
      throw new Error(`Storage is unavailable: ${flag} is true`);
    }
  }

  const storage: FakeStorage = {
    rows,
    failsReads: false,
    failsWrites: false,
    async getAllKeys() {
      assertAvailable('failsReads');
      return [...rows.keys()];
    },
    async getMany(keys) {
      assertAvailable('failsReads');
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    async setMany(entries) {
      assertAvailable('failsWrites');
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      assertAvailable('failsWrites');
      keys.forEach(key => rows.delete(key));
    },
  };
  return storage;
}
