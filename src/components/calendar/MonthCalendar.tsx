import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { capitalizeFirstLetter } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { addCalendarDays, type IsoDate } from '@/models/dates';
import { getMonthStart } from '@/models/months';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { CalendarContext, CalendarDay, type CalendarState } from './CalendarDay';

const MONDAY_INDEX = 1;
const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) =>
  addCalendarDays(REFERENCE_MONDAY, index),
);
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactNode {
  const { formatShortWeekday } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_DATES.map((date) => (
        <Column key={date} isFlexible>
          <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
            {capitalizeFirstLetter(formatShortWeekday(date))}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

interface MonthCalendarProps extends CalendarState {
  /** The first day of the visible month. */
  readonly month: IsoDate;
  readonly onMonthChange: (month: IsoDate) => void;
}

export function MonthCalendar({
  month,
  onMonthChange,
  ...calendarState
}: MonthCalendarProps): ReactNode {
  const { t, formatMonth } = useTranslation();
  const { minDate, maxDate } = calendarState;
  const nextMonth = getMonthStart(month, 1);

  return (
    <View style={styles.container}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          isDisabled={minDate !== undefined && month <= minDate}
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <Column isFlexible>
          <AppText role="heading" variant="label" aria-live="polite" isCentered>
            {capitalizeFirstLetter(formatMonth(month))}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={maxDate !== undefined && nextMonth > maxDate}
          onPress={() => onMonthChange(nextMonth)}
        />
      </Row>
      <CalendarContext value={calendarState}>
        {/* The key remounts it: on a month change the library would announce an English name. */}
        <Calendar
          key={month}
          current={month}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </CalendarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point columns need more than the content width of a 320-point screen.
  container: { marginHorizontal: -10 },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
