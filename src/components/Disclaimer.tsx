import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/TranslationContext';

import { Footnote } from './Footnote';

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return <Footnote text={t('common.disclaimer')} />;
}
