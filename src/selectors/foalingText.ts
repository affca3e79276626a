import { formatDuration } from '@/i18n/durationText';
import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { FOALING_TIME_FIELDS } from '@/models/birth';
import type { FoalingSession } from '@/models/foaling';
import type { Mare } from '@/models/mare';
import { getGestationLength } from '@/models/pregnancy';

import { type LabelledValue, omitEmptyFacts } from './labelledValues';
import type { Offspring } from './offspring';

/** Lists the recorded times of `session`. A newborn step also gives its time after the birth. */
export function listFoalingTimes(
  { t, formatTime }: Translator,
  session: FoalingSession | undefined,
): LabelledValue[] {
  return FOALING_TIME_FIELDS.flatMap((field) => {
    const time = session?.[field];
    if (time === undefined) return [];
    const sinceBirthMs = time - (session?.bornAt ?? time);
    const value = joinDetails(
      formatTime(time),
      sinceBirthMs > 0 && t('newborn.after', { duration: formatDuration(t, sinceBirthMs) }),
    );
    return [{ label: t(`foaling.times.fields.${field}`), value }];
  });
}

/** Lists the fields of a birth record that have a value. */
export function listFoalDetails(
  { t, formatDateTime }: Translator,
  dam: Mare,
  { foal, pregnancy }: Offspring,
): LabelledValue[] {
  const gestationLength = getGestationLength(pregnancy);
  return omitEmptyFacts([
    { label: t('foals.sex'), value: t(`foals.sexes.${foal.sex}`) },
    { label: t('foaling.times.fields.bornAt'), value: formatDateTime(foal.bornAt) },
    { label: t('foals.colour'), value: foal.colour },
    { label: t('foals.markings'), value: foal.markings },
    { label: t('foals.dam'), value: dam.name },
    { label: t('foals.sire'), value: pregnancy.sire },
    {
      label: t('pregnancy.gestationLength'),
      value: gestationLength ? t('common.dayCount', { count: gestationLength }) : undefined,
    },
    { label: t('common.note'), value: foal.note },
  ]);
}
