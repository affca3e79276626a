import type { Timestamp } from '@/models/dates';
import type {
  NotificationChannel,
  NotificationOptions,
  NotificationPermission,
  NotificationTarget,
} from '@/models/notifications';

export interface Notifier {
  /** Creates or renames the Android channels. Call it before scheduling or asking permission. */
  readonly configureChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** Replaces a pending notification that has the same `id`. */
  readonly schedule: (
    id: string,
    fireAt: Timestamp,
    title: string,
    body: string,
    options: NotificationOptions,
  ) => Promise<void>;
  readonly cancel: (id: string) => Promise<void>;
  readonly cancelAll: () => Promise<void>;
  /** On Android this can list a notification whose alarm the system has dropped. */
  readonly getPendingIds: () => Promise<string[]>;
  readonly getPermission: () => Promise<NotificationPermission>;
  readonly requestPermission: () => Promise<NotificationPermission>;
  /** Also delivers the tap that launched the app, once. Returns an unsubscribe function. */
  readonly addTapListener: (listener: (target: NotificationTarget) => void) => () => void;
}
