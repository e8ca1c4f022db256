import type { Timestamp } from '../../domain/time';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';

interface SystemDateTimePickerProps {
  /** Null hides the picker. */
  mode: 'date' | 'time' | null;
  value: Timestamp;
  onPick: (value: Timestamp) => void;
  onClose: () => void;
}

/** The platform's picker. It offers no date before today. */
export function SystemDateTimePicker({
  mode,
  value,
  onPick,
  onClose,
}: SystemDateTimePickerProps) {
  const { components, clock } = useServices();
  const { isDark } = useTheme();
  return (
    <components.DateTimePicker
      isVisible={mode !== null}
      mode={mode ?? 'date'}
      value={new Date(value)}
      minimumDate={mode === 'date' ? new Date(clock.getNow()) : undefined}
      isDark={isDark}
      onConfirm={date => {
        onClose();
        onPick(date.getTime());
      }}
      onCancel={onClose}
    />
  );
}
