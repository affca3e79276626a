import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';
import { getMonthStart } from '@/models/months';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../AppText';
import { FieldError } from '../form/Field';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import type { CalendarState } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

const STRIP_MONTH_COUNT = 12;

/** Lists the 12 months up to `maxDate`, or else those from `minDate` or today. */
function listStripMonths({ today, minDate, maxDate }: CalendarState): IsoDate[] {
  const isPastOnly = maxDate !== undefined && maxDate <= today;
  const firstMonth = isPastOnly
    ? getMonthStart(maxDate, 1 - STRIP_MONTH_COUNT)
    : getMonthStart(minDate ?? today);
  return Array.from({ length: STRIP_MONTH_COUNT }, (_, index) =>
    getMonthStart(firstMonth, index),
  ).filter((month) => !minDate || month >= getMonthStart(minDate));
}

interface DateSheetProps extends CalendarState {
  readonly title: string;
  readonly onClose: () => void;
}

export function DateSheet({ title, onClose, ...calendarState }: DateSheetProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatDate, formatMonth, formatShortMonth } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [visibleMonth, setVisibleMonth] = useState(
    getMonthStart(calendarState.selectedDate ?? calendarState.today),
  );

  function selectDate(date: IsoDate): void {
    const { today, minDate = date, maxDate = date, onSelect } = calendarState;
    if (date < minDate) {
      setErrorMessage(t('common.errors.dateTooEarly', { date: formatDate(minDate) }));
    } else if (date > maxDate) {
      const messageKey = maxDate === today ? 'futureDate' : 'dateTooLate';
      setErrorMessage(t(`common.errors.${messageKey}`, { date: formatDate(maxDate) }));
    } else {
      onSelect(date);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={[styles.strip, { backgroundColor: colors.track }]}>
        {listStripMonths(calendarState).map((month) => (
          <Touchable
            key={month}
            label={formatMonth(month)}
            aria-selected={month === visibleMonth}
            onPress={() => setVisibleMonth(month)}
            style={[styles.month, month === visibleMonth && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="smallLabel"
              color={month === visibleMonth ? 'primaryText' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {formatShortMonth(month)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.calendar}>
        <MonthCalendar
          {...calendarState}
          month={visibleMonth}
          onMonthChange={setVisibleMonth}
          onSelect={selectDate}
        />
        {errorMessage ? <FieldError message={errorMessage} /> : null}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.card, padding: 3 },
  month: { width: '16.66%', alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
  // The height of a six-week month, so that the strip stays still when the month changes.
  calendar: { minHeight: 344 },
});
