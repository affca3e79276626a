import { getGuideHeading } from '@/i18n/guideText';
import { GROWTH_STAGES } from '@/models/growth';
import { GUIDE_SECTIONS } from '@/models/guides';

import { buildMare } from '../builders';
import { test } from '../preview';

const DAY_312 = '2027-03-21T10:00';
const completedChecklistKeys = ['boosters', 'foalingSite', 'worming', 'straw', 'vetPhone'];

test('every guide', async ({ preview }) => {
  const mare = buildMare({ vetPhone: '+420 601 234 567', pregnancy: { completedChecklistKeys } });
  await preview.open({ mares: [mare], now: DAY_312 });
  await preview.openTab('Guides');
  await preview.capture('guides');
  for (const guideKey of GUIDE_SECTIONS.flatMap((section) => section.guideKeys)) {
    await preview.pressText(getGuideHeading(preview.t, guideKey).title);
    await preview.capture(`guide-${guideKey}`);
    await preview.press('common.back');
  }
});

test('size and the daily note on the free plan', async ({ preview }) => {
  await preview.open({ mares: [buildMare()] });
  await preview.capture('today-size');
  await preview.press('growth.animals.hedgehog.size');
  await preview.capture('growth-locked');
});

test('every animal at four angles', async ({ preview, page }, { project }) => {
  await preview.open({ mares: [buildMare()], tier: 'lifetime', now: '2026-10-30T10:00' });
  await preview.capture('today-daily-note');
  await preview.press('growth.animals.cat.size');
  await preview.capture('growth');

  for (const angleDegrees of [0, 45, 90, 135, 180]) {
    await preview.press('growth.turntable.turnRight');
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
  await preview.open({ mares: [buildMare({ pregnancy })] });
  await preview.openTab('Guides');
  await preview.capture('guides-after-loss');
  await preview.press('checklist.title');
  await preview.capture('checklist-no-pregnancy');
});

test('the checklist of a read-only mare with a long name', async ({ preview }) => {
  const name = 'Generalissima Extracta of Willow Meadows';
  await preview.open({
    mares: [buildMare({ name, isArchived: true, pregnancy: { completedChecklistKeys } })],
  });
  await preview.openTab('Guides');
  await preview.press('checklist.title');
  await preview.capture('checklist-read-only');
});

test('about and licences', async ({ preview }) => {
  await preview.open({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.press('mare.rows.licences');
  await preview.capture('licences');
  await preview.press('licences.software.packages');
  await preview.capture('packages');
  await preview.pressText('@expo-google-fonts/inter');
  await preview.capture('package-licence');
});
