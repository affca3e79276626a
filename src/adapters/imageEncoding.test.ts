import { ImageManipulator } from 'expo-image-manipulator';

import { createFakeImageManipulator } from '@test/fakes/fakeImageManipulator';

import { encodeJpeg, encodeMasterAndThumbnail } from './imageEncoding';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const manipulator = createFakeImageManipulator({ width, height });
  ImageManipulator.manipulate.mockImplementation(manipulator.manipulate);
  return manipulator;
}

describe('encodeJpeg', () => {
  it.each([
    ['limits the width of a landscape image', [4000, 3000], [1600, 1200]],
    ['limits the height of a portrait image', [3000, 4000], [1200, 1600]],
    ['does not enlarge a small image', [800, 600], [800, 600]],
  ])('%s', async (_title, sourceSize, expectedSize) => {
    mockSourceImage(...sourceSize);

    const { width, height } = await encodeJpeg('file:///source.heic', 1600);

    expect([width, height]).toEqual(expectedSize);
  });

  it('re-encodes a small image too, which removes its location tags', async () => {
    const manipulator = mockSourceImage(800, 600);

    await encodeJpeg('file:///source.jpg', 1600);

    expect(manipulator.saveRequests).toEqual([{ format: 'jpeg', compress: 0.7 }]);
  });

  it('releases every native object', async () => {
    const manipulator = mockSourceImage(4000, 3000);

    await encodeJpeg('file:///source.heic', 1600);

    expect(manipulator.countUnreleasedObjects()).toBe(0);
  });
});

describe('encodeMasterAndThumbnail', () => {
  it('makes a 1600 px master and a 400 px thumbnail', async () => {
    mockSourceImage(4000, 3000);

    const { master, thumbnail } = await encodeMasterAndThumbnail('file:///source.heic');

    expect([master.width, thumbnail.width]).toEqual([1600, 400]);
  });
});
