import { screen } from '@testing-library/react-native';

import { buildMare, toTimestamp } from '../builders';
import { pickDate, pressButton, pressTab, typeText } from '../interactions';
import { renderApp } from '../renderApp';

async function openTimeline(setup = {}) {
  const app = await renderApp({
    mares: [buildMare()],
    tier: 'lifetime',
    now: '2026-10-12T10:00',
    ...setup,
  });
  await pressTab('Timeline');
  return app;
}

const queryRow = (name) => screen.queryByRole('button', { name });

describe('Timeline on the free plan', () => {
  it('lists only the next event', async () => {
    await openTimeline({ tier: 'free' });

    expect(screen.getAllByText(/^EHV/).map((text) => text.props.children)).toEqual([
      'EHV vaccine, month 7',
    ]);
  });

  it('shows nothing as overdue', async () => {
    await openTimeline({ tier: 'free' });

    expect(screen.queryByText(/overdue/i, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Timeline on a premium plan', () => {
  it('marks a missed visit as overdue', async () => {
    await openTimeline();

    expect(queryRow(/month 5.*Overdue$/)).toBeOnTheScreen();
  });

  it('records the date, vaccine, batch and vet of a visit', async () => {
    await openTimeline();
    await pressButton(/^EHV vaccine, month 5/);
    await typeText('Vaccine', 'Equip');
    await typeText('Batch', 'A1042');
    await typeText('Done by', 'Dr Novak');

    await pressButton('Mark as done');

    expect(screen.getByText('12 Oct 2026 · Equip · batch A1042 · Dr Novak')).toBeOnTheScreen();
  });

  it('undoes a tick', async () => {
    await openTimeline();
    await pressButton(/^EHV vaccine, month 5/);
    await pressButton('Mark as done');

    await pressButton('Undo');

    expect(screen.getByText('Bella · 0 of 5 visits done')).toBeOnTheScreen();
  });

  async function moveSecondDose() {
    await openTimeline();
    await pressButton(/^EHV vaccine, month 7/);
    await pressButton('Move date');
    await pickDate('Date', '2026-12-14');
    await pressButton('Save');
  }

  it('moves a date', async () => {
    await moveSecondDose();

    expect(screen.getByText('14 Dec 2026 · day 215')).toBeOnTheScreen();
  });

  it('resets a moved date', async () => {
    await moveSecondDose();
    await pressButton('Move date');

    await pressButton('Reset to the usual date');

    expect(screen.getByText('9 Dec 2026 · day 210')).toBeOnTheScreen();
  });

  it('adds a custom event', async () => {
    await openTimeline();
    await pressButton('Add event');
    await typeText('Title', 'Autumn check');
    await pickDate('Date', '2026-10-20');

    await pressButton('Save');

    expect(queryRow(/^Autumn check, 20 Oct 2026/)).toBeOnTheScreen();
  });

  it('adds a preset in one tap', async () => {
    await openTimeline();
    await pressButton('Add event');

    await pressButton(/^Pre-foaling boosters/);

    expect(queryRow('Pre-foaling boosters, 14 Mar 2027 · day 305')).toBeOnTheScreen();
  });

  it('keeps the note about visits before tracking dismissed after a restart', async () => {
    const mare = buildMare({ pregnancy: { createdAt: toTimestamp('2026-10-12T09:00') } });
    const app = await openTimeline({ mares: [mare] });

    await pressButton('Got it');
    await app.restart();
    await pressTab('Timeline');

    expect(screen.queryByText(/before you added her/)).toBeNull();
  });
});
