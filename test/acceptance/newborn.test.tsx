import { screen } from '@testing-library/react-native';

import { buildFoaledPregnancy, buildMare } from '../builders';
import { doublePressButton, pressButton, pressControl, pressTab, typeText } from '../interactions';
import { renderApp } from '../renderApp';

async function recordBirthAt(now, setup = {}) {
  const app = await renderApp({ mares: [buildMare()], now, ...setup });
  await pressButton('Foaling mode');
  await doublePressButton('Foal born');
  return app;
}

async function saveBirthRecord() {
  await pressButton('Birth record');
  await pressControl('radio', 'Filly');
  await typeText('Name', 'Amara VI-9');
  await pressButton('Save');
}

describe('Newborn 1-2-3', () => {
  it('shows the elapsed time after the app is killed for 30 minutes', async () => {
    const app = await recordBirthAt('2027-04-16T03:09');

    await app.restart('2027-04-16T03:39');

    expect(screen.getByTestId('newborn-timer')).toHaveTextContent('0:30:00');
  });

  it('counts from the estimated time of a foal found at 04:00', async () => {
    const app = await renderApp({ mares: [buildMare()], now: '2027-04-16T04:00' });
    await pressButton('Foaling mode');
    await pressButton('She has already foaled');
    await pressButton(/^Born · Time/);
    await app.answerTimePicker('03:45');

    await pressButton('Save');

    expect(screen.getByTestId('newborn-timer')).toHaveTextContent('0:15:00');
    expect(screen.getAllByText(/^By \d/).map((text) => text.props.children)).toEqual([
      'By 04:45',
      'By 05:45',
      'By 06:45',
    ]);
  });

  it('gives each overdue step its own prompt', async () => {
    const app = await recordBirthAt('2027-04-16T03:09');

    await app.advanceClockTo('2027-04-16T05:09');

    expect(screen.getAllByTestId('vet-call-prompt')).toHaveLength(2);
  });

  it('schedules a step again when it is undone', async () => {
    const app = await recordBirthAt('2027-04-16T03:09');
    await pressButton('Done: Nursing');

    await pressButton('Undo: Nursing');

    expect(app.notifier.listPendingTimers()).toContain('05:09 Bella: has the foal nursed?');
  });

  it('works for a mare that a downgrade made read-only', async () => {
    const readOnlyMare = buildMare({ name: 'Luna', breedingDate: '2026-05-20' });
    const setup = {
      mares: [buildMare(), readOnlyMare],
      settings: { selectedMareId: readOnlyMare.id },
    };
    await recordBirthAt('2027-04-16T03:09', setup);

    await pressButton('Done: Standing');
    await saveBirthRecord();
    await pressButton('Minimise');

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.getByText('Amara VI-9')).toBeOnTheScreen();
  });

  it('offers no birth record after a stillbirth', async () => {
    const app = await recordBirthAt('2027-04-16T03:09');

    await pressButton('The foal did not survive');
    await app.answerDialog('Record it');

    expect(screen.queryByRole('button', { name: 'Birth record' })).toBeNull();
  });
});

describe('a birth at 23:10 with the placenta outstanding and the app killed', () => {
  async function recordNight() {
    const app = await recordBirthAt('2027-04-15T23:10');
    await app.restart('2027-04-15T23:40');
    await pressButton('Done: Standing');
    await app.restart('2027-04-16T01:00');
    await pressButton('Done: Nursing');
    await saveBirthRecord();
    await pressButton('Minimise');
    return app;
  }

  it('has one timer notification pending, at 02:10', async () => {
    const app = await recordNight();

    screen.unmount();

    expect(app.notifier.listPendingTimers()).toEqual(['02:10 Bella: is the placenta out?']);
  });

  it('reads 4:50 with a vet prompt at 04:00', async () => {
    const app = await recordNight();

    await app.restart('2027-04-16T04:00');

    expect(screen.getByTestId('newborn-timer')).toHaveTextContent('4:50:00');
    expect(screen.getByTestId('vet-call-prompt')).toHaveTextContent(/Never pull/);
  });

  it('requests no rating while the timer runs or Newborn is open', async () => {
    const app = await recordNight();
    await app.restart('2027-04-16T04:00');

    await pressButton('Done: Placenta');

    expect(app.device.calls.reviewRequestCount).toBe(0);
  });

  it('requests one rating on Today after the last step', async () => {
    const app = await recordNight();
    await app.restart('2027-04-16T04:00');

    await pressButton('Done: Placenta');
    await pressButton('Minimise');
    await app.restart();

    expect(app.device.calls.reviewRequestCount).toBe(1);
  });
});

describe('a mare that has foaled', () => {
  const setup = {
    mares: [buildMare({ pregnancies: [buildFoaledPregnancy()] })],
    now: '2027-04-19T10:00',
  };

  it('shows the age of her foal on Today', async () => {
    await renderApp(setup);

    expect(screen.getByRole('heading', { name: '3 days old' })).toBeOnTheScreen();
  });

  it('has a foal page whose record can be edited', async () => {
    await renderApp(setup);
    await pressTab('Mare');
    await pressButton(/^Offspring/);
    await pressButton(/^Breeze/);

    await pressButton('Edit birth record');
    await pressButton('Chestnut');
    await pressButton('Save');

    expect(screen.getByText('Chestnut')).toBeOnTheScreen();
  });

  it('can have a second foal', async () => {
    await renderApp(setup);
    await pressButton(/^Breeze/);

    await pressButton('Add a second foal');
    await pressControl('radio', 'Colt');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Unnamed colt/ })).toBeOnTheScreen();
  });
});
