import type { Timestamp } from '@/models/dates';

export interface Clock {
  readonly getNow: () => Timestamp;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  readonly setTimer: (callback: () => void, delayMs: number) => () => void;
}
