import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Runs one task at a time and aborts it when the screen loses focus, so that
 * its result never navigates away from another screen. `onAbort` runs at once.
 */
export function useScreenTask(onAbort: () => void) {
  const controllerRef = useRef<AbortController | null>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);

  useFocusEffect(useCallback(() => abortTask, [abortTask]));

  async function runTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<{ result: Result; isAborted: boolean }> {
    abortTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    signal.addEventListener('abort', onAbort);
    const result = await task(signal);
    signal.removeEventListener('abort', onAbort);
    return { result, isAborted: signal.aborted };
  }

  return { runTask, abortTask };
}
