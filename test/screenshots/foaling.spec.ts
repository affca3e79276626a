import { buildFoalingSession, buildMare, toTimestamp } from '../builders';
import { test } from '../preview';

const NOW = '2027-04-16T02:47';
const bella = buildMare({ vetPhone: '+420 601 234 567' });

test('a foaling', async ({ preview, page }) => {
  const { t } = preview;
  await preview.open({ mares: [bella], now: NOW });
  await preview.press('foaling.mode');
  await preview.capture('foaling');
  await preview.press('foaling.whiteSac.title');
  await preview.setTime('2027-04-16T02:53:20');
  await preview.capture('foaling-stage-two');
  await preview.setTime('2027-04-16T03:07:14');
  await preview.capture('foaling-overdue');
  await preview.setTime('2027-04-16T03:09');
  await preview.press('foaling.foalBorn');
  await preview.capture('newborn');
  await preview.setTime('2027-04-16T03:51');
  await preview.pressText(`${t('common.done')}: ${t('foaling.timers.stand')}`);
  await preview.setTime('2027-04-16T05:15:31');
  await page.reload();
  await page.getByTestId('newborn-timer').waitFor();
  await preview.capture('newborn-overdue');
  await preview.press('foaling.times.title');
  await preview.capture('foaling-times');
  await preview.pressText(`${t('foaling.times.fields.bornAt')} · ${t('common.time')}`);
  await preview.capture('time-sheet');
  await preview.press('common.cancel');
  await preview.press('common.close');
  await preview.press('foals.birthRecord');
  await preview.press('foals.sexes.filly', 'radio');
  await preview.fill('foals.name', 'Breeze');
  await preview.press('foals.colours.filly.bay');
  await preview.capture('birth-record');
  await preview.press('common.save');
  await preview.press('common.minimize');
  await preview.capture('today-foaled');
  await preview.openTab('Mare');
  await preview.press('foals.offspring');
  await preview.capture('offspring');
  await preview.pressText('Breeze');
  await preview.capture('foal');
});

test('a red bag with a second mare foaling and nothing set up', async ({ preview }) => {
  const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:40') });
  await preview.open({
    mares: [buildMare(), buildMare({ name: 'Luna', pregnancy: { foalingSession } })],
    tier: 'monthly',
    now: NOW,
    standIns: { notificationPermission: 'blocked', storageWrites: 'fail', phoneCalls: 'fail' },
  });
  await preview.press('common.minimize');
  await preview.press('foaling.mode');
  await preview.press('foaling.redBag.title');
  await preview.capture('foaling-red-bag');
  await preview.press('vet.call');
  await preview.fill('vet.phone', '601 234 567');
  await preview.capture('call-vet-sheet');
  await preview.press('vet.saveAndCall');
  await preview.press('foaling.stillbirth.label');
  await preview.press('foaling.stillbirth.confirm');
  await preview.capture('newborn-stillbirth');
  await preview.press('common.minimize');
  await preview.capture('today-stillbirth');
  await preview.openTab('Mare');
  await preview.press('foals.offspring');
  await preview.capture('offspring-empty');
});
