import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/storage';
import { getConditions } from '../conditions';

const rowStore = createStore('suppertide-rows', 'rows');

function assertAvailable(condition: 'failsReads' | 'failsWrites') {
  if (getConditions()[condition]) {
    throw new Error(`Storage is unavailable: ${condition} is true`);
  }
}

export const storage: KeyValueStorage = {
  async getAllKeys() {
    assertAvailable('failsReads');
    return keys<string>(rowStore);
  },
  async getMany(rowKeys) {
    assertAvailable('failsReads');
    const values = await getMany<string>(rowKeys, rowStore);
    return Object.fromEntries(
      rowKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  async setMany(entries) {
    assertAvailable('failsWrites');
    await setMany(Object.entries(entries), rowStore);
  },
  async removeMany(rowKeys) {
    assertAvailable('failsWrites');
    await delMany(rowKeys, rowStore);
  },
};
