import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/hooks/useNow';
import { formatEventRecord, formatEventSchedule, getEventTitle } from '@/i18n/gestationText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { type Breeding, getLastBreedingDate } from '@/models/pregnancy';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { buildTimeline, getNextTimelineEvent, type TimelineEvent } from '@/selectors/timeline';

import { TimelineRow, type TimelineRowProps, TodayMarker } from './TimelineRow';
import { getEventBadge, getEventIcon, getEventTone } from '../shared/eventPresentation';

export function TimelineList({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const { t, formatDate, formatDateRange, formatShortDate } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const pregnancy = getCurrentPregnancy(mare);
  const progress = getGestationProgress(mare, today);
  const nextEventId = getNextTimelineEvent(pregnancy, today)?.id;

  function formatEventDetail(event: TimelineEvent): string {
    if (event.doneDate) return formatEventRecord(translator, event);
    if (event.type !== 'windowStart' || event.dueDate !== progress?.foalingWindow.startDate) {
      return formatEventSchedule(translator, event);
    }
    const { startDate, averageDate, endDate } = progress.foalingWindow;
    const averageLine = t('gestation.average', { date: formatShortDate(averageDate) });
    return `${formatDateRange(startDate, endDate)}\n${averageLine}`;
  }

  function getEventRow(event: TimelineEvent): TimelineRowProps {
    const isNext = event.id === nextEventId;
    const hasBadge = isNext || (event.status !== 'upcoming' && event.status !== 'done');
    return {
      title: getEventTitle(t, event),
      detail: formatEventDetail(event),
      marker: event.doneDate ? 'done' : { icon: getEventIcon(event), tone: getEventTone(event) },
      badge: hasBadge ? getEventBadge(translator, event, today) : undefined,
      isPast: event.status !== 'upcoming',
      isHighlighted: isNext,
      onPress: () => navigation.navigate('Event', { mareId: mare.id, eventId: event.id }),
    };
  }

  function getBreedingRow({ date, note }: Breeding): TimelineRowProps {
    const isLast = date === getLastBreedingDate(pregnancy);
    return {
      title: pregnancy.sire ? t('breedings.bredTo', { sire: pregnancy.sire }) : t('breedings.bred'),
      detail: joinDetails(formatDate(date), isLast && t('gestation.dayNumber', { day: 1 }), note),
      marker: 'done',
      isPast: true,
      onPress: () => navigation.navigate('Breedings', { mareId: mare.id }),
    };
  }

  return (
    <View>
      {buildTimeline(pregnancy, today).map((item) => {
        if (item.kind === 'today') {
          return progress && <TodayMarker key={item.key} gestationDay={progress.gestationDay} />;
        }
        const row = item.kind === 'event' ? getEventRow(item.event) : getBreedingRow(item.breeding);
        return <TimelineRow key={item.key} {...row} />;
      })}
    </View>
  );
}
