import { HOUR_MS } from '@/models/dates';

import { buildLogEntry, buildLogs, buildMare, toTimestamp } from '../builders';
import { test } from '../preview';

const NOW = '2027-04-09T07:00';
const mare = buildMare({ vetPhone: '+420 601 234 567', pregnancy: { risks: ['twins'] } });

/** Readings `intervalHours` apart that end at 06:40 today. */
function buildReadings(values: number[], intervalHours: number) {
  return values.map((calciumPpm, index) => {
    const ageMs = (values.length - 1 - index) * intervalHours * HOUR_MS;
    return buildLogEntry(NOW, { calciumPpm, observedAt: toTimestamp('2027-04-09T06:40') - ageMs });
  });
}

test('the final weeks', async ({ preview }) => {
  const entries = buildReadings([25, 25, 50, 50, 75, 100, 100, 125, 175, 250], 20);
  const note = `${preview.t('log.tags.restless')}. ${preview.t('log.tags.softTailHead')}.`;
  Object.assign(entries[9]!, {
    ph: 6.6,
    temperatureCelsius: 37.6,
    milk: 'cloudy',
    udder: 'full',
    note,
  });
  Object.assign(entries[8]!, { ph: 7, temperatureCelsius: 38.7, milk: 'yellowSticky' });
  await preview.openApp({
    mares: [mare],
    logs: buildLogs(mare, entries),
    tier: 'lifetime',
    now: NOW,
  });
  await preview.captureScreen('today-window');
  await preview.pressControl('log.quickLog');
  await preview.fillField('log.fields.calciumPpm', '5000');
  await preview.fillField('log.fields.ph', '6,6');
  await preview.fillField('log.fields.temperatureCelsius', '100.4');
  await preview.pressControl('log.milkChoices.cloudy', 'radio');
  await preview.captureScreen('quick-log');
  await preview.pressControl('common.save');
  await preview.captureScreen('quick-log-errors');
  await preview.pressControl('common.close');
  await preview.pressControl('common.discard.confirm');
  await preview.openTab('Log');
  await preview.captureScreen('log');
});

test('the log on the free plan', async ({ preview }) => {
  await preview.openApp({ mares: [buildMare()], now: '2027-03-14T19:00' });
  await preview.captureScreen('today-final-weeks');
  await preview.openTab('Log');
  await preview.captureScreen('log-empty');
  await preview.pressControl('log.addFirst');
  await preview.pressControl('log.udderChoices.waxing', 'radio');
  await preview.pressControl('common.save');
  await preview.captureScreen('log-vet-prompt');
  await preview.pressControl('common.close');
  await preview.captureScreen('log-free');
});

const CHART_CASES = {
  'no-reading': [buildLogEntry('2027-04-09T06:40', { ph: 6.2 })],
  'one-reading': buildReadings([125], 24),
  extremes: buildReadings([0, 1000], 24),
  'one-day': buildReadings([100, 150, 175, 300], 2),
  '120-readings': buildReadings(
    Array.from({ length: 120 }, (_, index) => Math.round(index ** 3 / 4000) + (index % 3) * 12),
    12,
  ),
};

for (const [name, entries] of Object.entries(CHART_CASES)) {
  test(`chart with ${name}`, async ({ preview }) => {
    await preview.openApp({
      mares: [mare],
      logs: buildLogs(mare, entries),
      tier: 'lifetime',
      now: NOW,
    });
    await preview.openTab('Log');
    await preview.captureScreen(`log-chart-${name}`);
  });
}
