import * as v from 'valibot';

import type { Timestamp } from './dates';
import { idSchema } from './fields';

/** iOS drops requests beyond this count without an error. */
export const MAX_PENDING_NOTIFICATIONS = 64;
export const MAX_ROUTINE_NOTIFICATIONS = 56;

export type NotificationChannel = 'reminders' | 'foaling';

export type NotificationPermission = 'allowed' | 'canAsk' | 'blocked';

/** What a tap on a notification opens. */
export const notificationTargetSchema = v.variant('screen', [
  v.object({
    screen: v.picklist(['today', 'reminders', 'mares']),
    mareId: v.optional(idSchema),
  }),
  v.object({ screen: v.picklist(['window', 'quickLog', 'foaling']), mareId: idSchema }),
  v.object({ screen: v.literal('event'), mareId: idSchema, eventId: idSchema }),
]);

export type NotificationTarget = v.InferOutput<typeof notificationTargetSchema>;

export interface NotificationText {
  readonly title: string;
  readonly body: string;
}

export interface NotificationOptions {
  readonly channel: NotificationChannel;
  readonly target: NotificationTarget;
}

export interface PlannedNotification extends NotificationText, NotificationOptions {
  readonly id: string;
  readonly fireAt: Timestamp;
}
