import type { Translate } from '@/i18n/translator';
import { countDaysBetween, type IsoDate, toIsoDate } from '@/models/dates';
import type { Foal } from '@/models/foals';
import type { Mare } from '@/models/mare';
import { countMonthsBetween } from '@/models/months';
import type { Pregnancy } from '@/models/pregnancy';

const MIN_MONTH_COUNT_FOR_MONTHS = 2;
const MIN_MONTH_COUNT_FOR_YEARS = 24;

export interface Offspring {
  readonly foal: Foal;
  readonly pregnancy: Pregnancy;
}

/** Lists the recorded foals of live births, newest first. */
export function listOffspring(mare: Mare): Offspring[] {
  return mare.pregnancies
    .filter((pregnancy) => pregnancy.outcome === 'foaled')
    .toReversed()
    .flatMap((pregnancy) => pregnancy.foals.map((foal) => ({ foal, pregnancy })));
}

export function getFoalName(t: Translate, foal: Foal): string {
  return foal.name ?? t(`foals.unnamed.${foal.sex}`);
}

export function formatFoalAge(t: Translate, bornAt: Foal['bornAt'], today: IsoDate): string {
  const birthDate = toIsoDate(bornAt);
  if (birthDate >= today) return t('foals.age.today');
  const monthCount = countMonthsBetween(birthDate, today);
  if (monthCount >= MIN_MONTH_COUNT_FOR_YEARS) {
    return t('foals.age.years', { count: Math.floor(monthCount / 12) });
  }
  if (monthCount >= MIN_MONTH_COUNT_FOR_MONTHS) return t('foals.age.months', { count: monthCount });
  return t('foals.age.days', { count: countDaysBetween(birthDate, today) });
}
