import { MINUTE_MS, type Timestamp } from '@/models/dates';
import { listRunningTimers, type RunningTimer } from '@/models/foalingTimers';
import type { Mare } from '@/models/mare';

import type { Candidate } from './candidate';

/** An inexact Android alarm can be 75% late, so this notice still precedes the 20-minute limit. */
const STAGE_TWO_NOTICE_MS = 10 * MINUTE_MS;

function createTimerCandidate(
  { mare, dueAt }: RunningTimer,
  messageKey: RunningTimer['kind'] | 'stageTwoNotice',
  fireAt: Timestamp,
): Candidate {
  return {
    id: `timer:${mare.id}:${messageKey}:${fireAt}`,
    fireAt,
    priority: 'timer',
    target: { screen: 'foaling', mareId: mare.id },
    getText: ({ t, formatTime }) => ({
      title: t(`notifications.timers.${messageKey}.title`, { name: mare.name }),
      body: t(`notifications.timers.${messageKey}.body`, { time: formatTime(dueAt) }),
    }),
  };
}

/** Lists the notifications of all running timers, including those whose time has passed. */
export function listTimerCandidates(mares: readonly Mare[], now: Timestamp): Candidate[] {
  return mares
    .flatMap((mare) => listRunningTimers(mare, now))
    .flatMap((timer) => {
      const deadline = createTimerCandidate(timer, timer.kind, timer.dueAt);
      if (timer.kind !== 'stageTwo') return [deadline];
      const noticeAt = timer.startedAt + STAGE_TWO_NOTICE_MS;
      return [createTimerCandidate(timer, 'stageTwoNotice', noticeAt), deadline];
    });
}
