import JSZip from 'jszip';

import type { PickedFile } from '@/services/backupFiles';

import { BackupError } from './backupError';
import type { BackupJob } from './backupJob';
import { readFileRange, type ZipEntry } from './zipDirectory';
import {
  CENTRAL_HEADER,
  DEFLATE_METHOD,
  END_RECORD,
  LOCAL_HEADER,
  readUint,
  STORE_METHOD,
} from './zipFormat';

declare module 'jszip' {
  // The method is documented, but absent from the package's types.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Returns a zip whose only entry is `deflatedData`, without a name, for jszip to inflate. */
function wrapDeflatedData(deflatedData: Uint8Array, uncompressedSize: number): Uint8Array {
  const directoryOffset = LOCAL_HEADER.size + deflatedData.length;
  const endOffset = directoryOffset + CENTRAL_HEADER.size;
  const bytes = new Uint8Array(endOffset + END_RECORD.size);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, LOCAL_HEADER.signature, true);
  bytes.set(deflatedData, LOCAL_HEADER.size);
  view.setUint32(directoryOffset, CENTRAL_HEADER.signature, true);
  view.setUint16(directoryOffset + CENTRAL_HEADER.method, DEFLATE_METHOD, true);
  view.setUint32(directoryOffset + CENTRAL_HEADER.compressedSize, deflatedData.length, true);
  view.setUint32(directoryOffset + CENTRAL_HEADER.uncompressedSize, uncompressedSize, true);
  view.setUint32(endOffset, END_RECORD.signature, true);
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true);
  view.setUint32(endOffset + END_RECORD.directorySize, CENTRAL_HEADER.size, true);
  view.setUint32(endOffset + END_RECORD.directoryOffset, directoryOffset, true);
  return bytes;
}

/** Stops as soon as the output passes the size that `entry` declares. */
async function inflateEntry(
  job: BackupJob,
  entry: ZipEntry,
  deflatedData: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  const zip = await JSZip.loadAsync(wrapDeflatedData(deflatedData, entry.uncompressedSize));
  const stream = zip.file('')?.internalStream('uint8array');
  const content = new Uint8Array(entry.uncompressedSize);
  let offset = 0;

  return new Promise((resolve, reject) => {
    function rejectAsDamaged(cause?: unknown): void {
      const message = `Entry ${entry.name} does not inflate to ${entry.uncompressedSize} bytes`;
      reject(new BackupError('damagedZip', message, { cause }));
    }
    if (!stream) return rejectAsDamaged();

    stream.on('data', (chunk) => {
      stream.pause();
      offset += chunk.length;
      if (offset > content.length) return rejectAsDamaged();
      content.set(chunk, offset - chunk.length);
      job.yieldIfDue().then(() => offset <= content.length && stream.resume(), reject);
    });
    stream.on('error', rejectAsDamaged);
    stream.on('end', () => resolve(content));
    stream.resume();
  });
}

/** Returns the content of `entry`. The caller checks `entry.uncompressedSize` first. */
export async function readZipEntry(
  job: BackupJob,
  file: PickedFile,
  entry: ZipEntry,
): Promise<Uint8Array<ArrayBuffer>> {
  const { name, method, isEncrypted, localHeaderOffset, compressedSize, uncompressedSize } = entry;
  if (isEncrypted || (method !== STORE_METHOD && method !== DEFLATE_METHOD)) {
    const message = `Entry ${name} has method ${method} and isEncrypted ${isEncrypted}`;
    throw new BackupError('unsupportedZip', message);
  }
  if (method === STORE_METHOD && compressedSize !== uncompressedSize) {
    const message = `Stored entry ${name} has sizes ${compressedSize} and ${uncompressedSize}`;
    throw new BackupError('damagedZip', message);
  }

  const header = await readFileRange(job, file, localHeaderOffset, LOCAL_HEADER.size);
  const headerSize =
    LOCAL_HEADER.size +
    readUint(header, LOCAL_HEADER.nameLength, 2) +
    readUint(header, LOCAL_HEADER.extraLength, 2);
  const data = await readFileRange(job, file, localHeaderOffset + headerSize, compressedSize);
  return method === STORE_METHOD ? data : inflateEntry(job, entry, data);
}
