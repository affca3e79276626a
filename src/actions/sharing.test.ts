import { describe, expect, it } from 'vitest';

import { buildAlbumContent } from '@/documents/albumContent';
import { getTranslator } from '@/i18n/translator';
import { buildFoal, buildMare, buildPregnancy } from '@test/builders';
import { flushPromises, loadContext } from '@test/loadContext';
import { buildPhotos } from '@test/sharingBuilders';

import { createAlbumPdf, createRecordPdf, shareCardImage, shareWatchTeamStatus } from './sharing';
import { startApp } from './startup';
import { TimeoutError } from './timeout';

const pregnancy = buildPregnancy({ photos: buildPhotos(2) });
const mare = buildMare({ pregnancies: [pregnancy] });
const recordInput = {
  mare,
  pregnancy,
  entries: [],
  today: '2026-08-22',
  temperatureUnit: 'celsius',
};
const album = buildAlbumContent(getTranslator('en'), mare, pregnancy, 1);
const certificate = { id: 'certificate', kind: 'certificate', foal: buildFoal() };

const loadPremiumContext = () => loadContext({ mares: [mare], tier: 'lifetime' });

describe('the free plan', () => {
  it.each([
    ['status', (context) => shareWatchTeamStatus(context, mare.id)],
    ['certificate', (context) => shareCardImage(context, mare.id, certificate, {})],
    ['record', (context) => createRecordPdf(context, recordInput)],
    ['album', (context) => createAlbumPdf(context, album, () => {})],
  ])('refuses the %s', async (_feature, runAction) => {
    await expect(runAction(await loadContext({ mares: [mare] }))).rejects.toThrow(
      'requires a paid tier',
    );
  });
});

describe('exported files', () => {
  it('are all deleted by the next launch', async () => {
    const context = await loadPremiumContext();
    await shareCardImage(context, mare.id, certificate, {});
    await createRecordPdf(context, recordInput);
    expect(context.services.fileStore.files.size).toBe(2);

    await startApp(context);

    expect(context.services.fileStore.files.size).toBe(0);
  });
});

describe('createRecordPdf', () => {
  it('times out after 2 minutes', async () => {
    const context = await loadPremiumContext();
    context.services.documentRenderer.stallRendering();

    const result = createRecordPdf(context, recordInput);
    await flushPromises();
    context.services.clock.advanceBy(120_000);

    await expect(result).rejects.toThrow(TimeoutError);
  });
});

describe('createAlbumPdf', () => {
  it('inlines a stored photo and marks a missing one', async () => {
    const context = await loadPremiumContext();
    const { fileStore } = context.services;
    const photoUri = fileStore.getUri(`photos/seed/${pregnancy.photos[0].image.fileName}`);
    fileStore.files.set(photoUri, Buffer.from('ABC'));

    const uri = await createAlbumPdf(context, album, () => {});

    expect(Buffer.from(fileStore.readFile(uri)).toString()).toMatch(
      /base64,QUJD".*Day 15.*Photo not available.*Day 20/s,
    );
  });

  it('reports progress after each photo', async () => {
    const fractions = [];

    await createAlbumPdf(await loadPremiumContext(), album, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.5, 1]);
  });
});
