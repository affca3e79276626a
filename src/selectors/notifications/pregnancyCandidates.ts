import { formatEventSchedule, getEventTitle } from '@/i18n/gestationText';
import { capitalizeFirstLetter } from '@/i18n/text';
import type { CheckEvent, NotificationOffset } from '@/models/checkEvents';
import type { IsoDate, Timestamp } from '@/models/dates';
import { scheduleEvent } from '@/models/eventSchedule';
import {
  calculateFoalingWindow,
  getMonthCompletionDay,
  WINDOW_START_DAY,
} from '@/models/gestation';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { getEarlyBreedingDate } from '@/models/pregnancy';
import type { Settings } from '@/models/settings';

import { type Candidate, createFireTimeCalculator, prioritizeSoonest } from './candidate';

/** The month counts that are completed by day 370. */
const MONTH_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface MareSchedule {
  readonly mare: Mare;
  readonly breedingDate: IsoDate;
  readonly getFireTime: (gestationDay: number) => Timestamp;
}

function createEventCandidate(
  { mare, breedingDate, getFireTime }: MareSchedule,
  event: CheckEvent,
  offset: NotificationOffset,
): Candidate {
  const fireAt = getFireTime(event.gestationDay - offset);
  return {
    id: `event:${event.id}:${offset}:${fireAt}`,
    fireAt,
    priority: 'later',
    target:
      event.templateKey === 'windowStart'
        ? { screen: 'window', mareId: mare.id }
        : { screen: 'event', mareId: mare.id, eventId: event.id },
    getText(translator) {
      const dayText = capitalizeFirstLetter(translator.formatDayOffset(offset));
      return {
        title: `${mare.name}: ${getEventTitle(translator.t, event)}`,
        body: `${dayText}, ${formatEventSchedule(translator, scheduleEvent(event, breedingDate))}`,
      };
    },
  };
}

function listEarlyWindowCandidates(mare: Mare, offsets: NotificationOffset[]): Candidate[] {
  const earlyBreedingDate = getEarlyBreedingDate(getCurrentPregnancy(mare));
  if (!earlyBreedingDate) return [];
  const getFireTime = createFireTimeCalculator(earlyBreedingDate);
  return offsets.map((offset) => ({
    id: `early-window:${mare.id}:${offset}:${earlyBreedingDate}`,
    fireAt: getFireTime(WINDOW_START_DAY - offset),
    priority: 'later',
    target: { screen: 'window', mareId: mare.id },
    getText: ({ t, formatDate }) => ({
      title: t('notifications.earlyWindow.title', { name: mare.name }),
      body: t('gestation.earliestStart', {
        date: formatDate(calculateFoalingWindow(earlyBreedingDate).startDate),
      }),
    }),
  }));
}

function listMonthCandidates({ mare, breedingDate, getFireTime }: MareSchedule): Candidate[] {
  return MONTH_COUNTS.map((monthCount) => ({
    id: `month:${mare.id}:${monthCount}:${breedingDate}`,
    fireAt: getFireTime(getMonthCompletionDay(monthCount)),
    priority: 'later',
    target: { screen: 'today', mareId: mare.id },
    getText: ({ t }) => ({
      title: t('notifications.month.title', { name: mare.name, count: monthCount }),
      body: t('notifications.month.body', {
        month: monthCount + 1,
        day: getMonthCompletionDay(monthCount),
      }),
    }),
  }));
}

/** Lists the future event, window and monthly notifications of one mare. */
export function listPregnancyCandidates(
  mare: Mare,
  settings: Settings,
  now: Timestamp,
): Candidate[] {
  const breedingDate = getOngoingBreedingDate(mare);
  if (!breedingDate) return [];
  const schedule = { mare, breedingDate, getFireTime: createFireTimeCalculator(breedingDate) };
  const { events } = getCurrentPregnancy(mare);

  const eventCandidates = events
    .filter((event) => !event.doneDate)
    .flatMap((event) =>
      (event.offsets ?? settings.advanceDays).map((offset) =>
        createEventCandidate(schedule, event, offset),
      ),
    );
  const windowEvent = events.findLast((event) => event.templateKey === 'windowStart');
  const prioritizedSeries = [
    eventCandidates.filter(({ target }) => target.screen === 'event'),
    eventCandidates.filter(({ target }) => target.screen === 'window'),
    listEarlyWindowCandidates(mare, windowEvent?.offsets ?? settings.advanceDays),
  ];
  const monthCandidates = settings.hasMonthlyNotes ? listMonthCandidates(schedule) : [];

  return [
    ...prioritizedSeries.flatMap((series) => prioritizeSoonest(series, now)),
    ...monthCandidates.filter(({ fireAt }) => fireAt > now),
  ];
}
