import { describe, expect, it } from 'vitest';

import { MANIFEST_KEY } from '@/storage/keys';
import { importArchive, previewArchive, readAllData } from '@test/backupArchives';
import {
  buildFoalingSession,
  buildLogEntry,
  buildLogs,
  buildMare,
  buildStoredImage,
  toTimestamp,
} from '@test/builders';
import { FROZEN_DATA, readFixture } from '@test/frozenData';
import { loadContext, reloadContext } from '@test/loadContext';

import { createBackup, importBackup } from './backup';
import { startApp } from './startup';

const BACKUP = readFixture('backup.zip');
const OLD_MARE = buildMare({
  photo: buildStoredImage({ fileName: 'a.jpg', thumbnailFileName: 'b.jpg' }),
});
const OLD_LOGS = buildLogs(OLD_MARE, [buildLogEntry('2026-08-01', { note: 'Old' })]);

async function loadOldData() {
  const context = await loadContext({ mares: [OLD_MARE], logs: OLD_LOGS, tier: 'lifetime' });
  await context.services.fileStore.writeBytes('photos/seed/a.jpg', Uint8Array.of(1));
  await context.services.fileStore.writeBytes('photos/seed/b.jpg', Uint8Array.of(2));
  return context;
}

function countStoredItems({ services }) {
  return {
    keyCount: services.keyValueStore.entries.size,
    fileCount: services.fileStore.listDocumentUris().length,
  };
}

const OLD_ITEM_COUNTS = { keyCount: 6, fileCount: 2 };
const NEW_ITEM_COUNTS = { keyCount: 8, fileCount: 10 };

describe('importBackup', () => {
  it('keeps the plan', async () => {
    const context = await loadOldData();

    await importArchive(context, BACKUP);

    expect((await reloadContext(context)).store.getState().entitlement.tier).toBe('lifetime');
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const context = await loadOldData();
    const { backup } = await previewArchive(context, BACKUP);
    const controller = new AbortController();
    const onProgress = ({ stage }) => stage === 'restoringRecords' && controller.abort();

    await expect(
      importBackup(context, backup, { signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');

    expect(countStoredItems(context)).toEqual(OLD_ITEM_COUNTS);
  });

  it('keeps the new data whole when a rejected manifest write takes effect', async () => {
    const context = await loadOldData();
    const { keyValueStore } = context.services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = async (key, value) => {
      if (key !== MANIFEST_KEY) return setItem(key, value);
      if (!value.includes('seed')) await setItem(key, value);
      throw new Error('Injected manifest failure');
    };

    await expect(importArchive(context, BACKUP)).rejects.toThrow('Injected manifest failure');

    expect(await readAllData(context)).toMatchObject(FROZEN_DATA);
  });
});

describe.each(['{"sche', '{"schemaVersion":999,"generation":"seed"}'])(
  'an import over the manifest %s',
  (manifest) => {
    async function importOverManifest() {
      const { services } = await loadOldData();
      services.keyValueStore.entries.set(MANIFEST_KEY, manifest);
      const context = await reloadContext({ services });
      await importArchive(context, BACKUP);
      return context;
    }

    it('opens the backup with the plan of the phone', async () => {
      const { store } = await importOverManifest();

      expect(store.getState()).toMatchObject({
        loadStatus: 'ready',
        mares: FROZEN_DATA.mares,
        entitlement: { tier: 'lifetime' },
      });
    });

    it('deletes the replaced records and photos', async () => {
      expect(countStoredItems(await importOverManifest())).toEqual(NEW_ITEM_COUNTS);
    });
  },
);

describe('a write failure during an import', () => {
  // The journal, 10 photo files, 5 records and the manifest; then 2 files, 3 keys and the journal.
  const COMMIT_WRITE_COUNT = 17;
  const TOTAL_WRITE_COUNT = 23;
  const FAILURES = [1, Infinity].flatMap((failureCount) =>
    Array.from({ length: TOTAL_WRITE_COUNT }, (_, successCount) => ({
      successCount,
      failureCount,
    })),
  );

  async function importAndRestart(failure) {
    const context = await loadOldData();
    context.services.disk.failWrites(failure);
    const [{ status }] = await Promise.allSettled([importArchive(context, BACKUP)]);
    context.services.disk.allowWrites();
    await startApp(await reloadContext(context));
    return { status, data: await readAllData(context), itemCounts: countStoredItems(context) };
  }

  it('is injected at every write', async () => {
    const context = await loadOldData();
    const initialWriteCount = context.services.disk.getWriteCount();

    await importArchive(context, BACKUP);

    expect(context.services.disk.getWriteCount() - initialWriteCount).toBe(TOTAL_WRITE_COUNT);
  });

  it.each(FAILURES.filter(({ successCount }) => successCount < COMMIT_WRITE_COUNT))(
    'leaves exactly the old data: %o',
    async (failure) => {
      const data = await readAllData(await loadOldData());

      expect(await importAndRestart(failure)).toEqual({
        status: 'rejected',
        data,
        itemCounts: OLD_ITEM_COUNTS,
      });
    },
  );

  it.each(FAILURES.filter(({ successCount }) => successCount >= COMMIT_WRITE_COUNT))(
    'leaves exactly the new data: %o',
    async (failure) => {
      expect(await importAndRestart(failure)).toMatchObject({
        status: 'fulfilled',
        data: FROZEN_DATA,
        itemCounts: NEW_ITEM_COUNTS,
      });
    },
  );
});

describe('start-up clean-up', () => {
  it('keeps the photos when the key-value store has been lost', async () => {
    const context = await loadOldData();
    context.services.keyValueStore.entries.clear();

    await startApp(await reloadContext(context));

    expect(context.services.fileStore.listDocumentUris()).toHaveLength(2);
  });
});

describe('a running foaling timer', () => {
  const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2026-08-22T09:55') });
  const foalingMare = buildMare({ pregnancy: { foalingSession } });

  it('blocks an export', async () => {
    const context = await loadContext({ mares: [foalingMare] });

    await expect(createBackup(context)).rejects.toMatchObject({
      messageKey: 'backup.timerRunning',
    });
  });

  it('stops an import that is already writing', async () => {
    const context = await loadOldData();
    const { backup } = await previewArchive(context, BACKUP);
    const onProgress = () => context.store.setState({ mares: [foalingMare] });

    await expect(importBackup(context, backup, { onProgress })).rejects.toMatchObject({
      messageKey: 'backup.timerRunning',
    });
  });
});
