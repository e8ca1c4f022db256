import type { Atom } from 'jotai/vanilla';

import type { Unsubscribe } from '../services/device';
import type { AppStore } from './types';

/** jotai calls `listener` once for each update, however many of `atoms` it changes. */
export function subscribeToAtoms(
  store: AppStore,
  atoms: Atom<unknown>[],
  listener: () => void,
): Unsubscribe {
  const unsubscribes = atoms.map(source => store.sub(source, listener));
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
