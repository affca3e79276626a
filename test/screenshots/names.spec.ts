import { buildFoal, buildFoaledPregnancy, buildMare } from '../builders';
import { test } from '../preview';

const AFTER_BIRTH = '2027-04-20T10:00';

async function openNames(preview, setup = {}) {
  const mare = buildMare({ pregnancy: { sire: 'Cassini' } });
  await preview.open({ tier: 'lifetime', mares: [mare], ...setup });
  await preview.openTab('Mare');
  await preview.press('mare.rows.foalNames');
}

test('names on the free plan', async ({ preview }) => {
  await openNames(preview, { tier: 'free' });
  await preview.capture('names-locked');
});

test('names before the birth', async ({ preview }) => {
  await openNames(preview);
  await preview.capture('names-first-visit');
  await preview.fill('names.prefix', 'Oak');
  await preview.press('names.suggest');
  await preview.capture('names-results');
  await preview.pressText('Oak Bonita');
  await preview.capture('names-sheet-before-birth');
  await preview.press('common.cancel');
  await preview.press('names.results.more');
  await preview.capture('names-exhausted');
});

test('names with invalid input and no sire', async ({ preview }) => {
  await openNames(preview, { mares: [buildMare()] });
  await preview.fill('names.prefix', 'Willowbrook Meadows Stud');
  await preview.press('foals.sire', 'radio');
  await preview.press('names.suggest');
  await preview.capture('names-errors');
});

test('names when none is valid', async ({ preview }) => {
  await openNames(preview, { settings: { studPrefix: 'Willow Meadows' } });
  await preview.press('names.suggest');
  await preview.capture('names-none-valid');
});

for (const [nameService, state] of [
  ['timeout', 'loading'],
  ['fail', 'offline'],
]) {
  test(`names with the service in mode ${nameService}`, async ({ preview }) => {
    await openNames(preview, { standIns: { nameService } });
    await preview.press('names.suggest');
    await preview.capture(`names-${state}`);
  });
}

test('names for twins, with a shortlist and long names', async ({ preview }) => {
  const pregnancy = buildFoaledPregnancy({
    sire: 'Generalissimus Aversa XLIX z Kladrub nad Labem',
    foals: [buildFoal({ name: 'Chella Aurora' }), buildFoal({ name: undefined })],
  });
  await openNames(preview, {
    now: AFTER_BIRTH,
    mares: [
      buildMare({ name: 'Charlotta z Vysočiny u Starého rybníka', pregnancies: [pregnancy] }),
    ],
    settings: { shortlistedNames: ['Chella Aurora', 'Chonita', 'Bianca of the Valley'] },
  });
  await preview.capture('names-shortlist');
  await preview.press('names.suggest');
  await preview.capture('names-results-chosen');
  await preview.pressText('Chonita');
  await preview.capture('names-sheet-twins');
});

test('names for an archived mare', async ({ preview }) => {
  const mare = buildMare({
    isArchived: true,
    breedType: 'american',
    pregnancies: [buildFoaledPregnancy()],
  });
  await openNames(preview, {
    now: AFTER_BIRTH,
    mares: [mare],
    settings: { selectedMareId: mare.id },
  });
  await preview.capture('names-archived');
  await preview.press('names.suggest');
  await preview.pressText('Bonita');
  await preview.capture('names-sheet-archived');
});
