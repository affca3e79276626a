import { digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoBackupFiles } from './expoBackupFiles';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digest: jest.fn() }));
jest.mock('expo-document-picker');

function writeArchive(...chunks) {
  const writer = expoBackupFiles.createArchive('backup.zip');
  for (const chunk of chunks) writer.writeBytes(Uint8Array.from(chunk));
  return writer.close();
}

describe('expoBackupFiles', () => {
  it('asks the native module for SHA-256', async () => {
    const bytes = Uint8Array.of(1);
    digest.mockResolvedValue(Uint8Array.of(7, 8).buffer);

    expect([...(await expoBackupFiles.computeDigest(bytes))]).toEqual([7, 8]);
    expect(digest).toHaveBeenCalledWith('SHA-256', bytes);
  });

  it('creates the archive among the exports, which the next launch deletes', () => {
    expect(writeArchive([1])).toBe('file:///mock/cache/exports/backup.zip');
  });

  it('appends chunks and keeps nothing of an earlier archive', async () => {
    writeArchive([9, 9, 9, 9, 9]);

    const uri = writeArchive([1, 2], [3]);

    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('reads a range of a file', async () => {
    const uri = writeArchive([1, 2, 3, 4]);

    expect([...(await expoBackupFiles.readRange(uri, 1, 2))]).toEqual([2, 3]);
  });

  it('deletes a file by its URI', async () => {
    const uri = writeArchive([1]);

    await expoBackupFiles.deleteFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it('has photos in the cloud backup on iOS only', () => {
    expect(expoBackupFiles.hasPhotosInCloudBackup).toBe(Platform.OS === 'ios');
  });

  it('offers saving to a directory on Android only', () => {
    expect(expoBackupFiles.saveToDirectory !== undefined).toBe(Platform.OS === 'android');
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  });

  it('accepts any MIME type and asks for a copy', async () => {
    await expoBackupFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('resolves with undefined after a cancel', async () => {
    expect(await expoBackupFiles.pickFile()).toBeUndefined();
  });

  it('measures the copy, because a provider may report no size', async () => {
    const uri = writeArchive([1, 2, 3]);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Záloha.zip' }] });

    expect(await expoBackupFiles.pickFile()).toEqual({ uri, name: 'Záloha.zip', byteCount: 3 });
  });
});

if (Platform.OS === 'android') {
  describe('saveToDirectory', () => {
    const spyOnPicker = () => jest.spyOn(Directory, 'pickDirectoryAsync');

    it('copies the archive into the picked directory', async () => {
      spyOnPicker().mockResolvedValue(Paths.document);

      await expoBackupFiles.saveToDirectory(writeArchive([1, 2]));

      expect(new File(Paths.document, 'backup.zip').size).toBe(2);
    });

    it('resolves with false after a cancel', async () => {
      spyOnPicker().mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));

      expect(await expoBackupFiles.saveToDirectory(writeArchive([1]))).toBe(false);
    });

    it('rejects after any other error', async () => {
      spyOnPicker().mockRejectedValue(new Error('No activity'));

      await expect(expoBackupFiles.saveToDirectory(writeArchive([1]))).rejects.toThrow(
        'No activity',
      );
    });
  });
}
