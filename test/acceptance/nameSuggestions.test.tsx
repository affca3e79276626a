import { screen } from '@testing-library/react-native';

import { buildMare } from '../builders';
import { pressButton, pressControl, pressTab, typeText } from '../interactions';
import { navigateToNames, openNames, openSuggestions } from '../openNames';
import { renderApp } from '../renderApp';

describe('name suggestions', () => {
  it('accepts 20 characters and rejects 21 for an American breed', async () => {
    await openSuggestions({ mares: [buildMare({ breedType: 'american' })] });

    expect(screen.getByLabelText('Bianca of the Valley, 20 of 20 characters')).toBeVisible();
    expect(screen.queryByText('Belinda of the Forest')).toBeNull();
  });

  it('accepts 18 characters and rejects 19, counting the prefix and spaces', async () => {
    await openSuggestions({ settings: { studPrefix: 'Willow' } });

    expect(screen.getByLabelText('Willow Bella Donna, 18 of 18 characters')).toBeVisible();
    expect(screen.queryByText('Willow Bella Aurora')).toBeNull();
  });

  it('is locked on the free plan', async () => {
    await openNames({ tier: 'free' });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeVisible();
    expect(screen.queryByText('Suggest names')).toBeNull();
  });

  it('is not offered after a loss', async () => {
    const mare = buildMare({ pregnancy: { outcome: 'lost', endDate: '2026-08-01' } });
    await renderApp({ tier: 'lifetime', mares: [mare] });

    await pressTab('Mare');

    expect(screen.queryByText('Foal names')).toBeNull();
  });

  it('sends the choices and no horse’s name', async () => {
    const app = await openNames({ mares: [buildMare({ pregnancy: { sire: 'Cassini' } })] });
    const suggestSpy = jest.spyOn(app.nameService, 'suggestNames');
    await typeText('Stud prefix (optional)', ' O’Hara ');
    await pressControl('radio', 'Colt');
    await pressControl('radio', 'Sire · Cassini');

    await pressButton('Suggest names');

    expect(suggestSpy.mock.calls.flat()).toEqual([
      {
        prefix: "O'Hara",
        sex: 'colt',
        initialSource: 'sire',
        initialLetter: 'C',
        maxLength: 18,
        breedType: 'standard',
      },
    ]);
  });

  it('uses a corrected initial', async () => {
    await openNames();
    await typeText('Initial', 'ch');

    await pressButton('Suggest names');

    expect(screen.getByText('Chonita')).toBeVisible();
  });

  it('takes the initial of a sire that is added from the screen', async () => {
    await openNames();
    await pressControl('radio', 'Sire');
    await pressButton('Add the sire');
    await typeText(/^Sire/, 'Řek');

    await pressButton('Save');

    expect(screen.getByLabelText('Initial')).toHaveDisplayValue('Ř');
  });

  it('remembers the prefix after a restart', async () => {
    const app = await openNames();
    await typeText('Stud prefix (optional)', 'Willow');
    await pressButton('Suggest names');

    await app.restart();
    await navigateToNames();

    expect(screen.getByLabelText('Stud prefix (optional)')).toHaveDisplayValue('Willow');
  });

  it.each([
    ['Stud 7', 'Use only letters, spaces and apostrophes.'],
    ['Willowbrook Stud', 'This leaves no room for a name. Use at most 14 characters.'],
  ])('refuses the prefix "%s" before sending', async (prefix, message) => {
    const app = await openNames();
    const suggestSpy = jest.spyOn(app.nameService, 'suggestNames');
    await typeText('Stud prefix (optional)', prefix);

    await pressButton('Suggest names');

    expect(screen.getByText(message)).toBeVisible();
    expect(suggestSpy).not.toHaveBeenCalled();
  });

  it('has a state of its own for no valid names', async () => {
    await openSuggestions({ settings: { studPrefix: 'Willow Meadows' } });

    expect(screen.getByText('No names fit this time')).toBeVisible();
  });

  it('needs connection after loading for 8 seconds', async () => {
    const app = await openSuggestions({ standIns: { nameService: 'timeout' } });
    await app.advanceClockBy(7999);
    expect(screen.getByText('Thinking of names…')).toBeVisible();

    await app.advanceClockBy(1);

    expect(screen.getByText('Needs connection')).toBeVisible();
  });

  it('retries a failed request with the same input', async () => {
    const app = await openSuggestions({
      settings: { studPrefix: 'Oak' },
      standIns: { nameService: 'fail' },
    });
    app.controls.setState({ nameService: 'succeed' });

    await pressButton('Try again');

    expect(screen.getByText('Oak Bonita')).toBeVisible();
  });

  it('keeps the form’s input after a failure', async () => {
    await openNames({ standIns: { nameService: 'fail' } });
    await typeText('Initial', 'Z');
    await pressButton('Suggest names');

    await pressButton('Edit');

    expect(screen.getByLabelText('Initial')).toHaveDisplayValue('Z');
  });

  it('appends only the new names of a further request', async () => {
    const app = await openSuggestions({ settings: { studPrefix: 'Willow Brook' } });
    jest
      .spyOn(app.nameService, 'suggestNames')
      .mockResolvedValue(['Willow Brook Bára', 'Willow Brook Bessa']);

    await pressButton('More names');

    const names = screen.getAllByText(/^Willow Brook B\p{L}/u).map((text) => text.props.children);
    expect(names).toEqual(['Willow Brook Bessa', 'Willow Brook Bára']);
  });

  it('keeps the names on screen when a further request fails', async () => {
    const app = await openSuggestions();
    app.controls.setState({ nameService: 'fail' });

    await pressButton('More names');

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(screen.getByText('Bonita')).toBeVisible();
  });
});
