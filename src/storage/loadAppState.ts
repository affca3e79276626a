import type * as v from 'valibot';

import { entitlementSchema } from '@/models/entitlement';
import { type Mare, mareSchema } from '@/models/mare';
import { settingsSchema } from '@/models/settings';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Services } from '@/services/services';

import type { AppContext, AppState } from './appContext';
import {
  ENTITLEMENT_KEY,
  GENERATIONS_PREFIX,
  getMareKeyPrefix,
  getSettingsKey,
  MANIFEST_KEY,
} from './keys';
import { type Manifest, readManifest, SCHEMA_VERSION, writeManifest } from './manifest';
import { readValue, UnreadableDataError } from './storedValues';

interface IsolatedReader {
  /** Resolves with `undefined` when `key` is absent or unreadable. */
  readonly readIsolatedValue: <Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ) => Promise<Value | undefined>;
  /** The keys that `readIsolatedValue` has failed to read so far. */
  readonly unreadableKeys: readonly string[];
}

/** Returns a reader with which one unreadable key does not prevent reading the others. */
export function createIsolatedReader(keyValueStore: KeyValueStore): IsolatedReader {
  const unreadableKeys: string[] = [];
  return {
    unreadableKeys,
    async readIsolatedValue(key, schema) {
      try {
        return await readValue(keyValueStore, key, schema);
      } catch {
        unreadableKeys.push(key);
        return undefined;
      }
    },
  };
}

export function sortByCreation(mares: readonly Mare[]): Mare[] {
  return [...mares].sort((first, second) => first.createdAt - second.createdAt);
}

async function openManifest(services: Services, allKeys: readonly string[]): Promise<Manifest> {
  const manifest = await readManifest(services.keyValueStore);
  if (manifest) return manifest;
  if (allKeys.some((key) => key.startsWith(GENERATIONS_PREFIX))) {
    throw new UnreadableDataError(`Key ${MANIFEST_KEY} is missing although records exist`);
  }
  return writeManifest(services.keyValueStore, services.createId());
}

async function readRecords(
  { services, store }: AppContext,
  { readIsolatedValue }: IsolatedReader,
): Promise<Partial<AppState>> {
  const allKeys = await services.keyValueStore.getAllKeys();
  const { schemaVersion, generation } = await openManifest(services, allKeys);
  if (schemaVersion > SCHEMA_VERSION) return { loadStatus: 'newerSchema' };

  const mareKeyPrefix = getMareKeyPrefix(generation);
  const mareKeys = allKeys.filter((key) => key.startsWith(mareKeyPrefix));
  const [settings, storedMares] = await Promise.all([
    readIsolatedValue(getSettingsKey(generation), settingsSchema),
    Promise.all(mareKeys.map((key) => readIsolatedValue(key, mareSchema))),
  ]);
  const mares = sortByCreation(storedMares.filter((mare) => mare !== undefined));

  return {
    loadStatus: 'ready',
    generation,
    settings: settings ?? store.getState().settings,
    mares,
    // Validating every mare's log would dominate start-up, so each loads on first use.
    logs: {},
  };
}

/** Reads storage into the store. Never rejects: a failure is reported through `loadStatus`. */
export function loadAppState(context: AppContext): Promise<void> {
  return context.enqueueWrite(async () => {
    const reader = createIsolatedReader(context.services.keyValueStore);
    // The entitlement loads even without a manifest, because an import can then make the app ready.
    const [entitlement, records] = await Promise.all([
      reader.readIsolatedValue(ENTITLEMENT_KEY, entitlementSchema),
      readRecords(context, reader).catch(() => ({ loadStatus: 'unreadable' as const })),
    ]);
    context.store.setState((state) => ({
      ...records,
      entitlement: entitlement ?? state.entitlement,
      unreadableKeys: reader.unreadableKeys,
    }));
  });
}
