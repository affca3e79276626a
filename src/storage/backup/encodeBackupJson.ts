import { concatBytes } from '@noble/hashes/utils.js';

import type { BackupData } from '@/models/backup';

import { SCHEMA_VERSION } from '../manifest';
import { assertWithinLimit } from './backupError';
import {
  combineChecksums,
  computeChecksum,
  encodeCanonicalJson,
  encodeText,
  FORMAT_NAME,
} from './backupFormat';
import type { BackupJob } from './backupJob';

function joinItems(items: readonly Uint8Array[]): Uint8Array[] {
  const separator = encodeText(',\n');
  return items.flatMap((item, index) => (index === 0 ? [item] : [separator, item]));
}

/** Serialises one record at a time, because one call for all of them would freeze the screen. */
export async function encodeBackupJson(job: BackupJob, data: BackupData): Promise<Uint8Array> {
  const parts = [data.metadata, data.settings, ...data.mares, ...data.logs];
  const partChecksums: string[] = [];
  let byteCount = 0;
  const encodedParts = await job.runStage('addingRecords', parts, async (part) => {
    const bytes = encodeCanonicalJson(part);
    byteCount += bytes.length;
    assertWithinLimit('records', byteCount);
    partChecksums.push(await computeChecksum(job, bytes));
    return bytes;
  });
  const checksum = await combineChecksums(job, partChecksums);
  const takeParts = (count: number): Uint8Array[] => joinItems(encodedParts.splice(0, count));

  const json = concatBytes(
    encodeText(`{"format":"${FORMAT_NAME}","schemaVersion":${SCHEMA_VERSION},\n`),
    encodeText(`"checksum":"${checksum}",\n"metadata":`),
    ...takeParts(1),
    encodeText(',\n"settings":'),
    ...takeParts(1),
    encodeText(',\n"mares":[\n'),
    ...takeParts(data.mares.length),
    encodeText('\n],\n"logs":[\n'),
    ...takeParts(data.logs.length),
    encodeText('\n]}\n'),
  );
  assertWithinLimit('records', json.length);
  return json;
}
