import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';

import { PickerBox } from './PickerBox';
import type { CalendarState } from '../calendar/CalendarDay';
import { DateSheet } from '../calendar/DateSheet';

interface DateBoxProps extends CalendarState {
  readonly label: string;
  readonly hasError: boolean;
}

/** Shows a date and opens the calendar sheet. */
export function DateBox({ label, hasError, ...calendarState }: DateBoxProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selectedDate, onSelect } = calendarState;

  function selectDate(date: IsoDate): void {
    onSelect(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerBox
        label={label}
        hasError={hasError}
        icon="calendar-blank-outline"
        text={selectedDate ? formatDate(selectedDate) : t('common.chooseDate')}
        isPlaceholder={!selectedDate}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          {...calendarState}
          title={label}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
