import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from './useStackNavigation';

interface LeaveGuardOptions {
  hasUnsavedInput(): boolean;
  /** Runs when the screen is left, with or without a question. */
  discardInput(): void;
}

/**
 * Holds back any action that closes the screen, Android's Back included, while it has unsaved
 * input. Returns the handlers of the question to display, or null.
 */
export function useLeaveGuard({
  hasUnsavedInput,
  discardInput,
}: LeaveGuardOptions) {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        // A replacement continues the task on another screen.
        if (event.data.action.type === 'REPLACE') {
          return;
        }
        if (hasUnsavedInput()) {
          event.preventDefault();
          setBlockedAction(event.data.action);
        } else {
          discardInput();
        }
      }),
    [navigation, hasUnsavedInput, discardInput],
  );

  return (
    blockedAction && {
      onClose: () => setBlockedAction(null),
      onConfirm() {
        discardInput();
        navigation.dispatch(blockedAction);
      },
    }
  );
}
