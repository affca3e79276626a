import { findById, removeById, updateById } from '@/models/collections';
import { SECOND_MS } from '@/models/dates';
import { listMareImages, type Mare, mareSchema } from '@/models/mare';

import type { AppContext } from './appContext';
import { getLogKey, getMareKey } from './keys';
import { deleteImageFiles } from './photoStorage';
import { writeValue } from './storedValues';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

export function getStoredMare({ store }: AppContext, mareId: string): Mare {
  const mare = findById(store.getState().mares, mareId);
  if (!mare) throw new Error(`No mare has mareId ${mareId}`);
  return mare;
}

function writeMare(context: AppContext, mare: Mare): Promise<void> {
  const key = getMareKey(context.store.getState().generation, mare.id);
  return writeValue(context, key, mareSchema, mare);
}

function publishMare({ store }: AppContext, mare: Mare): void {
  store.setState(({ mares }) => ({ mares: updateById(mares, mare.id, () => mare) }));
}

/**
 * Deletes the logs and photo files that `previousMare` references and `nextMare` does not. It runs
 * after the commit and never rejects, because a leftover is unreachable and harmless.
 */
async function deleteDetachedData(
  context: AppContext,
  previousMare: Mare,
  nextMare: Mare | undefined,
): Promise<void> {
  const { generation } = context.store.getState();
  const retainedImages = nextMare ? listMareImages(nextMare) : [];
  const retainedFileNames = new Set(retainedImages.map((image) => image.fileName));
  const detachedImages = listMareImages(previousMare).filter(
    (image) => !retainedFileNames.has(image.fileName),
  );
  const detachedLogKeys = previousMare.pregnancies
    .filter((pregnancy) => !findById(nextMare?.pregnancies ?? [], pregnancy.id))
    .map((pregnancy) => getLogKey(generation, pregnancy.id));

  await Promise.allSettled([
    deleteImageFiles(context, detachedImages),
    context.services.keyValueStore.removeItems(detachedLogKeys),
  ]);
}

/** `createRecord` runs inside the write queue, so a check in it sees all earlier writes. */
export function insertMare(context: AppContext, createRecord: () => Mare): Promise<Mare> {
  return context.enqueueWrite(async () => {
    const mare = createRecord();
    await writeMare(context, mare);
    context.store.setState(({ mares }) => ({ mares: [...mares, mare] }));
    return mare;
  });
}

/** Writes the result of the pure function `update`, then publishes it to the store. */
export function updateMare(
  context: AppContext,
  mareId: string,
  update: (mare: Mare) => Mare,
): Promise<void> {
  return context.enqueueWrite(async () => {
    const previousMare = getStoredMare(context, mareId);
    const nextMare = update(previousMare);
    await writeMare(context, nextMare);

    // An optimistic update may have been published during the write. Its queued write stores both.
    const latestMare = getStoredMare(context, mareId);
    publishMare(context, latestMare === previousMare ? nextMare : update(latestMare));
    await deleteDetachedData(context, previousMare, nextMare);
  });
}

function setUnsavedFlag({ store }: AppContext, mareId: string, isUnsaved: boolean): void {
  const { unsavedMareIds } = store.getState();
  if (unsavedMareIds.includes(mareId) === isUnsaved) return;
  store.setState({
    unsavedMareIds: isUnsaved
      ? [...unsavedMareIds, mareId]
      : unsavedMareIds.filter((id) => id !== mareId),
  });
}

function persistWithRetry(context: AppContext, previousMare: Mare): Promise<void> {
  const mareId = previousMare.id;
  return context.enqueueWrite(async () => {
    try {
      const mare = findById(context.store.getState().mares, mareId);
      if (mare) await writeMare(context, mare);
      setUnsavedFlag(context, mareId, false);
      await deleteDetachedData(context, previousMare, mare);
    } catch {
      setUnsavedFlag(context, mareId, true);
      context.services.clock.setTimer(
        () => void persistWithRetry(context, previousMare),
        WRITE_RETRY_DELAY_MS,
      );
    }
  });
}

/**
 * Publishes the result of `update` synchronously, then writes it and retries until the write
 * succeeds, so that a full disk cannot stop a foaling timer. Resolves after the first attempt.
 */
export function updateMareOptimistically(
  context: AppContext,
  mareId: string,
  update: (mare: Mare) => Mare,
): Promise<void> {
  const previousMare = getStoredMare(context, mareId);
  publishMare(context, update(previousMare));
  return persistWithRetry(context, previousMare);
}

/** Removes the mare's key in one atomic step, then her logs and photo files. */
export function removeMare(context: AppContext, mareId: string): Promise<void> {
  const { services, store } = context;
  return context.enqueueWrite(async () => {
    const mare = getStoredMare(context, mareId);
    await services.keyValueStore.removeItems([getMareKey(store.getState().generation, mareId)]);
    store.setState(({ mares, logs }) => ({
      mares: removeById(mares, mareId),
      logs: Object.fromEntries(
        Object.entries(logs).filter(([pregnancyId]) => !findById(mare.pregnancies, pregnancyId)),
      ),
    }));
    await deleteDetachedData(context, mare, undefined);
  });
}
