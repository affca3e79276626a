import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';
import type { DayAgenda } from '@/selectors/calendarMonth';

import { EventRow } from '../shared/EventRow';

interface DayAgendaListProps {
  readonly date: IsoDate;
  readonly agenda: DayAgenda;
}

export function DayAgendaList({ date, agenda }: DayAgendaListProps): ReactNode {
  const { t, formatTime, formatWeekdayDate } = useTranslation();
  const navigation = useNavigation();
  const { events, reminders, windows } = agenda;

  return (
    <RowGroup title={formatWeekdayDate(date)}>
      {events.map(({ mare, event }) => (
        <EventRow key={event.id} mareId={mare.id} event={event} detailPrefix={mare.name} />
      ))}
      {reminders.map(({ mare, reminder, occursAt }) => (
        <ListRow
          key={reminder.id}
          icon="bell-outline"
          title={reminder.title}
          detail={joinDetails(mare.name, formatTime(occursAt))}
          onPress={() =>
            navigation.navigate('ReminderForm', { mareId: mare.id, reminderId: reminder.id })
          }
        />
      ))}
      {windows.map(({ mare, gestationDay }) => (
        <ListRow
          key={mare.id}
          icon="horseshoe"
          tone="window"
          title={t('calendar.legend.windows')}
          detail={joinDetails(mare.name, t('gestation.dayNumber', { day: gestationDay }))}
          onPress={() => navigation.navigate('FoalingWindow', { mareId: mare.id })}
        />
      ))}
      {events.length + reminders.length + windows.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          tone="neutral"
          title={t('calendar.nothingPlanned')}
        />
      )}
    </RowGroup>
  );
}
