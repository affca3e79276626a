import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/fileStore';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Deleting a missing path would throw. */
export function deleteIfPresent(target: File | Directory): void {
  if (target.exists) target.delete();
}

/** Creates the parent directory and deletes an existing file, on which copy and move would fail. */
function prepareTarget(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(file);
  return file;
}

export function prepareExport(fileName: string): File {
  return prepareTarget(new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName));
}

export const expoFileStore: FileStore = {
  getUri: (path) => new File(Paths.document, path).uri,

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareTarget(new File(Paths.document, path)));
  },

  readBytes: (path) => new File(Paths.document, path).bytes(),

  async writeBytes(path, bytes) {
    const file = prepareTarget(new File(Paths.document, path));
    file.create();
    file.write(bytes);
  },

  async getFileSize(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.size : 0;
  },

  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),

  async writeExport(fileName, content) {
    const file = prepareExport(fileName);
    file.create();
    file.write(content);
    return file.uri;
  },

  async moveToExports(sourceUri, fileName) {
    const file = prepareExport(fileName);
    await new File(sourceUri).move(file);
    return file.uri;
  },

  deleteExports: async () => deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
};
