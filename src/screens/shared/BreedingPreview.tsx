import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GestationBar } from '@/components/GestationBar';
import { Row } from '@/components/Layout';
import { useToday } from '@/hooks/useNow';
import { formatGestationAge } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import type { IsoDate } from '@/models/dates';
import { AVERAGE_FOALING_DAY } from '@/models/gestation';
import { calculateProgress } from '@/selectors/gestationProgress';

import { WindowCard } from './WindowCard';

/** The day count and window that saving a form would give, counted from `breedingDate`. */
export function BreedingPreview({ breedingDate }: { readonly breedingDate: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const progress = calculateProgress(breedingDate, useToday());
  const { gestationDay } = progress;

  return (
    <Card>
      <Row isWrapping gap="xs" justify="space-between" aria-live="polite">
        <AppText variant="label">
          {t('gestation.dayOfAverage', { day: gestationDay, average: AVERAGE_FOALING_DAY })}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {formatGestationAge(t, gestationDay)}
        </AppText>
      </Row>
      <GestationBar gestationDay={gestationDay} />
      <WindowCard progress={progress} />
    </Card>
  );
}
