import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';

/** Renders nothing unless a foaling change is held in memory only. */
export function UnsavedNotice(): ReactNode {
  const { t } = useTranslation();
  const hasUnsavedData = useAppState((state) => state.unsavedMareIds.length > 0);
  return (
    hasUnsavedData && (
      <Notice icon="content-save-alert-outline" message={t('common.errors.unsaved')} />
    )
  );
}
