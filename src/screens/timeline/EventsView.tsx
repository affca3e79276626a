import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { dismissPastEventsNote } from '@/actions/pregnancies';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useIsEditable, useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useRunAction } from '@/hooks/useRunAction';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { formatOutcome } from '@/selectors/pregnancySummary';
import { countVisits, getNextTimelineEvent, shouldShowPastEventsNote } from '@/selectors/timeline';

import { TimelineList } from './TimelineList';
import { EventRow } from '../shared/EventRow';
import { LockedState } from '../shared/LockedState';
import { NoBreedingState } from '../shared/NoBreedingState';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

export interface TimelineViewProps {
  readonly mare: Mare;
  /** The control that switches between the Timeline tab's views. */
  readonly viewSwitch: ReactNode;
}

function FreeTimeline({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const nextEvent = getNextTimelineEvent(getCurrentPregnancy(mare), useToday());
  return (
    <>
      {nextEvent && (
        <RowGroup>
          <EventRow mareId={mare.id} event={nextEvent} detailPrefix={t('events.next')} />
        </RowGroup>
      )}
      <LockedState feature="timeline" />
    </>
  );
}

export function EventsView({ mare, viewSwitch }: TimelineViewProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isPremium = useIsPremium();
  const isEditable = useIsEditable(mare);
  const pregnancy = getCurrentPregnancy(mare);
  const hasFullTimeline = isPremium && getOngoingBreedingDate(mare) !== undefined;
  const Timeline = isPremium ? TimelineList : FreeTimeline;

  const addButton = hasFullTimeline && isEditable && (
    <IconButton
      icon="plus"
      background="primarySoft"
      label={t('events.add')}
      onPress={() => navigation.navigate('EventForm', { mareId: mare.id })}
    />
  );
  const visitSummary = hasFullTimeline && t('events.visitsDone', countVisits(pregnancy));

  return (
    <Screen
      exit="none"
      title={t('common.tabs.Timeline')}
      subtitle={joinDetails(mare.name, visitSummary)}
      headerAccessory={addButton}
    >
      {viewSwitch}
      <ReadOnlyNotice mare={mare} />
      {pregnancy.outcome !== 'ongoing' && (
        <Notice title={formatOutcome(translator, pregnancy)} message={t('events.endedNote')} />
      )}
      {isEditable && shouldShowPastEventsNote(pregnancy) && (
        <Notice message={t('events.pastEventsNote')}>
          <Button
            variant="text"
            size="small"
            label={t('common.gotIt')}
            onPress={() => runAction((context) => dismissPastEventsNote(context, mare.id))}
          />
        </Notice>
      )}
      {pregnancy.breedings.length > 0 ? <Timeline mare={mare} /> : <NoBreedingState mare={mare} />}
    </Screen>
  );
}
