import { type LogEntry, logSchema } from '@/models/logEntries';

import type { AppContext } from './appContext';
import { getLogKey } from './keys';
import { readValue, writeValue } from './storedValues';

type Log = readonly LogEntry[];

function publishLog({ store }: AppContext, pregnancyId: string, entries: Log): void {
  store.setState(({ logs }) => ({ logs: { ...logs, [pregnancyId]: entries } }));
}

async function getOrReadLog(context: AppContext, pregnancyId: string): Promise<Log> {
  const { services, store } = context;
  const { logs, generation, unreadableKeys } = store.getState();
  const loadedEntries = logs[pregnancyId];
  if (loadedEntries) return loadedEntries;

  const key = getLogKey(generation, pregnancyId);
  const otherUnreadableKeys = unreadableKeys.filter((otherKey) => otherKey !== key);
  try {
    const entries = (await readValue(services.keyValueStore, key, logSchema)) ?? [];
    store.setState({
      logs: { ...logs, [pregnancyId]: entries },
      unreadableKeys: otherUnreadableKeys,
    });
    return entries;
  } catch (error) {
    store.setState({ unreadableKeys: [...otherUnreadableKeys, key] });
    throw error;
  }
}

/** Returns the log of `pregnancyId`, reading it into the store on first use. */
export function loadLog(context: AppContext, pregnancyId: string): Promise<Log> {
  return context.enqueueWrite(() => getOrReadLog(context, pregnancyId));
}

/** Writes the result of the pure function `update`, then publishes it to the store. */
export function updateLog(
  context: AppContext,
  pregnancyId: string,
  update: (entries: Log) => Log,
): Promise<void> {
  return context.enqueueWrite(async () => {
    const entries = update(await getOrReadLog(context, pregnancyId));
    const key = getLogKey(context.store.getState().generation, pregnancyId);
    await writeValue(context, key, logSchema, entries);
    publishLog(context, pregnancyId, entries);
  });
}
