import { type Settings, settingsSchema } from '@/models/settings';

import type { AppContext } from './appContext';
import { getSettingsKey } from './keys';
import { writeValue } from './storedValues';

/** Writes the changes that `getChanges` returns, then publishes them to the store. */
export function updateSettings(
  context: AppContext,
  getChanges: (settings: Settings) => Partial<Settings>,
): Promise<void> {
  return context.enqueueWrite(async () => {
    const { generation, settings } = context.store.getState();
    const changes = getChanges(settings);
    const key = getSettingsKey(generation);
    await writeValue(context, key, settingsSchema, { ...settings, ...changes });
    context.store.setState((state) => ({ settings: { ...state.settings, ...changes } }));
  });
}

/**
 * Publishes `changes` synchronously and never rejects. For navigation state, which must work on a
 * full disk; after a failed write, the next settings write stores it.
 */
export async function updateSettingsOptimistically(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  context.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  await Promise.allSettled([updateSettings(context, () => ({}))]);
}
