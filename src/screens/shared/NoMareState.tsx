import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAddMareNavigation } from '@/hooks/useAddMareNavigation';
import { useTranslation } from '@/i18n/TranslationContext';

export function NoMareState(): ReactNode {
  const { t } = useTranslation();
  const openAddMare = useAddMareNavigation();
  return (
    <EmptyState
      title={t('mare.empty.title')}
      message={t('mare.empty.message')}
      action={{ label: t('mare.addFirst'), onPress: openAddMare }}
    />
  );
}
