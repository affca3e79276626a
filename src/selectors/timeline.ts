import {
  createTemplateEvent,
  type EventTemplateKey,
  PRESET_TEMPLATE_KEYS,
} from '@/models/checkEvents';
import { compareDates, type IsoDate } from '@/models/dates';
import {
  type EventStatus,
  getEventDate,
  getEventStatus,
  getNextEvent,
  hasPassedBeforeTracking,
  isVisit,
  type ScheduledEvent,
  scheduleEvent,
  scheduleEvents,
} from '@/models/eventSchedule';
import { type Breeding, getLastBreedingDate, type Pregnancy } from '@/models/pregnancy';

export interface TimelineEvent extends ScheduledEvent {
  readonly status: EventStatus;
}

export type TimelineItem = { readonly key: string; readonly date: IsoDate } & (
  | { readonly kind: 'breeding'; readonly breeding: Breeding }
  | { readonly kind: 'event'; readonly event: TimelineEvent }
  | { readonly kind: 'today' }
);

/** Lists all events of an ongoing pregnancy, and only the done events of one that has ended. */
export function listTimelineEvents(pregnancy: Pregnancy, today: IsoDate): TimelineEvent[] {
  return scheduleEvents(pregnancy)
    .filter((event) => pregnancy.outcome === 'ongoing' || event.doneDate)
    .map((event) => ({ ...event, status: getEventStatus(event, pregnancy, today) }));
}

export function getNextTimelineEvent(
  pregnancy: Pregnancy,
  today: IsoDate,
): TimelineEvent | undefined {
  return getNextEvent(listTimelineEvents(pregnancy, today), today);
}

function toEventItem(event: TimelineEvent, today: IsoDate): TimelineItem {
  const isInProgress = event.status === 'upcoming' && event.dueDate < today;
  return { key: event.id, kind: 'event', event, date: isInProgress ? today : getEventDate(event) };
}

/** Merges breedings and events by date, with a marker for today while the pregnancy is ongoing. */
export function buildTimeline(pregnancy: Pregnancy, today: IsoDate): TimelineItem[] {
  const events = listTimelineEvents(pregnancy, today);
  const pastEvents = events.filter((event) => event.status !== 'upcoming');
  const upcomingEvents = events.filter((event) => event.status === 'upcoming');
  const todayItems: TimelineItem[] =
    pregnancy.outcome === 'ongoing' ? [{ key: 'today', kind: 'today', date: today }] : [];

  // The sort is stable, so items on the same date keep this order.
  return [
    ...pregnancy.breedings.map((breeding): TimelineItem => ({
      key: breeding.id,
      kind: 'breeding',
      breeding,
      date: breeding.date,
    })),
    ...pastEvents.map((event) => toEventItem(event, today)),
    ...todayItems,
    ...upcomingEvents.map((event) => toEventItem(event, today)),
  ].sort((first, second) => compareDates(first.date, second.date));
}

export function countVisits(pregnancy: Pregnancy): { doneCount: number; totalCount: number } {
  const visits = scheduleEvents(pregnancy).filter(isVisit);
  return { doneCount: visits.filter((visit) => visit.doneDate).length, totalCount: visits.length };
}

export function shouldShowPastEventsNote(pregnancy: Pregnancy): boolean {
  return (
    pregnancy.outcome === 'ongoing' &&
    !pregnancy.isPastEventsNoteDismissed &&
    scheduleEvents(pregnancy).some(
      (event) => isVisit(event) && hasPassedBeforeTracking(event, pregnancy),
    )
  );
}

/** Lists the presets that `pregnancy` does not have yet, each with the date it would get. */
export function listAvailablePresets(
  pregnancy: Pregnancy,
): { templateKey: EventTemplateKey; event: ScheduledEvent }[] {
  const breedingDate = getLastBreedingDate(pregnancy);
  if (!breedingDate) return [];
  return PRESET_TEMPLATE_KEYS.filter((templateKey) =>
    pregnancy.events.every((event) => event.templateKey !== templateKey),
  ).map((templateKey) => ({
    templateKey,
    event: scheduleEvent(createTemplateEvent(templateKey, templateKey), breedingDate),
  }));
}
