import { createStore } from 'jotai/vanilla';

import type { Services } from '../services';
import type { Unsubscribe } from '../services/device';
import { nullableRuntimeAtom, runtimeAtom } from './atoms/runtime';
import { hasSaveErrorAtom } from './atoms/status';
import { createAlarmReconciler, startAlarmSync } from './effects/alarms';
import { startStatusClock } from './effects/clock';
import { startImagePurge } from './effects/images';
import { createLockScreenReconciler } from './effects/lockScreen';
import { startPermissionRefresh } from './effects/permissions';
import { startForegroundRinging } from './effects/ringing';
import { startStepSpeech } from './effects/speech';
import { startLoadAtom } from './persistence/load';
import { createWriteQueue } from './persistence/writeQueue';
import { createTaskRunner } from './tasks';
import type { AppStore } from './types';

// Effects subscribe to the store rather than to React, so they survive a render error and run headless.
const EFFECTS: ((store: AppStore) => Unsubscribe)[] = [
  startStatusClock,
  startPermissionRefresh,
  startAlarmSync,
  startForegroundRinging,
  startStepSpeech,
  startImagePurge,
];

/** Creates the store, starts loading stored data and starts the effects. */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  const tasks = createTaskRunner();
  store.set(nullableRuntimeAtom, {
    services,
    tasks,
    writeQueue: createWriteQueue(services.storage, tasks, hasFailed =>
      store.set(hasSaveErrorAtom, hasFailed),
    ),
    alarmSync: tasks.createSerialTask(createAlarmReconciler(store)),
    lockScreenSync: tasks.createSerialTask(createLockScreenReconciler(store)),
    stopEffects: () => unsubscribes.forEach(unsubscribe => unsubscribe()),
  });
  const unsubscribes = EFFECTS.map(startEffect => startEffect(store));
  store.set(startLoadAtom);
  return store;
}

/** Stops every effect and timer. A write that is already queued still runs. */
export function disposeAppStore(store: AppStore): void {
  const { tasks, stopEffects } = store.get(runtimeAtom);
  tasks.stopTasks();
  stopEffects();
}

/** Resolves when no load, write, alarm sync or purge is running. It does not wait for a retry's delay. */
export function waitUntilIdle(store: AppStore): Promise<void> {
  return store.get(runtimeAtom).tasks.waitUntilIdle();
}
