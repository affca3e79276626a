import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

/** A local calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

/** An instant in epoch milliseconds. */
export type Timestamp = number;

export interface TimeOfDay {
  readonly hours: number;
  readonly minutes: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the local calendar date of `instant`. */
export function toIsoDate(instant: Timestamp | Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate - startDate` in calendar days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the instant at which the local wall clock shows `time` on `date`. */
export function combineDateAndTime(date: IsoDate, time: TimeOfDay): Timestamp {
  return set(parseISO(date), time).getTime();
}

export function getTimeOfDay(instant: Timestamp): TimeOfDay {
  const date = new Date(instant);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

/** Comparator for ascending order. */
export function compareDates(firstDate: IsoDate, secondDate: IsoDate): number {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

/**
 * Combines `date` and `time` for something that has already happened. A result more than 12 hours
 * after `now` means the previous day: 23:50 entered at 00:10 is twenty minutes ago.
 */
export function resolvePastTime(date: IsoDate, time: TimeOfDay, now: Timestamp): Timestamp {
  const instant = combineDateAndTime(date, time);
  return instant - now > 12 * HOUR_MS
    ? combineDateAndTime(addCalendarDays(date, -1), time)
    : instant;
}
