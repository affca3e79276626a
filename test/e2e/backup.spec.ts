import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import JSZip from 'jszip';

import { buildMare } from '../builders';
import { FROZEN_DATA, getFixturePath } from '../frozenData';
import { pickBackupFile } from '../pickBackupFile';
import { test } from '../preview';

async function downloadBackup(page, preview) {
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.backup');
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-export-button').click();
  return download;
}

async function restoreBackup(page, filePath) {
  await pickBackupFile(page, filePath);
  await page.getByTestId('backup-confirm-button').click();
  await page.getByTestId('day-count').waitFor();
}

test('an export downloads a zip that is named after its time', async ({ page, preview }) => {
  await preview.openApp({ mares: [buildMare()] });

  const download = await downloadBackup(page, preview);

  expect(download.suggestedFilename()).toBe('foalward-backup-2026-08-22-100000.zip');
});

test('a fresh install imports a downloaded backup', async ({ page, preview }) => {
  await preview.openApp({ mares: [buildMare({ breedingDate: '2026-08-01' })] });
  const download = await downloadBackup(page, preview);
  const filePath = await download.path();
  await preview.openApp();

  await restoreBackup(page, filePath);

  await expect(page.getByTestId('day-count')).toHaveText('22');
});

test('photos stay identical through an import, a reload and an export', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await restoreBackup(page, getFixturePath('rezipped.zip'));
  await page.reload();

  const download = await downloadBackup(page, preview);

  const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
  for (const [fileName, expectedBase64] of Object.entries(FROZEN_DATA.photos)) {
    expect(await zip.file(`photos/${fileName}`)?.async('base64')).toBe(expectedBase64);
  }
});
