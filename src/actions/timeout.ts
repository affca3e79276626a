import type { Clock } from '@/services/clock';

export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` after `timeoutMs`. The work behind `promise` continues. */
export function applyTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
