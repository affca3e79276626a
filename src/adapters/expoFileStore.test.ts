import { File, Paths } from 'expo-file-system';

import { expoFileStore } from './expoFileStore';

// jest-expo backs the native module with the in-memory file system that expo-file-system ships.

function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create();
  file.write(text);
  return file;
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('expoFileStore', () => {
  it('resolves a path against the document directory', () => {
    expect(expoFileStore.getUri('photos/a/1.jpg')).toBe('file:///mock/document/photos/a/1.jpg');
  });

  it('copies a file into directories that do not exist yet', async () => {
    await expoFileStore.importFile(createCacheFile('picked.jpg', 'abc').uri, 'photos/a/1.jpg');

    expect([...(await expoFileStore.readBytes('photos/a/1.jpg'))]).toEqual([97, 98, 99]);
  });

  it('replaces the bytes of an existing file', async () => {
    await expoFileStore.writeBytes('photos/a/1.jpg', Uint8Array.of(1, 2, 3));

    await expoFileStore.writeBytes('photos/a/1.jpg', Uint8Array.of(255));

    expect([...(await expoFileStore.readBytes('photos/a/1.jpg'))]).toEqual([255]);
  });

  it('deletes one directory and leaves its sibling', async () => {
    await expoFileStore.writeBytes('photos/a/1.jpg', Uint8Array.of(1));
    await expoFileStore.writeBytes('photos/ab/1.jpg', Uint8Array.of(1, 2));

    await expoFileStore.deleteDirectory('photos/a');

    expect(await expoFileStore.getFileSize('photos/a/1.jpg')).toBe(0);
    expect(await expoFileStore.getFileSize('photos/ab/1.jpg')).toBe(2);
  });

  it.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
    await expect(expoFileStore[methodName]('photos/missing')).resolves.toBeUndefined();
  });

  it('moves a file to the exports under a new name', async () => {
    const uri = await expoFileStore.moveToExports(createCacheFile('1.pdf', 'PDF').uri, 'Bella.pdf');

    expect(uri).toBe('file:///mock/cache/exports/Bella.pdf');
    expect(await new File(uri).text()).toBe('PDF');
  });

  it('deletes the exports and no other cache file', async () => {
    const otherFile = createCacheFile('picked.jpg', 'abc');
    const exportedFile = new File(await expoFileStore.writeExport('raw.json', '{}'));

    await expoFileStore.deleteExports();

    expect([exportedFile.exists, otherFile.exists]).toEqual([false, true]);
  });
});
