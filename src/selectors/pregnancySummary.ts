import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { type IsoDate, toIsoDate } from '@/models/dates';
import type { Foal } from '@/models/foals';
import { AVERAGE_FOALING_DAY } from '@/models/gestation';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getLastBreedingDate, type Pregnancy } from '@/models/pregnancy';

import { getGestationProgress } from './gestationProgress';

/** `Filly, born 21 Mar 2027` */
export function formatFoalSummary({ t, formatDate }: Translator, foal: Foal): string {
  return t(`pregnancy.foalBorn.${foal.sex}`, { date: formatDate(toIsoDate(foal.bornAt)) });
}

/** `Bred 14 May 2026` */
export function formatPregnancyTitle({ t, formatDate }: Translator, pregnancy: Pregnancy): string {
  const breedingDate = getLastBreedingDate(pregnancy);
  return breedingDate
    ? t('breedings.bredOn', { date: formatDate(breedingDate) })
    : t('breedings.none');
}

/** `Foaled · 21 Mar 2027` */
export function formatOutcome({ t, formatDate }: Translator, pregnancy: Pregnancy): string {
  return joinDetails(
    t(`pregnancy.outcomes.${pregnancy.outcome}`),
    pregnancy.endDate && formatDate(pregnancy.endDate),
  );
}

/** `Twins, Placentitis`, followed by `riskNote`; without either, the text for no risks. */
export function formatRisks({ t }: Translator, pregnancy: Pregnancy): string {
  const riskNames = pregnancy.risks.map((risk) => t(`pregnancy.risks.${risk}`)).join(', ');
  return joinDetails(riskNames, pregnancy.riskNote) || t('pregnancy.noRisks');
}

/** Describes the current pregnancy of `mare` in one line. */
export function formatMareSummary(translator: Translator, mare: Mare, today: IsoDate): string {
  const { t } = translator;
  const progress = getGestationProgress(mare, today);
  if (progress) {
    return t('gestation.dayOfAverage', {
      day: progress.gestationDay,
      average: AVERAGE_FOALING_DAY,
    });
  }
  const pregnancy = getCurrentPregnancy(mare);
  if (pregnancy.outcome === 'ongoing') return t('breedings.none');
  const [foal, secondFoal] = pregnancy.foals;
  return foal && !secondFoal && pregnancy.outcome === 'foaled'
    ? formatFoalSummary(translator, foal)
    : formatOutcome(translator, pregnancy);
}
