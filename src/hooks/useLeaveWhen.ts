import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRootNavigation } from './useRootNavigation';

/** Closes the screen once it is focused and its subject no longer exists. */
export function useLeaveWhen(shouldLeave: boolean): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldLeave && isFocused) {
      navigation.goBack();
    }
  }, [shouldLeave, isFocused, navigation]);
}
