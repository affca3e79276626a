import { MAX_ARCHIVE_ENTRY_COUNT } from '@/models/backup';
import type { PickedFile } from '@/services/backupFiles';

import { BackupError } from './backupError';
import type { BackupJob } from './backupJob';
import {
  CENTRAL_HEADER,
  ENCRYPTED_FLAG,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  LOCAL_HEADER,
  MAX_COMMENT_LENGTH,
  readUint,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
} from './zipFormat';

export interface ZipEntry {
  readonly name: string;
  readonly method: number;
  readonly isEncrypted: boolean;
  readonly uncompressedSize: number;
  readonly compressedSize: number;
  readonly localHeaderOffset: number;
}

type DirectoryLocation = Record<'entryCount' | 'directorySize' | 'directoryOffset', number>;

export async function readFileRange(
  { services }: BackupJob,
  file: PickedFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array<ArrayBuffer>> {
  if (offset + byteCount > file.byteCount) {
    const message = `${byteCount} bytes at offset ${offset} exceed file size ${file.byteCount}`;
    throw new BackupError('damagedZip', message);
  }
  return services.backupFiles.readRange(file.uri, offset, byteCount);
}

async function findEndRecord(job: BackupJob, file: PickedFile, tail: Uint8Array): Promise<number> {
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  const head = await readFileRange(job, file, 0, Math.min(4, file.byteCount));
  const reason = readUint(head, 0, 4) === LOCAL_HEADER.signature ? 'truncatedZip' : 'notZip';
  throw new BackupError(reason, `File ${file.name} has no end-of-central-directory record`);
}

async function locateDirectory(job: BackupJob, file: PickedFile): Promise<DirectoryLocation> {
  const maxTailSize = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH;
  const tailSize = Math.min(file.byteCount, maxTailSize);
  const tail = await readFileRange(job, file, file.byteCount - tailSize, tailSize);
  const endOffset = await findEndRecord(job, file, tail);

  const locator = tail.subarray(Math.max(0, endOffset - ZIP64_LOCATOR.size), endOffset);
  if (readUint(locator, 0, 4) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: readUint(tail, endOffset + END_RECORD.entryCount, 2),
      directorySize: readUint(tail, endOffset + END_RECORD.directorySize, 4),
      directoryOffset: readUint(tail, endOffset + END_RECORD.directoryOffset, 4),
    };
  }
  const recordOffset = readUint(locator, ZIP64_LOCATOR.endRecordOffset, 8);
  const record = await readFileRange(job, file, recordOffset, ZIP64_END_RECORD.size);
  return {
    entryCount: readUint(record, ZIP64_END_RECORD.entryCount, 8),
    directorySize: readUint(record, ZIP64_END_RECORD.directorySize, 8),
    directoryOffset: readUint(record, ZIP64_END_RECORD.directoryOffset, 8),
  };
}

/** Streaming zip tools write Zip64 fields even for small files. */
function readZip64Values(extraFields: Uint8Array): number[] {
  let offset = 0;
  while (offset < extraFields.length) {
    const dataOffset = offset + EXTRA_FIELD_HEADER.size;
    if (readUint(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return [0, 8, 16].map((valueOffset) => readUint(extraFields, dataOffset + valueOffset, 8));
    }
    offset = dataOffset + readUint(extraFields, offset + EXTRA_FIELD_HEADER.dataLength, 2);
  }
  return [];
}

function parseCentralHeader(header: Uint8Array): { entry: ZipEntry; headerSize: number } {
  const signature = readUint(header, 0, 4);
  if (signature !== CENTRAL_HEADER.signature) {
    throw new BackupError('damagedZip', `Central header has signature 0x${signature.toString(16)}`);
  }
  const nameEnd = CENTRAL_HEADER.size + readUint(header, CENTRAL_HEADER.nameLength, 2);
  const extraEnd = nameEnd + readUint(header, CENTRAL_HEADER.extraLength, 2);
  const name = new TextDecoder().decode(header.subarray(CENTRAL_HEADER.size, nameEnd));
  const zip64Values = readZip64Values(header.subarray(nameEnd, extraEnd));

  function readExtensibleField(offset: number): number {
    const value = readUint(header, offset, 4);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  const entry = {
    // Some Windows tools separate directories with backslashes.
    name: name.replaceAll('\\', '/'),
    method: readUint(header, CENTRAL_HEADER.method, 2),
    isEncrypted: (readUint(header, CENTRAL_HEADER.flags, 2) & ENCRYPTED_FLAG) !== 0,
    // These three are read in the order of the Zip64 extra field.
    uncompressedSize: readExtensibleField(CENTRAL_HEADER.uncompressedSize),
    compressedSize: readExtensibleField(CENTRAL_HEADER.compressedSize),
    localHeaderOffset: readExtensibleField(CENTRAL_HEADER.localHeaderOffset),
  };
  return { entry, headerSize: extraEnd + readUint(header, CENTRAL_HEADER.commentLength, 2) };
}

/**
 * Lists the entries of `file` from its central directory. `JSZip.loadAsync` cannot do this here:
 * it needs the whole archive in memory, and loops over every byte without yielding.
 */
export async function listZipEntries(job: BackupJob, file: PickedFile): Promise<ZipEntry[]> {
  const { entryCount, directoryOffset, directorySize } = await locateDirectory(job, file);
  const limit = MAX_ARCHIVE_ENTRY_COUNT;
  if (entryCount > limit) {
    throw new BackupError('tooManyEntries', `entryCount ${entryCount} exceeds ${limit}`, { limit });
  }

  let remainingHeaders = await readFileRange(job, file, directoryOffset, directorySize);
  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const { entry, headerSize } = parseCentralHeader(remainingHeaders);
    entries.push(entry);
    remainingHeaders = remainingHeaders.subarray(headerSize);
    await job.yieldIfDue();
  }
  return entries;
}
