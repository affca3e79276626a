import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createFakeImageManipulator } from '@test/fakes/fakeImageManipulator';

import { createExpoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const ENCODED_IMAGE = {
  uri: 'file:///cache/1600x1200.jpg',
  thumbnailUri: 'file:///cache/400x300.jpg',
  width: 1600,
  height: 1200,
  byteCount: 320_000,
};
const photoPicker = createExpoPhotoPicker(async (uri) => (uri.includes('1600') ? 300_000 : 20_000));

beforeEach(() => {
  jest.clearAllMocks();
  const { manipulate } = createFakeImageManipulator({ width: 4000, height: 3000 });
  ImageManipulator.manipulate.mockImplementation(manipulate);
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  launchCameraAsync.mockResolvedValue(PICKER_RESULT);
});

describe('pickPhoto', () => {
  it('returns the re-encoded files instead of the original', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await photoPicker.pickPhoto('camera')).toEqual({
      status: 'picked',
      image: ENCODED_IMAGE,
    });
  });

  it('offers only images from the library', async () => {
    await photoPicker.pickPhoto('library');

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      exif: false,
    });
  });

  it('requests no camera permission for the library', async () => {
    await photoPicker.pickPhoto('library');

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a refused camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('reports a cancelled pick', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });
});

describe('getPendingPhoto', () => {
  it('re-encodes a pending photo', async () => {
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    expect(await photoPicker.getPendingPhoto()).toEqual(ENCODED_IMAGE);
  });

  it('returns undefined when nothing is pending', async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingPhoto()).toBeUndefined();
  });

  it('rejects a pending error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed to read' });

    await expect(photoPicker.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});
