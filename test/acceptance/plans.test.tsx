import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/models/dates';
import { TEST_CODE_FOR_TWO_SLOTS } from '@dev/standIns/testSlotCode';

import { buildMare } from '../builders';
import {
  doublePressButton,
  pressButton,
  pressControl,
  pressTab,
  runAndSettle,
  typeText,
} from '../interactions';
import { renderApp } from '../renderApp';

const TWO_MARES = [buildMare(), buildMare({ name: 'Luna', breedingDate: '2026-06-01' })];

async function pressAddMare(setup = {}) {
  const app = await renderApp({ mares: [buildMare()], ...setup });
  await pressButton('Bella, switch mare');
  await pressButton('Add mare');
  return app;
}

const switchBillingMode = (app, billing) => runAndSettle(() => app.controls.setState({ billing }));

describe('the Paywall', () => {
  it('opens when a free user with one mare taps Add mare', async () => {
    await pressAddMare();

    expect(screen.getByRole('heading', { name: 'Room for another mare' })).toBeOnTheScreen();
    expect(screen.getByText('€39.99')).toBeOnTheScreen();
  });

  it('continues to Add mare after a purchase', async () => {
    await pressAddMare();

    await pressButton('Buy Lifetime');

    expect(screen.getByLabelText('Mare’s name')).toBeOnTheScreen();
  });

  it('returns to the unlocked timeline after a purchase', async () => {
    await renderApp({ mares: [buildMare()] });
    await pressTab('Timeline');
    await pressButton('See plans');

    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe monthly');

    expect(screen.getByText('EHV vaccine, month 9')).toBeOnTheScreen();
  });

  it('unarchives the mare that it was opened for', async () => {
    const archivedMare = buildMare({ name: 'Zora', isArchived: true });
    await renderApp({
      mares: [buildMare(), archivedMare],
      settings: { selectedMareId: archivedMare.id },
    });
    await pressButton('Unarchive');

    await pressButton('Buy Lifetime');

    expect(screen.getByRole('button', { name: 'Zora, switch mare' })).toBeOnTheScreen();
    expect(screen.queryByText('Archived')).toBeNull();
  });

  it('states the renewal terms of the monthly plan', async () => {
    await pressAddMare();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/€2.99 a month. Renews automatically/)).toBeOnTheScreen();
  });

  it('buys once on a double tap', async () => {
    const app = await pressAddMare({ mares: TWO_MARES, tier: 'monthly' });
    const purchaseSpy = jest.spyOn(app.billing, 'purchase');
    await pressControl('radio', /^Extra mare slot/);

    await doublePressButton('Buy a mare slot');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['fail', /did not go through/],
    ['stall', /has not answered/],
    ['pending', /waiting for approval/],
  ])('explains a purchase in mode %s', async (billing, expectedMessage) => {
    const app = await pressAddMare();
    await switchBillingMode(app, billing);

    await pressButton('Buy Lifetime');
    await app.advanceClockBy(MINUTE_MS);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('loads the products on a retry after the store was unavailable', async () => {
    const app = await pressAddMare({ standIns: { billing: 'unavailable' } });
    await switchBillingMode(app, 'succeed');

    await pressButton('Try again');

    expect(screen.getByText('€2.99')).toBeOnTheScreen();
  });
});

describe('a slot code', () => {
  async function redeemCode(code) {
    await pressAddMare({ mares: TWO_MARES, tier: 'monthly' });
    await pressButton('Enter a code');
    await typeText('Code from support', code);
    await pressButton('Redeem code');
  }

  it('continues to Add mare when it is valid', async () => {
    await redeemCode(TEST_CODE_FOR_TWO_SLOTS);

    expect(screen.getByLabelText('Mare’s name')).toBeOnTheScreen();
  });

  it('is explained when it is truncated', async () => {
    await redeemCode(TEST_CODE_FOR_TWO_SLOTS.slice(0, 60));

    expect(screen.getByText(/Part of the code is missing/)).toBeOnTheScreen();
  });
});

describe('a read-only mare', () => {
  it('becomes editable when the user chooses her', async () => {
    await renderApp({ mares: TWO_MARES, settings: { selectedMareId: TWO_MARES[1].id } });
    await pressButton('Choose mares');

    await pressControl('switch', 'Luna');
    await pressButton('Save');

    expect(screen.queryByText('Read-only')).toBeNull();
  });
});

describe('the wallpaper', () => {
  async function chooseWallpaper(tier) {
    await renderApp({ mares: [buildMare()], tier });
    await pressTab('Mare');
    await pressButton(/^Appearance and language/);
    await pressButton('Change wallpaper');
    await pressControl('radio', 'Winter');
    await pressButton('Use this wallpaper');
  }

  it('is locked after the one free choice', async () => {
    await chooseWallpaper('free');

    expect(screen.getByText(/You have used her free choice/)).toBeOnTheScreen();
  });

  it('can be changed again on a premium plan', async () => {
    await chooseWallpaper('monthly');

    expect(screen.getByRole('button', { name: 'Change wallpaper' })).toBeOnTheScreen();
  });
});
