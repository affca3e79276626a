import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectMare } from '@/actions/settings';
import { useToast } from '@/components/Toast';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';

import { openNotificationTarget } from './openNotificationTarget';
import type { StackRoutes } from './routes';

export function useNotificationTaps(
  navigation: NavigationContainerRef<StackRoutes>,
  isEnabled: boolean,
): void {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return context.services.notifier.addTapListener((target) => {
      if (target.mareId && !findById(context.store.getState().mares, target.mareId)) {
        showToast({ message: t('notifications.mareDeleted'), isError: true });
        return;
      }
      if (target.mareId) void selectMare(context, target.mareId);
      openNotificationTarget(navigation, target);
    });
  }, [context, isEnabled, navigation, showToast, t]);
}
