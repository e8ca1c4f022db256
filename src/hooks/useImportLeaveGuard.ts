import { usePreventRemove } from '@react-navigation/native';

import { useLeaveGuard } from './useLeaveGuard';
import { useStackNavigation } from './useStackNavigation';

interface ImportLeaveGuardOptions {
  /** Leaving must be confirmed. */
  hasInput: boolean;
  /** Replaces leaving, Android's Back included, while the current step has a previous one. */
  onBack?: () => void;
}

/** Returns the handlers of the question to display, or null. */
export function useImportLeaveGuard({
  hasInput,
  onBack,
}: ImportLeaveGuardOptions) {
  const navigation = useStackNavigation();

  usePreventRemove(onBack !== undefined, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? onBack?.() : navigation.dispatch(action),
  );

  return useLeaveGuard({
    hasUnsavedInput: () => hasInput && !onBack,
    // The input is component state, which unmounting discards.
    discardInput: () => {},
  });
}
