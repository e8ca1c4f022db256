import { atom, useAtom, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'warning';
  action?: { label: string; onPress: () => void };
}

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 8000;

const toastAtom = atom<ToastContent | null>(null);

export function useShowToast(): (toast: ToastContent) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback(
    toast => {
      setToast(toast);
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    [setToast],
  );
}

/** Returns the current toast and dismisses it after its timeout. */
export function useCurrentToast() {
  const [toast, setToast] = useAtom(toastAtom);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const timeoutMs = toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS;
    const timeout = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);
  return { toast, dismissToast: () => setToast(null) };
}
