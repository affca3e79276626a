import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { systemTimePicker } from './systemTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker at 02:30. Returns its native props and the pending result. */
function openPicker() {
  const value = { hours: 2, minutes: 30 };
  if (systemTimePicker.kind === 'dialog') {
    const result = systemTimePicker.pickTime(value);
    return { result, nativeProps: DateTimePickerAndroid.open.mock.lastCall[0] };
  }
  const result = new Promise((resolve) => {
    render(<systemTimePicker.Picker label="Time" isDark value={value} onChange={resolve} />);
  });
  return { result, nativeProps: DateTimePicker.mock.lastCall[0] };
}

describe('systemTimePicker', () => {
  it('is a dialog on Android and an inline control on iOS', () => {
    expect(systemTimePicker.kind).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
  });

  it('opens in time mode at the given time', () => {
    const { mode, value } = openPicker().nativeProps;

    expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 2, 30]);
  });

  it('returns the picked time of day', async () => {
    const { result, nativeProps } = openPicker();

    nativeProps.onValueChange({}, new Date(2026, 0, 15, 23, 50));

    expect(await result).toEqual({ hours: 23, minutes: 50 });
  });
});
