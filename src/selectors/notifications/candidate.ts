import { addDays } from 'date-fns/addDays';

import type { Translator } from '@/i18n/translator';
import { combineDateAndTime, type IsoDate, type Timestamp } from '@/models/dates';
import type { NotificationTarget, NotificationText } from '@/models/notifications';

const NOTIFICATION_TIME = { hours: 9, minutes: 0 };

/** A notification that competes for a slot. Its text is translated only if it gets one. */
export interface Candidate {
  readonly id: string;
  readonly fireAt: Timestamp;
  /** `beyondHorizon` is never scheduled; it marks where an endless series was cut. */
  readonly priority: 'timer' | 'next' | 'later' | 'beyondHorizon';
  readonly target: NotificationTarget;
  readonly getText: (translator: Translator) => NotificationText;
}

/** Returns a function that gives 09:00 local time on `dayNumber`, where `dayOneDate` is day 1. */
export function createFireTimeCalculator(dayOneDate: IsoDate): (dayNumber: number) => Timestamp {
  const dayOneAt = combineDateAndTime(dayOneDate, NOTIFICATION_TIME);
  return (dayNumber) => addDays(dayOneAt, dayNumber - 1).getTime();
}

export function compareByFireTime(first: Candidate, second: Candidate): number {
  return first.fireAt - second.fireAt;
}

/** Drops the past candidates of one series, and gives the soonest remaining one `next` priority. */
export function prioritizeSoonest(candidates: readonly Candidate[], now: Timestamp): Candidate[] {
  const [soonest, ...later] = candidates
    .filter(({ fireAt }) => fireAt > now)
    .sort(compareByFireTime);
  return soonest ? [{ ...soonest, priority: 'next' }, ...later] : [];
}
