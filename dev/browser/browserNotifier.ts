import { SECOND_MS } from '@/models/dates';
import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';

import type { StandInControls } from '../standInControls';
import { showSystemBanner } from './systemBanner';
import { createMemoryNotifier } from '../standIns/memoryNotifier';

export interface PendingNotification {
  readonly id: string;
  /** ISO 8601. */
  readonly fireAt: string;
  readonly title: string;
  readonly body: string;
}

declare global {
  interface Window {
    foalwardDev: { getPendingNotifications: () => PendingNotification[] };
  }
}

/** Shows due notifications as banners, and publishes the pending list on `window.foalwardDev`. */
export function createBrowserNotifier(clock: Clock, controls: StandInControls): Notifier {
  const notifier = createMemoryNotifier(clock, controls, ({ title, body, target }) => {
    showSystemBanner(title, body, () => notifier.emitTap(target));
  });
  setInterval(notifier.getPending, SECOND_MS);

  window.foalwardDev = {
    getPendingNotifications: () =>
      notifier.getPending().map(({ id, fireAt, title, body }) => ({
        id,
        fireAt: new Date(fireAt).toISOString(),
        title,
        body,
      })),
  };
  return notifier;
}
