import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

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
  // The iOS picker stays visible during its exit animation, when `mode` is null.
  const [displayedMode, setDisplayedMode] = useState(mode ?? 'date');
  if (mode !== null && mode !== displayedMode) {
    setDisplayedMode(mode);
  }
  const minimumDate =
    displayedMode === 'date' ? startOfDay(clock.getNow()) : undefined;
  return (
    <components.DateTimePicker
      isVisible={mode !== null}
      mode={displayedMode}
      // iOS displays `minimumDate` for an earlier `value`, but would confirm `value`.
      value={new Date(Math.max(value, minimumDate?.getTime() ?? value))}
      minimumDate={minimumDate}
      isDark={isDark}
      onConfirm={date => {
        onClose();
        onPick(date.getTime());
      }}
      onCancel={onClose}
    />
  );
}
