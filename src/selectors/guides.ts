import { countDaysBetween, type IsoDate } from '@/models/dates';
import { getFeedingStage } from '@/models/feeding';
import { getGestationDay } from '@/models/gestation';
import { getGrowthStage, type GrowthStage } from '@/models/growth';
import { type GuideKey, listStageGuides, PREPARATION_START_DAY } from '@/models/guides';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getEarlyBreedingDate, hasEndedWithoutLiveFoal, type Pregnancy } from '@/models/pregnancy';

import { getGestationProgress } from './gestationProgress';

const POSTPARTUM_DURATION_DAYS = 14;

function listPostpartumGuides(pregnancy: Pregnancy, today: IsoDate): GuideKey[] {
  const { outcome, endDate } = pregnancy;
  if (!endDate || outcome === 'notInFoal') return [];
  if (countDaysBetween(endDate, today) > POSTPARTUM_DURATION_DAYS) {
    return getFeedingStage(pregnancy, today) ? ['feeding'] : [];
  }
  return outcome === 'foaled' ? ['newborn', 'mareAfterwards', 'feeding'] : ['mareAfterwards'];
}

/** Returns the guides for the stage and the risks of `mare`, most relevant first. */
export function listCurrentGuides(mare: Mare, today: IsoDate): GuideKey[] {
  const pregnancy = getCurrentPregnancy(mare);
  const progress = getGestationProgress(mare, today);
  if (!progress) return listPostpartumGuides(pregnancy, today);

  // With an uncertain conception date, preparation counts from the earliest breeding.
  const maxDay = getGestationDay(getEarlyBreedingDate(pregnancy) ?? progress.breedingDate, today);
  const stageDay = maxDay >= PREPARATION_START_DAY ? maxDay : progress.gestationDay;
  const riskGuides = pregnancy.risks.filter((risk) => risk !== 'other');
  return [...new Set([...listStageGuides(stageDay), ...riskGuides])];
}

/** Returns `undefined` unless `mare` has an ongoing pregnancy with a breeding date. */
export function getCurrentGrowthStage(mare: Mare, today: IsoDate): GrowthStage | undefined {
  const progress = getGestationProgress(mare, today);
  return progress && getGrowthStage(progress.gestationDay);
}

/** Growth content is hidden when the current pregnancy ended without a live foal. */
export function isGrowthHidden(mare: Mare): boolean {
  return hasEndedWithoutLiveFoal(getCurrentPregnancy(mare));
}
