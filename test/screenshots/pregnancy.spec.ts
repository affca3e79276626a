import { getMareKey, MANIFEST_KEY } from '@/storage/keys';
import { SEED_GENERATION } from '@dev/sampleData/seed';

import { buildBreedings, buildFoaledPregnancy, buildMare, buildPregnancy } from '../builders';
import { test } from '../preview';

const VET = { vetName: 'MVDr. Jana Nováková', vetPhone: '+420 601 234 567' };
const LONG_NAME = 'Generalissimus Favorita z Kladrub XXIV-7';

test('onboarding', async ({ preview }) => {
  await preview.openApp();
  await preview.captureScreen('welcome');
  await preview.pressControl('mare.addFirst');
  await preview.pressControl('common.save');
  await preview.captureScreen('add-mare-errors');
  await preview.fillField('mare.name', 'Bella');
  await preview.pressControl('breedings.date');
  await preview.pressText(preview.formatDate('2026-08-27'));
  await preview.captureScreen('date-sheet');
  await preview.pressControl('common.cancel');
  await preview.pickDate('breedings.date', '2026-05-14');
  await preview.captureScreen('add-mare');
  await preview.pressControl('common.save');
  await preview.captureScreen('today-first-mare');
});

test('no mare', async ({ preview }) => {
  await preview.openApp();
  await preview.pressControl('welcome.lookAround');
  await preview.openTab('Today');
  await preview.captureScreen('today-no-mare');
  await preview.openTab('Mare');
  await preview.captureScreen('mare-none');
});

test('early pregnancy on the free plan', async ({ preview, page }) => {
  await preview.openApp({ mares: [buildMare(VET)] });
  await preview.captureScreen('today');
  await page.getByTestId('foaling-window').click();
  await preview.captureScreen('window-early');
  await preview.pressControl('common.back');
  await page.getByTestId('next-event').click();
  await preview.captureScreen('event-free');
  await preview.pressControl('common.back');
  await preview.openTab('Timeline');
  await preview.captureScreen('timeline-free');
});

test('in the window after pasture breeding', async ({ preview, page }) => {
  const breedings = buildBreedings('2026-04-20', '2026-05-14');
  await preview.openApp({
    mares: [buildMare({ name: LONG_NAME, wallpaperId: 'harvest', pregnancy: { breedings } })],
    now: '2027-04-09T07:00',
  });
  await preview.captureScreen('today-long-name');
  await page.getByTestId('foaling-window').click();
  await preview.captureScreen('window');
});

test('past day 370', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare(VET)], now: '2027-05-20T07:00' });
  await preview.captureScreen('today-past-window');
});

test('premium timeline', async ({ preview }) => {
  const pregnancy = buildPregnancy({ sire: 'Cassini' });
  Object.assign(pregnancy.events[0]!, { doneDate: '2026-05-28', note: 'one embryo' });
  Object.assign(pregnancy.events[2]!, { doneDate: '2026-10-10', batch: 'A1042' });
  await preview.openApp({
    mares: [buildMare({ pregnancies: [pregnancy] })],
    tier: 'lifetime',
    now: '2026-12-02T10:00',
  });
  await preview.openTab('Timeline');
  await preview.captureScreen('timeline');
  await preview.pressControl('events.add');
  await preview.captureScreen('event-add');
  await preview.pressControl('common.close');
  await preview.pressControl('events.templates.ehvMonth7.title');
  await preview.captureScreen('event');
  await preview.pressControl('common.back');
  await preview.setTime('2026-12-12T10:00');
  await preview.openTab('Today');
  await preview.captureScreen('today-overdue');
});

test('mare profile', async ({ preview }) => {
  const earlier = buildFoaledPregnancy({ breedingDate: '2025-05-10', birthDate: '2026-04-18' });
  const current = buildPregnancy({
    risks: ['twins'],
    sire: 'Quidam',
    breedings: buildBreedings('2026-05-12', '2026-05-14'),
  });
  await preview.openApp({ mares: [buildMare({ ...VET, pregnancies: [earlier, current] })] });
  await preview.openTab('Mare');
  await preview.captureScreen('mare');
  for (const [label, name] of [
    [preview.t('mare.edit'), 'mare-details'],
    [preview.t('pregnancy.risksTitle'), 'risks'],
    [VET.vetName, 'vet'],
  ] as const) {
    await preview.pressText(label);
    await preview.captureScreen(name);
    await preview.pressControl('common.close');
  }
  await preview.pressControl('appearance.title');
  await preview.captureScreen('appearance');
  await preview.pressControl('common.back');
  await preview.pressControl('mare.delete');
  await preview.captureScreen('mare-delete');
  await preview.pressControl('common.cancel');
  await preview.pressControl('pregnancy.earlier.title');
  await preview.captureScreen('earlier-pregnancies');
  await preview.pressText(
    preview.t('breedings.bredOn', { date: preview.formatDate('2025-05-10') }),
  );
  await preview.captureScreen('pregnancy-summary');
});

test('breedings', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.pressControl('breedings.title');
  await preview.captureScreen('breedings');
  await preview.pressControl('breedings.add');
  await preview.pickDate('breedings.date', '2026-08-01');
  await preview.pressControl('breedings.gap.answers.notInFoal', 'radio');
  await preview.captureScreen('breeding-form');
});

test('no breeding date', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare({ pregnancy: { breedings: [] } })] });
  await preview.captureScreen('today-no-breeding');
});

test('pregnancy loss', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare({ ...VET, wallpaperId: 'winter' })] });
  await preview.openTab('Mare');
  await preview.pressControl('pregnancy.end.title');
  await preview.pressControl('breedings.gap.answers.lost', 'radio');
  await preview.captureScreen('end-pregnancy');
  await preview.pressControl('common.save');
  await preview.captureScreen('today-ended');
});

test('mare switcher', async ({ preview }) => {
  const foaled = buildFoaledPregnancy({ breedingDate: '2026-04-12', birthDate: '2027-03-21' });
  await preview.openApp({
    now: '2027-04-09T07:00',
    tier: 'lifetime',
    mares: [
      buildMare(),
      buildMare({ name: 'Jiskra', breedingDate: '2026-06-02' }),
      buildMare({ name: 'Willow', breedingDate: '2026-07-10' }),
      buildMare({ name: LONG_NAME, breedingDate: '2026-08-10' }),
      buildMare({ name: 'Luna', pregnancies: [foaled] }),
      buildMare({ name: 'Hazel', pregnancy: { outcome: 'notInFoal', endDate: '2026-05-30' } }),
      buildMare({ name: 'Zora', isArchived: true, wallpaperId: 'night' }),
    ],
  });
  await preview.pressText('Bella');
  await preview.captureScreen('switcher');
  await preview.pressText('Zora');
  await preview.captureScreen('today-archived');
});

test('unreadable data', async ({ preview, page }) => {
  const corruptKey = async (key: string) => {
    await page.evaluate((storageKey) => localStorage.setItem(storageKey, '{"id":'), key);
    await page.reload();
  };
  await preview.openApp({ mares: [buildMare()] });
  await corruptKey(getMareKey(SEED_GENERATION, 'corrupt'));
  await preview.pressControl('recovery.partial.title');
  await preview.captureScreen('recovery-partial');
  await corruptKey(MANIFEST_KEY);
  await preview.getControl(preview.t('common.retry')).waitFor();
  await preview.captureScreen('recovery');
});

test('an error during rendering', async ({ preview, page }) => {
  await preview.openApp({ mares: [buildMare({ vetPhone: '601 234 567' })] });
  // The switcher normalises the mares' names while it renders.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await preview.pressText('Bella');
  await preview.getControl(preview.t('common.retry')).waitFor();
  await preview.captureScreen('crash');
});
