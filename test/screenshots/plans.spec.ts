import { buildMare } from '../builders';
import { test } from '../preview';

async function openPaywall(preview, setup = {}) {
  await preview.openApp({ mares: [buildMare(), buildMare({ name: 'Luna' })], ...setup });
  await preview.pressText('Bella');
  await preview.pressControl('mare.add');
}

test('paywall', async ({ preview }) => {
  await openPaywall(preview);
  await preview.captureScreen('paywall');
  await preview.pressControl('plans.code.title');
  await preview.fillField('plans.code.label', '02AF31C9 77');
  await preview.pressControl('plans.code.redeem');
  await preview.captureScreen('slot-code');
});

test('paywall for a subscriber', async ({ preview }) => {
  await openPaywall(preview, { tier: 'monthly' });
  await preview.pressControl('plans.products.extraSlot.title', 'radio');
  await preview.captureScreen('paywall-monthly-owned');
  await preview.pressControl('plans.products.extraSlot.buy');
  await preview.captureScreen('paywall-success');
});

for (const billing of ['stall', 'unavailable']) {
  test(`paywall with the store in mode ${billing}`, async ({ preview }) => {
    await openPaywall(preview, { standIns: { billing } });
    await preview.captureScreen(`paywall-store-${billing}`);
  });
}

for (const billing of ['cancel', 'fail', 'pending']) {
  test(`purchase in mode ${billing}`, async ({ preview }) => {
    await openPaywall(preview, { standIns: { billing } });
    await preview.pressControl('plans.products.lifetime.buy');
    await preview.captureScreen(`paywall-purchase-${billing}`);
  });
}

test('a stalled purchase', async ({ preview, page }) => {
  await openPaywall(preview);
  // The dev panel is hidden at phone width.
  await page.getByLabel('billing').selectOption('stall', { force: true });
  await preview.pressControl('plans.products.lifetime.buy');
  await preview.captureScreen('paywall-purchasing');
  await page.clock.fastForward('01:00');
  await page.getByText(preview.t('plans.outcomes.timedOut')).waitFor();
  await preview.captureScreen('paywall-timed-out');
});

test('after a downgrade', async ({ preview }) => {
  const luna = buildMare({ name: 'Luna', breedingDate: '2026-06-20' });
  await preview.openApp({ mares: [buildMare(), luna], settings: { selectedMareId: luna.id } });
  await preview.captureScreen('today-read-only');
  await preview.openTab('Mare');
  await preview.pressControl('plans.title');
  await preview.captureScreen('plan');
  await preview.pressControl('plans.editable.title');
  await preview.captureScreen('editable-mares');
});

test('wallpaper', async ({ preview, page }) => {
  await preview.openApp({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.pressControl('appearance.title');
  await preview.pressControl('wallpaper.change');
  await preview.pressControl('wallpaper.presets.night', 'radio');
  await preview.captureScreen('wallpaper');
  page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await preview.pressControl('common.photo.library');
  await page.locator('img').waitFor();
  await preview.pressControl('wallpaper.use');
  await preview.captureScreen('wallpaper-locked');
  await page.reload();
  await page.getByTestId('day-count').waitFor();
  await preview.captureScreen('today-own-wallpaper');
});
