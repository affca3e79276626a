import { screen } from '@testing-library/react-native';

import { getLogKey } from '@/storage/keys';
import { SEED_GENERATION } from '@dev/sampleData/seed';

import { buildLogEntry, buildLogs, buildMare } from '../builders';
import { pressButton, pressControl, pressTab, typeText } from '../interactions';
import { renderApp } from '../renderApp';

const DAY_330 = '2027-04-08T19:00';
const mare = buildMare({ vetPhone: '601 234 567', pregnancy: { risks: ['twins'] } });

async function openQuickLog(setup = {}) {
  const app = await renderApp({ mares: [mare], now: DAY_330, ...setup });
  await pressButton(/Quick log|Rychlý zápis/);
  return app;
}

function readStoredEntries(app) {
  const key = getLogKey(SEED_GENERATION, mare.pregnancies[0].id);
  return JSON.parse(app.keyValueStore.entries.get(key) ?? '[]');
}

describe('Quick log', () => {
  it('leads to the likely-foaling text and a warning for 250 ppm with twins', async () => {
    await openQuickLog();

    await typeText('Calcium', '250');
    await pressButton('Save');

    expect(screen.getByTestId('calcium-card')).toHaveTextContent(
      /250 ppm.*more likely within 24–72 h.*less reliable/,
    );
  });

  it.each([
    ['Calcium', '5000', 'Calcium must be between 0 and 1000 ppm.'],
    ['Calcium', '<50', /^Calcium: enter the nearest number/],
    ['Temperature', '100.4', /^Temperature must be between 35 and 42 °C/],
  ])('blocks %s "%s" with a message', async (label, text, expectedMessage) => {
    const app = await openQuickLog();

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredEntries(app)).toEqual([]);
  });

  it.each([
    ['en', 'Temperature', 'Save'],
    ['cs', 'Teplota', 'Uložit'],
  ])('accepts decimal commas in language %s', async (language, temperatureLabel, saveLabel) => {
    const app = await openQuickLog({ settings: { language } });

    await typeText('pH', '7,2');
    await typeText(temperatureLabel, '37,8');
    await pressButton(saveLabel);

    expect(readStoredEntries(app)).toMatchObject([{ ph: 7.2, temperatureCelsius: 37.8 }]);
  });

  it('accepts 100.4 after a switch to °F', async () => {
    const app = await openQuickLog();
    await typeText('Temperature', '100.4');

    await pressButton('Unit °C, switch');
    await pressButton('Save');

    expect(readStoredEntries(app)).toMatchObject([{ temperatureCelsius: 38 }]);
  });

  it('remembers the unit after a restart', async () => {
    const app = await openQuickLog();
    await pressButton('Unit ppm, switch');

    await app.restart();
    await pressButton('Quick log');

    expect(screen.getByRole('button', { name: 'Unit °dH, switch' })).toBeOnTheScreen();
  });

  it('does not change a stored reading when its unit is switched', async () => {
    const logs = buildLogs(mare, [buildLogEntry('2027-04-08T06:00', { calciumPpm: 51 })]);
    const app = await renderApp({ mares: [mare], logs, now: DAY_330 });
    await pressTab('Log');
    await pressButton('06:00, 51 ppm');

    await pressButton('Unit ppm, switch');
    await pressButton('Save');

    expect(readStoredEntries(app)).toMatchObject([{ calciumPpm: 51 }]);
  });

  it('appends tags to the typed note', async () => {
    await openQuickLog();
    await typeText('Note', 'Pawing');

    await pressButton('Restless');
    await pressButton('Sweating');

    expect(screen.getByDisplayValue('Pawing. Restless. Sweating.')).toBeOnTheScreen();
  });

  it('stores a choice as its key', async () => {
    const app = await openQuickLog();

    await pressControl('radio', 'Yellow, sticky');
    await pressButton('Save');

    expect(readStoredEntries(app)).toMatchObject([{ milk: 'yellowSticky' }]);
  });

  it('records the time of saving when the form was opened hours earlier', async () => {
    const app = await openQuickLog({ now: '2027-04-08T09:00' });
    await app.advanceClockTo('2027-04-08T19:30');

    await typeText('Calcium', '100');
    await pressButton('Save');

    expect(screen.getByTestId('calcium-card')).toHaveTextContent(/Today, 19:30/);
  });

  it('refuses a time in the future', async () => {
    const app = await openQuickLog();
    await typeText('Calcium', '100');
    await pressButton(/^When · Time/);
    await app.answerTimePicker('19:05');

    await pressButton('Save');

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  });

  it('refuses an entry with no field', async () => {
    await openQuickLog();

    await pressButton('Save');

    expect(screen.getByText('Fill in at least one thing to save.')).toBeOnTheScreen();
  });

  it('prompts a vet call for wax before day 320', async () => {
    const app = await openQuickLog({ now: '2027-03-20T19:00' });
    await pressControl('radio', 'Waxing');

    await pressButton('Save');
    await pressButton(/^Call vet/);

    expect(app.device.calls.dialledNumbers).toEqual(['601234567']);
  });
});
