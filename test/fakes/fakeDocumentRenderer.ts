import type { FakeDisk } from './fakeDisk';
import type { FakeFileStore } from './fakeFileStore';

/** A "PDF" holds its source HTML, so that a test can read what was shared. */
export function createFakeDocumentRenderer(fileStore: FakeFileStore, disk: FakeDisk) {
  const printedUris: string[] = [];
  let fileCount = 0;
  let isStalled = false;

  function writeCacheFile(content: string) {
    fileCount += 1;
    const uri = `file:///cache/rendered-${fileCount}`;
    disk.recordWrite(uri);
    fileStore.files.set(uri, Uint8Array.from(Buffer.from(content)));
    return uri;
  }

  return {
    printedUris,

    /** Makes `renderPdf` never settle, as when the web view's process dies. */
    stallRendering() {
      isStalled = true;
    },

    captureImage: async () => writeCacheFile('JPEG data of a view'),
    encodePhoto: async (uri: string) => Buffer.from(fileStore.readFile(uri)).toString('base64'),
    renderPdf: async (html: string) =>
      isStalled ? new Promise<string>(() => {}) : writeCacheFile(html),

    async printPdf(uri: string) {
      printedUris.push(uri);
    },
  };
}
