import { type CheckEvent, EVENT_TEMPLATES, type EventType, getEventType } from './checkEvents';
import { addCalendarDays, compareDates, countDaysBetween, type IsoDate, toIsoDate } from './dates';
import { getGestationDate } from './gestation';
import { getLastBreedingDate, type Pregnancy } from './pregnancy';

const OVERDUE_PERIOD_DAYS = 14;

export interface ScheduledEvent extends CheckEvent {
  readonly type: EventType;
  readonly dueDate: IsoDate;
  /** Equals `dueDate` unless the event spans several days. */
  readonly lastDate: IsoDate;
  readonly lastGestationDay: number;
}

export type EventStatus = 'done' | 'upcoming' | 'started' | 'overdue' | 'notRecorded';

export function scheduleEvent(event: CheckEvent, breedingDate: IsoDate): ScheduledEvent {
  const extraDays = event.templateKey ? EVENT_TEMPLATES[event.templateKey].durationDays - 1 : 0;
  const dueDate = getGestationDate(breedingDate, event.gestationDay);
  return {
    ...event,
    type: getEventType(event),
    dueDate,
    lastDate: extraDays > 0 ? addCalendarDays(dueDate, extraDays) : dueDate,
    lastGestationDay: event.gestationDay + extraDays,
  };
}

/** Returns the date under which `event` is listed: `doneDate` when done, else `dueDate`. */
export function getEventDate(event: ScheduledEvent): IsoDate {
  return event.doneDate ?? event.dueDate;
}

/** Returns the events with their dates, earliest first; empty without a breeding date. */
export function scheduleEvents(pregnancy: Pregnancy): ScheduledEvent[] {
  const breedingDate = getLastBreedingDate(pregnancy);
  if (!breedingDate) return [];
  return pregnancy.events
    .map((event) => scheduleEvent(event, breedingDate))
    .sort((first, second) => compareDates(getEventDate(first), getEventDate(second)));
}

/** Expects `events` in the order that `scheduleEvents` returns. */
export function getNextEvent<Event extends ScheduledEvent>(
  events: readonly Event[],
  today: IsoDate,
): Event | undefined {
  return events.find((event) => !event.doneDate && event.lastDate >= today);
}

/** Milk testing and the window start open a period; every other event is a visit. */
export function isVisit(event: ScheduledEvent): boolean {
  return event.type !== 'milkTest' && event.type !== 'windowStart';
}

export function hasPassedBeforeTracking(event: ScheduledEvent, pregnancy: Pregnancy): boolean {
  return !event.doneDate && event.lastDate < toIsoDate(pregnancy.createdAt);
}

export function getEventStatus(
  event: ScheduledEvent,
  pregnancy: Pregnancy,
  today: IsoDate,
): EventStatus {
  if (event.doneDate) return 'done';
  if (pregnancy.outcome !== 'ongoing') return 'notRecorded';
  if (event.lastDate >= today) return 'upcoming';
  // An "overdue" label on these two would read as an overdue mare inside her window.
  if (!isVisit(event)) return 'started';
  if (hasPassedBeforeTracking(event, pregnancy)) return 'notRecorded';
  return countDaysBetween(event.lastDate, today) <= OVERDUE_PERIOD_DAYS ? 'overdue' : 'notRecorded';
}
