import type { ComponentType } from 'react';

import type { TimeOfDay } from '@/models/dates';

export interface InlineTimePickerProps {
  readonly label: string;
  readonly value: TimeOfDay;
  readonly isDark: boolean;
  readonly onChange: (time: TimeOfDay) => void;
}

/** Android picks a time in a system dialog; iOS provides a control for the app to host. */
export type TimePicker =
  | {
      readonly kind: 'dialog';
      readonly pickTime: (initialTime: TimeOfDay) => Promise<TimeOfDay | undefined>;
    }
  | { readonly kind: 'inline'; readonly Picker: ComponentType<InlineTimePickerProps> };
