import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { type NotificationPermission, notificationTargetSchema } from '@/models/notifications';
import type { Notifier } from '@/services/notifier';

const FOALING_VIBRATION_PATTERN_MS = [0, 600, 250, 600, 250, 600];

async function hasMutedChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.some((channel) => channel.importance === Notifications.AndroidImportance.NONE);
}

/** Android 13 reports `denied` before the first request too, so `canAskAgain` decides. */
async function toPermission(
  status: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  if (!status.granted) return status.canAskAgain ? 'canAsk' : 'blocked';
  return (await hasMutedChannel()) ? 'blocked' : 'allowed';
}

export function createExpoNotifier(): Notifier {
  // Without a handler nothing shows in the foreground, and without sound Android hides the banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync('reminders', {
        name: names.reminders,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync('foaling', {
        name: names.foaling,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: FOALING_VIBRATION_PATTERN_MS,
      });
    },

    async schedule(id, fireAt, title, body, { channel, target }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: target,
          sound: true,
          interruptionLevel: channel === 'foaling' ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: channel,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    addTapListener(listener) {
      function deliverResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { data } = response.notification.request.content;
        const target = v.safeParse(notificationTargetSchema, data);
        if (target.success) listener(target.output);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
      return () => subscription.remove();
    },
  };
}
