import type { ReactNode } from 'react';

import { AnimalFigure } from '@/components/animals/AnimalFigure';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';
import type { GrowthStage } from '@/models/growth';

/** The part of Growth that the free plan includes. */
export function SizeCard({ stage }: { readonly stage: GrowthStage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="primary">
      <Row accessible gap="lg">
        <AnimalFigure animal={stage.animal} size={80} />
        <Column isFlexible gap="xs">
          <AppText variant="heading">{t(`growth.animals.${stage.animal}.size`)}</AppText>
          <AppText>{t('growth.sizeDetail', { month: stage.month })}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
