import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStackNavigation } from './useStackNavigation';

/** Closes the screen once it is focused and its subject no longer exists. */
export function useLeaveWhen(shouldLeave: boolean): void {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldLeave && isFocused) {
      navigation.goBack();
    }
  }, [shouldLeave, isFocused, navigation]);
}
