import { bytesToHex } from '@noble/hashes/utils.js';

import { listMareImages, type Mare } from '@/models/mare';
import { MAX_PHOTO_COUNT } from '@/models/photos';

import { assertWithinLimit, BackupError } from './backupError';
import type { BackupJob } from './backupJob';

export const FORMAT_NAME = 'foalward-backup';
export const JSON_ENTRY_NAME = 'backup.json';

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

export function encodeText(text: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(text);
}

export async function computeChecksum(
  { services }: BackupJob,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  return bytesToHex(await services.backupFiles.computeDigest(bytes));
}

function collectKeys(value: unknown, keys: Set<string>): Set<string> {
  if (Array.isArray(value)) {
    for (const item of value) collectKeys(item, keys);
  } else if (typeof value === 'object' && value !== null) {
    for (const key of Object.keys(value)) keys.add(key);
    collectKeys(Object.values(value), keys);
  }
  return keys;
}

/** Returns `value` with its strings in Unicode NFC, the form in which the app stores text. */
export function normalizeStrings(value: unknown): unknown {
  const json = JSON.stringify(value);
  if (json === json.normalize('NFC')) return value;
  return JSON.parse(json, (_key, item: unknown) =>
    typeof item === 'string' ? item.normalize('NFC') : item,
  );
}

/** Encodes `value` with sorted keys and NFC text, so that equal data has the same checksum. */
export function encodeCanonicalJson(value: unknown): Uint8Array<ArrayBuffer> {
  const sortedKeys = [...collectKeys(value, new Set())].sort();
  return encodeText(JSON.stringify(normalizeStrings(value), sortedKeys));
}

/** `partChecksums` are those of the metadata, the settings, each mare and each log, in order. */
export function combineChecksums(
  job: BackupJob,
  partChecksums: readonly string[],
): Promise<string> {
  return computeChecksum(job, encodeText(partChecksums.join('')));
}

export function assertPhotoCount(mares: readonly Mare[]): void {
  const photoCount = mares.flatMap(listMareImages).length;
  const limit = MAX_PHOTO_COUNT;
  if (photoCount > limit) {
    throw new BackupError('tooManyPhotos', `photoCount ${photoCount} exceeds ${limit}`, { limit });
  }
}

export function assertPhotoSizes(fileSizes: readonly number[]): void {
  const totalSize = fileSizes.reduce((total, size) => total + size, 0);
  assertWithinLimit('photo', Math.max(0, ...fileSizes));
  assertWithinLimit('photos', totalSize);
}
