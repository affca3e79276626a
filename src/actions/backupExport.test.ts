import { describe, expect, it } from 'vitest';

import { getTranslator } from '@/i18n/translator';
import { getLogKey, getMareKey, getPhotoPath } from '@/storage/keys';
import { updateMareOptimistically } from '@/storage/mareStorage';
import { SEED_GENERATION } from '@dev/sampleData/seed';
import {
  exportArchive,
  importArchive,
  previewArchive,
  readAllData,
  unzipFiles,
} from '@test/backupArchives';
import { buildLogEntry, buildLogs, buildMare, buildStoredImage, toTimestamp } from '@test/builders';
import { createFrozenServices, FROZEN_DATA } from '@test/frozenData';
import { loadContext, reloadContext } from '@test/loadContext';

import { createBackup, saveBackup, shareBackup } from './backup';
import { getErrorMessage } from './errors';

const loadFrozenContext = () => reloadContext({ services: createFrozenServices() });

async function loadWithPhotos(photoCount, fileSize) {
  const mares = Array.from({ length: photoCount }, () => buildMare({ photo: buildStoredImage() }));
  const context = await loadContext({ mares });
  const { files, getUri } = context.services.fileStore;
  const bytes = new Uint8Array(fileSize);
  for (const { photo } of mares) {
    files.set(getUri(getPhotoPath(SEED_GENERATION, photo.fileName)), bytes);
    files.set(getUri(getPhotoPath(SEED_GENERATION, photo.thumbnailFileName)), bytes);
  }
  return context;
}

function getExportError(context) {
  return createBackup(context).catch((error) => getErrorMessage(getTranslator('en').t, error));
}

describe('createBackup', () => {
  it('writes a standard zip of the photos and one JSON file', async () => {
    const photo = buildStoredImage({ fileName: 'a.jpg', thumbnailFileName: 'b.jpg' });
    const context = await loadContext({ mares: [buildMare({ photo })] });
    await context.services.fileStore.writeBytes('photos/seed/a.jpg', new Uint8Array(100_000));
    await context.services.fileStore.writeBytes('photos/seed/b.jpg', new Uint8Array(10));

    const files = await unzipFiles(await exportArchive(context));

    expect(Object.keys(files)).toEqual(['photos/a.jpg', 'photos/b.jpg', 'backup.json']);
  });

  it('names the file after the local time', async () => {
    const { uri } = await createBackup(await loadFrozenContext());

    expect(uri).toBe('file:///cache/exports/foalward-backup-2026-08-22-100000.zip');
  });

  it('leaves the plan out', async () => {
    const bytes = await exportArchive(await loadFrozenContext());

    expect(Buffer.from(bytes).toString()).not.toMatch(/"tier"|extraSlots|transaction-1/);
  });

  it('includes a change that could not be written to storage yet', async () => {
    const context = await loadFrozenContext();
    context.services.disk.failWrites({ failureCount: 1 });
    await updateMareOptimistically(context, 'luna', (mare) => ({ ...mare, name: 'Unsaved' }));

    const { backup } = await previewArchive(context, await exportArchive(context));

    expect(backup.data.mares[1].name).toBe('Unsaved');
  });

  it.each([getMareKey('frozen', 'luna'), getLogKey('frozen', 'zofie-2025')])(
    'reports the unreadable key %s',
    async (key) => {
      const context = await loadFrozenContext();
      context.services.keyValueStore.entries.set(key, '{"id":');

      const { omissions } = await createBackup(context);

      expect(omissions).toEqual({ missingPhotoCount: 0, unreadableRecordCount: 1 });
    },
  );

  it('reports photos whose files are missing', async () => {
    const context = await loadFrozenContext();
    context.services.fileStore.files.clear();

    const { omissions } = await createBackup(context);

    expect(omissions).toEqual({ missingPhotoCount: 5, unreadableRecordCount: 0 });
  });

  it('deletes the partial file after a failed write', async () => {
    const context = await loadContext({ mares: [buildMare()] });
    context.services.disk.failWrites({ successCount: 2 });

    await expect(createBackup(context)).rejects.toThrow('Injected write failure');

    expect([...context.services.fileStore.files.keys()]).toEqual([]);
  });

  it.each([
    [1001, 1, 'There are more than 1000 photos'],
    [1, 10_000_001, 'One photo is larger than 10 MB'],
    [16, 10_000_000, 'The photos take up more than 300 MB'],
  ])('refuses %i photos with files of %i bytes', async (photoCount, fileSize, expectedMessage) => {
    const context = await loadWithPhotos(photoCount, fileSize);

    expect(await getExportError(context)).toContain(expectedMessage);
  });

  it('refuses more than 50 MB of records', async () => {
    const note = '€'.repeat(500);
    const entries = Array.from({ length: 1000 }, () => buildLogEntry('2026-08-01', { note }));
    const mares = Array.from({ length: 33 }, () => buildMare());
    const logs = Object.assign({}, ...mares.map((mare) => buildLogs(mare, entries)));

    expect(await getExportError(await loadContext({ mares, logs }))).toContain('more than 50 MB');
  });
});

describe('an exported backup', () => {
  it('imports with equal records and identical photos', async () => {
    const source = await loadFrozenContext();
    const target = await loadContext();

    await importArchive(target, await exportArchive(source));

    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  it('imports with 1,000 photos and their thumbnails', async () => {
    const target = await loadContext();

    await importArchive(target, await exportArchive(await loadWithPhotos(1000, 8)));

    expect(target.services.fileStore.listDocumentUris()).toHaveLength(2000);
  });

  it('imports with the records of photos whose files were missing', async () => {
    const source = await loadFrozenContext();
    source.services.fileStore.files.clear();
    const target = await loadContext();

    await importArchive(target, await exportArchive(source));

    expect(target.store.getState().mares).toMatchObject(FROZEN_DATA.mares);
  });
});

describe('lastBackupAt', () => {
  it('is set when the backup is shared', async () => {
    const context = await loadContext({ mares: [buildMare()] });

    await shareBackup(context, await createBackup(context));

    expect(context.store.getState().settings.lastBackupAt).toBe(toTimestamp('2026-08-22T10:00'));
  });

  it('stays unset when the directory picker is cancelled', async () => {
    const context = await loadContext({ mares: [buildMare()] });
    context.services.backupFiles.saveToDirectory = async () => false;

    await saveBackup(context, await createBackup(context));

    expect(context.store.getState().settings.lastBackupAt).toBeUndefined();
  });
});
