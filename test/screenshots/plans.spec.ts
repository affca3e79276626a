import { buildMare } from '../builders';
import { test } from '../preview';

async function openPaywall(preview, setup = {}) {
  await preview.open({ mares: [buildMare(), buildMare({ name: 'Luna' })], ...setup });
  await preview.pressText('Bella');
  await preview.press('mare.add');
}

test('paywall', async ({ preview }) => {
  await openPaywall(preview);
  await preview.capture('paywall');
  await preview.press('plans.code.title');
  await preview.fill('plans.code.label', '02AF31C9 77');
  await preview.press('plans.code.redeem');
  await preview.capture('slot-code');
});

test('paywall for a subscriber', async ({ preview }) => {
  await openPaywall(preview, { tier: 'monthly' });
  await preview.press('plans.products.extraSlot.title', 'radio');
  await preview.capture('paywall-monthly-owned');
  await preview.press('plans.products.extraSlot.buy');
  await preview.capture('paywall-success');
});

for (const billing of ['stall', 'unavailable']) {
  test(`paywall with the store in mode ${billing}`, async ({ preview }) => {
    await openPaywall(preview, { standIns: { billing } });
    await preview.capture(`paywall-store-${billing}`);
  });
}

for (const billing of ['cancel', 'fail', 'pending']) {
  test(`purchase in mode ${billing}`, async ({ preview }) => {
    await openPaywall(preview, { standIns: { billing } });
    await preview.press('plans.products.lifetime.buy');
    await preview.capture(`paywall-purchase-${billing}`);
  });
}

test('a stalled purchase', async ({ preview, page }) => {
  await openPaywall(preview);
  // The dev panel is hidden at phone width.
  await page.getByLabel('billing').selectOption('stall', { force: true });
  await preview.press('plans.products.lifetime.buy');
  await preview.capture('paywall-purchasing');
  await page.clock.fastForward('01:00');
  await page.getByText(preview.t('plans.outcomes.timedOut')).waitFor();
  await preview.capture('paywall-timed-out');
});

test('after a downgrade', async ({ preview }) => {
  const luna = buildMare({ name: 'Luna', breedingDate: '2026-06-20' });
  await preview.open({ mares: [buildMare(), luna], settings: { selectedMareId: luna.id } });
  await preview.capture('today-read-only');
  await preview.openTab('Mare');
  await preview.press('plans.title');
  await preview.capture('plan');
  await preview.press('plans.editable.title');
  await preview.capture('editable-mares');
});

test('wallpaper', async ({ preview, page }) => {
  await preview.open({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.press('appearance.title');
  await preview.press('wallpaper.change');
  await preview.press('wallpaper.presets.night', 'radio');
  await preview.capture('wallpaper');
  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await preview.press('common.photo.library');
  await page.locator('img').waitFor();
  await preview.press('wallpaper.use');
  await preview.capture('wallpaper-locked');
  await page.reload();
  await page.getByTestId('day-count').waitFor();
  await preview.capture('today-own-wallpaper');
});
