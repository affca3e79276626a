import { type BackupData, listPhotoFileNames, type PhotoFile } from '@/models/backup';
import type { PickedFile } from '@/services/backupFiles';

import { assertWithinLimit, BackupError } from './backupError';
import {
  assertPhotoCount,
  assertPhotoSizes,
  computeChecksum,
  getPhotoEntryName,
  JSON_ENTRY_NAME,
} from './backupFormat';
import type { BackupJob } from './backupJob';
import { decodeBackupJson } from './decodeBackupJson';
import { listZipEntries, type ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipReader';

interface ArchivedPhoto extends PhotoFile {
  readonly entry: ZipEntry;
}

/** A backup that passed every check. Its photos are still in `file`. */
export interface VerifiedBackup {
  readonly file: PickedFile;
  readonly data: BackupData;
  readonly photos: readonly ArchivedPhoto[];
}

function assertSafeNames(entries: readonly ZipEntry[]): void {
  const unsafeEntry = entries.find(
    ({ name }) => /^\/./.test(name) || name.split('/').includes('..'),
  );
  if (unsafeEntry) {
    throw new BackupError('unsafeEntryName', `Entry ${unsafeEntry.name} leaves the archive's root`);
  }
}

/** A backup that was unzipped and zipped again has its files inside a directory. */
function findJsonEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [jsonEntry, otherEntry] = entries.filter(
    ({ name }) => name.split('/').at(-1) === JSON_ENTRY_NAME,
  );
  if (!jsonEntry) throw new BackupError('notBackup', `Archive has no ${JSON_ENTRY_NAME}`);
  if (otherEntry) {
    const message = `Archive has both ${jsonEntry.name} and ${otherEntry.name}`;
    throw new BackupError('multipleBackups', message);
  }
  return jsonEntry;
}

/** Finds the entry of each file that a record references. Other entries are never read. */
function locatePhotos(
  { mares, metadata }: BackupData,
  entries: readonly ZipEntry[],
  rootPrefix: string,
): ArchivedPhoto[] {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const checksums = new Map(metadata.photoFiles.map((file) => [file.fileName, file.sha256]));
  const missingFileNames = new Set(metadata.missingFileNames);

  return listPhotoFileNames(mares)
    .filter((fileName) => !missingFileNames.has(fileName))
    .map((fileName) => {
      const entry = entriesByName.get(rootPrefix + getPhotoEntryName(fileName));
      const sha256 = checksums.get(fileName);
      if (!entry || !sha256) {
        throw new BackupError('missingPhoto', `Photo ${fileName} has no entry or no checksum`);
      }
      return { fileName, sha256, entry };
    });
}

export async function readVerifiedPhoto(
  job: BackupJob,
  file: PickedFile,
  { fileName, sha256, entry }: ArchivedPhoto,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await readZipEntry(job, file, entry);
  const checksum = await computeChecksum(job, bytes);
  if (checksum !== sha256) {
    const message = `Photo ${fileName} has checksum ${checksum}, expected ${sha256}`;
    throw new BackupError('damagedPhoto', message);
  }
  return bytes;
}

/** Checks the whole of `file` and writes nothing. Rejects with a `BackupError` for a defect. */
export async function verifyArchive(job: BackupJob, file: PickedFile): Promise<VerifiedBackup> {
  if (file.byteCount === 0) throw new BackupError('emptyFile', `File ${file.name} has 0 bytes`);
  assertWithinLimit('archive', file.byteCount);
  const entries = await listZipEntries(job, file);
  assertSafeNames(entries);

  const jsonEntry = findJsonEntry(entries);
  assertWithinLimit('records', jsonEntry.uncompressedSize);
  const data = await decodeBackupJson(job, await readZipEntry(job, file, jsonEntry));

  assertPhotoCount(data.mares);
  const photos = locatePhotos(data, entries, jsonEntry.name.slice(0, -JSON_ENTRY_NAME.length));
  assertPhotoSizes(photos.map((photo) => photo.entry.uncompressedSize));
  await job.runStage('checkingPhotos', photos, async (photo) => {
    await readVerifiedPhoto(job, file, photo);
  });
  return { file, data, photos };
}
