import { getTranslator } from '@/i18n/translator';
import type { NotificationOffset } from '@/models/checkEvents';
import { toggleValue } from '@/models/collections';
import type { AppContext } from '@/storage/appContext';
import { updateSettings } from '@/storage/settingsStorage';

import { ActionError } from './errors';
import { MIN_LEAD_TIME_MS, syncNotifications, TEST_NOTIFICATION_ID } from './syncNotifications';

async function requestPermission(context: AppContext): Promise<void> {
  await context.services.notifier.requestPermission();
  await syncNotifications(context, 'all');
}

/** Shows the system's permission prompt, or opens the phone's settings when it no longer can. */
export function enableNotifications(context: AppContext): Promise<void> {
  return context.store.getState().notificationPermission === 'blocked'
    ? context.services.device.openAppSettings()
    : requestPermission(context);
}

/** Uses the foaling channel, because that is the alert which must be heard at night. */
export async function sendTestNotification(context: AppContext): Promise<void> {
  const { services, store } = context;
  if (store.getState().notificationPermission === 'canAsk') await requestPermission(context);

  const { notificationPermission, settings } = store.getState();
  if (notificationPermission !== 'allowed') {
    throw new ActionError(
      `notificationPermission is ${notificationPermission}`,
      'notifications.test.blocked',
    );
  }
  const { t } = getTranslator(settings.language);
  await services.notifier.schedule(
    TEST_NOTIFICATION_ID,
    services.clock.getNow() + MIN_LEAD_TIME_MS,
    t('notifications.test.title'),
    t('notifications.test.body'),
    { channel: 'foaling', target: { screen: 'today' } },
  );
}

export function toggleAdvanceDay(context: AppContext, offset: NotificationOffset): Promise<void> {
  return updateSettings(context, ({ advanceDays }) => ({
    advanceDays: toggleValue(advanceDays, offset),
  }));
}
