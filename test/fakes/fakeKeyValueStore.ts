import type { FakeDisk } from './fakeDisk';

/** Android writes a larger value but fails to read it. */
const MAX_READABLE_BYTES = 2_000_000;

export function createFakeKeyValueStore(disk: FakeDisk, initialEntries: [string, string][] = []) {
  const entries = new Map(initialEntries);
  const readKeys: string[] = [];

  return {
    entries,
    readKeys,
    getAllKeys: async () => [...entries.keys()],

    async getItem(key: string) {
      readKeys.push(key);
      const value = entries.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
        throw new Error(`Value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
      }
      return value;
    },

    async setItem(key: string, value: string) {
      disk.recordWrite(key);
      entries.set(key, value);
    },

    async removeItems(keys: readonly string[]) {
      for (const key of keys) {
        disk.recordWrite(key);
        entries.delete(key);
      }
    },
  };
}
