import { countDaysBetween, type IsoDate } from './dates';
import { getGestationMonth } from './gestation';
import { getPregnancyDay, type Pregnancy } from './pregnancy';

export const FEEDING_STAGES = ['early', 'middle', 'late', 'lactation'] as const;
export type FeedingStage = (typeof FEEDING_STAGES)[number];

const MIDDLE_STAGE_FIRST_MONTH = 5;
const LATE_STAGE_FIRST_MONTH = 9;

/** Weaning is not recorded, so lactation is assumed to last six months. */
const LACTATION_DURATION_DAYS = 183;

/** Returns `undefined` when the mare is neither in foal nor nursing. */
export function getFeedingStage(pregnancy: Pregnancy, today: IsoDate): FeedingStage | undefined {
  const { outcome, endDate = today } = pregnancy;
  if (outcome === 'foaled') {
    return countDaysBetween(endDate, today) <= LACTATION_DURATION_DAYS ? 'lactation' : undefined;
  }

  const gestationDay = getPregnancyDay(pregnancy, today);
  if (outcome !== 'ongoing' || gestationDay === undefined) return undefined;
  const month = getGestationMonth(gestationDay);
  if (month >= LATE_STAGE_FIRST_MONTH) return 'late';
  return month >= MIDDLE_STAGE_FIRST_MONTH ? 'middle' : 'early';
}
