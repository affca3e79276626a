import type * as v from 'valibot';

import { entitlementSchema } from '@/models/entitlement';
import { type LogEntry, logSchema } from '@/models/logEntries';
import { getCurrentPregnancy, mareSchema } from '@/models/mare';
import { settingsSchema } from '@/models/settings';
import type { Services } from '@/services/services';

import type { AppContext, AppState } from './appContext';
import {
  ENTITLEMENT_KEY,
  GENERATIONS_PREFIX,
  getLogKey,
  getMareKeyPrefix,
  getSettingsKey,
  MANIFEST_KEY,
} from './keys';
import { type Manifest, readManifest, SCHEMA_VERSION, writeManifest } from './manifest';
import { readValue, UnreadableDataError } from './storedValues';

async function openManifest(services: Services, allKeys: readonly string[]): Promise<Manifest> {
  const manifest = await readManifest(services.keyValueStore);
  if (manifest) return manifest;
  if (allKeys.some((key) => key.startsWith(GENERATIONS_PREFIX))) {
    throw new UnreadableDataError(`Key ${MANIFEST_KEY} is missing although records exist`);
  }
  return writeManifest(services.keyValueStore, services.createId());
}

async function readAppState({ services, store }: AppContext): Promise<Partial<AppState>> {
  const allKeys = await services.keyValueStore.getAllKeys();
  const { schemaVersion, generation } = await openManifest(services, allKeys);
  if (schemaVersion > SCHEMA_VERSION) return { loadStatus: 'newerSchema' };

  const unreadableKeys: string[] = [];
  async function readIsolatedValue<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Value | undefined> {
    try {
      return await readValue(services.keyValueStore, key, schema);
    } catch {
      unreadableKeys.push(key);
      return undefined;
    }
  }

  const mareKeyPrefix = getMareKeyPrefix(generation);
  const mareKeys = allKeys.filter((key) => key.startsWith(mareKeyPrefix));
  const [settings, entitlement, storedMares] = await Promise.all([
    readIsolatedValue(getSettingsKey(generation), settingsSchema),
    readIsolatedValue(ENTITLEMENT_KEY, entitlementSchema),
    Promise.all(mareKeys.map((key) => readIsolatedValue(key, mareSchema))),
  ]);
  const mares = storedMares
    .filter((mare) => mare !== undefined)
    .sort((first, second) => first.createdAt - second.createdAt);

  const logs: Record<string, LogEntry[]> = {};
  const ongoingPregnancies = mares
    .map(getCurrentPregnancy)
    .filter((pregnancy) => pregnancy.outcome === 'ongoing');
  await Promise.all(
    ongoingPregnancies.map(async (pregnancy) => {
      const key = getLogKey(generation, pregnancy.id);
      const entries = await readIsolatedValue(key, logSchema);
      if (!unreadableKeys.includes(key)) logs[pregnancy.id] = entries ?? [];
    }),
  );

  const previousState = store.getState();
  return {
    loadStatus: 'ready',
    generation,
    unreadableKeys,
    settings: settings ?? previousState.settings,
    entitlement: entitlement ?? previousState.entitlement,
    mares,
    logs,
  };
}

/** Reads storage into the store. Never rejects: a failure is reported through `loadStatus`. */
export function loadAppState(context: AppContext): Promise<void> {
  return context.enqueueWrite(async () => {
    try {
      context.store.setState(await readAppState(context));
    } catch {
      context.store.setState({ loadStatus: 'unreadable' });
    }
  });
}
