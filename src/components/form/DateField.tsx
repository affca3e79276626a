import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { IsoDate } from '@/models/dates';

import { DateBox } from './DateBox';
import { Field } from './Field';
import type { FormBinding } from './TextField';
import type { CalendarState } from '../calendar/CalendarDay';

type DateBounds = Pick<CalendarState, 'today' | 'minDate' | 'maxDate'>;

/** The field's value is an `IsoDate`, or an empty string before a date is chosen. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...dateBounds
}: FormBinding<Input, Output, IsoDate> & DateBounds): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DateBox
        {...dateBounds}
        label={label}
        hasError={fieldState.invalid}
        selectedDate={field.value || undefined}
        onSelect={field.onChange}
      />
    </Field>
  );
}
