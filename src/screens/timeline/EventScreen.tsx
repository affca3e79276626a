import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useIsEditable, useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { getEventTitle } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { getCurrentPregnancy } from '@/models/mare';
import { listTimelineEvents } from '@/selectors/timeline';

import { EventRecordForm } from './EventRecordForm';
import { EventSummary } from './EventSummary';
import { LockedState } from '../shared/LockedState';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Event({ mare, params }: MareScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isEditable = useIsEditable(mare);
  const events = listTimelineEvents(getCurrentPregnancy(mare), useToday());
  const event = useRetainedRecord(findById(events, params.eventId));

  if (!event) return <MissingRecordScreen />;
  if (isPremium && isEditable) return <EventRecordForm mare={mare} event={event} />;
  return (
    <Screen title={getEventTitle(t, event)} subtitle={mare.name}>
      <EventSummary event={event} />
      {isPremium ? <ReadOnlyNotice mare={mare} /> : <LockedState feature="timeline" />}
    </Screen>
  );
}

export const EventScreen = withMare(Event);
