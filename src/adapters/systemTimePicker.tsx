import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { combineDateAndTime, getTimeOfDay, type TimeOfDay } from '@/models/dates';
import type { InlineTimePickerProps, TimePicker } from '@/services/timePicker';

/** A date without a daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = '2026-01-15';

function toPickerDate(time: TimeOfDay): Date {
  return new Date(combineDateAndTime(REFERENCE_DATE, time));
}

function pickTime(initialTime: TimeOfDay): Promise<TimeOfDay | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toPickerDate(initialTime),
      onValueChange: (_event, date) => resolve(getTimeOfDay(date.getTime())),
      onDismiss: () => resolve(undefined),
    });
  });
}

function SpinnerTimePicker({ label, value, isDark, onChange }: InlineTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      themeVariant={isDark ? 'dark' : 'light'}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(getTimeOfDay(date.getTime()))}
    />
  );
}

export const systemTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickTime }
    : { kind: 'inline', Picker: SpinnerTimePicker };
