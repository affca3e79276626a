import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/fileStore';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Creates the parent directory and deletes an existing file, on which copy and move would fail. */
function prepareTarget(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

function prepareExport(fileName: string): File {
  return prepareTarget(new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName));
}

export const expoFileStore: FileStore = {
  getUri: (path) => new File(Paths.document, path).uri,

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareTarget(new File(Paths.document, path)));
  },

  readBase64: (path) => new File(Paths.document, path).base64(),

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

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

  async deleteExports() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
