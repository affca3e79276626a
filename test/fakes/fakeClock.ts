import { toTimestamp } from '../builders';

export function createFakeClock(localTime: string) {
  let now = toTimestamp(localTime);
  const timers = new Set<{ fireAt: number; callback: () => void }>();

  /** Jumps forward, then fires each timer that came due once, as a suspended app would. */
  function advanceBy(durationMs: number) {
    now += durationMs;
    const dueTimers = [...timers].filter((timer) => timer.fireAt <= now);
    for (const timer of dueTimers.sort((first, second) => first.fireAt - second.fireAt)) {
      if (timers.delete(timer)) timer.callback();
    }
  }

  return {
    getNow: () => now,
    setTimer(callback: () => void, delayMs: number) {
      const timer = { fireAt: now + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceBy,
    advanceTo: (targetTime: string) => advanceBy(toTimestamp(targetTime) - now),
    /** Drops all timers, as the end of the process does. */
    clearTimers: () => timers.clear(),
  };
}
