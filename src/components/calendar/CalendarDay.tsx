import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';
import { DISABLED_OPACITY } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface DayDecoration {
  /** Drawn behind the day number. */
  readonly background: ReactNode;
  /** Read by a screen reader after the date. */
  readonly description: string;
}

export interface CalendarState {
  readonly today: IsoDate;
  readonly selectedDate?: IsoDate;
  readonly minDate?: IsoDate;
  readonly maxDate?: IsoDate;
  /** Also called for a date out of range, so that the receiver can say why it is refused. */
  readonly onSelect: (date: IsoDate) => void;
  readonly getDecoration?: (date: IsoDate) => DayDecoration | undefined;
}

/** react-native-calendars passes no custom props to a day, so they arrive through context. */
export const CalendarContext = createContext<CalendarState | undefined>(undefined);

export function CalendarDay(props: { readonly date?: { dateString: string } }): ReactNode {
  const calendar = useContext(CalendarContext);
  const { colors } = useTheme();
  const { formatDate } = useTranslation();
  if (!calendar || !props.date) return null;

  const date = props.date.dateString;
  const { today, selectedDate, minDate = date, maxDate = date } = calendar;
  const isSelected = date === selectedDate;
  const decoration = calendar.getDecoration?.(date);

  return (
    <Touchable
      label={[formatDate(date), decoration?.description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => calendar.onSelect(date)}
      style={[styles.cell, (date < minDate || date > maxDate) && styles.outOfRange]}
    >
      {decoration?.background}
      <View
        style={[
          styles.circle,
          date === today && { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={isSelected || date === today ? 'smallLabel' : 'body'}
          color={isSelected ? 'primaryText' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', height: 46 },
  outOfRange: { opacity: DISABLED_OPACITY },
  circle: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1.5,
    borderColor: 'transparent',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
