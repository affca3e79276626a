import { useCallback, useSyncExternalStore } from 'react';

import { type IsoDate, MINUTE_MS, type Timestamp, toIsoDate } from '@/models/dates';

import { useServices } from './useAppContext';

/**
 * Evaluates `selectValue` every `intervalMs` counted from `origin`, and on return to the
 * foreground. The component renders again only when the selected primitive changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Timestamp) => Value,
  intervalMs: number,
  origin: Timestamp = 0,
): Value {
  const { clock, device } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      function scheduleTick(): () => void {
        return clock.setTimer(handleTick, intervalMs - ((clock.getNow() - origin) % intervalMs));
      }
      function handleTick(): void {
        cancelTimer();
        cancelTimer = scheduleTick();
        onChange();
      }
      let cancelTimer = scheduleTick();
      const removeForegroundListener = device.addForegroundListener(handleTick);
      return () => {
        cancelTimer();
        removeForegroundListener();
      };
    },
    [clock, device, intervalMs, origin],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}

/** Returns the time of this render, and renders again each minute. */
export function useNow(): Timestamp {
  useClockValue((now) => Math.floor(now / MINUTE_MS), MINUTE_MS);
  return useServices().clock.getNow();
}

export function useToday(): IsoDate {
  return useClockValue(toIsoDate, MINUTE_MS);
}
