import { atom } from 'jotai/vanilla';

import { runtimeAtom } from '../atoms/runtime';
import { corruptRowsAtom, loadStatusAtom } from '../atoms/status';
import { commitChangesAtom } from '../persistence/commit';
import { startLoadAtom } from '../persistence/load';
import { putRow } from '../persistence/tables';

export const retryLoadAtom = atom(null, (get, set) => {
  if (get(loadStatusAtom) === 'failed') {
    set(startLoadAtom);
  }
});

/** Resolves to true when every change so far is in storage. */
export const retrySaveAtom = atom(null, get =>
  get(runtimeAtom).writeQueue.flushRows(),
);

/** Hides the notice permanently. The rows stay in storage. */
export const dismissCorruptRowsAtom = atom(null, (get, set) => {
  set(
    commitChangesAtom,
    get(corruptRowsAtom).map(({ key }) => putRow('dismissedNotice', key, true)),
  );
});
