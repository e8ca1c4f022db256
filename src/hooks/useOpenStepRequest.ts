import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import type { StepReference } from '../domain/cooking';
import { openStepRequestAtom } from '../store';

const openSheetCountAtom = atom(0);

/**
 * Calls `onOpen` once for each alarm that the cook taps outside the app. It waits
 * until no sheet is open, because iOS cannot present two at once.
 */
export function useOpenStepRequest(onOpen: (step: StepReference) => void) {
  const [request, setRequest] = useAtom(openStepRequestAtom);
  const hasOpenSheet = useAtomValue(openSheetCountAtom) > 0;
  useEffect(() => {
    if (request && !hasOpenSheet) {
      setRequest(null);
      onOpen(request);
    }
  }, [request, hasOpenSheet, setRequest, onOpen]);
}

/** Registers an open sheet, and calls `onDismiss` when a request is waiting for it to close. */
export function useDismissOnStepRequest(onDismiss: () => void) {
  const request = useAtomValue(openStepRequestAtom);
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const dismissSheet = useEffectEvent(onDismiss);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
  useEffect(() => {
    if (request) {
      dismissSheet();
    }
  }, [request]);
}
