import * as v from 'valibot';

import { idSchema } from '@/models/fields';
import type { KeyValueStore } from '@/services/keyValueStore';

import { MANIFEST_KEY } from './keys';
import { readValue } from './storedValues';

/** The version of the stored data and of the backup's JSON. */
export const SCHEMA_VERSION = 1;

export const schemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const manifestSchema = v.object({
  schemaVersion: schemaVersionSchema,
  generation: idSchema,
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function readManifest(keyValueStore: KeyValueStore): Promise<Manifest | undefined> {
  return readValue(keyValueStore, MANIFEST_KEY, manifestSchema);
}

/** Makes `generation` the current one in a single atomic write. */
export async function writeManifest(
  keyValueStore: KeyValueStore,
  generation: string,
): Promise<Manifest> {
  const manifest = { schemaVersion: SCHEMA_VERSION, generation };
  await keyValueStore.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  return manifest;
}
