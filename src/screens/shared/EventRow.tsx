import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useNow';
import { formatEventSchedule, getEventTitle } from '@/i18n/gestationText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TimelineEvent } from '@/selectors/timeline';

import { getEventBadge, getEventIcon, getEventTone } from './eventPresentation';

interface EventRowProps {
  readonly mareId: string;
  readonly event: TimelineEvent;
  readonly detailPrefix?: string;
  readonly testID?: string;
}

export function EventRow({ mareId, event, detailPrefix, testID }: EventRowProps): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dateText = event.doneDate
    ? translator.formatDate(event.doneDate)
    : formatEventSchedule(translator, event);

  return (
    <ListRow
      icon={getEventIcon(event)}
      tone={getEventTone(event)}
      title={getEventTitle(translator.t, event)}
      detail={joinDetails(detailPrefix, dateText)}
      badge={getEventBadge(translator, event, today)}
      onPress={() => navigation.navigate('Event', { mareId, eventId: event.id })}
      testID={testID}
    />
  );
}
