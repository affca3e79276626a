import { fireEvent, screen, within } from '@testing-library/react-native';

import { getLogKey } from '@/storage/keys';

import {
  buildFoal,
  buildFoaledPregnancy,
  buildLogEntry,
  buildLogs,
  buildMare,
  buildPregnancy,
  buildStoredImage,
} from '../builders';
import { doublePressButton, pressButton, pressControl, pressTab } from '../interactions';
import { renderApp } from '../renderApp';
import { buildPhotos, MARKUP_NAME } from '../sharingBuilders';

const NOW = '2027-04-20T10:00';
const SEND_STATUS = /^Send status to watch team/;

function renderMare(mare, setup = {}) {
  return renderApp({ mares: [mare], tier: 'lifetime', now: NOW, ...setup });
}

async function openShareScreen(mare, setup) {
  const app = await renderMare(mare, setup);
  await pressTab('Mare');
  await pressButton('Share and export');
  return app;
}

function buildFoaledMare(overrides) {
  return buildMare({ name: MARKUP_NAME, pregnancies: [buildFoaledPregnancy(overrides)] });
}

function readSharedFile({ fileStore, shareSheet }) {
  return Buffer.from(fileStore.readFile(shareSheet.sharedFiles[0].uri)).toString();
}

describe('the watch-team status', () => {
  const mare = buildMare();

  it.each(['Today', 'Log'])('is one tap from %s', async (tab) => {
    const logs = buildLogs(mare, [buildLogEntry('2027-04-20T06:40', { calciumPpm: 250 })]);
    const app = await renderMare(mare, { logs });
    await pressTab(tab);

    await pressButton(SEND_STATUS);

    expect(app.shareSheet.sharedTexts[0]).toContain('20 Apr 2027, 06:40 – Calcium 250 ppm');
  });

  it('opens one share sheet on a double tap', async () => {
    const app = await renderMare(mare);

    await doublePressButton(SEND_STATUS);

    expect(app.shareSheet.sharedTexts).toHaveLength(1);
  });

  it('sends the text of its preview', async () => {
    const app = await openShareScreen(mare);

    await pressButton('Send status');

    expect(screen.getByText(app.shareSheet.sharedTexts[0])).toBeOnTheScreen();
  });

  it('leads to the Paywall on the free plan', async () => {
    await renderMare(mare, { tier: 'free' });

    await pressButton(SEND_STATUS);

    expect(screen.getByText('Keep your watch team informed')).toBeOnTheScreen();
  });

  it('is refused when the log is unreadable', async () => {
    const app = await renderMare(mare);
    await app.keyValueStore.setItem(getLogKey('seed', mare.pregnancies[0].id), '[{');
    await app.restart();

    await pressButton(SEND_STATUS);

    expect(screen.getByText(/^Her log could not be read/)).toBeOnTheScreen();
  });
});

describe('share cards', () => {
  it.each([
    ['Day count card', buildMare({ name: MARKUP_NAME }), 'free', 'b-Žofie-Bee-b-Day-count-card'],
    ['Birth announcement', buildFoaledMare(), 'free', 'Breeze-Birth-announcement'],
    ['Birth certificate', buildFoaledMare(), 'monthly', 'Breeze-Birth-certificate'],
  ])('shares the %s as a named JPEG', async (title, mare, tier, expectedName) => {
    const app = await openShareScreen(mare, { tier });
    await pressButton(new RegExp(`^${title}`));

    await pressButton('Share picture');

    expect(app.shareSheet.sharedFiles).toEqual([
      { uri: `file:///cache/exports/${expectedName}-2027-04-20.jpg`, mimeType: 'image/jpeg' },
    ]);
  });

  describe.each([
    ['Day count card', buildMare({ name: MARKUP_NAME })],
    ['Birth announcement', buildFoaledMare()],
    ['Birth certificate', buildFoaledMare()],
  ])('%s', (title, mare) => {
    async function openCard() {
      await openShareScreen(mare, { settings: { appearance: 'dark' } });
      await pressButton(new RegExp(`^${title}`));
      return within(screen.getByTestId('canvas'));
    }

    it('shows her exact name in the light theme', async () => {
      expect((await openCard()).getByText(MARKUP_NAME)).toHaveStyle({ color: '#3D2E22' });
    });

    it('ignores the system text size', async () => {
      const texts = (await openCard()).getAllByText(/./);

      expect(texts.filter((text) => text.props.allowFontScaling !== false)).toHaveLength(0);
    });
  });

  it('locks the certificate on the free plan', async () => {
    await openShareScreen(buildFoaledMare(), { tier: 'free' });

    await pressButton(/^Birth certificate/);

    expect(screen.getByText('A keepsake birth certificate')).toBeOnTheScreen();
  });

  it.each(['stillborn', 'lost', 'notInFoal'])('offers none for outcome %s', async (outcome) => {
    await openShareScreen(buildFoaledMare({ outcome }));

    expect(screen.queryByRole('button', { name: /^Birth|^Day count/ })).toBeNull();
  });

  it('offers an announcement for each twin', async () => {
    await openShareScreen(buildFoaledMare({ foals: [buildFoal(), buildFoal({ name: 'Bolt' })] }));

    expect(screen.getAllByRole('button', { name: /^Birth announcement/ })).toHaveLength(2);
  });

  it.each(['display', 'error'])('waits for the photo’s %s event', async (eventName) => {
    await openShareScreen(buildMare({ photo: buildStoredImage() }));
    await pressButton(/^Day count card/);
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();

    fireEvent(screen.getByTestId('card-photo'), eventName, { nativeEvent: {} });

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeEnabled();
  });
});

describe('the pregnancy record', () => {
  it('holds the sire and the log of an earlier pregnancy', async () => {
    const earlierPregnancy = buildFoaledPregnancy({
      breedingDate: '2025-05-01',
      birthDate: '2026-04-03',
    });
    const app = await renderMare(buildMare({ pregnancies: [earlierPregnancy, buildPregnancy()] }), {
      logs: { [earlierPregnancy.id]: [buildLogEntry('2026-04-02T19:00', { calciumPpm: 325 })] },
    });
    await pressTab('Mare');
    await pressButton('Earlier pregnancies');
    await pressButton(/Bred 1 May 2025/);
    await pressButton('Share and export');
    await pressButton(/^Pregnancy record/);

    await pressButton('Share PDF');

    expect(readSharedFile(app)).toMatch(/Cassini.*325 ppm/s);
  });

  it('opens the print dialog', async () => {
    const app = await openShareScreen(buildMare());
    await pressButton(/^Pregnancy record/);

    await pressButton('Print');

    expect(app.documentRenderer.printedUris).toEqual([
      'file:///cache/exports/Bella-Pregnancy-record-2027-04-20.pdf',
    ]);
  });

  it('reports a full disk', async () => {
    const app = await openShareScreen(buildMare());
    await pressButton(/^Pregnancy record/);
    app.disk.failWrites();

    await pressButton('Share PDF');

    expect(screen.getByText(/^Could not make the PDF/)).toBeOnTheScreen();
  });
});

describe('an album of 61 photos', () => {
  async function openAlbum() {
    const app = await openShareScreen(buildMare({ pregnancy: { photos: buildPhotos(61) } }));
    await pressButton(/^Keepsake album/);
    return app;
  }

  it('states the limit of one PDF', async () => {
    await openAlbum();

    expect(screen.getByText(/^One PDF holds up to 60 photos/)).toBeOnTheScreen();
  });

  it('shares the selected part', async () => {
    const app = await openAlbum();

    await pressControl('radio', 'Part 2');
    await pressButton('Share PDF');

    expect(app.shareSheet.sharedFiles).toEqual([
      {
        uri: 'file:///cache/exports/Bella-Keepsake-album-Part-2-2027-04-20.pdf',
        mimeType: 'application/pdf',
      },
    ]);
  });
});
