import type { ReactNode } from 'react';

import { enableNotifications } from '@/actions/notificationSettings';
import { Banner } from '@/components/Banner';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';

/** Renders nothing while notifications are allowed. `message` replaces the general explanation. */
export function NotificationBanner({ message }: { readonly message?: string }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const permission = useAppState((state) => state.notificationPermission);
  if (permission === 'allowed') return null;

  return (
    <Banner
      tone={permission === 'blocked' ? 'danger' : 'neutral'}
      icon="bell-off-outline"
      title={t('notifications.permission.off')}
      message={message ?? t(`notifications.permission.${permission}`)}
      onPress={() => runAction(enableNotifications, { failureKey: 'notifications.failed' })}
    />
  );
}
