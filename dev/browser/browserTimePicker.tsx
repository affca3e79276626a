import { formatTimeOfDay } from '@/i18n/dateFormatter';
import type { InlineTimePickerProps, TimePicker } from '@/services/timePicker';
import type { ReactNode } from 'react';

function TimeInput({ label, value, isDark, onChange }: InlineTimePickerProps): ReactNode {
  function changeTime(text: string): void {
    const [hours, minutes] = text.split(':').map(Number);
    if (hours !== undefined && minutes !== undefined) onChange({ hours, minutes });
  }

  return (
    <input
      type="time"
      className="system-time-picker"
      aria-label={label}
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      defaultValue={formatTimeOfDay(value)}
      onChange={(event) => changeTime(event.target.value)}
    />
  );
}

export const browserTimePicker: TimePicker = { kind: 'inline', Picker: TimeInput };
