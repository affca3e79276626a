import { getMareKey, MANIFEST_KEY } from '@/storage/keys';
import { SEED_GENERATION } from '@dev/sampleData/seed';

import { buildBreedings, buildFoaledPregnancy, buildMare, buildPregnancy } from '../builders';
import { test } from '../preview';

const VET = { vetName: 'MVDr. Jana Nováková', vetPhone: '+420 601 234 567' };
const LONG_NAME = 'Generalissimus Favorita z Kladrub XXIV-7';

test('onboarding', async ({ preview }) => {
  await preview.open();
  await preview.capture('welcome');
  await preview.press('mare.addFirst');
  await preview.press('common.save');
  await preview.capture('add-mare-errors');
  await preview.fill('mare.name', 'Bella');
  await preview.press('breedings.date');
  await preview.pressText(preview.formatDate('2026-08-27'));
  await preview.capture('date-sheet');
  await preview.press('common.cancel');
  await preview.pickDate('breedings.date', '2026-05-14');
  await preview.capture('add-mare');
  await preview.press('common.save');
  await preview.capture('today-first-mare');
});

test('no mare', async ({ preview }) => {
  await preview.open();
  await preview.press('welcome.lookAround');
  await preview.openTab('Today');
  await preview.capture('today-no-mare');
  await preview.openTab('Mare');
  await preview.capture('mare-none');
});

test('early pregnancy on the free plan', async ({ preview, page }) => {
  await preview.open({ mares: [buildMare(VET)] });
  await preview.capture('today');
  await page.getByTestId('foaling-window').click();
  await preview.capture('window-early');
  await preview.press('common.back');
  await page.getByTestId('next-event').click();
  await preview.capture('event-free');
  await preview.press('common.back');
  await preview.openTab('Timeline');
  await preview.capture('timeline-free');
});

test('in the window after pasture breeding', async ({ preview, page }) => {
  const breedings = buildBreedings('2026-04-20', '2026-05-14');
  await preview.open({
    mares: [buildMare({ name: LONG_NAME, wallpaperId: 'harvest', pregnancy: { breedings } })],
    now: '2027-04-09T07:00',
  });
  await preview.capture('today-long-name');
  await page.getByTestId('foaling-window').click();
  await preview.capture('window');
});

test('past day 370', async ({ preview }) => {
  await preview.open({ mares: [buildMare(VET)], now: '2027-05-20T07:00' });
  await preview.capture('today-past-window');
});

test('premium timeline', async ({ preview }) => {
  const pregnancy = buildPregnancy({ sire: 'Cassini' });
  Object.assign(pregnancy.events[0]!, { doneDate: '2026-05-28', note: 'one embryo' });
  Object.assign(pregnancy.events[2]!, { doneDate: '2026-10-10', batch: 'A1042' });
  await preview.open({
    mares: [buildMare({ pregnancies: [pregnancy] })],
    tier: 'lifetime',
    now: '2026-12-02T10:00',
  });
  await preview.openTab('Timeline');
  await preview.capture('timeline');
  await preview.press('events.add');
  await preview.capture('event-add');
  await preview.press('common.close');
  await preview.press('events.templates.ehvMonth7.title');
  await preview.capture('event');
  await preview.press('common.back');
  await preview.setTime('2026-12-12T10:00');
  await preview.openTab('Today');
  await preview.capture('today-overdue');
});

test('mare profile', async ({ preview }) => {
  const earlier = buildFoaledPregnancy({ breedingDate: '2025-05-10', birthDate: '2026-04-18' });
  const current = buildPregnancy({
    risks: ['twins'],
    sire: 'Quidam',
    breedings: buildBreedings('2026-05-12', '2026-05-14'),
  });
  await preview.open({ mares: [buildMare({ ...VET, pregnancies: [earlier, current] })] });
  await preview.openTab('Mare');
  await preview.capture('mare');
  for (const [label, name] of [
    [preview.t('mare.edit'), 'mare-details'],
    [preview.t('pregnancy.risksTitle'), 'risks'],
    [VET.vetName, 'vet'],
  ] as const) {
    await preview.pressText(label);
    await preview.capture(name);
    await preview.press('common.close');
  }
  await preview.press('appearance.title');
  await preview.capture('appearance');
  await preview.press('common.back');
  await preview.press('mare.delete');
  await preview.capture('mare-delete');
  await preview.press('common.cancel');
  await preview.press('pregnancy.earlier.title');
  await preview.capture('earlier-pregnancies');
  await preview.pressText(
    preview.t('breedings.bredOn', { date: preview.formatDate('2025-05-10') }),
  );
  await preview.capture('pregnancy-summary');
});

test('breedings', async ({ preview }) => {
  await preview.open({ mares: [buildMare()] });
  await preview.openTab('Mare');
  await preview.press('breedings.title');
  await preview.capture('breedings');
  await preview.press('breedings.add');
  await preview.pickDate('breedings.date', '2026-08-01');
  await preview.press('breedings.gap.answers.notInFoal', 'radio');
  await preview.capture('breeding-form');
});

test('no breeding date', async ({ preview }) => {
  await preview.open({ mares: [buildMare({ pregnancy: { breedings: [] } })] });
  await preview.capture('today-no-breeding');
});

test('pregnancy loss', async ({ preview }) => {
  await preview.open({ mares: [buildMare({ ...VET, wallpaperId: 'winter' })] });
  await preview.openTab('Mare');
  await preview.press('pregnancy.end.title');
  await preview.press('breedings.gap.answers.lost', 'radio');
  await preview.capture('end-pregnancy');
  await preview.press('common.save');
  await preview.capture('today-ended');
});

test('mare switcher', async ({ preview }) => {
  const foaled = buildFoaledPregnancy({ breedingDate: '2026-04-12', birthDate: '2027-03-21' });
  await preview.open({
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
  await preview.capture('switcher');
  await preview.pressText('Zora');
  await preview.capture('today-archived');
});

test('unreadable data', async ({ preview, page }) => {
  const corruptKey = async (key: string) => {
    await page.evaluate((storageKey) => localStorage.setItem(storageKey, '{"id":'), key);
    await page.reload();
  };
  await preview.open({ mares: [buildMare()] });
  await corruptKey(getMareKey(SEED_GENERATION, 'corrupt'));
  await preview.press('recovery.partial.title');
  await preview.capture('recovery-partial');
  await corruptKey(MANIFEST_KEY);
  await preview.getControl(preview.t('common.retry')).waitFor();
  await preview.capture('recovery');
});
