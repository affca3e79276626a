import { screen } from '@testing-library/react-native';

import { buildMare } from '../builders';
import { pressButton, pressControl, pressTab } from '../interactions';
import { renderApp } from '../renderApp';

const SIZE_LABEL = 'As big as a hedgehog, Your foal in month 4';

describe('growth', () => {
  it.each(['Today', 'Guides'])('shows this month’s animal on %s on the free plan', async (tab) => {
    await renderApp({ mares: [buildMare()] });

    await pressTab(tab);

    expect(screen.getByRole('button', { name: SIZE_LABEL })).toBeOnTheScreen();
  });

  it('is locked on the free plan', async () => {
    await renderApp({ mares: [buildMare()] });

    await pressButton(SIZE_LABEL);

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByTestId('turntable')).toBeNull();
  });

  it('opens on the current month', async () => {
    await renderApp({ mares: [buildMare()], tier: 'monthly' });

    await pressButton(SIZE_LABEL);

    expect(screen.getByText('Month 4 · this month')).toBeOnTheScreen();
  });

  it('shows the weight of a selected month', async () => {
    await renderApp({ mares: [buildMare()], tier: 'monthly' });
    await pressButton(SIZE_LABEL);

    await pressControl('radio', 'Month 11');

    expect(screen.getByText('about 50 kg')).toBeOnTheScreen();
  });

  it('offers rotation to a screen reader', async () => {
    await renderApp({ mares: [buildMare()], tier: 'monthly' });

    await pressButton(SIZE_LABEL);

    expect(screen.getByRole('adjustable', { name: /wooden toy/ })).toHaveProp(
      'accessibilityActions',
      [{ name: 'increment' }, { name: 'decrement' }],
    );
  });
});

describe('the daily note', () => {
  it('changes at midnight', async () => {
    const app = await renderApp({ mares: [buildMare()], tier: 'monthly', now: '2027-03-28T23:59' });
    expect(screen.getByTestId('daily-note')).toHaveTextContent(/Her window opens tomorrow/);

    await app.advanceClockTo('2027-03-29T00:01');

    expect(screen.getByTestId('daily-note')).toHaveTextContent(/Her window is open/);
  });

  it('is replaced by a link to the Paywall on the free plan', async () => {
    await renderApp({ mares: [buildMare()] });
    expect(screen.queryByTestId('daily-note')).toBeNull();

    await pressButton('Today’s note, Premium');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe.each(['lost', 'stillborn', 'notInFoal'])('after the outcome %s', (outcome) => {
  it.each(['Today', 'Guides'])('%s shows no size, growth or note', async (tab) => {
    const mare = buildMare({ pregnancy: { outcome, endDate: '2026-08-21' } });
    await renderApp({ mares: [mare], tier: 'lifetime' });

    await pressTab(tab);

    expect(screen.queryByText(/As big as|Your foal’s growth|Today’s note/)).toBeNull();
  });
});
