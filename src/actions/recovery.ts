import type { AppContext } from '@/storage/appContext';
import { ENTITLEMENT_KEY, KEY_PREFIX } from '@/storage/keys';
import { loadAppState } from '@/storage/loadAppState';

import { getToday } from './dateGuards';
import { ActionError } from './errors';

/** Reads storage again. Rejects when something is still unreadable. */
export async function retryLoading(context: AppContext): Promise<void> {
  const { unsavedMareIds } = context.store.getState();
  if (unsavedMareIds.length > 0) {
    throw new ActionError(
      `Loading would discard unsavedMareIds ${unsavedMareIds.join()}`,
      'common.errors.unsaved',
    );
  }
  await loadAppState(context);
  const { loadStatus, unreadableKeys } = context.store.getState();
  if (loadStatus !== 'ready' || unreadableKeys.length > 0) {
    throw new ActionError(
      `loadStatus is ${loadStatus} with ${unreadableKeys.length} unreadable keys`,
      'recovery.stillUnreadable',
    );
  }
}

/** Shares the stored records as unparsed text, so that damaged ones can be repaired elsewhere. */
export async function exportRawData(context: AppContext): Promise<void> {
  const { keyValueStore, fileStore, shareSheet } = context.services;
  const keys = (await keyValueStore.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== ENTITLEMENT_KEY,
  );
  const entries = await Promise.all(
    keys.map(async (key) => [key, await keyValueStore.getItem(key).catch(() => null)] as const),
  );
  const uri = await fileStore.writeExport(
    `foalward-raw-data-${getToday(context)}.json`,
    JSON.stringify(Object.fromEntries(entries), null, 2),
  );
  await shareSheet.shareFile(uri, 'application/json');
}

export function deleteUnreadableData({ services, store, enqueueWrite }: AppContext): Promise<void> {
  return enqueueWrite(async () => {
    await services.keyValueStore.removeItems(store.getState().unreadableKeys);
    store.setState({ unreadableKeys: [] });
  });
}
