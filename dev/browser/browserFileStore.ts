import type { FileStore } from '@/services/fileStore';
import { del, entries, set } from 'idb-keyval';

/** An image source that fails to decode, like a missing file on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** The fragment of an export's URI carries the file name to the download. */
export function createExportUri(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

/** Keeps files as blobs in IndexedDB, with an object URL for each. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const storedBlobs = await entries<string, Blob>();
  const objectUrls = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function readBlob(path: string): Promise<Blob> {
    const objectUrl = objectUrls.get(path);
    if (!objectUrl) throw new Error(`No file exists at path ${path}`);
    return fetchBlob(objectUrl);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob);
    objectUrls.set(path, URL.createObjectURL(blob));
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path);
    objectUrls.delete(path);
  }

  return {
    getUri: (path) => objectUrls.get(path) ?? MISSING_FILE_URI,
    importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    getFileSize: async (path) => (objectUrls.has(path) ? (await readBlob(path)).size : 0),
    deleteFile,

    async deleteDirectory(directoryPath) {
      const paths = [...objectUrls.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map(deleteFile));
    },

    writeExport: async (fileName, content) => createExportUri(new Blob([content]), fileName),
    moveToExports: async (sourceUri, fileName) => `${sourceUri}#${encodeURIComponent(fileName)}`,

    // Object URLs are released with the page.
    deleteExports: () => Promise.resolve(),
  };
}
