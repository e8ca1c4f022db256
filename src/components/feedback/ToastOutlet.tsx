import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { usePrimaryPaneWidth } from '../../hooks/usePrimaryPaneWidth';
import { useSaveError } from '../../hooks/useStorageStatus';
import { useCurrentToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { ToastView } from './ToastView';

interface ToastOutletProps {
  /** With two panes, keeps toasts off the fold and off the right pane's actions. */
  isInPrimaryPane?: boolean;
}

/** Displays the current toast and any save error on the focused screen. */
export function ToastOutlet({ isInPrimaryPane }: ToastOutletProps) {
  const isFocused = useIsFocused();
  const { toast, dismissToast } = useCurrentToast();
  const { hasSaveError, retrySave } = useSaveError();
  const paneWidth = usePrimaryPaneWidth();
  const width = (isInPrimaryPane && paneWidth) || '100%';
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
