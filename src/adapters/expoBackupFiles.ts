import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFiles } from '@/services/backupFiles';

import { hasErrorCode } from './errorCodes';
import { deleteIfPresent, prepareExport } from './expoFileStore';

const isAndroid = Platform.OS === 'android';

async function saveToDirectory(uri: string): Promise<boolean> {
  try {
    await new File(uri).copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const expoBackupFiles: BackupFiles = {
  // plugins/withAndroidBackupRules.js excludes the photos on Android.
  hasPhotosInCloudBackup: !isAndroid,

  computeDigest: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  createArchive(fileName) {
    const file = prepareExport(fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close();
        return file.uri;
      },
    };
  },

  async pickFile() {
    // Android's providers disagree on a zip's MIME type, and a mismatch makes it unselectable.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size };
  },

  async readRange(uri, offset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  deleteFile: async (uri) => deleteIfPresent(new File(uri)),

  saveToDirectory: isAndroid ? saveToDirectory : undefined,
};
