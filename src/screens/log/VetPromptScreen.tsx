import type { ReactNode } from 'react';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/Screen';
import { VetPrompt } from '@/components/VetPrompt';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { formatMareSummary } from '@/selectors/pregnancySummary';

import { CallVetButton } from '../shared/CallVetButton';
import { type MareScreenProps, withMare } from '../shared/withMare';

const REPORT_TOPICS = ['reading', 'discharge', 'behaviour'] as const;

function LogVetPrompt({ mare, params }: MareScreenProps<'VetPrompt'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const summary = formatMareSummary(translator, mare, useToday());
  return (
    <Screen
      exit="close"
      title={mare.name}
      subtitle={summary}
      footer={<CallVetButton mare={mare} size="large" />}
    >
      <VetPrompt
        title={t('log.vetPrompt.title')}
        messages={params.reasons.map((reason) => t(`log.vetPrompt.${reason}`))}
      />
      <Card title={t('log.vetPrompt.reportTitle')}>
        <BulletList items={REPORT_TOPICS.map((topic) => t(`log.vetPrompt.report.${topic}`))} />
      </Card>
      <Disclaimer />
    </Screen>
  );
}

export const VetPromptScreen = withMare(LogVetPrompt);
