import { enableNotifications } from '@/actions/notificationSettings';
import { useAppState } from '@/hooks/useAppState';
import { useConfirm } from '@/hooks/useConfirm';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';

/** Returns a function that explains and requests the notification permission for a first mare. */
export function usePermissionRequest(): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();
  const shouldAsk = useAppState(
    (state) => state.mares.length === 0 && state.notificationPermission === 'canAsk',
  );

  return async () => {
    if (!shouldAsk) return;
    const isConfirmed = await requestConfirmation({
      title: t('notifications.permission.requestTitle'),
      message: t('notifications.permission.requestMessage'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('notifications.permission.notNow'),
    });
    if (isConfirmed) await runAction(enableNotifications, { failureKey: 'notifications.failed' });
  };
}
