import { SECOND_MS, type Timestamp } from '@/models/dates';

import { useClockValue } from './useNow';

/** Returns the time since `startedAt`, rounded down to `stepMs`, and renders again at each step. */
export function useElapsedTime(startedAt: Timestamp, stepMs: number): number {
  return useClockValue(
    (now) => Math.max(0, Math.floor((now - startedAt) / stepMs) * stepMs),
    SECOND_MS,
    startedAt,
  );
}

/** Renders again only at the moment that `deadline` passes. */
export function useHasPassed(deadline: Timestamp): boolean {
  return useClockValue((now) => now >= deadline, SECOND_MS, deadline % SECOND_MS);
}
