import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';

import { FEATURE_ICONS } from '../shared/LockedState';

const BENEFITS = ['timeline', 'logHistory', 'photos', 'foalNames'] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {BENEFITS.map((feature) => (
        <Row key={feature} align="flex-start">
          <Icon name={FEATURE_ICONS[feature]} color="primary" />
          <Column isFlexible>
            <AppText>{t(`plans.benefits.${feature}`)}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
