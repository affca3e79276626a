import JSZip from 'jszip';

import { createBackup, importBackup, previewImport } from '@/actions/backup';
import { type BackupData, listPhotoFileNames } from '@/models/backup';
import type { LogEntry } from '@/models/logEntries';
import { createBackupJob } from '@/storage/backup/backupJob';
import { encodeBackupJson } from '@/storage/backup/encodeBackupJson';
import { getPhotoPath } from '@/storage/keys';
import { loadLog } from '@/storage/logStorage';

import type { FakeServices } from './fakes/fakeServices';
import { readFixture } from './frozenData';
import { loadContext, reloadContext } from './loadContext';

type TestContext = Awaited<ReturnType<typeof loadContext>>;
type ArchiveFiles = Record<string, Uint8Array | string>;

export async function exportArchive(context: TestContext) {
  return context.services.fileStore.readFile((await createBackup(context)).uri);
}

export function previewArchive(context: TestContext, bytes: Uint8Array) {
  return previewImport(context, context.services.backupFiles.setNextPick(bytes));
}

export async function importArchive(context: TestContext, bytes: Uint8Array) {
  await importBackup(context, (await previewArchive(context, bytes)).backup);
}

/** Returns what a new launch finds: records, non-empty logs, and photo files as base64. */
export async function readAllData({ services }: { services: FakeServices }) {
  const context = await reloadContext({ services });
  const { settings, mares, generation } = context.store.getState();
  const logs: Record<string, readonly LogEntry[]> = {};
  const photos: Record<string, string> = {};
  for (const { id } of mares.flatMap((mare) => mare.pregnancies)) {
    const entries = await loadLog(context, id);
    if (entries.length > 0) logs[id] = entries;
  }
  for (const fileName of listPhotoFileNames(mares)) {
    const bytes = await services.fileStore.readBytes(getPhotoPath(generation, fileName));
    photos[fileName] = Buffer.from(bytes).toString('base64');
  }
  return { settings, mares, logs, photos };
}

export async function unzipFiles(bytes = readFixture('backup.zip')) {
  const files: Record<string, Uint8Array> = {};
  for (const entry of Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)) {
    files[entry.name] = await entry.async('uint8array');
  }
  return files;
}

export function zipFiles(files: ArchiveFiles, options: JSZip.JSZipGeneratorOptions = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ ...options, type: 'uint8array' });
}

/** Returns the frozen backup with the text of its JSON edited and its checksum unchanged. */
export async function editBackupText(editText: (json: string) => string) {
  const files = await unzipFiles();
  const json = Buffer.from(files['backup.json']!).toString();
  return zipFiles({ ...files, 'backup.json': editText(json) });
}

/** Returns the frozen backup with some of its data replaced and a checksum that matches. */
export async function editBackupData(getChanges: (data: BackupData) => Partial<BackupData>) {
  const files = await unzipFiles();
  const data = JSON.parse(Buffer.from(files['backup.json']!).toString());
  const job = createBackupJob(await loadContext());
  const json = await encodeBackupJson(job, { ...data, ...getChanges(data) });
  return zipFiles({ ...files, 'backup.json': json });
}
