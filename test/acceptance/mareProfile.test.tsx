import { screen } from '@testing-library/react-native';

import { buildMare } from '../builders';
import { pickDate, pressButton, pressControl, pressTab, typeText } from '../interactions';
import { renderApp } from '../renderApp';

async function openProfile(setup = {}) {
  const app = await renderApp({ mares: [buildMare()], ...setup });
  await pressTab('Mare');
  return app;
}

describe('a breeding over 60 days after the last', () => {
  async function pickLateBreeding() {
    await openProfile();
    await pressButton(/^Breeding dates/);
    await pressButton('Add a breeding');
    await pickDate('Breeding date', '2026-08-01');
  }

  it('requires an answer about the earlier pregnancy', async () => {
    await pickLateBreeding();

    await pressButton('Save');

    expect(screen.getByText('Choose one, so that her records stay right.')).toBeOnTheScreen();
  });

  it('moves the ended pregnancy to the earlier pregnancies', async () => {
    await pickLateBreeding();

    await pressControl('radio', 'She was not in foal');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton(/^Earlier pregnancies/);

    expect(screen.getByRole('button', { name: 'Bred 14 May 2026, Not in foal' })).toBeOnTheScreen();
  });
});

describe('a lost pregnancy', () => {
  async function recordLoss() {
    await openProfile();
    await pressButton(/^Pregnancy ended/);
    await pressControl('radio', 'She lost the pregnancy');
    await pressButton('Save');
  }

  it('replaces the ring with Call vet', async () => {
    await recordLoss();

    expect(screen.queryByTestId('day-count')).toBeNull();
    expect(screen.getByRole('button', { name: 'Call vet' })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await recordLoss();

    await pressButton('Undo: she is still in foal');

    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
  });
});

describe('the mare profile', () => {
  it('saves the sire and the breed type', async () => {
    await openProfile();
    await pressButton('Edit mare');
    await typeText('Sire', ' Cassini ');
    await pressControl('radio', 'American');

    await pressButton('Save');

    expect(screen.getByText('Cassini · American')).toBeOnTheScreen();
  });

  it('offers the phone settings when the camera is refused', async () => {
    const app = await openProfile({ standIns: { cameraPermission: 'denied' } });
    await pressButton('Edit mare');

    await pressButton('Camera');
    await app.answerDialog('Open settings');

    expect(app.device.calls.openSettingsCount).toBe(1);
  });

  it('deletes the mare after confirmation', async () => {
    const app = await openProfile();

    await pressButton('Delete mare');
    await app.answerDialog('Delete');

    expect(screen.getByRole('button', { name: 'Add your first mare' })).toBeOnTheScreen();
  });

  it('offers Archive instead of Delete', async () => {
    const app = await openProfile();

    await pressButton('Delete mare');
    await app.answerDialog('Archive');

    expect(screen.getByRole('button', { name: 'Unarchive' })).toBeOnTheScreen();
  });

  it('makes an unarchived mare editable', async () => {
    await openProfile({ mares: [buildMare({ isArchived: true })] });

    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'Edit mare' })).toBeOnTheScreen();
  });
});

describe('the mare switcher', () => {
  const mares = [buildMare(), buildMare({ name: 'Luna', breedingDate: '2026-08-01' })];

  it('remembers the selected mare after a restart', async () => {
    const app = await renderApp({ mares, tier: 'lifetime' });
    await pressButton('Bella, switch mare');
    await pressButton(/^Luna/);

    await app.restart();

    expect(screen.getByTestId('day-count')).toHaveTextContent('22');
  });

  it('works when storage writes fail', async () => {
    const app = await renderApp({ mares, tier: 'lifetime' });
    app.disk.failWrites();

    await pressButton('Bella, switch mare');
    await pressButton(/^Luna/);

    expect(screen.getByTestId('day-count')).toHaveTextContent('22');
  });
});
