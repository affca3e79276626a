import { type ReactNode, useState } from 'react';

import { restorePurchases } from '@/actions/billing';
import { Button } from '@/components/Button';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';

export function RestorePurchasesButton(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore(): Promise<void> {
    setIsRestoring(true);
    await runAction(restorePurchases, {
      successMessage: t('plans.restore.done'),
      failureKey: 'plans.restore.failed',
    });
    setIsRestoring(false);
  }

  return (
    <Button
      variant="text"
      size="small"
      isFlexible
      label={t('plans.restore.title')}
      isBusy={isRestoring}
      onPress={runRestore}
    />
  );
}
