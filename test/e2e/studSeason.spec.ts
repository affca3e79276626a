import { expect } from '@playwright/test';

import { STORE_ACCOUNT_KEY } from '@dev/sampleData/seed';

import { test } from '../preview';

const LATER_MARES = {
  Willow: '2026-05-18',
  Hazel: '2026-05-20',
  Zora: '2026-05-22',
  Maple: '2026-05-24',
  Perla: '2026-05-26',
  Jiskra: '2026-05-28',
};

test('a stud with 8 mares goes through a season and moves to a new phone', async ({
  preview,
  page,
}, testInfo) => {
  const { pressText, openTab } = preview;

  async function saveNewMare(name, breedingDate) {
    await preview.fillField('mare.name', name);
    await preview.pickDate('breedings.date', breedingDate);
    await pressText('Save');
  }

  const openSwitcher = () => page.getByRole('button', { name: /switch mare$/ }).click();

  async function switchToMare(name) {
    await openSwitcher();
    await pressText(name);
  }

  const setStoreTier = (tier) =>
    page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [STORE_ACCOUNT_KEY, `"${tier}"`],
    );

  await test.step('adds a mare, buys Lifetime for the second and adds six more', async () => {
    await preview.openApp({ now: '2026-06-01T10:00' });
    await pressText('Add your first mare');
    await saveNewMare('Bella', '2026-05-14');
    await pressText('Continue');
    await openSwitcher();
    await pressText('Add mare');
    await pressText('Buy Lifetime');
    await saveNewMare('Luna', '2026-05-16');
    for (const [name, breedingDate] of Object.entries(LATER_MARES)) {
      await openSwitcher();
      await pressText('Add mare');
      await saveNewMare(name, breedingDate);
    }

    await expect(page.getByTestId('day-count')).toHaveText('5');
  });

  await test.step('records a loss', async () => {
    await preview.restartAt('2026-07-01T10:00');
    await switchToMare('Willow');
    await openTab('Mare');
    await pressText('Pregnancy ended');
    await pressText('She lost the pregnancy', 'radio');
    await pressText('Save');

    await expect(page.getByText('We’re sorry for your loss')).toBeVisible();
    expect((await preview.listNotificationTitles()).join()).not.toContain('Willow');
  });

  await test.step('breeds her again', async () => {
    await preview.restartAt('2026-07-20T10:00');
    await pressText('Add a breeding');
    await preview.pickDate('breedings.date', '2026-07-19');
    await pressText('Save');

    await expect(page.getByTestId('day-count')).toHaveText('2');
    await expect.poll(preview.listNotificationTitles).toContain('Willow: Pregnancy check');
  });

  await test.step('is downgraded', async () => {
    await setStoreTier('free');
    await preview.restartAt('2027-04-16T01:00');

    await expect(page.getByText('Read-only')).toBeVisible();
  });

  await test.step('has two births in one night, one of them from a read-only mare', async () => {
    await switchToMare('Bella');
    await pressText('Foaling mode');
    await pressText('Foal born');
    await preview.restartAt('2027-04-16T03:00');
    await pressText('Done: Standing');
    await pressText('Done: Nursing');
    await pressText('Minimise');
    await switchToMare('Luna');
    await pressText('Foaling mode');
    await pressText('Foal born');
    await pressText('Bella · Placenta');
    await pressText('Done: Placenta');

    await expect.poll(preview.listNotificationTitles).not.toContain('Bella: is the placenta out?');
    expect(await preview.listNotificationTitles()).toContain('Luna: is the placenta out?');
  });

  await test.step('records the second foal', async () => {
    await preview.restartAt('2027-04-16T03:55');
    for (const step of ['Standing', 'Nursing', 'Placenta']) await pressText(`Done: ${step}`);
    await pressText('Birth record');
    await pressText('Colt', 'radio');
    await preview.fillField('foals.name', 'Lancelot');
    await pressText('Save');
    await pressText('Minimise');

    await expect(preview.getControl('Lancelot')).toBeVisible();
  });

  await test.step('moves to a new phone', async () => {
    const backupPath = testInfo.outputPath('backup.zip');
    await openTab('Mare');
    await pressText('Backup');
    const download = page.waitForEvent('download');
    await page.getByTestId('backup-export-button').click();
    await (await download).saveAs(backupPath);
    const expectedTitles = await preview.listNotificationTitles();

    await preview.openApp({ now: '2027-04-16T03:55' });
    page.once('filechooser', (chooser) => chooser.setFiles(backupPath));
    await page.getByTestId('backup-import-button').click();
    await page.getByTestId('backup-confirm-button').click();

    await expect(preview.getControl('Lancelot')).toBeVisible();
    await expect.poll(preview.listNotificationTitles).toEqual(expectedTitles);
    await openSwitcher();
    await expect(page.getByRole('button', { name: /, Day \d+ of/ })).toHaveCount(6);
  });
});
