import { screen } from '@testing-library/react-native';

import { getMareKey, MANIFEST_KEY } from '@/storage/keys';
import { SEED_GENERATION } from '@dev/sampleData/seed';

import { buildMare, buildStoredImage } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton } from '../interactions';
import { launchApp } from '../renderApp';

const CORRUPT_MARE_KEY = getMareKey(SEED_GENERATION, 'corrupt');
const CORRUPT_VALUE = '{"name":"Lu';

function launchWithCorruptKey(key) {
  const services = createFakeServices({ mares: [buildMare()] });
  services.keyValueStore.entries.set(key, CORRUPT_VALUE);
  return launchApp(services);
}

describe('unreadable data', () => {
  it('leaves the other mares usable under a banner', async () => {
    await launchWithCorruptKey(CORRUPT_MARE_KEY);

    expect(screen.getByText('Some records could not be read')).toBeOnTheScreen();
    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
  });

  it('is included verbatim in the raw export', async () => {
    const app = await launchWithCorruptKey(CORRUPT_MARE_KEY);
    await pressButton(/^Some records could not be read/);

    await pressButton(/^Export raw data/);

    const bytes = app.fileStore.readFile(app.shareSheet.sharedFiles[0].uri);
    expect(JSON.parse(Buffer.from(bytes).toString())[CORRUPT_MARE_KEY]).toBe(CORRUPT_VALUE);
  });

  it('opens Today when a retry succeeds', async () => {
    const app = await launchWithCorruptKey(MANIFEST_KEY);
    app.keyValueStore.entries.set(MANIFEST_KEY, '{"schemaVersion":1,"generation":"seed"}');

    await pressButton('Try again');

    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
  });
});

describe('an error during rendering', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows a fallback that can still call the vet', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const mare = buildMare({ photo: buildStoredImage(), vetPhone: '601 234 567' });
    const services = createFakeServices({ mares: [mare] });
    services.fileStore.getUri = () => {
      throw new Error('Injected getUri failure');
    };
    await launchApp(services);

    await pressButton(/^Call vet/);

    expect(services.device.calls.dialledNumbers).toEqual(['601234567']);
  });
});
