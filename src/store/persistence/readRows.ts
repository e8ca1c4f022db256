import * as v from 'valibot';

import { parseJson } from '../../domain/json';
import type { KeyValueStorage } from '../../services/storage';
import type { CorruptRow } from '../types';
import { getCorruptRowName } from './getCorruptRowName';
import {
  getRowKey,
  ROW_SCHEMAS,
  type RowChange,
  type TableName,
  VERSION_KEY,
} from './tables';

export interface StoredRow {
  table: TableName;
  id: string;
  /** Empty when the row is unreadable. */
  text: string;
  /** Null for a tombstone; undefined when `text` is not JSON. */
  value: unknown;
}

export interface StoredCorruptRow extends CorruptRow {
  text: string;
}

/** Android rejects a whole read when one row exceeds about 2 MB, so a failed read is bisected. */
async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch {
    // Rejects when the fault is in the storage rather than in one of `keys`.
    await storage.getMany([VERSION_KEY]);
  }
  if (keys.length === 1) {
    return storage
      .getMany(keys)
      .catch(() => Object.fromEntries(keys.map(key => [key, ''])));
  }
  const middleIndex = Math.floor(keys.length / 2);
  return {
    ...(await readTexts(storage, keys.slice(0, middleIndex))),
    ...(await readTexts(storage, keys.slice(middleIndex))),
  };
}

export async function readRows(
  storage: KeyValueStorage,
  table: TableName,
  ids: readonly string[],
): Promise<StoredRow[]> {
  if (ids.length === 0) {
    return [];
  }
  const texts = await readTexts(
    storage,
    ids.map(id => getRowKey(table, id)),
  );
  return ids.map(id => {
    const text = texts[getRowKey(table, id)] ?? 'null';
    return { table, id, text, value: parseJson(text) };
  });
}

export function validateRows(storedRows: readonly StoredRow[]) {
  const changes: RowChange[] = [];
  const corruptRows: StoredCorruptRow[] = [];
  for (const { table, id, text, value } of storedRows) {
    if (value === null || v.is(ROW_SCHEMAS[table], value)) {
      changes.push({ table, id, row: value });
    } else {
      const name = getCorruptRowName(table, text);
      corruptRows.push({ key: getRowKey(table, id), name, text });
    }
  }
  return { changes, corruptRows };
}
