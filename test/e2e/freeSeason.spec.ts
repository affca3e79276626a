import { expect } from '@playwright/test';

import { test } from '../preview';

test.use({ locale: 'cs-CZ' });

test('a Czech owner on the free plan installs on day 250 and sees her foal born', async ({
  preview,
  page,
}) => {
  const { pressText } = preview;

  await test.step('adds her mare', async () => {
    await preview.openApp({ now: '2027-01-09T10:00' });
    await pressText('Přidat první klisnu');
    await page.keyboard.type('Jiskra');
    await preview.pickDate('breedings.date', '2026-05-05');
    await pressText('Uložit');
    await pressText('Pokračovat');

    await expect(page.getByTestId('day-count')).toHaveText('250');
    await expect(page.getByTestId('pregnancy-age')).toHaveText('8 měsíců, 6 dní');
    await expect(page.getByTestId('foaling-window')).toContainText('20. 3. – 9. 5. 2027');
    await expect(page.getByTestId('next-event')).toContainText('Očkování EHV, 9. měsíc');
  });

  await test.step('sets a farrier reminder', async () => {
    await pressText('Připomínky');
    await pressText('Přidat připomínku');
    await pressText('Podkovář');
    await pressText('Každých 8 týdnů', 'radio');
    await pressText('Uložit');

    await expect.poll(preview.listNotificationTitles).toContain('Jiskra: Podkovář');
  });

  await test.step('is asked for the number of her vet on day 300', async () => {
    await preview.restartAt('2027-02-28T18:00');
    await pressText('Přidejte číslo na veterináře');
    await page.keyboard.type('+420 601 234 567');
    await pressText('Uložit');

    await expect(page.getByTestId('calcium-card')).toContainText('Od 310. dne');
  });

  await test.step('logs a reading in German degrees', async () => {
    await preview.restartAt('2027-04-06T19:00');
    await pressText('Rychlý zápis');
    await pressText('Jednotka ppm');
    await page.getByTestId('calcium-input').fill('14');
    await page.getByTestId('ph-input').fill('6,4');
    await pressText('Uložit');

    await expect(page.getByTestId('calcium-card')).toContainText(/250 ppm.*24–72 h/);
  });

  await test.step('calls the vet at 20 minutes', async () => {
    await preview.restartAt('2027-04-07T02:47');
    await pressText('Režim porodu');
    await pressText('Bílý vak');
    await preview.restartAt('2027-04-07T03:07');
    await expect(page.getByTestId('vet-call-prompt')).toContainText('Ihned volejte veterináře');
    await pressText('Volat veterináře');

    await expect(page.getByText('tel:+420601234567')).toBeVisible();
  });

  await test.step('records the birth and the three steps', async () => {
    await pressText('Hříbě je venku');
    await preview.restartAt('2027-04-07T04:00');
    for (const step of ['Vstání', 'Lůžko', 'Napití']) await pressText(`Hotovo: ${step}`);
    await pressText('Záznam o narození');
    await pressText('Klisnička', 'radio');
    await preview.fillField('foals.name', 'Jitřenka');
    await pressText('Uložit');
    await pressText('Skrýt');
    await preview.restartAt('2027-04-09T10:00');

    await expect(page.getByRole('heading', { name: '2 dny na světě' })).toBeVisible();
    await expect(preview.getControl('Jitřenka')).toBeVisible();
  });

  await test.step('keeps only her own reminder', async () => {
    expect([...new Set(await preview.listNotificationTitles())]).toEqual([
      'Jiskra: Podkovář',
      'Otevřete aplikaci, ať upozornění chodí dál',
    ]);
  });
});
