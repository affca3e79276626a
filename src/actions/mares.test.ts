import { describe, expect, it } from 'vitest';

import { buildLogEntry, buildLogs, buildMare, buildStoredImage } from '@test/builders';
import { loadContext } from '@test/loadContext';

import { addMare, deleteMare, saveMareDetails, unarchiveMare } from './mares';

const NEW_MARE = { name: 'Luna', breedingDate: '2026-05-20', photo: null };

async function savePickedPhoto(context, mare) {
  const { image } = await context.services.photoPicker.pickPhoto('library');
  await saveMareDetails(context, mare.id, { name: mare.name, breedType: 'standard', photo: image });
}

describe('addMare', () => {
  it('refuses a second mare on the free tier', async () => {
    const context = await loadContext({ mares: [buildMare()] });

    await expect(addMare(context, NEW_MARE)).rejects.toThrow('no free mare slot');
  });

  it('gives the last slot to only one of two concurrent calls', async () => {
    const context = await loadContext();

    await Promise.allSettled([addMare(context, NEW_MARE), addMare(context, NEW_MARE)]);

    expect(context.store.getState().mares).toHaveLength(1);
  });

  it('uses the slot of an archived mare', async () => {
    const context = await loadContext({ mares: [buildMare({ isArchived: true })] });

    await expect(addMare(context, NEW_MARE)).resolves.toMatchObject({ name: 'Luna' });
  });

  it('copies the vet of an existing mare', async () => {
    const context = await loadContext({ mares: [buildMare({ vetPhone: '601' })], tier: 'monthly' });

    await expect(addMare(context, NEW_MARE)).resolves.toMatchObject({ vetPhone: '601' });
  });
});

describe('saveMareDetails', () => {
  it('deletes the files of a replaced photo', async () => {
    const mare = buildMare();
    const context = await loadContext({ mares: [mare] });

    await savePickedPhoto(context, mare);
    await savePickedPhoto(context, mare);

    expect(context.services.fileStore.listDocumentUris()).toHaveLength(2);
  });

  it('refuses a photo above the total size limit', async () => {
    const mare = buildMare({ wallpaperPhoto: buildStoredImage({ byteCount: 300_000_000 }) });
    const context = await loadContext({ mares: [mare] });

    await expect(savePickedPhoto(context, mare)).rejects.toThrow('exceeds the limits');
  });
});

describe('unarchiveMare', () => {
  it('needs a free slot', async () => {
    const archivedMare = buildMare({ isArchived: true });
    const context = await loadContext({ mares: [archivedMare, buildMare()] });

    await expect(unarchiveMare(context, archivedMare.id)).rejects.toThrow('no free mare slot');
  });
});

describe('deleteMare', () => {
  const mare = buildMare();
  const logs = buildLogs(mare, [buildLogEntry('2026-08-01T08:00', { note: 'Calm' })]);

  it('removes her record and her log from storage', async () => {
    const context = await loadContext({ mares: [mare], logs });

    await deleteMare(context, mare.id);

    const keys = await context.services.keyValueStore.getAllKeys();
    expect(keys.filter((key) => /:(mare|log):/.test(key))).toEqual([]);
  });

  it('removes her photo files', async () => {
    const context = await loadContext({ mares: [mare] });
    await savePickedPhoto(context, mare);

    await deleteMare(context, mare.id);

    expect(context.services.fileStore.listDocumentUris()).toEqual([]);
  });
});
