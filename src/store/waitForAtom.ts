import type { Atom } from 'jotai/vanilla';

import type { AppStore } from './types';

/** Resolves once `conditionAtom` is true. */
export function waitForAtom(
  store: AppStore,
  conditionAtom: Atom<boolean>,
): Promise<void> {
  return new Promise(resolve => {
    const checkCondition = () => {
      if (store.get(conditionAtom)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.sub(conditionAtom, checkCondition);
    checkCondition();
  });
}
