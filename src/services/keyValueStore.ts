export interface KeyValueStore {
  readonly getAllKeys: () => Promise<readonly string[]>;
  readonly getItem: (key: string) => Promise<string | null>;
  /** Atomic for one key. */
  readonly setItem: (key: string, value: string) => Promise<void>;
  /** Not atomic across keys. */
  readonly removeItems: (keys: readonly string[]) => Promise<void>;
}
