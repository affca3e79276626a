import { fireEvent, screen } from '@testing-library/react-native';

import { buildFoalingSession, buildMare, toTimestamp } from '../builders';
import {
  pickDate,
  pressButton,
  pressControl,
  pressTab,
  runAndSettle,
  typeText,
} from '../interactions';
import { renderApp } from '../renderApp';
import { buildPhoto } from '../sharingBuilders';

const bellyPhoto = buildPhoto({ note: 'Left side' });
const scanPhoto = buildPhoto({ kind: 'ultrasound', takenDate: '2026-05-28' });

async function openPhotos(photos = [], setup = {}) {
  const app = await renderApp({
    mares: [buildMare({ pregnancy: { photos } })],
    tier: 'lifetime',
    ...setup,
  });
  await pressTab('Mare');
  await pressButton('Photos');
  return app;
}

const listTileLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Day \d+, / })
    .map((tile) => tile.props.accessibilityLabel);

describe('the photo grid', () => {
  it('is locked on the free plan', async () => {
    await openPhotos([], { tier: 'free' });

    expect(screen.getByText('Belly and ultrasound photos')).toBeOnTheScreen();
  });

  it('labels photos by pregnancy day, newest first', async () => {
    await openPhotos([scanPhoto, bellyPhoto]);

    expect(listTileLabels()).toEqual([
      'Day 101, 22 Aug 2026 · Belly',
      'Day 15, 28 May 2026 · Ultrasound',
    ]);
  });

  it('filters by kind', async () => {
    await openPhotos([scanPhoto, bellyPhoto]);

    await pressControl('tab', 'Ultrasound');

    expect(listTileLabels()).toEqual(['Day 15, 28 May 2026 · Ultrasound']);
  });

  it('shows a placeholder for a missing file', async () => {
    await openPhotos([bellyPhoto]);

    fireEvent(screen.getByTestId('photo-thumbnail'), 'error', { nativeEvent: { error: 'ENOENT' } });

    expect(screen.getByText('Photo not available')).toBeOnTheScreen();
  });

  it('offers no camera for an archived mare', async () => {
    await openPhotos([], { mares: [buildMare({ isArchived: true })] });

    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });
});

describe('adding a photo', () => {
  it('saves its kind and date', async () => {
    await openPhotos();

    await pressButton('Library');
    await pressControl('radio', 'Ultrasound');
    await pickDate('Taken on', '2026-05-28');
    await pressButton('Save');

    expect(listTileLabels()).toEqual(['Day 15, 28 May 2026 · Ultrasound']);
  });

  it('asks before discarding a photo that was just taken', async () => {
    const app = await openPhotos();

    await pressButton('Camera');
    await pressButton('Close');

    expect(app.dialogs.getOpenDialog().title).toBe('Discard your changes?');
  });

  it('explains a refused camera permission', async () => {
    const app = await openPhotos([], { standIns: { cameraPermission: 'denied' } });

    await pressButton('Camera');

    expect(app.dialogs.getOpenDialog().title).toBe('The camera is switched off for Foalward');
  });

  it('keeps the photo for a retry on a full disk', async () => {
    const app = await openPhotos();
    app.disk.failWrites();
    await pressButton('Camera');
    await pressButton('Save');

    app.disk.allowWrites();
    await pressButton('Save');

    expect(listTileLabels()).toEqual(['Day 101, 22 Aug 2026 · Belly']);
  });
});

describe('the photo viewer', () => {
  it('steps to the next photo', async () => {
    await openPhotos([scanPhoto, bellyPhoto]);
    await pressButton(/^Day 101,/);

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Day 15' })).toBeOnTheScreen();
  });

  it('shows an edited note', async () => {
    await openPhotos([bellyPhoto]);
    await pressButton(/^Day 101,/);

    await pressButton('Edit photo');
    await typeText('Note', 'Right side');
    await pressButton('Save');

    expect(screen.getByText('Right side')).toBeOnTheScreen();
  });

  it('shows a new kind that is outside the filter', async () => {
    await openPhotos([bellyPhoto]);
    await pressControl('tab', 'Belly');
    await pressButton(/^Day 101,/);

    await pressButton('Edit photo');
    await pressControl('radio', 'Ultrasound');
    await pressButton('Save');

    expect(screen.getByText('22 Aug 2026 · Ultrasound')).toBeOnTheScreen();
  });

  it('deletes the shown photo after a confirmation', async () => {
    const app = await openPhotos([scanPhoto, bellyPhoto]);
    await pressButton(/^Day 101,/);
    await pressButton('Next photo');

    await pressButton('Delete photo');
    await app.answerDialog('Delete');

    expect(listTileLabels()).toEqual(['Day 101, 22 Aug 2026 · Belly']);
  });
});

describe('a pick during which Android destroys the activity', () => {
  async function interruptPick(app) {
    app.photoPicker.interruptNextPick();
    await pressButton('Camera');
    await app.restart();
    await runAndSettle();
  }

  async function interruptPickDuringFoaling() {
    const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:50') });
    const app = await renderApp({
      mares: [buildMare({ pregnancy: { foalingSession } })],
      tier: 'lifetime',
      now: '2027-04-16T02:55',
    });
    await openPhotosFromTimer();
    await interruptPick(app);
  }

  async function openPhotosFromTimer() {
    await pressButton('Minimise');
    await pressTab('Mare');
    await pressButton('Photos');
  }

  it('continues in the photo form', async () => {
    await interruptPick(await openPhotos());

    await pressButton('Save');

    expect(listTileLabels()).toEqual(['Day 101, 22 Aug 2026 · Belly']);
  });

  it('is offered only once', async () => {
    const app = await openPhotos();
    await interruptPick(app);
    await pressButton('Save');

    await app.restart();

    expect(screen.getByTestId('day-count')).toBeOnTheScreen();
  });

  it('returns a portrait to the form of the first mare', async () => {
    const app = await renderApp();
    await pressButton('Add your first mare');

    await interruptPick(app);

    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  it('opens nothing above a running foaling timer', async () => {
    await interruptPickDuringFoaling();

    expect(screen.getByTestId('stage-two-timer')).toBeOnTheScreen();
  });

  it('keeps the photo until the user leaves the timer for Photos', async () => {
    await interruptPickDuringFoaling();

    await openPhotosFromTimer();

    expect(screen.getByTestId('photo-full')).toBeOnTheScreen();
  });
});
