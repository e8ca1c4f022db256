import { atom } from 'jotai/vanilla';

import type { StoredCorruptRow } from '../persistence/readRows';
import type { CorruptRow, LoadStatus } from '../types';
import { TABLE_ATOMS } from './tables';

export const loadStatusAtom = atom<LoadStatus>('loading');

/** True once everything but recipes and archived meals is in memory. Changes are refused until then. */
export const isHydratedAtom = atom(false);

/** True once every recipe and archived meal is in memory. They load in batches after 'ready'. */
export const isLibraryLoadedAtom = atom(false);

/** The keys that storage held at launch. */
export const launchKeysAtom = atom<readonly string[]>([]);

export const hasSaveErrorAtom = atom(false);

/** Rows that failed validation. They stay in storage unchanged. */
export const storedCorruptRowsAtom = atom<readonly StoredCorruptRow[]>([]);

/** The corrupt rows whose notice has not been dismissed. */
export const corruptRowsAtom = atom((get): CorruptRow[] => {
  const dismissedKeys = get(TABLE_ATOMS.dismissedNotice);
  return get(storedCorruptRowsAtom)
    .filter(({ key }) => !dismissedKeys.has(key))
    .map(({ key, name }) => ({ key, name }));
});
