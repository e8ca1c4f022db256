import { atom } from 'jotai/vanilla';

import type { Services } from '../../services';
import type { WriteQueue } from '../persistence/writeQueue';
import type { SerialTask, TaskRunner } from '../tasks';

/** The objects that `createAppStore` creates once for each store. */
export interface Runtime {
  services: Services;
  tasks: TaskRunner;
  writeQueue: WriteQueue;
  alarmSync: SerialTask;
  lockScreenSync: SerialTask;
  stopEffects(): void;
}

export const nullableRuntimeAtom = atom<Runtime | null>(null);

export const runtimeAtom = atom(get => {
  const runtime = get(nullableRuntimeAtom);
  if (!runtime) {
    throw new Error('The jotai store was not created by createAppStore');
  }
  return runtime;
});

export const servicesAtom = atom(get => get(runtimeAtom).services);
