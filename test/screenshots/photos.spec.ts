import { buildMare } from '../builders';
import { type Preview, test } from '../preview';
import { generatePhotoFiles } from '../previewPhotos';
import { buildPhoto, buildPhotos } from '../sharingBuilders';

const DAY_101 = { en: 'Day 101', cs: '101. den' };

async function openPhotos(preview: Preview) {
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.photos');
}

test('photos on the free plan', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await openPhotos(preview);
  await preview.captureScreen('photos-locked');
});

test('the first photo', async ({ page, preview }) => {
  await preview.openApp({
    mares: [buildMare()],
    tier: 'lifetime',
    standIns: { cameraPermission: 'denied' },
  });
  await openPhotos(preview);
  await preview.captureScreen('photos-empty');
  await preview.pressControl('common.photo.camera');
  await preview.captureScreen('photos-denied');
  await preview.pressControl('common.cancel');

  const fileChooser = page.waitForEvent('filechooser');
  await preview.pressControl('common.photo.library');
  await (await fileChooser).setFiles('assets/icon.png');
  await preview.fillField('common.note', preview.t('log.tags.eatingWell'));
  await preview.captureScreen('photo-add');
  await preview.pressControl('common.save');
  await preview.captureScreen('photos-one');
});

test('the grid and the viewer', async ({ page, preview }) => {
  const note = `${preview.t('photos.empty.belly.message')} `.repeat(4);
  const mare = buildMare({ pregnancy: { photos: [...buildPhotos(4), buildPhoto({ note })] } });
  await preview.openApp({ mares: [mare], tier: 'lifetime' });
  await generatePhotoFiles(page, mare);
  await openPhotos(preview);
  await preview.captureScreen('photos');
  await preview.pressText(DAY_101[preview.language]);
  await preview.captureScreen('photo-viewer');
  await preview.pressControl('photos.next');
  await preview.captureScreen('photo-viewer-upright');
  await preview.pressControl('photos.edit');
  await preview.captureScreen('photo-edit');
});

test('a missing file of an archived mare', async ({ preview }) => {
  const mare = buildMare({ isArchived: true, pregnancy: { photos: [buildPhoto()] } });
  await preview.openApp({ mares: [mare], tier: 'lifetime' });
  await openPhotos(preview);
  await preview.captureScreen('photos-read-only');
  await preview.pressText(DAY_101[preview.language]);
  await preview.captureScreen('photo-viewer-missing');
});
