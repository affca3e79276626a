import { expect, test } from '@playwright/test';

import { toTimestamp } from '../builders';

async function openSeededPreview(page, now, query = '') {
  await page.clock.install({ time: toTimestamp(now) });
  await page.goto(`/?breedingDate=2026-05-14${query}`);
  await page.getByTestId('day-count').waitFor();
}

test('the query string seeds a mare and opens Today', async ({ page }) => {
  await openSeededPreview(page, '2026-08-22T10:00', '&language=cs&mareCount=100&tier=lifetime');

  await expect(page.getByTestId('day-count')).toHaveText('101');
  await expect(page.getByTestId('foaling-window')).toContainText('29. 3. – 18. 5. 2027');
});

test('pending notifications are published with ISO times', async ({ page }) => {
  await openSeededPreview(page, '2026-10-01T10:00');

  await expect
    .poll(() => page.evaluate(() => window.foalwardDev.getPendingNotifications()[0]))
    .toMatchObject({ fireAt: '2026-10-03T07:00:00.000Z', title: 'Bella: EHV vaccine, month 5' });
});

test('a calcium reading takes three taps and survives a reload', async ({ page }) => {
  await openSeededPreview(page, '2027-04-08T19:00', '&risks=twins');

  await page.getByTestId('quick-log-button').click();
  await page.getByTestId('calcium-input').click();
  await page.keyboard.type('250');
  await page.getByTestId('save-button').click();
  await page.getByTestId('calcium-card').waitFor();
  await page.reload();

  await expect(page.getByTestId('calcium-card')).toContainText(/250 ppm.*less reliable/);
});

test('the vet prompt appears at 20:00 after a reload, offline', async ({ page, context }) => {
  await openSeededPreview(page, '2027-04-16T02:00');
  await page.clock.setFixedTime(toTimestamp('2027-04-16T02:47'));
  await page.getByTestId('foaling-mode-button').click();
  await page.getByTestId('stage-two-start-button').click();
  await page.clock.setFixedTime(toTimestamp('2027-04-16T03:06:59'));
  await page.reload();
  await expect(page.getByTestId('stage-two-timer')).toHaveText('19:59');
  await expect(page.getByTestId('vet-call-prompt')).toBeHidden();

  await context.setOffline(true);
  await page.clock.setFixedTime(toTimestamp('2027-04-16T03:07'));

  await expect(page.getByTestId('vet-call-prompt')).toBeVisible();
});

test('the newborn timer continues after a reload', async ({ page }) => {
  await openSeededPreview(page, '2027-04-16T03:09');
  await page.getByTestId('foaling-mode-button').click();
  await page.getByTestId('foal-born-button').click();

  await page.clock.fastForward('30:00');
  await page.reload();

  await expect(page.getByTestId('newborn-timer')).toHaveText(/^0:30:\d\d$/);
});

test('Foaling mode is visible without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openSeededPreview(page, '2027-03-09T10:00', '&language=cs');

  await expect(page.getByTestId('foaling-mode-button')).toBeInViewport({ ratio: 1 });
});

test('the dev panel of a wide window shifts the clock', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSeededPreview(page, '2026-08-22T10:00');

  await page.getByLabel(/^Clock/).selectOption('+30 d');

  await expect(page.getByTestId('day-count')).toHaveText('131');
});
