import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { Notice } from '@/components/Notice';
import { GestationRing } from '@/components/ring/GestationRing';
import { RowGroup } from '@/components/RowGroup';
import { useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { getNextEvent } from '@/models/eventSchedule';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import type { GestationProgress } from '@/selectors/gestationProgress';
import { listTimelineEvents } from '@/selectors/timeline';

import { CallVetButton } from '../shared/CallVetButton';
import { EventRow } from '../shared/EventRow';
import { WindowCard } from '../shared/WindowCard';

interface OngoingPregnancyProps {
  readonly mare: Mare;
  readonly progress: GestationProgress;
}

export function OngoingPregnancy({ mare, progress }: OngoingPregnancyProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isPremium = useIsPremium();

  const events = listTimelineEvents(getCurrentPregnancy(mare), today);
  const nextEvent = getNextEvent(events, today);
  const overdueEvents = isPremium ? events.filter((event) => event.status === 'overdue') : [];
  const openWindow = (): void => navigation.navigate('FoalingWindow', { mareId: mare.id });

  return (
    <>
      <GestationRing
        gestationDay={progress.gestationDay}
        eventDays={events.map((event) => event.gestationDay)}
        onPress={openWindow}
      />
      <WindowCard progress={progress} onPress={openWindow} testID="foaling-window" />
      {progress.phase === 'afterWindow' && (
        <Notice
          tone="danger"
          title={t('gestation.pastWindow.title')}
          message={t('gestation.pastWindow.message')}
        >
          <CallVetButton mare={mare} />
          <Disclaimer />
        </Notice>
      )}
      {(nextEvent !== undefined || overdueEvents.length > 0) && (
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
      )}
    </>
  );
}
