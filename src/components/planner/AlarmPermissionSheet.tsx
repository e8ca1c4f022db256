import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import { ConfirmSheet } from '../modals';

interface AlarmPermissionSheetProps {
  onClose: () => void;
}

/** Gives the reason before the system's own prompt. */
export function AlarmPermissionSheet({ onClose }: AlarmPermissionSheetProps) {
  const { requestPermissions } = useAlarmPermissions();
  return (
    <ConfirmSheet
      title="Ring when it's time?"
      message="Suppertide can tell you when to start each step and ring when a timer ends, even while your phone is locked. It sends nothing else."
      confirmLabel="Allow alarms"
      cancelLabel="Not now"
      onConfirm={requestPermissions}
      onClose={onClose}
    />
  );
}
