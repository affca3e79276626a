import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { recoverPendingPhoto } from '@/actions/photoPicking';
import { useToast } from '@/components/Toast';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslation } from '@/i18n/TranslationContext';
import { listUrgentTimers } from '@/models/foalingTimers';

import type { StackRoutes } from './routes';

/**
 * Reopens the screen whose pick was interrupted, which then claims the photo. While a foaling timer
 * runs nothing opens: the photo is kept until the user opens that screen.
 */
export function usePendingPhoto(
  navigation: NavigationContainerRef<StackRoutes>,
  isEnabled: boolean,
): void {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  function hasRunningTimer(): boolean {
    const { services, store } = context;
    return listUrgentTimers(store.getState().mares, services.clock.getNow()).length > 0;
  }

  const reopenOrigin = useEffectEvent(async () => {
    try {
      const origin = await recoverPendingPhoto(context);
      if (!origin || hasRunningTimer()) return;
      navigation.dispatch(CommonActions.navigate(origin.name, origin.params));
      showToast({ message: t('photos.recovered') });
    } catch {
      if (!hasRunningTimer()) showToast({ message: t('common.photo.failed'), isError: true });
    }
  });

  useEffect(() => {
    if (isEnabled) void reopenOrigin();
  }, [isEnabled]);
}
