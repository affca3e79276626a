import type { Translator } from '@/i18n/translator';
import { calculateFoalingWindow } from '@/models/gestation';
import { getEarlyBreedingDate, getLastBreedingDate, type Pregnancy } from '@/models/pregnancy';
import { type LabelledValue, omitEmptyFacts } from '@/selectors/labelledValues';

/** Lists the last breeding and, unless the pregnancy ended without a birth, its window. */
export function listWindowFacts(
  { t, formatDate, formatDateRange }: Translator,
  pregnancy: Pregnancy,
): LabelledValue[] {
  const breedingDate = getLastBreedingDate(pregnancy);
  if (!breedingDate) return [];
  const breedingFact = { label: t('documents.lastBreeding'), value: formatDate(breedingDate) };
  if (pregnancy.outcome === 'notInFoal' || pregnancy.outcome === 'lost') return [breedingFact];

  const { startDate, averageDate, endDate } = calculateFoalingWindow(breedingDate);
  const earlyDate = getEarlyBreedingDate(pregnancy);
  return omitEmptyFacts([
    breedingFact,
    { label: t('gestation.phases.beforeWindow'), value: formatDateRange(startDate, endDate) },
    { label: t('documents.average'), value: formatDate(averageDate) },
    {
      label: t('documents.earliestStart'),
      value: earlyDate && formatDate(calculateFoalingWindow(earlyDate).startDate),
    },
  ]);
}
