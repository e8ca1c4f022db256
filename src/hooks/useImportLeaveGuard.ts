import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from './useRootNavigation';

interface LeaveGuardOptions {
  /** Leaving must be confirmed. */
  hasInput: boolean;
  /** Replaces leaving while the screen displays a step that has a previous one. */
  onBack?: () => void;
}

/** Guards Close and Android's Back. Replacing the screen continues the import, so it passes. */
export function useImportLeaveGuard({ hasInput, onBack }: LeaveGuardOptions) {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else if (onBack) {
      onBack();
    } else {
      setPendingAction(action);
    }
  });

  return (
    pendingAction && {
      onConfirm: () => navigation.dispatch(pendingAction),
      onClose: () => setPendingAction(null),
    }
  );
}
