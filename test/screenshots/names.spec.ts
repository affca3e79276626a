import { buildFoal, buildFoaledPregnancy, buildMare } from '../builders';
import { test } from '../preview';

const AFTER_BIRTH = '2027-04-20T10:00';

async function openNames(preview, setup = {}) {
  const mare = buildMare({ pregnancy: { sire: 'Cassini' } });
  await preview.openApp({ tier: 'lifetime', mares: [mare], ...setup });
  await preview.openTab('Mare');
  await preview.pressControl('mare.rows.foalNames');
}

test('names on the free plan', async ({ preview }) => {
  await openNames(preview, { tier: 'free' });
  await preview.captureScreen('names-locked');
});

test('names before the birth', async ({ preview }) => {
  await openNames(preview);
  await preview.captureScreen('names-first-visit');
  await preview.fillField('names.prefix', 'Oak');
  await preview.pressControl('names.suggest');
  await preview.captureScreen('names-results');
  await preview.pressText('Oak Bonita');
  await preview.captureScreen('names-sheet-before-birth');
  await preview.pressControl('common.cancel');
  await preview.pressControl('names.results.more');
  await preview.captureScreen('names-exhausted');
});

test('names with invalid input and no sire', async ({ preview }) => {
  await openNames(preview, { mares: [buildMare()] });
  await preview.fillField('names.prefix', 'Willowbrook Meadows Stud');
  await preview.pressControl('foals.sire', 'radio');
  await preview.pressControl('names.suggest');
  await preview.captureScreen('names-errors');
});

test('names when none is valid', async ({ preview }) => {
  await openNames(preview, { settings: { studPrefix: 'Willow Meadows' } });
  await preview.pressControl('names.suggest');
  await preview.captureScreen('names-none-valid');
});

for (const [nameService, state] of [
  ['timeout', 'loading'],
  ['fail', 'offline'],
]) {
  test(`names with the service in mode ${nameService}`, async ({ preview }) => {
    await openNames(preview, { standIns: { nameService } });
    await preview.pressControl('names.suggest');
    await preview.captureScreen(`names-${state}`);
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
  await preview.captureScreen('names-shortlist');
  await preview.pressControl('names.suggest');
  await preview.captureScreen('names-results-chosen');
  await preview.pressText('Chonita');
  await preview.captureScreen('names-sheet-twins');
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
  await preview.captureScreen('names-archived');
  await preview.pressControl('names.suggest');
  await preview.pressText('Bonita');
  await preview.captureScreen('names-sheet-archived');
});
