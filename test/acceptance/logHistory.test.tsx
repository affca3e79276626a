import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildFoaledPregnancy,
  buildLogEntry,
  buildLogs,
  buildMare,
  buildPregnancy,
} from '../builders';
import { pressButton, pressTab } from '../interactions';
import { renderApp } from '../renderApp';

const DAY_336 = '2027-04-14T20:00';
const mare = buildMare();

function renderWithLog(entries, setup = {}) {
  return renderApp({ mares: [mare], logs: buildLogs(mare, entries), now: DAY_336, ...setup });
}

describe('the calcium card', () => {
  it.each([
    ['2027-03-08T10:00', 0],
    ['2027-03-09T10:00', 1],
  ])('appears on day 300: at %s there are %i', async (now, expectedCount) => {
    await renderWithLog([], { now });

    expect(screen.queryAllByTestId('calcium-card')).toHaveLength(expectedCount);
  });

  it('shows the latest calcium and its age, past a newer entry without calcium', async () => {
    await renderWithLog([
      buildLogEntry('2027-04-12T19:00', { calciumPpm: 320 }),
      buildLogEntry('2027-04-14T19:00', { udder: 'full' }),
    ]);

    expect(screen.getByTestId('calcium-card')).toHaveTextContent(/320 ppm2 days ago/);
  });

  it.each([
    ['100 ppm three days ago', [['2027-04-11T19:00', { calciumPpm: 100 }]], /Test again/],
    [
      'pH 8.4 then 6.2',
      [
        ['2027-04-13T19:00', { ph: 8.4 }],
        ['2027-04-14T19:00', { ph: 6.2 }],
      ],
      /pH 6.2.*foaling soon/,
    ],
  ])('does not say "unlikely" after %s', async (_description, entries, expectedText) => {
    await renderWithLog(entries.map(([localTime, fields]) => buildLogEntry(localTime, fields)));

    expect(screen.getByTestId('calcium-card')).toHaveTextContent(expectedText);
    expect(screen.getByTestId('calcium-card')).not.toHaveTextContent(/unlikely/);
  });

  it('withdraws "unlikely" while the app stays open', async () => {
    const app = await renderWithLog([buildLogEntry('2027-04-13T20:30', { calciumPpm: 100 })]);

    await app.advanceClockTo('2027-04-14T20:31');

    expect(screen.getByTestId('calcium-card')).toHaveTextContent(/Test again/);
  });
});

describe('a reading from last year', () => {
  const earlier = buildFoaledPregnancy({ breedingDate: '2025-05-10', birthDate: '2026-04-18' });
  const setup = {
    tier: 'lifetime',
    now: DAY_336,
    mares: [buildMare({ pregnancies: [earlier, buildPregnancy()] })],
    logs: { [earlier.id]: [buildLogEntry('2026-04-17T19:00', { calciumPpm: 450 })] },
  };

  it('does not show in this pregnancy', async () => {
    await renderApp(setup);

    await pressTab('Log');

    expect(screen.queryByText(/450/, { includeHiddenElements: true })).toBeNull();
  });

  it('stays readable in its own pregnancy', async () => {
    await renderApp(setup);

    await pressTab('Mare');
    await pressButton('Earlier pregnancies');
    await pressButton(/^Bred 10 May 2025/);
    await pressButton('Log');

    expect(screen.getByText('17 Apr 2026, 19:00')).toBeOnTheScreen();
  });
});

describe('the Log tab', () => {
  const entries = [
    buildLogEntry('2027-04-12T18:00', { calciumPpm: 100 }),
    buildLogEntry('2027-04-14T19:00', { calciumPpm: 250 }),
  ];
  const getChart = () => screen.getByRole('img', { name: /^Milk calcium chart/ });

  async function openLog(tier) {
    const app = await renderWithLog(entries, { tier });
    await pressTab('Log');
    return app;
  }

  it('shows a free user only the latest entry', async () => {
    await openLog('free');

    expect(screen.getAllByRole('button', { name: /ppm$/ })).toHaveLength(1);
  });

  it('summarises the chart for a screen reader', async () => {
    await openLog('monthly');

    expect(getChart()).toHaveAccessibleName(/from 100 to 250 ppm.*latest is 250 ppm/);
  });

  it('shows the reading of a tapped point', async () => {
    await openLog('monthly');

    fireEvent(getChart(), 'responderRelease', { nativeEvent: { locationX: 90, locationY: 100 } });

    expect(screen.getByText('12 Apr 2027, 18:00')).toBeOnTheScreen();
  });

  it('deletes an entry', async () => {
    const app = await openLog('monthly');
    await pressButton('18:00, 100 ppm');

    await pressButton('Delete entry');
    await app.answerDialog('Delete');

    expect(screen.getAllByRole('button', { name: /ppm$/ })).toHaveLength(1);
  });
});
