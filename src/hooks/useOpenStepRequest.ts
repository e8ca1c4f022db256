import { useAtom } from 'jotai';
import { useEffect } from 'react';

import type { StepReference } from '../domain/cooking';
import { openStepRequestAtom } from '../store';

/** Calls `onOpen` once for each alarm that the cook taps outside the app. */
export function useOpenStepRequest(onOpen: (step: StepReference) => void) {
  const [request, setRequest] = useAtom(openStepRequestAtom);
  useEffect(() => {
    if (request) {
      setRequest(null);
      onOpen(request);
    }
  }, [request, setRequest, onOpen]);
}
