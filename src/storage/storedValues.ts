import * as v from 'valibot';

import type { KeyValueStore } from '@/services/keyValueStore';

import type { AppContext } from './appContext';

/** Android writes a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export class UnreadableDataError extends Error {}
export class ValueTooLargeError extends Error {}

/** Resolves with `undefined` when `key` is absent. Rejects when its value is not valid. */
export async function readValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | undefined> {
  try {
    const json = await keyValueStore.getItem(key);
    return json === null ? undefined : v.parse(schema, JSON.parse(json));
  } catch (cause) {
    throw new UnreadableDataError(`Value of key ${key} is unreadable`, { cause });
  }
}

export function serializeValue(key: string, value: unknown): string {
  const json = JSON.stringify(value);
  const mayExceedLimit = json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(json).length > MAX_VALUE_BYTES) {
    throw new ValueTooLargeError(`Value of key ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return json;
}

/** Writes `value` only if a later `readValue` will accept it and nothing unreadable is replaced. */
export async function writeValue<Value>(
  { services, store }: AppContext,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  value: Readonly<NoInfer<Value>>,
): Promise<void> {
  const { loadStatus, unreadableKeys } = store.getState();
  if (loadStatus !== 'ready' || unreadableKeys.includes(key)) {
    throw new UnreadableDataError(`Write to key ${key} refused: the stored value is not loaded`);
  }
  v.parse(schema, value);
  await services.keyValueStore.setItem(key, serializeValue(key, value));
}
