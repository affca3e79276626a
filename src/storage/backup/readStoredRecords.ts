import type { BackupRecords } from '@/models/backup';
import { findById } from '@/models/collections';
import { logSchema } from '@/models/logEntries';
import { mareSchema } from '@/models/mare';
import { settingsSchema } from '@/models/settings';

import { getLogKey, getMareKeyPrefix, getSettingsKey } from '../keys';
import { createIsolatedReader, sortByCreation } from '../loadAppState';
import { UnreadableDataError } from '../storedValues';
import type { BackupJob } from './backupJob';

export interface StoredRecords extends BackupRecords {
  readonly unreadableRecordCount: number;
}

/** Reads the current generation from storage, because the store holds only some of the logs. */
export async function readStoredRecords(job: BackupJob): Promise<StoredRecords> {
  const { keyValueStore } = job.services;
  const state = job.store.getState();
  const { loadStatus, generation, unsavedMareIds } = state;
  if (loadStatus !== 'ready') throw new UnreadableDataError(`loadStatus is ${loadStatus}`);

  const { readIsolatedValue, unreadableKeys } = createIsolatedReader(keyValueStore);
  const settings = await readIsolatedValue(getSettingsKey(generation), settingsSchema);

  const allKeys = await keyValueStore.getAllKeys();
  const mareKeys = allKeys.filter((key) => key.startsWith(getMareKeyPrefix(generation)));
  const storedMares = await job.runStage('readingRecords', mareKeys, (key) =>
    readIsolatedValue(key, mareSchema),
  );
  const unsavedMares = state.mares.filter((mare) => unsavedMareIds.includes(mare.id));
  const mares = sortByCreation(storedMares.filter((mare) => mare !== undefined)).map(
    (mare) => findById(unsavedMares, mare.id) ?? mare,
  );

  const pregnancies = mares.flatMap((mare) => mare.pregnancies);
  const logs = await job.runStage('readingLogs', pregnancies, async ({ id }) => ({
    pregnancyId: id,
    entries: (await readIsolatedValue(getLogKey(generation, id), logSchema)) ?? [],
  }));

  return {
    settings: settings ?? state.settings,
    mares,
    logs: logs.filter((log) => log.entries.length > 0),
    unreadableRecordCount: unreadableKeys.length,
  };
}
