import type { CheckEvent } from '@/models/checkEvents';
import type { ScheduledEvent } from '@/models/eventSchedule';
import { calculateGestationAge } from '@/models/gestation';

import { joinDetails } from './text';
import type { Translate, Translator } from './translator';

/** `3 months, 9 days`; a part that is zero is left out. */
export function formatGestationAge(t: Translate, gestationDay: number): string {
  const { months, days } = calculateGestationAge(gestationDay);
  const monthText = t('common.monthCount', { count: months });
  const dayText = t('common.dayCount', { count: days });
  if (months === 0) return dayText;
  return days === 0 ? monthText : `${monthText}, ${dayText}`;
}

export function getEventTitle(t: Translate, event: CheckEvent): string {
  return event.templateKey ? t(`events.templates.${event.templateKey}.title`) : (event.title ?? '');
}

/** `10 Oct 2026 · day 150`, with ranges for an event that spans several days. */
export function formatEventSchedule(
  { t, formatDateRange }: Translator,
  event: ScheduledEvent,
): string {
  const { gestationDay, lastGestationDay } = event;
  return joinDetails(
    formatDateRange(event.dueDate, event.lastDate),
    gestationDay === lastGestationDay
      ? t('gestation.dayNumber', { day: gestationDay })
      : t('gestation.dayRange', { first: gestationDay, last: lastGestationDay }),
  );
}

/** `10 Oct 2026 · Equip EHV · batch A1042 · Dr Novak` */
export function formatEventRecord({ t, formatDate }: Translator, event: CheckEvent): string {
  return joinDetails(
    event.doneDate && formatDate(event.doneDate),
    event.vaccine,
    event.batch && t('events.batchNumber', { batch: event.batch }),
    event.who,
    event.note,
  );
}
