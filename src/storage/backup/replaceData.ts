import type { BackupRecords } from '@/models/backup';

import { ENTITLEMENT_KEY, getLogKey, getMareKey, getPhotoPath, getSettingsKey } from '../keys';
import { sortByCreation } from '../loadAppState';
import { writeManifest } from '../manifest';
import { serializeValue } from '../storedValues';
import type { BackupJob } from './backupJob';
import { deleteImportLeftovers, discardImport, recordImport } from './importJournal';
import { readVerifiedPhoto, type VerifiedBackup } from './verifyArchive';

async function writeGeneration(
  job: BackupJob,
  generation: string,
  { file, data, photos }: VerifiedBackup,
): Promise<void> {
  const { fileStore, keyValueStore } = job.services;
  await job.runStage('restoringPhotos', photos, async (photo) => {
    const bytes = await readVerifiedPhoto(job, file, photo);
    await fileStore.writeBytes(getPhotoPath(generation, photo.fileName), bytes);
  });

  const items = [
    { key: getSettingsKey(generation), value: data.settings },
    ...data.mares.map((mare) => ({ key: getMareKey(generation, mare.id), value: mare })),
    ...data.logs.map((log) => ({
      key: getLogKey(generation, log.pregnancyId),
      value: log.entries,
    })),
  ];
  await job.runStage('restoringRecords', items, ({ key, value }) =>
    keyValueStore.setItem(key, serializeValue(key, value)),
  );
}

/**
 * iOS keeps a rejected write in memory and can persist it with a later one. The new generation is
 * therefore deleted only once the manifest is known to name the old one.
 */
async function revertManifest({ services, store }: BackupJob, generation: string): Promise<void> {
  const state = store.getState();
  if (state.loadStatus !== 'ready') return;
  await writeManifest(services.keyValueStore, state.generation);
  await discardImport(services, generation);
}

function publishRecords({ store }: BackupJob, generation: string, records: BackupRecords): void {
  store.setState(({ unreadableKeys }) => ({
    loadStatus: 'ready',
    generation,
    unreadableKeys: unreadableKeys.filter((key) => key === ENTITLEMENT_KEY),
    unsavedMareIds: [],
    settings: records.settings,
    mares: sortByCreation(records.mares),
    logs: {},
  }));
}

/**
 * Writes `backup` as a new generation and commits it with one write of the manifest, so that a
 * failure leaves all the old data or all the new. `assertCanCommit` may throw to keep the old.
 */
export function replaceData(
  job: BackupJob,
  backup: VerifiedBackup,
  assertCanCommit: () => void,
): Promise<void> {
  const { services } = job;
  return job.enqueueWrite(async () => {
    const generation = services.createId();
    try {
      await recordImport(services, generation);
      await writeGeneration(job, generation, backup);
      assertCanCommit();
    } catch (error) {
      await Promise.allSettled([discardImport(services, generation)]);
      throw error;
    }

    try {
      await writeManifest(services.keyValueStore, generation);
    } catch (error) {
      await Promise.allSettled([revertManifest(job, generation)]);
      throw error;
    }

    publishRecords(job, generation, backup.data);
    // The next launch repeats a deletion that fails.
    await Promise.allSettled([deleteImportLeftovers(job)]);
  });
}
