import { countRecords, type RecordCounts } from '@/models/backup';
import { listUrgentTimers } from '@/models/foalingTimers';
import type { PickedFile } from '@/services/backupFiles';
import type { AppContext } from '@/storage/appContext';
import { BackupError } from '@/storage/backup/backupError';
import { type BackupJob, createBackupJob, type JobOptions } from '@/storage/backup/backupJob';
import { readStoredRecords } from '@/storage/backup/readStoredRecords';
import { replaceData } from '@/storage/backup/replaceData';
import { type VerifiedBackup, verifyArchive } from '@/storage/backup/verifyArchive';
import { type CreatedBackup, writeArchive } from '@/storage/backup/writeArchive';
import { updateSettingsOptimistically } from '@/storage/settingsStorage';

import { ActionError } from './errors';

export type BackupAction = (options: JobOptions) => Promise<void>;

export interface ImportPreview {
  readonly backup: VerifiedBackup;
  /** What the phone holds now. Absent when none of its records can be opened. */
  readonly currentCounts?: RecordCounts;
  readonly hasUnreadableRecords: boolean;
}

function assertNoRunningTimer({ services, store }: AppContext): void {
  const [timer] = listUrgentTimers(store.getState().mares, services.clock.getNow());
  if (timer) {
    const message = `Timer ${timer.kind} of mare ${timer.mare.id} is running`;
    throw new ActionError(message, 'backup.timerRunning');
  }
}

/** Runs `task` unless a foaling timer runs, and gives a `BackupError` its user-facing message. */
async function runJob<Result>(
  context: AppContext,
  options: JobOptions | undefined,
  task: (job: BackupJob) => Promise<Result>,
): Promise<Result> {
  assertNoRunningTimer(context);
  try {
    return await task(createBackupJob(context, options));
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    const params = error.limit === undefined ? undefined : { limit: error.limit };
    throw new ActionError(error.message, `backup.errors.${error.reason}`, params);
  }
}

/** Writes the zip to a temporary file. Show its `omissions` before sharing or saving it. */
export function createBackup(context: AppContext, options?: JobOptions): Promise<CreatedBackup> {
  return runJob(context, options, writeArchive);
}

export async function shareBackup(context: AppContext, backup: CreatedBackup): Promise<void> {
  await context.services.shareSheet.shareFile(backup.uri, 'application/zip');
  await updateSettingsOptimistically(context, { lastBackupAt: backup.createdAt });
}

/** Copies `backup` to a directory that the user picks. Resolves with `false` after a cancel. */
export async function saveBackup(context: AppContext, backup: CreatedBackup): Promise<boolean> {
  if (!(await context.services.backupFiles.saveToDirectory?.(backup.uri))) return false;
  await updateSettingsOptimistically(context, { lastBackupAt: backup.createdAt });
  return true;
}

export async function pickBackupFile(context: AppContext): Promise<PickedFile | undefined> {
  assertNoRunningTimer(context);
  return context.services.backupFiles.pickFile();
}

/** Deletes a picked copy or an unused backup. Never rejects: the system clears its cache. */
export async function deleteTemporaryFile({ services }: AppContext, uri: string): Promise<void> {
  await Promise.allSettled([services.backupFiles.deleteFile(uri)]);
}

/** Checks the whole of `file` and describes what it would replace. Changes nothing. */
export function previewImport(
  context: AppContext,
  file: PickedFile,
  options?: JobOptions,
): Promise<ImportPreview> {
  return runJob(context, options, async (job) => {
    const backup = await verifyArchive(job, file);
    if (job.store.getState().loadStatus !== 'ready') return { backup, hasUnreadableRecords: true };

    const currentRecords = await readStoredRecords(job);
    return {
      backup,
      currentCounts: countRecords(currentRecords),
      hasUnreadableRecords: currentRecords.unreadableRecordCount > 0,
    };
  });
}

/** Replaces all records, photos and settings with those of `backup`. The plan is kept. */
export function importBackup(
  context: AppContext,
  backup: VerifiedBackup,
  options?: JobOptions,
): Promise<void> {
  // A timer that starts during the import must not be replaced.
  return runJob(context, options, (job) =>
    replaceData(job, backup, () => assertNoRunningTimer(context)),
  );
}
