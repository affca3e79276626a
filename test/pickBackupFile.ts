import type { FileChooser, Page } from '@playwright/test';

/** Presses the import button of the visible screen and answers the browser's file chooser. */
export async function pickBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-import-button').last().click();
  await (await fileChooser).setFiles(file);
}
