import { buildMare } from '../builders';
import { type Preview, test } from '../preview';
import { generatePhotoFiles } from '../previewPhotos';
import { buildPhoto, buildPhotos } from '../sharingBuilders';

const DAY_101 = { en: 'Day 101', cs: '101. den' };

async function openPhotos(preview: Preview) {
  await preview.openTab('Mare');
  await preview.press('mare.rows.photos');
}

test('photos on the free plan', async ({ preview }) => {
  await preview.open({ mares: [buildMare()] });
  await openPhotos(preview);
  await preview.capture('photos-locked');
});

test('the first photo', async ({ page, preview }) => {
  await preview.open({
    mares: [buildMare()],
    tier: 'lifetime',
    standIns: { cameraPermission: 'denied' },
  });
  await openPhotos(preview);
  await preview.capture('photos-empty');
  await preview.press('common.photo.camera');
  await preview.capture('photos-denied');
  await preview.press('common.cancel');

  const fileChooser = page.waitForEvent('filechooser');
  await preview.press('common.photo.library');
  await (await fileChooser).setFiles('assets/icon.png');
  await preview.fill('common.note', preview.t('log.tags.eatingWell'));
  await preview.capture('photo-add');
  await preview.press('common.save');
  await preview.capture('photos-one');
});

test('the grid and the viewer', async ({ page, preview }) => {
  const note = `${preview.t('photos.empty.belly.message')} `.repeat(4);
  const mare = buildMare({ pregnancy: { photos: [...buildPhotos(4), buildPhoto({ note })] } });
  await preview.open({ mares: [mare], tier: 'lifetime' });
  await generatePhotoFiles(page, mare);
  await openPhotos(preview);
  await preview.capture('photos');
  await preview.pressText(DAY_101[preview.language]);
  await preview.capture('photo-viewer');
  await preview.press('photos.next');
  await preview.capture('photo-viewer-upright');
  await preview.press('photos.edit');
  await preview.capture('photo-edit');
});

test('a missing file of an archived mare', async ({ preview }) => {
  const mare = buildMare({ isArchived: true, pregnancy: { photos: [buildPhoto()] } });
  await preview.open({ mares: [mare], tier: 'lifetime' });
  await openPhotos(preview);
  await preview.capture('photos-read-only');
  await preview.pressText(DAY_101[preview.language]);
  await preview.capture('photo-viewer-missing');
});
