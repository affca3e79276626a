import { getGuideHeading } from '@/i18n/guideText';
import { GROWTH_STAGES } from '@/models/growth';
import { GUIDE_SECTIONS } from '@/models/guides';

import { buildMare } from '../builders';
import { test } from '../preview';

const DAY_312 = '2027-03-21T10:00';
const completedChecklistKeys = ['boosters', 'foalingSite', 'worming', 'straw', 'vetPhone'];

test('every guide', async ({ preview }) => {
  const mare = buildMare({ vetPhone: '+420 601 234 567', pregnancy: { completedChecklistKeys } });
  await preview.openApp({ mares: [mare], now: DAY_312 });
  await preview.openTab('Guides');
  await preview.captureScreen('guides');
  for (const guideKey of GUIDE_SECTIONS.flatMap((section) => section.guideKeys)) {
    await preview.pressText(getGuideHeading(preview.t, guideKey).title);
    await preview.captureScreen(`guide-${guideKey}`);
    await preview.pressControl('common.back');
  }
});

test('size and the daily note on the free plan', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await preview.captureScreen('today-size');
  await preview.pressControl('growth.animals.hedgehog.size');
  await preview.captureScreen('growth-locked');
});

test('every animal at four angles', async ({ preview, page }, { project }) => {
  await preview.openApp({ mares: [buildMare()], tier: 'lifetime', now: '2026-10-30T10:00' });
  await preview.captureScreen('today-daily-note');
  await preview.pressControl('growth.animals.cat.size');
  await preview.captureScreen('growth');

  for (const angleDegrees of [0, 45, 90, 135, 180]) {
    await preview.pressControl('growth.turntable.turnRight');
    if (angleDegrees === 135) continue;
    for (const { month, animal } of GROWTH_STAGES) {
      await preview.pressText(preview.t('growth.month', { month }), 'radio');
      const path = `dist/screenshots/${project.name}/animals/${animal}-${angleDegrees}.png`;
      await page.getByTestId('turntable').screenshot({ path });
    }
  }
});

test('guides after a loss', async ({ preview }) => {
  const pregnancy = { outcome: 'lost', endDate: '2026-08-21' } as const;
  await preview.openApp({ mares: [buildMare({ pregnancy })] });
  await preview.openTab('Guides');
  await preview.captureScreen('guides-after-loss');
  await preview.pressControl('checklist.title');
  await preview.captureScreen('checklist-no-pregnancy');
});

test('the checklist of a read-only mare with a long name', async ({ preview }) => {
  const name = 'Generalissima Extracta of Willow Meadows';
  await preview.openApp({
    mares: [buildMare({ name, isArchived: true, pregnancy: { completedChecklistKeys } })],
  });
  await preview.openTab('Guides');
  await preview.pressControl('checklist.title');
  await preview.captureScreen('checklist-read-only');
});

test('about and licences', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.licences');
  await preview.captureScreen('licences');
  await preview.pressControl('licences.software.packages');
  await preview.captureScreen('packages');
  await preview.pressText('@expo-google-fonts/inter');
  await preview.captureScreen('package-licence');
});
