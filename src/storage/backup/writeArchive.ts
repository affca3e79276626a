import { lightFormat } from 'date-fns/lightFormat';

import {
  type BackupData,
  type BackupOmissions,
  countOmissions,
  listPhotoFileNames,
  type PhotoFile,
} from '@/models/backup';
import type { Timestamp } from '@/models/dates';
import type { ArchiveWriter } from '@/services/backupFiles';

import { getPhotoPath } from '../keys';
import {
  assertPhotoCount,
  assertPhotoSizes,
  computeChecksum,
  FORMAT_NAME,
  getPhotoEntryName,
  JSON_ENTRY_NAME,
} from './backupFormat';
import type { BackupJob } from './backupJob';
import { encodeBackupJson } from './encodeBackupJson';
import { readStoredRecords } from './readStoredRecords';
import { startZip } from './zipWriter';

export interface CreatedBackup {
  readonly uri: string;
  readonly createdAt: Timestamp;
  readonly omissions: BackupOmissions;
}

/** Splits `fileNames` by whether the file exists, and refuses sizes that an import would refuse. */
async function locatePhotoFiles(
  job: BackupJob,
  fileNames: readonly string[],
): Promise<{ presentFileNames: string[]; missingFileNames: string[] }> {
  const { generation } = job.store.getState();
  const sizes = await job.runStage('checkingPhotos', fileNames, (fileName) =>
    job.services.fileStore.getFileSize(getPhotoPath(generation, fileName)),
  );
  assertPhotoSizes(sizes);
  return {
    presentFileNames: fileNames.filter((_, index) => sizes[index] !== 0),
    missingFileNames: fileNames.filter((_, index) => sizes[index] === 0),
  };
}

async function writeEntries(job: BackupJob, output: ArchiveWriter): Promise<BackupData> {
  const { clock, fileStore } = job.services;
  const { generation } = job.store.getState();
  const createdAt = clock.getNow();
  const { settings, mares, logs, unreadableRecordCount } = await readStoredRecords(job);
  assertPhotoCount(mares);
  const fileNames = listPhotoFileNames(mares);
  const { presentFileNames, missingFileNames } = await locatePhotoFiles(job, fileNames);

  // The JSON comes last because it holds the checksums of the photos.
  const entryNames = [...presentFileNames.map(getPhotoEntryName), JSON_ENTRY_NAME];
  const writeNextEntry = await startZip(job, output, entryNames);

  async function addPhotoFile(fileName: string): Promise<PhotoFile> {
    const bytes = await fileStore.readBytes(getPhotoPath(generation, fileName));
    await writeNextEntry(bytes);
    return { fileName, sha256: await computeChecksum(job, bytes) };
  }

  const photoFiles = await job.runStage('addingPhotos', presentFileNames, addPhotoFile);
  const data = {
    metadata: { createdAt, photoFiles, missingFileNames, unreadableRecordCount },
    settings: { ...settings, lastBackupAt: createdAt },
    mares,
    logs,
  };
  await writeNextEntry(await encodeBackupJson(job, data));
  return data;
}

/** Writes a temporary zip. It holds the write queue, so that the records and photos match. */
export function writeArchive(job: BackupJob): Promise<CreatedBackup> {
  const { backupFiles, clock } = job.services;
  return job.enqueueWrite(async () => {
    const fileName = `${FORMAT_NAME}-${lightFormat(clock.getNow(), 'yyyy-MM-dd-HHmmss')}.zip`;
    const output = backupFiles.createArchive(fileName);
    const data = await writeEntries(job, output).catch(async (error: unknown) => {
      await Promise.allSettled([backupFiles.deleteFile(output.close())]);
      throw error;
    });
    const { createdAt } = data.metadata;
    return { uri: output.close(), createdAt, omissions: countOmissions(data) };
  });
}
