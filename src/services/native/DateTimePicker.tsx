import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../components';

// An iPhone's modal is portrait-only by default and would rotate the whole app.
const IOS_MODAL_PROPS = { supportedOrientations: ['portrait', 'landscape'] };

export function DateTimePicker({
  value,
  isDark,
  ...props
}: DateTimePickerProps) {
  return (
    <DateTimePickerModal
      {...props}
      date={value}
      modalPropsIOS={IOS_MODAL_PROPS}
      // The first colors the iOS sheet and the second its wheels. Android follows the system theme.
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
