import type { PlannedNotification } from '@/models/notifications';
import type { Clock } from '@/services/clock';
import type { StandInControls } from '@dev/standInControls';
import { createMemoryNotifier } from '@dev/standIns/memoryNotifier';

import { toLocalTime } from '../builders';

/** Answers with `controls.notificationPermission`, and rejects a 65th pending notification. */
export function createFakeNotifier(clock: Clock, controls: StandInControls) {
  const delivered: PlannedNotification[] = [];
  const notifier = createMemoryNotifier(clock, controls, (item) => delivered.push(item));

  return {
    ...notifier,

    getDelivered() {
      notifier.getPending();
      return delivered;
    },

    /** Returns the local times of the pending notifications whose title contains `titlePart`. */
    listPendingTimes: (titlePart: string) =>
      notifier
        .getPending()
        .filter(({ title }) => title.includes(titlePart))
        .map(({ fireAt }) => toLocalTime(fireAt)),

    /** Returns `HH:mm title` for each pending notification of the foaling channel. */
    listPendingTimers: () =>
      notifier
        .getPending()
        .filter(({ channel }) => channel === 'foaling')
        .map(({ fireAt, title }) => `${toLocalTime(fireAt).slice(-5)} ${title}`),
  };
}
