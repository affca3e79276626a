// Besides the screens, this writes each shared picture and PDF to the `exports` subdirectory.
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { TranslationKey } from '@/i18n/translator';
import { getGestationDate } from '@/models/gestation';
import type { Mare } from '@/models/mare';

import {
  buildFoal,
  buildFoaledPregnancy,
  buildLogs,
  buildMare,
  buildStoredImage,
} from '../builders';
import type { TestSetup } from '../fakes/fakeServices';
import { type Preview, test as previewTest } from '../preview';
import { generatePhotoFiles } from '../previewPhotos';
import { buildLongLog, buildPhotos, MARKUP_NAME } from '../sharingBuilders';

const DAY_331 = '2027-04-09T07:00';
const AFTER_BIRTH = '2027-04-20T10:00';
const VET = { vetName: 'MVDr. Nováková', vetPhone: '+420 601 234 567' };

function createSharingDriver(page: Page, preview: Preview, outputDirectory: string) {
  async function downloadFile(buttonKey: TranslationKey) {
    const download = page.waitForEvent('download', { timeout: 90_000 });
    await preview.pressControl(buttonKey);
    return download;
  }

  return {
    async openShareScreen(mare: Mare, setup: TestSetup) {
      await preview.openApp({ mares: [mare], tier: 'lifetime', ...setup });
      await generatePhotoFiles(page, mare);
      await preview.openTab('Mare');
      await preview.pressControl('mare.rows.share');
    },

    async captureCard(kind: 'dayCount' | 'announcement' | 'certificate', name: string) {
      await preview.pressControl(`documents.titles.${kind}`);
      await preview.captureScreen(name);
      await (await downloadFile('sharing.shareImage')).saveAs(`${outputDirectory}/${name}.jpg`);
      await preview.pressControl('common.back');
    },

    async capturePdf(kind: 'pregnancyRecord' | 'album', name: string) {
      await preview.pressControl(`documents.titles.${kind}`);
      await preview.captureScreen(name);
      const htmlPath = await (await downloadFile('sharing.sharePdf')).path();
      const printPage = await page.context().newPage();
      await printPage.setContent(await readFile(htmlPath, 'utf8'));
      await printPage.pdf({ path: `${outputDirectory}/${name}.pdf`, preferCSSPageSize: true });
      await printPage.close();
      await preview.pressControl('common.back');
    },
  };
}

const test = previewTest.extend<{ sharing: ReturnType<typeof createSharingDriver> }>({
  sharing: ({ page, preview }, provideFixture, { project }) =>
    provideFixture(createSharingDriver(page, preview, `dist/screenshots/${project.name}/exports`)),
});

test('a mare in foal', async ({ preview, sharing }) => {
  const mare = buildMare({ ...VET, pregnancy: { sire: 'Cassini' } });
  await sharing.openShareScreen(mare, { now: DAY_331, logs: buildLogs(mare, buildLongLog(10)) });
  await preview.captureScreen('share');
  await sharing.captureCard('dayCount', 'card-day');
  await sharing.capturePdf('pregnancyRecord', 'record');
  await sharing.capturePdf('album', 'album-empty');
  await preview.pressControl('common.back');
  await preview.openTab('Today');
  await preview.captureScreen('watch-team-today');
  await preview.openTab('Log');
  await preview.captureScreen('watch-team-log');
});

test('a name that is markup, with one photo', async ({ sharing }) => {
  const mare = buildMare({
    name: MARKUP_NAME,
    wallpaperId: 'night',
    photo: buildStoredImage(),
    pregnancy: { photos: buildPhotos(1) },
  });
  await sharing.openShareScreen(mare, {});
  await sharing.captureCard('dayCount', 'card-day-photo');
  await sharing.capturePdf('pregnancyRecord', 'record-empty');
  await sharing.capturePdf('album', 'album-one');
});

test('a foal, with 40 photos and 300 log entries', async ({ preview, sharing }) => {
  const { t } = preview;
  const note = `${t('log.tags.restless')}. ${t('log.tags.softTailHead')}.`;
  const foal = buildFoal({
    colour: t('foals.colours.filly.bay'),
    markings: t('foals.markingsExample').replace('…', ''),
    photo: buildStoredImage(),
  });
  const photos = buildPhotos(40).map((photo, index) =>
    index % 3 === 0 ? { ...photo, note } : photo,
  );
  const pregnancy = buildFoaledPregnancy({ foals: [foal], photos, risks: ['placentitis'] });
  pregnancy.events = pregnancy.events.slice(0, 5).map((event, index) => ({
    ...event,
    ...(index > 1 && { vaccine: 'Equip EHV 1,4', batch: `A104${index}` }),
    doneDate: getGestationDate('2026-05-14', event.gestationDay),
    who: VET.vetName,
  }));
  const mare = buildMare({ ...VET, name: MARKUP_NAME, pregnancies: [pregnancy] });
  await sharing.openShareScreen(mare, {
    now: AFTER_BIRTH,
    logs: buildLogs(mare, buildLongLog(300, note)),
  });
  await preview.captureScreen('share-foal');
  await sharing.captureCard('announcement', 'card-birth-photo');
  await sharing.captureCard('certificate', 'certificate-photo');
  await sharing.capturePdf('pregnancyRecord', 'record-full');
  await sharing.capturePdf('album', 'album-full');
});

test('an unnamed foal without a photo', async ({ sharing }) => {
  const pregnancy = buildFoaledPregnancy({ foals: [buildFoal({ name: undefined, sex: 'colt' })] });
  await sharing.openShareScreen(buildMare({ pregnancies: [pregnancy] }), { now: AFTER_BIRTH });
  await sharing.captureCard('announcement', 'card-birth');
  await sharing.captureCard('certificate', 'certificate');
});

test('the longest texts', async ({ sharing }) => {
  const createText = (length: number) =>
    'Whispering Meadow Šípková Růženka '.repeat(20).slice(0, length);
  const [name, shortText, note] = [createText(40), createText(80), createText(500)];
  await sharing.openShareScreen(buildMare({ name, pregnancy: { sire: shortText } }), {});
  await sharing.captureCard('dayCount', 'card-day-long');

  const pregnancy = buildFoaledPregnancy({
    sire: shortText,
    riskNote: note,
    foals: [buildFoal({ name: shortText, colour: shortText, markings: note, note })],
    photos: buildPhotos(4).map((photo) => ({ ...photo, note })),
  });
  await sharing.openShareScreen(
    buildMare({ name, photo: buildStoredImage(), pregnancies: [pregnancy] }),
    { now: AFTER_BIRTH },
  );
  await sharing.captureCard('announcement', 'card-birth-long');
  await sharing.captureCard('certificate', 'certificate-long');
  await sharing.capturePdf('pregnancyRecord', 'record-long');
  await sharing.capturePdf('album', 'album-long');
});

test('an album in two parts', async ({ preview }) => {
  await preview.openApp({
    mares: [buildMare({ pregnancy: { photos: buildPhotos(61) } })],
    tier: 'lifetime',
    now: DAY_331,
  });
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.share');
  await preview.pressControl('documents.titles.album');
  await preview.captureScreen('album-parts');
});

test('sharing on the free plan', async ({ preview, sharing }) => {
  await sharing.openShareScreen(buildMare(), { tier: 'free' });
  await preview.captureScreen('share-free');
  await preview.pressControl('documents.titles.pregnancyRecord');
  await preview.captureScreen('record-locked');
});

test('sharing after a stillbirth', async ({ preview, sharing }) => {
  const pregnancy = buildFoaledPregnancy({ outcome: 'stillborn' });
  await sharing.openShareScreen(buildMare({ pregnancies: [pregnancy] }), { now: AFTER_BIRTH });
  await preview.captureScreen('share-stillborn');
});
