import { screen } from '@testing-library/react-native';

import { buildBreedings, buildMare } from '../builders';
import { pressButton, pressControl, pressTab } from '../interactions';
import { renderApp } from '../renderApp';

describe('Today', () => {
  it('advances the day count at midnight', async () => {
    const app = await renderApp({ mares: [buildMare()], now: '2026-08-22T23:59' });

    await app.advanceClockTo('2026-08-23T00:00');

    expect(screen.getByTestId('day-count')).toHaveTextContent('102');
  });

  it('does not use the word overdue inside the window', async () => {
    await renderApp({ mares: [buildMare()], tier: 'lifetime', now: '2027-03-31T10:00' });

    expect(screen.queryByText(/overdue/i)).toBeNull();
  });

  it('keeps counting and points to the vet after day 370', async () => {
    await renderApp({ mares: [buildMare()], now: '2027-05-19T10:00' });

    expect(screen.getByTestId('day-count')).toHaveTextContent('371');
    expect(screen.getByRole('button', { name: 'Call vet' })).toBeOnTheScreen();
  });

  it('shows the earliest opening after pasture breeding', async () => {
    const breedings = buildBreedings('2026-05-01', '2026-06-30');

    await renderApp({ mares: [buildMare({ pregnancy: { breedings } })] });

    expect(screen.getByTestId('foaling-window')).toHaveTextContent(
      /15 May.*as early as 16 Mar 2027/,
    );
  });

  it('opens the window screen from the ring', async () => {
    await renderApp({ mares: [buildMare()] });

    await pressButton(/^Day 101 of about 340/);

    expect(screen.getByText('Counted from 14 May 2026')).toBeOnTheScreen();
  });

  it('offers to add a breeding when there is no date', async () => {
    await renderApp({ mares: [buildMare({ pregnancy: { breedings: [] } })] });

    expect(screen.getByRole('button', { name: 'Add a breeding' })).toBeOnTheScreen();
  });

  it('switches text and dates to Czech without a restart', async () => {
    await renderApp({ mares: [buildMare()] });
    await pressTab('Mare');
    await pressButton(/^Appearance and language/);

    await pressControl('radio', 'Čeština');
    await pressButton('Zpět');
    await pressTab('Dnes');

    expect(screen.getByTestId('pregnancy-age')).toHaveTextContent('3 měsíce, 9 dní');
    expect(screen.getByTestId('foaling-window')).toHaveTextContent(/29\. 3\. – 18\. 5\. 2027/);
  });
});
