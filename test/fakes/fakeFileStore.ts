import type { FakeDisk } from './fakeDisk';

export const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';

export function createFakeFileStore(disk: FakeDisk, documentDirectoryUri = 'file:///documents/') {
  /** File contents by URI. */
  const files = new Map<string, Uint8Array>();
  const getUri = (path: string) => documentDirectoryUri + path;

  function readFile(uri: string) {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  function writeFile(uri: string, bytes: Uint8Array) {
    disk.recordWrite(uri);
    files.set(uri, bytes);
    return uri;
  }

  function listUris(directoryUri: string) {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  return {
    files,
    readFile,
    listDocumentUris: () => listUris(documentDirectoryUri),
    getUri,

    async importFile(sourceUri: string, path: string) {
      writeFile(getUri(path), readFile(sourceUri));
    },

    readBytes: async (path: string) => new Uint8Array(readFile(getUri(path))),

    async writeBytes(path: string, bytes: Uint8Array) {
      writeFile(getUri(path), bytes);
    },

    getFileSize: async (path: string) => files.get(getUri(path))?.length ?? 0,

    async deleteDirectory(path: string) {
      for (const uri of listUris(`${getUri(path)}/`)) {
        disk.recordWrite(uri);
        files.delete(uri);
      }
    },

    async deleteFile(path: string) {
      disk.recordWrite(path);
      files.delete(getUri(path));
    },

    writeExport: async (fileName: string, content: string) =>
      writeFile(EXPORT_DIRECTORY_URI + fileName, Uint8Array.from(Buffer.from(content))),

    async moveToExports(sourceUri: string, fileName: string) {
      const uri = writeFile(EXPORT_DIRECTORY_URI + fileName, readFile(sourceUri));
      files.delete(sourceUri);
      return uri;
    },

    async deleteExports() {
      for (const uri of listUris(EXPORT_DIRECTORY_URI)) files.delete(uri);
    },
  };
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;
