import { useEffect } from 'react';

import type { LogEntry } from '@/models/logEntries';
import { getLogKey } from '@/storage/keys';
import { loadLog } from '@/storage/logStorage';

import { useAppContext } from './useAppContext';
import { useAppState } from './useAppState';

interface LogState {
  /** `undefined` while the log is loading or unreadable. */
  readonly entries: readonly LogEntry[] | undefined;
  readonly isUnreadable: boolean;
}

/** Returns the log of `pregnancyId`, and loads it on first use. */
export function useLog(pregnancyId: string): LogState {
  const context = useAppContext();
  const entries = useAppState((state) => state.logs[pregnancyId]);
  const isUnreadable = useAppState((state) =>
    state.unreadableKeys.includes(getLogKey(state.generation, pregnancyId)),
  );
  const shouldLoad = entries === undefined && !isUnreadable;

  useEffect(() => {
    // A failed read is reported through `unreadableKeys`.
    if (shouldLoad) void Promise.allSettled([loadLog(context, pregnancyId)]);
  }, [context, pregnancyId, shouldLoad]);

  return { entries, isUnreadable };
}
