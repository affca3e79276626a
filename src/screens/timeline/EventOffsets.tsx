import type { ReactNode } from 'react';

import { resetEventOffsets, toggleEventOffset } from '@/actions/checkEvents';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAppState } from '@/hooks/useAppState';
import { useNow } from '@/hooks/useNow';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { toIsoDate } from '@/models/dates';
import type { ScheduledEvent } from '@/models/eventSchedule';
import { createFireTimeCalculator } from '@/selectors/notifications/candidate';

import { OffsetChips } from '../shared/OffsetChips';

interface EventOffsetsProps {
  readonly mareId: string;
  readonly event: ScheduledEvent;
}

export function EventOffsets({ mareId, event }: EventOffsetsProps): ReactNode {
  const { t, formatShortDate } = useTranslation();
  const runAction = useRunAction();
  const now = useNow();
  const offsets = useAppState((state) => event.offsets ?? state.settings.advanceDays);
  const reference = { mareId, eventId: event.id };

  const getFireTime = createFireTimeCalculator(event.dueDate);
  const dates = offsets
    .map((offset) => getFireTime(1 - offset))
    .filter((fireAt) => fireAt > now)
    .sort((first, second) => first - second)
    .map((fireAt) => formatShortDate(toIsoDate(fireAt)))
    .join(', ');

  return (
    <Card>
      <OffsetChips
        offsets={offsets}
        hint={dates ? t('notifications.offsets.dates', { dates }) : t('notifications.offsets.none')}
        onToggle={(offset) => runAction((context) => toggleEventOffset(context, reference, offset))}
      />
      {event.offsets && (
        <Button
          variant="text"
          size="small"
          label={t('notifications.offsets.reset')}
          onPress={() => runAction((context) => resetEventOffsets(context, reference))}
        />
      )}
    </Card>
  );
}
