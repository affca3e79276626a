import { describe, expect, it } from 'vitest';

import { buildMare, buildStoredImage } from '@test/builders';
import { loadContext, reloadContext } from '@test/loadContext';

import { deletePhoto, savePhoto } from './photos';

const mare = buildMare();
const reference = { mareId: mare.id, pregnancyId: mare.pregnancies[0].id, photoId: 'photo' };

const loadPremiumContext = (overrides) =>
  loadContext({ mares: [{ ...mare, ...overrides }], tier: 'lifetime' });
const getPhotos = (context) => context.store.getState().mares[0].pregnancies[0].photos;

async function savePickedPhoto(context, overrides) {
  const { image } = await context.services.photoPicker.pickPhoto('library');
  await savePhoto(context, reference, {
    image,
    kind: 'belly',
    takenDate: '2026-08-22',
    ...overrides,
  });
}

describe('savePhoto', () => {
  it('stores a photo that survives a restart', async () => {
    const context = await loadPremiumContext();

    await savePickedPhoto(context, { note: 'Left side' });

    expect(getPhotos(await reloadContext(context))).toMatchObject([
      { kind: 'belly', takenDate: '2026-08-22', note: 'Left side' },
    ]);
  });

  it('deletes the files of a replaced image', async () => {
    const context = await loadPremiumContext();
    await savePickedPhoto(context);

    await savePickedPhoto(context);

    expect(context.services.fileStore.listDocumentUris()).toHaveLength(2);
  });

  it('refuses a future date', async () => {
    await expect(
      savePickedPhoto(await loadPremiumContext(), { takenDate: '2026-08-23' }),
    ).rejects.toThrow('in the future');
  });

  it('refuses a record without an image', async () => {
    await expect(savePickedPhoto(await loadPremiumContext(), { image: null })).rejects.toThrow(
      'has no image',
    );
  });

  it('refuses the free plan', async () => {
    await expect(savePickedPhoto(await loadContext({ mares: [mare] }))).rejects.toThrow(
      'requires a paid tier',
    );
  });

  it('refuses an archived mare', async () => {
    await expect(savePickedPhoto(await loadPremiumContext({ isArchived: true }))).rejects.toThrow(
      'is archived',
    );
  });

  it('refuses a photo beyond 300 MB', async () => {
    const context = await loadPremiumContext({
      photo: buildStoredImage({ byteCount: 300_000_000 }),
    });

    await expect(savePickedPhoto(context)).rejects.toThrow('exceeds the limits');
  });
});

describe('deletePhoto', () => {
  it('deletes both files', async () => {
    const context = await loadPremiumContext();
    await savePickedPhoto(context);

    await deletePhoto(context, reference);

    expect(context.services.fileStore.listDocumentUris()).toEqual([]);
  });
});
