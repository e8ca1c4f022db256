import { render } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';

jest.mock('react-native-linear-gradient', () => jest.fn(() => null));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const getLastProps = (component: unknown) =>
  (component as jest.Mock).mock.lastCall[0];

test('Gradient runs from the top left to the bottom right', () => {
  render(<Gradient colors={['#111111', '#222222']} />);

  expect(getLastProps(LinearGradient)).toEqual({
    colors: ['#111111', '#222222'],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
});

test('DateTimePicker passes the value and the theme to the modal', () => {
  const value = new Date(2027, 0, 15, 18);
  const props = {
    isVisible: true,
    mode: 'time',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  } as const;

  render(<DateTimePicker {...props} value={value} isDark />);

  expect(getLastProps(DateTimePickerModal)).toEqual({
    ...props,
    date: value,
    modalPropsIOS: { supportedOrientations: ['portrait', 'landscape'] },
    isDarkModeEnabled: true,
    themeVariant: 'dark',
  });
});
