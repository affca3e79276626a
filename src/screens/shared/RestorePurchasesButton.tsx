import { type ReactNode } from 'react';

import { restorePurchases } from '@/actions/billing';
import { Button } from '@/components/Button';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTranslation } from '@/i18n/TranslationContext';

export function RestorePurchasesButton(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, runExclusiveAction } = useExclusiveAction({
    successMessage: t('plans.restore.done'),
    failureKey: 'plans.restore.failed',
  });

  return (
    <Button
      variant="text"
      size="small"
      isFlexible
      label={t('plans.restore.title')}
      isBusy={isBusy}
      onPress={() => runExclusiveAction(restorePurchases)}
    />
  );
}
