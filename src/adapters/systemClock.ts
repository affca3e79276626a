import type { Clock } from '@/services/clock';

export const systemClock: Clock = {
  // eslint-disable-next-line no-restricted-properties -- This adapter is the only reader of the time.
  getNow: () => Date.now(),

  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
