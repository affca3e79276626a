import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppState } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { listFeedingAdvice } from '@/i18n/guideText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { FEEDING_STAGES, type FeedingStage, getFeedingStage } from '@/models/feeding';
import { getCurrentPregnancy } from '@/models/mare';
import { getSelectedMare } from '@/selectors/mares';

import { GuideBanner } from './GuideBanner';

interface FeedingStageCardProps {
  readonly stage: FeedingStage;
  readonly isCurrent?: boolean;
}

function FeedingStageCard({ stage, isCurrent = false }: FeedingStageCardProps): ReactNode {
  const { t, language } = useTranslation();
  return (
    <Card tone={isCurrent ? 'primary' : undefined}>
      <Column gap="xs">
        <AppText variant="overline" color={isCurrent ? 'primary' : 'textMuted'}>
          {joinDetails(isCurrent && t('feeding.currentStage'), t(`feeding.stages.${stage}.period`))}
        </AppText>
        <AppText role="heading" variant="heading">
          {t(`feeding.stages.${stage}.title`)}
        </AppText>
        <AppText variant="smallLabel" color="primary">
          {t(`feeding.stages.${stage}.energy`)}
        </AppText>
      </Column>
      <BulletList items={listFeedingAdvice(language, stage)} />
    </Card>
  );
}

export function FeedingScreen(): ReactNode {
  const { t, language } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const today = useToday();
  const currentStage = mare && getFeedingStage(getCurrentPregnancy(mare), today);

  return (
    <Screen title={t('feeding.title')} subtitle={currentStage && mare.name}>
      <GuideBanner guideKey="feeding" />
      {currentStage && <FeedingStageCard stage={currentStage} isCurrent />}
      <Card title={t('feeding.general.title')}>
        <BulletList items={listFeedingAdvice(language, 'general')} />
      </Card>
      {currentStage && <SectionLabel title={t('feeding.otherStages')} />}
      {FEEDING_STAGES.filter((stage) => stage !== currentStage).map((stage) => (
        <FeedingStageCard key={stage} stage={stage} />
      ))}
      <Disclaimer />
    </Screen>
  );
}
