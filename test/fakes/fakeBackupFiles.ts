import { createHash } from 'node:crypto';

import type { PickedFile } from '@/services/backupFiles';

import type { FakeDisk } from './fakeDisk';
import { EXPORT_DIRECTORY_URI, type FakeFileStore } from './fakeFileStore';

export function createFakeBackupFiles(fileStore: FakeFileStore, disk: FakeDisk) {
  let nextPickedFile: PickedFile | undefined;
  let pickCount = 0;

  return {
    hasPhotosInCloudBackup: true,

    computeDigest: async (bytes: Uint8Array) =>
      new Uint8Array(createHash('sha256').update(bytes).digest()),

    createArchive(fileName: string) {
      const uri = EXPORT_DIRECTORY_URI + fileName;
      const chunks: Uint8Array[] = [];
      disk.recordWrite(uri);
      return {
        writeBytes(bytes: Uint8Array) {
          disk.recordWrite(uri);
          chunks.push(bytes);
        },
        close() {
          fileStore.files.set(uri, new Uint8Array(Buffer.concat(chunks)));
          return uri;
        },
      };
    },

    /** Makes the next pick return a file that holds `bytes`. Any other pick is cancelled. */
    setNextPick(bytes: Uint8Array, name = 'backup.zip') {
      pickCount += 1;
      nextPickedFile = { uri: `file:///cache/picked-${pickCount}`, name, byteCount: bytes.length };
      fileStore.files.set(nextPickedFile.uri, bytes);
      return nextPickedFile;
    },

    async pickFile() {
      const pickedFile = nextPickedFile;
      nextPickedFile = undefined;
      return pickedFile;
    },

    async readRange(uri: string, offset: number, byteCount: number) {
      const bytes = fileStore.readFile(uri);
      if (offset < 0 || offset + byteCount > bytes.length) {
        throw new Error(`Range of ${byteCount} bytes at offset ${offset} is outside ${uri}`);
      }
      return new Uint8Array(bytes.subarray(offset, offset + byteCount));
    },

    async deleteFile(uri: string) {
      fileStore.files.delete(uri);
    },
  };
}
