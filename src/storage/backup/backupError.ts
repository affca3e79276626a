import { BACKUP_LIMITS_MEGABYTES, type BackupLimit } from '@/models/backup';
import { BYTES_PER_MEGABYTE } from '@/models/photos';

type BackupErrorReason =
  | 'emptyFile'
  | 'notZip'
  | 'truncatedZip'
  | 'damagedZip'
  | 'unsupportedZip'
  | 'unsafeEntryName'
  | 'tooManyEntries'
  | 'notBackup'
  | 'multipleBackups'
  | 'newerSchema'
  | 'invalidJson'
  | 'damagedRecords'
  | 'invalidRecord'
  | 'oversizedRecord'
  | 'duplicateId'
  | 'danglingLog'
  | 'missingPhoto'
  | 'damagedPhoto'
  | 'tooManyPhotos'
  | `tooLarge.${BackupLimit}`;

/** A backup that cannot be written or imported because of what it holds. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** The value of the limit that was exceeded, if any. */
  readonly limit: number | undefined;

  constructor(
    reason: BackupErrorReason,
    message: string,
    { limit, cause }: { limit?: number; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.reason = reason;
    this.limit = limit;
  }
}

export function assertWithinLimit(limitName: BackupLimit, byteCount: number): void {
  const limit = BACKUP_LIMITS_MEGABYTES[limitName];
  if (byteCount > limit * BYTES_PER_MEGABYTE) {
    const message = `byteCount ${byteCount} exceeds the ${limitName} limit of ${limit} MB`;
    throw new BackupError(`tooLarge.${limitName}`, message, { limit });
  }
}
