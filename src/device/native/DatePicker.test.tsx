import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { DatePickerProps } from '../types';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    mode: 'date',
    value: '2027-01-11',
    languageTag: 'en',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens at the given local date', () => {
    render(<DatePicker {...createProps()} />);

    expect(getDialogOptions().value).toEqual(new Date(2027, 0, 11));
  });

  test('confirms a time as HH:mm', () => {
    const props = createProps({ mode: 'time', value: '09:30' });
    render(<DatePicker {...props} />);

    getDialogOptions().onValueChange!({} as never, new Date(2001, 0, 10, 17, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('17:05');
  });

  test('does not reopen when its callbacks change', () => {
    render(<DatePicker {...createProps()} />);

    screen.rerender(<DatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('confirms only the last selected date', () => {
    const props = createProps();
    render(<DatePicker {...props} />, { wrapper: PaperProvider });

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 2));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 3));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([['2027-02-03']]);
  });
});
