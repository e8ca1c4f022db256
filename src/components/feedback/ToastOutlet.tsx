import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { usePrimaryPaneWidth } from '../../hooks/usePrimaryPaneWidth';
import { useSaveError } from '../../hooks/useStorageStatus';
import { useCurrentToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { ToastView } from './ToastView';

/** Displays the current toast and any save error on the focused screen. */
export function ToastOutlet() {
  const isFocused = useIsFocused();
  const { toast, dismissToast } = useCurrentToast();
  const { hasSaveError, retrySave } = useSaveError();
  const width = usePrimaryPaneWidth() ?? '100%';
  if (!isFocused) {
    return null;
  }
  const action = toast?.action && {
    label: toast.action.label,
    onPress: () => {
      dismissToast();
      toast.action?.onPress();
    },
  };
  return (
    <View pointerEvents="box-none" style={[styles.outlet, { width }]}>
      {toast && <ToastView {...toast} action={action} />}
      {hasSaveError && (
        <ToastView
          tone="warning"
          message="Couldn't save"
          action={{ label: 'Retry', onPress: retrySave }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    bottom: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
