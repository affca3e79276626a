import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenFrame } from '@/components/ScreenFrame';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';
import { formatPregnancyTitle } from '@/selectors/pregnancySummary';

import { LogHistory } from './LogHistory';
import { type MareScreenProps, withMare } from '../shared/withMare';

function PregnancyLog({ mare, params }: MareScreenProps<'PregnancyLog'>): ReactNode {
  const translator = useTranslation();
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  return (
    <ScreenFrame
      title={translator.t('common.tabs.Log')}
      subtitle={joinDetails(mare.name, formatPregnancyTitle(translator, pregnancy))}
    >
      <LogHistory mare={mare} pregnancy={pregnancy} />
      <ScreenFooter />
    </ScreenFrame>
  );
}

export const PregnancyLogScreen = withMare(PregnancyLog);
