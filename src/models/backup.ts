import * as v from 'valibot';

import { countSchema, timestampSchema } from './fields';
import type { LogEntry } from './logEntries';
import { listMareImages, type Mare } from './mare';
import { getImageFileNames, MAX_TOTAL_PHOTO_MEGABYTES, photoFileNameSchema } from './photos';
import type { Settings } from './settings';

/** Export and import enforce the same limits. `archive` leaves 10 MB for the zip's own headers. */
export const BACKUP_LIMITS_MEGABYTES = {
  photo: 10,
  photos: MAX_TOTAL_PHOTO_MEGABYTES,
  records: 50,
  archive: MAX_TOTAL_PHOTO_MEGABYTES + 60,
} as const;

export type BackupLimit = keyof typeof BACKUP_LIMITS_MEGABYTES;

/** A photo is two files, and macOS adds an entry for each file when it zips a directory. */
export const MAX_ARCHIVE_ENTRY_COUNT = 5000;

const photoFileSchema = v.object({ fileName: photoFileNameSchema, sha256: v.string() });

export const backupMetadataSchema = v.object({
  createdAt: timestampSchema,
  photoFiles: v.array(photoFileSchema),
  /** Files that a record references but the exporting phone did not have. */
  missingFileNames: v.array(photoFileNameSchema),
  /** The number of stored values that the exporting phone could not read. */
  unreadableRecordCount: countSchema,
});

export type PhotoFile = v.InferOutput<typeof photoFileSchema>;
type BackupMetadata = v.InferOutput<typeof backupMetadataSchema>;

export interface PregnancyLog {
  readonly pregnancyId: string;
  readonly entries: readonly LogEntry[];
}

export interface BackupRecords {
  readonly settings: Settings;
  readonly mares: readonly Mare[];
  readonly logs: readonly PregnancyLog[];
}

export interface BackupData extends BackupRecords {
  readonly metadata: BackupMetadata;
}

export interface BackupProgress {
  readonly stage:
    | 'readingRecords'
    | 'readingLogs'
    | 'addingPhotos'
    | 'addingRecords'
    | 'finishing'
    | 'openingFile'
    | 'checkingIntegrity'
    | 'checkingRecords'
    | 'checkingLogs'
    | 'checkingPhotos'
    | 'restoringPhotos'
    | 'restoringRecords';
  /** The completed part of `stage`, from 0 to 100. */
  readonly percent: number;
}

export const RECORD_KINDS = ['mares', 'pregnancies', 'foals', 'logEntries', 'photos'] as const;
export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

/** What a backup lacks because the exporting phone had already lost it. */
export interface BackupOmissions {
  readonly missingPhotoCount: number;
  readonly unreadableRecordCount: number;
}

export function listPhotoFileNames(mares: readonly Mare[]): string[] {
  return [...new Set(mares.flatMap(listMareImages).flatMap(getImageFileNames))];
}

export function countRecords({ mares, logs }: BackupRecords): RecordCounts {
  const pregnancies = mares.flatMap((mare) => mare.pregnancies);
  return {
    mares: mares.length,
    pregnancies: pregnancies.length,
    foals: pregnancies.flatMap((pregnancy) => pregnancy.foals).length,
    logEntries: logs.reduce((total, log) => total + log.entries.length, 0),
    photos: mares.flatMap(listMareImages).length,
  };
}

export function countOmissions({ mares, metadata }: BackupData): BackupOmissions {
  const missingFileNames = new Set(metadata.missingFileNames);
  const missingImages = mares
    .flatMap(listMareImages)
    .filter((image) => getImageFileNames(image).some((name) => missingFileNames.has(name)));
  return {
    missingPhotoCount: missingImages.length,
    unreadableRecordCount: metadata.unreadableRecordCount,
  };
}

export function hasDuplicateIds(items: readonly { readonly id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size < items.length;
}

/** Returns the lists inside `mare` whose items are looked up by id. */
export function listMareCollections(mare: Mare): { readonly id: string }[][] {
  return [
    mare.reminders,
    ...mare.pregnancies.flatMap(({ breedings, events, foals, photos }) => [
      breedings,
      events,
      foals,
      photos,
    ]),
  ];
}
