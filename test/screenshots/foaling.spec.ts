import { buildFoalingSession, buildMare, toTimestamp } from '../builders';
import { test } from '../preview';

const NOW = '2027-04-16T02:47';
const bella = buildMare({ vetPhone: '+420 601 234 567' });

test('a foaling', async ({ preview, page }) => {
  const { t } = preview;
  await preview.openApp({ mares: [bella], now: NOW });
  await preview.pressControl('foaling.mode');
  await preview.captureScreen('foaling');
  await preview.pressControl('foaling.whiteSac.title');
  await preview.setTime('2027-04-16T02:53:20');
  await preview.captureScreen('foaling-stage-two');
  await preview.setTime('2027-04-16T03:07:14');
  await preview.captureScreen('foaling-overdue');
  await preview.setTime('2027-04-16T03:09');
  await preview.pressControl('foaling.foalBorn');
  await preview.captureScreen('newborn');
  await preview.setTime('2027-04-16T03:51');
  await preview.pressText(`${t('common.done')}: ${t('foaling.timers.stand')}`);
  await preview.setTime('2027-04-16T05:15:31');
  await page.reload();
  await page.getByTestId('newborn-timer').waitFor();
  await preview.captureScreen('newborn-overdue');
  await preview.pressControl('foaling.times.title');
  await preview.captureScreen('foaling-times');
  await preview.pressText(`${t('foaling.times.fields.bornAt')} · ${t('common.time')}`);
  await preview.captureScreen('time-sheet');
  await preview.pressControl('common.cancel');
  await preview.pressControl('common.close');
  await preview.pressControl('foals.birthRecord');
  await preview.pressControl('foals.sexes.filly', 'radio');
  await preview.fillField('foals.name', 'Breeze');
  await preview.pressControl('foals.colours.filly.bay');
  await preview.captureScreen('birth-record');
  await preview.pressControl('common.save');
  await preview.pressControl('common.minimize');
  await preview.captureScreen('today-foaled');
  await preview.openTab('Mare');
  await preview.pressControl('foals.offspring');
  await preview.captureScreen('offspring');
  await preview.pressText('Breeze');
  await preview.captureScreen('foal');
});

test('a red bag with a second mare foaling and nothing set up', async ({ preview }) => {
  const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:40') });
  await preview.openApp({
    mares: [buildMare(), buildMare({ name: 'Luna', pregnancy: { foalingSession } })],
    tier: 'monthly',
    now: NOW,
    standIns: { notificationPermission: 'blocked', storageWrites: 'fail', phoneCalls: 'fail' },
  });
  await preview.pressControl('common.minimize');
  await preview.pressControl('foaling.mode');
  await preview.pressControl('foaling.redBag.title');
  await preview.captureScreen('foaling-red-bag');
  await preview.pressControl('vet.call');
  await preview.fillField('vet.phone', '601 234 567');
  await preview.captureScreen('call-vet-sheet');
  await preview.pressControl('vet.saveAndCall');
  await preview.pressControl('foaling.stillbirth.label');
  await preview.pressControl('foaling.stillbirth.confirm');
  await preview.captureScreen('newborn-stillbirth');
  await preview.pressControl('common.minimize');
  await preview.captureScreen('today-stillbirth');
  await preview.openTab('Mare');
  await preview.pressControl('foals.offspring');
  await preview.captureScreen('offspring-empty');
});
