import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import type { LibraryData } from '../domain/transfer';
import {
  groceryItemsAtom,
  isLibraryLoadedAtom,
  mealsByIdAtom,
  recipesByIdAtom,
  settingsAtom,
  waitForAtom,
} from '../store';
import { useServices } from './useServices';

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Runs one backup or import at a time with the display on, and aborts it on unmount. */
export function useTransferTask() {
  const store = useStore();
  const { device } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    /** Null while no task is running. */
    fraction,
    cancelTask: () => controllerRef.current?.abort(),
    /** Ignores `task` while another one is running. */
    async runTask(task: (options: TransferOptions) => Promise<void>) {
      if (controllerRef.current) {
        return;
      }
      const controller = new AbortController();
      controllerRef.current = controller;
      const allowSleep = device.keepAwake();
      setFraction(0);
      try {
        await task({ signal: controller.signal, onProgress: setFraction });
      } finally {
        allowSleep();
        controllerRef.current = null;
        setFraction(null);
      }
    },
    /** Waits for every recipe to load. Resolves to null when `signal` is aborted first. */
    async readLibraryData(signal: AbortSignal): Promise<LibraryData | null> {
      if (!signal.aborted) {
        await Promise.race([
          waitForAtom(store, isLibraryLoadedAtom),
          new Promise(resolve => signal.addEventListener('abort', resolve)),
        ]);
      }
      return signal.aborted
        ? null
        : {
            recipes: [...store.get(recipesByIdAtom).values()],
            meals: [...store.get(mealsByIdAtom).values()],
            groceryItems: store.get(groceryItemsAtom),
            settings: store.get(settingsAtom),
          };
    },
  };
}
