import type { FileStore } from '@/services/fileStore';
import { del, entries, set } from 'idb-keyval';

/** An image source that fails to decode, like a missing file on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^data:.*?,/, ''));
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Keeps files as blobs in IndexedDB, with an object URL for each. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const storedBlobs = await entries<string, Blob>();
  const objectUrls = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    getUri: (path) => objectUrls.get(path) ?? MISSING_FILE_URI,

    async importFile(sourceUri, path) {
      const blob = await fetchBlob(sourceUri);
      await set(path, blob);
      objectUrls.set(path, URL.createObjectURL(blob));
    },

    async readBase64(path) {
      const objectUrl = objectUrls.get(path);
      if (!objectUrl) throw new Error(`No file exists at path ${path}`);
      return encodeBase64(await fetchBlob(objectUrl));
    },

    async deleteFile(path) {
      await del(path);
      objectUrls.delete(path);
    },

    // The fragment of an export's URI carries the file name to the download.
    writeExport: async (fileName, content) =>
      `${URL.createObjectURL(new Blob([content]))}#${encodeURIComponent(fileName)}`,
    moveToExports: async (sourceUri, fileName) => `${sourceUri}#${encodeURIComponent(fileName)}`,

    // Object URLs are released with the page.
    deleteExports: () => Promise.resolve(),
  };
}
