import type { IsoDate } from '@/models/dates';
import {
  calculateFoalingWindow,
  FINAL_WEEKS_START_DAY,
  type FoalingWindow,
  getGestationDay,
  getWindowPhase,
  type WindowPhase,
} from '@/models/gestation';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { getEarlyBreedingDate } from '@/models/pregnancy';

export interface GestationProgress {
  readonly breedingDate: IsoDate;
  readonly gestationDay: number;
  readonly phase: WindowPhase;
  readonly foalingWindow: FoalingWindow;
  /** The window's start from the first breeding, when the dates span more than 7 days. */
  readonly earliestStartDate: IsoDate | undefined;
  /** True from day 300, counted from the first breeding when `earliestStartDate` is set. */
  readonly isFoalingNear: boolean;
}

export function calculateProgress(
  breedingDate: IsoDate,
  today: IsoDate,
  earlyBreedingDate?: IsoDate,
): GestationProgress {
  // After travel to a western time zone, `today` can precede a breeding date entered that day.
  const gestationDay = Math.max(1, getGestationDay(breedingDate, today));
  return {
    breedingDate,
    gestationDay,
    phase: getWindowPhase(gestationDay),
    foalingWindow: calculateFoalingWindow(breedingDate),
    earliestStartDate: earlyBreedingDate && calculateFoalingWindow(earlyBreedingDate).startDate,
    isFoalingNear:
      getGestationDay(earlyBreedingDate ?? breedingDate, today) >= FINAL_WEEKS_START_DAY,
  };
}

/** Returns `undefined` unless `mare` has an ongoing pregnancy with a breeding date. */
export function getGestationProgress(mare: Mare, today: IsoDate): GestationProgress | undefined {
  const breedingDate = getOngoingBreedingDate(mare);
  if (!breedingDate) return undefined;
  return calculateProgress(breedingDate, today, getEarlyBreedingDate(getCurrentPregnancy(mare)));
}
