import type { BadgeProps } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Translator } from '@/i18n/translator';
import type { EventType } from '@/models/checkEvents';
import { countDaysBetween, type IsoDate } from '@/models/dates';
import type { ScheduledEvent } from '@/models/eventSchedule';
import type { TimelineEvent } from '@/selectors/timeline';
import type { Tone } from '@/theme/colors';

const EVENT_ICONS: Record<EventType, IconName> = {
  check: 'stethoscope',
  ehv: 'needle',
  milkTest: 'water',
  windowStart: 'horseshoe',
  custom: 'calendar-check-outline',
};

export function getEventIcon(event: ScheduledEvent): IconName {
  return event.templateKey === 'boosters' ? 'needle' : EVENT_ICONS[event.type];
}

export function getEventTone(event: TimelineEvent): Tone {
  if (event.status === 'overdue') return 'danger';
  if (event.status === 'notRecorded') return 'neutral';
  return event.type === 'windowStart' ? 'window' : 'primary';
}

export function getEventBadge(
  { t, formatDayOffset }: Translator,
  event: TimelineEvent,
  today: IsoDate,
): BadgeProps {
  const label =
    event.status === 'upcoming'
      ? formatDayOffset(Math.max(0, countDaysBetween(today, event.dueDate)))
      : t(`events.statuses.${event.status}`);
  return { label, tone: getEventTone(event) };
}
