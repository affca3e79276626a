import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';

import { PickerBox } from './PickerBox';
import type { FormBinding } from './TextField';
import type { CalendarState } from '../calendar/CalendarDay';
import { DateSheet } from '../calendar/DateSheet';

type DateBounds = Pick<CalendarState, 'today' | 'minDate' | 'maxDate'>;

/** The field's value is an `IsoDate`, or an empty string before a date is chosen. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...dateBounds
}: FormBinding<Input, Output, IsoDate> & DateBounds): ReactNode {
  const { t, formatDate } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDate: IsoDate | undefined = field.value || undefined;

  function selectDate(date: IsoDate): void {
    field.onChange(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerBox
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        icon="calendar-blank-outline"
        text={selectedDate ? formatDate(selectedDate) : t('common.chooseDate')}
        isPlaceholder={!selectedDate}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          {...dateBounds}
          title={label}
          selectedDate={selectedDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
