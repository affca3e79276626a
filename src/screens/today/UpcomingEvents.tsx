import type { ReactNode } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { getNextEvent } from '@/models/eventSchedule';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { listTimelineEvents } from '@/selectors/timeline';

import { EventRow } from '../shared/EventRow';

/** The next event, under any overdue visit whose notification may have been missed. */
export function UpcomingEvents({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const events = listTimelineEvents(getCurrentPregnancy(mare), today);
  const nextEvent = getNextEvent(events, today);
  const overdueEvents = isPremium ? events.filter((event) => event.status === 'overdue') : [];
  if (!nextEvent && overdueEvents.length === 0) return null;

  return (
    <RowGroup>
      {overdueEvents.map((event) => (
        <EventRow key={event.id} mareId={mare.id} event={event} />
      ))}
      {nextEvent && (
        <EventRow
          mareId={mare.id}
          event={nextEvent}
          detailPrefix={t('events.next')}
          testID="next-event"
        />
      )}
    </RowGroup>
  );
}
