import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { formatEventRecord, formatEventSchedule } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TimelineEvent } from '@/selectors/timeline';

import { getEventBadge, getEventIcon } from '../shared/eventPresentation';

interface EventSummaryProps {
  readonly event: TimelineEvent;
  readonly children?: ReactNode;
}

export function EventSummary({ event, children }: EventSummaryProps): ReactNode {
  const translator = useTranslation();
  const today = useToday();
  // A free user cannot tick an event off, so a past one gets no status.
  const hasBadge = useIsPremium() || event.status === 'upcoming';
  const formatEvent = event.doneDate ? formatEventRecord : formatEventSchedule;

  return (
    <Card>
      <Row>
        <IconTile icon={getEventIcon(event)} />
        <Column isFlexible gap="xs" align="flex-start">
          <AppText variant="label">{formatEvent(translator, event)}</AppText>
          {hasBadge && <Badge {...getEventBadge(translator, event, today)} />}
        </Column>
      </Row>
      {event.templateKey && (
        <AppText>{translator.t(`events.templates.${event.templateKey}.description`)}</AppText>
      )}
      <AppText variant="detail" color="textMuted">
        {translator.t('events.followVet')}
      </AppText>
      {children}
    </Card>
  );
}
