import {
  MAX_PENDING_NOTIFICATIONS,
  type NotificationTarget,
  type PlannedNotification,
} from '@/models/notifications';
import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';

import type { StandInControls } from '../standInControls';

export interface MemoryNotifier extends Notifier {
  /** Delivers what has come due, then returns the rest, soonest first. */
  readonly getPending: () => PlannedNotification[];
  /** Without a listener, the tap is kept for the next one, as on a cold start. */
  readonly emitTap: (target: NotificationTarget) => void;
}

/** A scheduler that keeps a list, advances with `clock` and enforces the limits of iOS. */
export function createMemoryNotifier(
  clock: Clock,
  controls: StandInControls,
  onDeliver: (notification: PlannedNotification) => void,
): MemoryNotifier {
  const pendingById = new Map<string, PlannedNotification>();
  let tapListener: ((target: NotificationTarget) => void) | undefined;
  let launchTarget: NotificationTarget | undefined;

  function getPending(): PlannedNotification[] {
    const now = clock.getNow();
    const notifications = [...pendingById.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
    for (const notification of notifications.filter(({ fireAt }) => fireAt <= now)) {
      pendingById.delete(notification.id);
      if (controls.getState().notificationPermission === 'allowed') onDeliver(notification);
    }
    return notifications.filter(({ fireAt }) => fireAt > now);
  }

  return {
    getPending,

    emitTap(target) {
      if (tapListener) tapListener(target);
      else launchTarget = target;
    },

    configureChannels: () => Promise.resolve(),

    async schedule(id, fireAt, title, body, options) {
      if (fireAt <= clock.getNow()) throw new Error(`fireAt ${fireAt} of ${id} is in the past`);
      if (getPending().length >= MAX_PENDING_NOTIFICATIONS && !pendingById.has(id)) {
        throw new Error(`Scheduling ${id} exceeds ${MAX_PENDING_NOTIFICATIONS} pending`);
      }
      pendingById.set(id, { id, fireAt, title, body, ...options });
    },

    cancel: async (id) => void pendingById.delete(id),
    cancelAll: async () => pendingById.clear(),
    getPendingIds: async () => getPending().map(({ id }) => id),
    getPermission: async () => controls.getState().notificationPermission,

    async requestPermission() {
      if (controls.getState().notificationPermission === 'canAsk') {
        controls.setState({ notificationPermission: 'allowed' });
      }
      return controls.getState().notificationPermission;
    },

    addTapListener(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => {
        tapListener = undefined;
      };
    },
  };
}
