import { createEntitlement, type Tier } from '@/models/entitlement';
import type { LogEntry } from '@/models/logEntries';
import type { Mare } from '@/models/mare';
import { createDefaultSettings, type Settings } from '@/models/settings';
import {
  ENTITLEMENT_KEY,
  getLogKey,
  getMareKey,
  getSettingsKey,
  MANIFEST_KEY,
} from '@/storage/keys';
import { SCHEMA_VERSION } from '@/storage/manifest';

export const SEED_GENERATION = 'seed';

/** Holds the tier that the stand-in app store has on record for its user. */
export const STORE_ACCOUNT_KEY = 'dev:storeAccountTier';

export interface Seed {
  readonly mares?: readonly Mare[];
  /** Entries by pregnancy id, oldest first. */
  readonly logs?: Readonly<Record<string, readonly LogEntry[]>>;
  readonly settings?: Partial<Settings>;
  readonly tier?: Tier;
}

/** Returns the storage entries of an install that holds `seed`. */
export function buildSeedEntries(seed: Seed): [key: string, value: string][] {
  const { mares = [], logs = {}, settings, tier = 'free' } = seed;
  const values: Record<string, unknown> = {
    [MANIFEST_KEY]: { schemaVersion: SCHEMA_VERSION, generation: SEED_GENERATION },
    [getSettingsKey(SEED_GENERATION)]: { ...createDefaultSettings('en'), ...settings },
    [ENTITLEMENT_KEY]: createEntitlement(tier),
    [STORE_ACCOUNT_KEY]: tier,
  };
  for (const mare of mares) values[getMareKey(SEED_GENERATION, mare.id)] = mare;
  for (const [pregnancyId, entries] of Object.entries(logs)) {
    values[getLogKey(SEED_GENERATION, pregnancyId)] = entries;
  }
  return Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
}
