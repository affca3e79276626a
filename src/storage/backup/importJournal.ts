import * as v from 'valibot';

import { idSchema } from '@/models/fields';
import type { Services } from '@/services/services';

import type { AppContext } from '../appContext';
import {
  getGenerationPrefix,
  getImportKey,
  getPhotoDirectory,
  IMPORTS_PREFIX,
  listGenerations,
} from '../keys';
import { readValue } from '../storedValues';

const journalEntrySchema = v.object({
  generation: idSchema,
  replacedGenerations: v.array(idSchema),
});

async function deleteGeneration(services: Services, generation: string): Promise<void> {
  const { fileStore, keyValueStore } = services;
  // The keys go last, so that a later import still finds a partly deleted generation.
  await fileStore.deleteDirectory(getPhotoDirectory(generation));
  const allKeys = await keyValueStore.getAllKeys();
  const prefix = getGenerationPrefix(generation);
  await keyValueStore.removeItems(allKeys.filter((key) => key.startsWith(prefix)));
}

/** Records that an import is about to write `generation`, and which generations it will replace. */
export async function recordImport(services: Services, generation: string): Promise<void> {
  const { keyValueStore } = services;
  const replacedGenerations = listGenerations(await keyValueStore.getAllKeys());
  const json = JSON.stringify({ generation, replacedGenerations });
  await keyValueStore.setItem(getImportKey(generation), json);
}

/** Deletes what the import of `generation` wrote. The manifest must not name that generation. */
export async function discardImport(services: Services, generation: string): Promise<void> {
  await deleteGeneration(services, generation);
  await services.keyValueStore.removeItems([getImportKey(generation)]);
}

/**
 * Deletes what a committed import replaced and what an interrupted one wrote. Only generations
 * that the journal names are deleted, so photos survive the loss of the key-value store. Call it
 * inside the write queue.
 */
export async function deleteImportLeftovers({ services, store }: AppContext): Promise<void> {
  const { keyValueStore } = services;
  const { loadStatus, generation } = store.getState();
  if (loadStatus !== 'ready') return;

  const allKeys = await keyValueStore.getAllKeys();
  for (const key of allKeys.filter((candidate) => candidate.startsWith(IMPORTS_PREFIX))) {
    const entry = await readValue(keyValueStore, key, journalEntrySchema).catch(() => undefined);
    if (entry?.generation === generation) {
      for (const replaced of entry.replacedGenerations) await deleteGeneration(services, replaced);
      await keyValueStore.removeItems([key]);
    } else if (entry) {
      await discardImport(services, entry.generation);
    }
  }
}
