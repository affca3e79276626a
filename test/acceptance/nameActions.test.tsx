import { screen } from '@testing-library/react-native';

import { buildFoal, buildFoaledPregnancy, buildMare } from '../builders';
import { pressButton, typeText } from '../interactions';
import { navigateToNames, openSuggestions } from '../openNames';

function openAfterBirth(foals = [buildFoal()]) {
  const mare = buildMare({ pregnancies: [buildFoaledPregnancy({ foals })] });
  return openSuggestions({ now: '2027-04-20T10:00', mares: [mare] });
}

async function returnToMareTab() {
  await pressButton('Back');
  await pressButton('Back');
}

describe('choosing a suggested name', () => {
  it('names the foal', async () => {
    await openAfterBirth();
    await pressButton(/^Bonita, /);

    await pressButton('Name the foal, Instead of Breeze');

    await returnToMareTab();
    expect(screen.getByLabelText('Offspring, Bonita')).toBeVisible();
  });

  it('restores the previous name on Undo', async () => {
    await openAfterBirth();
    await pressButton(/^Bonita, /);
    await pressButton('Name the foal, Instead of Breeze');

    await pressButton('Undo');

    await returnToMareTab();
    expect(screen.getByLabelText('Offspring, Breeze')).toBeVisible();
  });

  it('names only the chosen twin', async () => {
    await openAfterBirth([buildFoal(), buildFoal({ name: undefined })]);
    await pressButton(/^Bonita, /);

    await pressButton('Name the second foal, Unnamed filly');

    await returnToMareTab();
    expect(screen.getByLabelText('Offspring, Breeze, Bonita')).toBeVisible();
  });

  it('offers no foal to name before the birth', async () => {
    await openSuggestions();

    await pressButton(/^Bonita, /);

    expect(screen.getByText('You can name the foal once its birth record is saved.')).toBeVisible();
    expect(screen.queryByText('Name the foal')).toBeNull();
  });

  it('shares the name as text', async () => {
    const app = await openSuggestions();
    await pressButton(/^Bonita, /);

    await pressButton('Share this name');

    expect(app.shareSheet.sharedTexts).toEqual(['What do you think of Bonita for Bella’s foal?']);
  });

  it('keeps a shortlisted name after a restart', async () => {
    const app = await openSuggestions();
    await pressButton('Add Bonita to your shortlist');

    await app.restart();
    await navigateToNames();

    expect(screen.getByLabelText('Remove Bonita from your shortlist')).toBeVisible();
  });
});

describe('reporting a suggested name', () => {
  it('hides it without waiting for the service', async () => {
    const app = await openSuggestions();
    app.controls.setState({ nameService: 'timeout' });

    await pressButton('Report Bonita');

    expect(screen.queryByText('Bonita')).toBeNull();
  });

  it('sends it without the stud prefix', async () => {
    const app = await openSuggestions({ settings: { studPrefix: 'Oak' } });
    const reportSpy = jest.spyOn(app.nameService, 'reportName');

    await pressButton('Report Oak Bonita');

    expect(reportSpy.mock.calls).toEqual([[{ name: 'Bonita', reason: 'unsuitable' }]]);
  });

  it('keeps it hidden under another prefix', async () => {
    await openSuggestions();
    await pressButton('Report Bonita');
    await pressButton('Edit');
    await typeText('Stud prefix (optional)', 'Oak');

    await pressButton('Suggest names');

    expect(screen.getByText('Oak Bessa')).toBeVisible();
    expect(screen.queryByText('Oak Bonita')).toBeNull();
  });

  it.each(['restart', 'returnToForeground'] as const)(
    'resends a failed report once on %s',
    async (trigger) => {
      const app = await openSuggestions();
      app.controls.setState({ nameService: 'fail' });
      await pressButton('Report Bonita');
      app.controls.setState({ nameService: 'succeed' });
      const reportSpy = jest.spyOn(app.nameService, 'reportName');

      await app[trigger]();
      await app[trigger]();

      expect(reportSpy.mock.calls).toEqual([[{ name: 'Bonita', reason: 'unsuitable' }]]);
    },
  );

  it('shows a failed save and keeps the name', async () => {
    const app = await openSuggestions();
    app.disk.failWrites();

    await pressButton('Report Bonita');

    expect(screen.getByText(/^Could not save/)).toBeVisible();
    expect(screen.getByText('Bonita')).toBeVisible();
  });
});
