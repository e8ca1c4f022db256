import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../components';

export function DateTimePicker({
  value,
  isDark,
  ...props
}: DateTimePickerProps) {
  return (
    <DateTimePickerModal
      {...props}
      date={value}
      // The first colors the iOS sheet and the second its wheels. Android follows the system theme.
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
