import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';

import { CallVetButton } from './CallVetButton';

export function LossAdvice({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice icon="heart-outline" message={t('pregnancy.ended.lossAdvice')}>
      <CallVetButton mare={mare} />
      <Disclaimer />
    </Notice>
  );
}
