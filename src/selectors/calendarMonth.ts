import {
  addCalendarDays,
  combineDateAndTime,
  countDaysBetween,
  type IsoDate,
  type Timestamp,
  toIsoDate,
} from '@/models/dates';
import { getEventDate } from '@/models/eventSchedule';
import { getGestationDay, getWindowPhase } from '@/models/gestation';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { getMonthStart } from '@/models/months';
import { listOccurrences, type Reminder } from '@/models/reminders';

import { listTimelineEvents, type TimelineEvent } from './timeline';

const MAX_OCCURRENCES_PER_MONTH = 5;

export interface DayAgenda {
  readonly windows: { mare: Mare; gestationDay: number }[];
  readonly events: { mare: Mare; event: TimelineEvent }[];
  readonly reminders: { mare: Mare; reminder: Reminder; occursAt: Timestamp }[];
}

/** Returns the agenda of each day of the month that starts on `month`, across unarchived mares. */
export function buildCalendarMonth(
  mares: readonly Mare[],
  month: IsoDate,
  today: IsoDate,
): Map<IsoDate, DayAgenda> {
  const dayCount = countDaysBetween(month, getMonthStart(month, 1));
  const agendas = Array.from({ length: dayCount }, (): DayAgenda => ({
    windows: [],
    events: [],
    reminders: [],
  }));
  const agendasByDate = new Map(
    agendas.map((agenda, index) => [addCalendarDays(month, index), agenda]),
  );
  const previousMonthEnd = combineDateAndTime(month, { hours: 0, minutes: 0 }) - 1;

  function addWindowDays(mare: Mare, breedingDate: IsoDate): void {
    const firstGestationDay = getGestationDay(breedingDate, month);
    agendas.forEach((agenda, index) => {
      const gestationDay = firstGestationDay + index;
      if (getWindowPhase(gestationDay) === 'inWindow') agenda.windows.push({ mare, gestationDay });
    });
  }

  function addOccurrences(mare: Mare, reminder: Reminder): void {
    for (const occursAt of listOccurrences(reminder, previousMonthEnd, MAX_OCCURRENCES_PER_MONTH)) {
      agendasByDate.get(toIsoDate(occursAt))?.reminders.push({ mare, reminder, occursAt });
    }
  }

  for (const mare of mares.filter(({ isArchived }) => !isArchived)) {
    const breedingDate = getOngoingBreedingDate(mare);
    if (breedingDate) addWindowDays(mare, breedingDate);
    for (const event of listTimelineEvents(getCurrentPregnancy(mare), today)) {
      agendasByDate.get(getEventDate(event))?.events.push({ mare, event });
    }
    for (const reminder of mare.reminders) addOccurrences(mare, reminder);
  }
  return agendasByDate;
}
