import { type ReactNode, useMemo, useState } from 'react';

import type { DayDecoration } from '@/components/calendar/CalendarDay';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Screen } from '@/components/Screen';
import { useAppState, useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';
import { getMonthStart } from '@/models/months';
import { buildCalendarMonth } from '@/selectors/calendarMonth';

import { AGENDA_KINDS, CalendarLegend, DayMarks } from './CalendarMarks';
import { DayAgendaList } from './DayAgendaList';
import type { TimelineViewProps } from './EventsView';
import { LockedState } from '../shared/LockedState';

function AllMaresCalendar(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const mares = useAppState((state) => state.mares);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonthStart(selectedDate);
  const agendas = useMemo(() => buildCalendarMonth(mares, month, today), [mares, month, today]);
  const selectedAgenda = agendas.get(selectedDate);

  function getDecoration(date: IsoDate): DayDecoration {
    const kinds = AGENDA_KINDS.filter((kind) => agendas.get(date)?.[kind].length);
    return {
      background: <DayMarks kinds={kinds} />,
      description: kinds.map((kind) => t(`calendar.legend.${kind}`)).join(', '),
    };
  }

  function showMonth(newMonth: IsoDate): void {
    setSelectedDate(newMonth === getMonthStart(today) ? today : newMonth);
  }

  return (
    <>
      <MonthCalendar
        month={month}
        today={today}
        selectedDate={selectedDate}
        getDecoration={getDecoration}
        onSelect={setSelectedDate}
        onMonthChange={showMonth}
      />
      <CalendarLegend />
      {selectedAgenda && <DayAgendaList date={selectedDate} agenda={selectedAgenda} />}
    </>
  );
}

export function CalendarView({ viewSwitch }: TimelineViewProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Screen exit="none" title={t('common.tabs.Timeline')} subtitle={t('calendar.allMares')}>
      {viewSwitch}
      {isPremium ? <AllMaresCalendar /> : <LockedState feature="calendar" />}
    </Screen>
  );
}
