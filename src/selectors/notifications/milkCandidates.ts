import { MILK_TESTING_START_DAY } from '@/models/checkEvents';
import { type Timestamp, toIsoDate } from '@/models/dates';
import { getGestationDay, WINDOW_END_DAY } from '@/models/gestation';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';

import { type Candidate, createFireTimeCalculator } from './candidate';

/** A user who moves the milk testing event moves the start of the daily reminder with it. */
function getTestingStartDay(mare: Mare): number {
  const { events } = getCurrentPregnancy(mare);
  const startEvent = events.findLast((event) => event.templateKey === 'milkTesting');
  return startEvent?.gestationDay ?? MILK_TESTING_START_DAY;
}

/** Maps each day offset from today to the mares that are in milk testing on that day. */
function groupMaresByTestingDay(mares: readonly Mare[], now: Timestamp): Map<number, Mare[]> {
  const today = toIsoDate(now);
  const maresByDayOffset = new Map<number, Mare[]>();
  for (const mare of mares) {
    const breedingDate = getOngoingBreedingDate(mare);
    if (!breedingDate) continue;
    const currentDay = getGestationDay(breedingDate, today);
    const firstDay = Math.max(currentDay, getTestingStartDay(mare));
    for (let day = firstDay; day <= WINDOW_END_DAY; day += 1) {
      const dayMares = maresByDayOffset.get(day - currentDay) ?? [];
      dayMares.push(mare);
      maresByDayOffset.set(day - currentDay, dayMares);
    }
  }
  return maresByDayOffset;
}

/** Lists one notification a day for all mares in milk testing. */
export function listMilkCandidates(mares: readonly Mare[], now: Timestamp): Candidate[] {
  const getFireTime = createFireTimeCalculator(toIsoDate(now));
  return Array.from(groupMaresByTestingDay(mares, now), ([dayOffset, dayMares]): Candidate => {
    const fireAt = getFireTime(dayOffset + 1);
    const onlyMare = dayMares.length === 1 ? dayMares[0] : undefined;
    return {
      id: `milk:${fireAt}`,
      fireAt,
      priority: 'later',
      target: onlyMare ? { screen: 'quickLog', mareId: onlyMare.id } : { screen: 'mares' },
      getText: ({ t }) => ({
        title: t('notifications.milk.title', {
          names: dayMares.map((mare) => mare.name).join(', '),
        }),
        body: t('notifications.milk.body'),
      }),
    };
  }).filter(({ fireAt }) => fireAt > now);
}
