import { MANIFEST_KEY } from '@/storage/keys';

import { editBackupData } from '../backupArchives';
import { buildFoalingSession, buildMare, buildStoredImage, toTimestamp } from '../builders';
import { readFixture } from '../frozenData';
import { pickBackupFile } from '../pickBackupFile';
import { test } from '../preview';

function buildFile(content: Uint8Array | string, name = 'foalward-backup-2026-08-22-100000.zip') {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

async function openBackupScreen(preview) {
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.backup');
}

async function openImportPreview(page, bytes: Uint8Array = readFixture('backup.zip')) {
  await pickBackupFile(page, buildFile(bytes));
  await page.getByTestId('backup-confirm-button').waitFor();
}

test('first backup, with a missing photo', async ({ page, preview }) => {
  await preview.openApp({ mares: [buildMare({ photo: buildStoredImage() })] });
  await openBackupScreen(preview);
  await preview.captureScreen('backup');
  await preview.pressControl('backup.export.button');
  await page.getByRole('dialog').waitFor();
  await preview.captureScreen('backup-incomplete');
});

test('failed export', async ({ page, preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await openBackupScreen(preview);
  await page.evaluate(() => {
    crypto.subtle.digest = () => Promise.reject(new Error('Injected digest failure'));
  });
  await preview.pressControl('backup.export.button');
  await preview.captureScreen('backup-failed');
});

test.describe('on Android', () => {
  test.use({ userAgent: 'Android' });

  test('earlier backup', async ({ preview }) => {
    const settings = { lastBackupAt: toTimestamp('2026-08-10T19:42') };
    await preview.openApp({ mares: [buildMare()], settings });
    await openBackupScreen(preview);
    await preview.captureScreen('backup-android');
  });
});

test('no mare', async ({ preview }) => {
  await preview.openApp();
  await preview.captureScreen('restore-welcome');
  await preview.pressControl('welcome.lookAround');
  await openBackupScreen(preview);
  await preview.captureScreen('backup-empty');
});

test('running timer', async ({ preview }) => {
  const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:52') });
  await preview.openApp({
    now: '2027-04-16T03:00',
    mares: [buildMare({ pregnancy: { foalingSession } })],
  });
  await preview.pressControl('common.minimize');
  await openBackupScreen(preview);
  await preview.captureScreen('backup-timer-running');
});

test('restore on a new phone', async ({ page, preview }) => {
  await preview.openApp();
  await openImportPreview(page);
  await preview.captureScreen('restore');
  // Stalls the import at its fifth photo file.
  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.digest = (...args) => (++callCount < 5 ? digest(...args) : new Promise(() => {}));
  });
  await preview.pressControl('backup.import.confirm');
  await preview.captureScreen('restore-progress');
});

test('restore over many mares, on a full disk', async ({ page, preview }) => {
  const names = [
    'Her Royal Highness of Kladruby nad Labem',
    'Bella',
    'Jiskra',
    'Willow',
    'Ivy',
    'Rosa',
    'Star',
  ];
  await preview.openApp({
    mares: names.map((name) => buildMare({ name })),
    standIns: { storageWrites: 'fail' },
  });
  await openBackupScreen(preview);
  await openImportPreview(page);
  await preview.captureScreen('restore-replace');
  await preview.pressControl('backup.import.confirmReplace');
  await preview.captureScreen('restore-failed');
});

test('restore an incomplete backup over unreadable records', async ({ page, preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await page.evaluate((key) => localStorage.setItem(key, '{'), MANIFEST_KEY);
  await page.reload();
  const bytes = await editBackupData(({ metadata }) => ({
    metadata: { ...metadata, missingFileNames: ['foal.jpg', 'belly.jpg'] },
  }));
  await openImportPreview(page, bytes);
  await preview.captureScreen('restore-unreadable');
});

test('wrong file', async ({ page, preview }) => {
  await preview.openApp();
  await pickBackupFile(page, buildFile('%PDF-1.7', 'Covering certificate.pdf'));
  await preview.getControl(preview.t('backup.import.chooseAnother')).waitFor();
  await preview.captureScreen('restore-rejected');
});
