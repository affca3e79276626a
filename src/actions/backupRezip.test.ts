import { describe, expect, it } from 'vitest';

import {
  editBackupText,
  importArchive,
  readAllData,
  unzipFiles,
  zipFiles,
} from '@test/backupArchives';
import { FROZEN_DATA, readFixture } from '@test/frozenData';
import { loadContext } from '@test/loadContext';

async function renameEntries(getName) {
  const entries = Object.entries(await unzipFiles()).map(([name, bytes]) => [getName(name), bytes]);
  return zipFiles(Object.fromEntries(entries));
}

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

describe('a backup that was unzipped and zipped again', () => {
  it.each([
    ['by Info-ZIP as Zip64, in a directory with macOS files', () => readFixture('rezipped.zip')],
    [
      'deflated, with data descriptors',
      async () => zipFiles(await unzipFiles(), { compression: 'DEFLATE', streamFiles: true }),
    ],
    ['with decomposed accents', () => editBackupText((json) => json.normalize('NFD'))],
    ['with a comment', async () => zipFiles(await unzipFiles(), { comment: 'Mares' })],
    ['in nested directories', () => renameEntries((name) => `Koně/záloha (2)/${name}`)],
    ['with backslashes', () => renameEntries((name) => `backup\\${name.replace('/', '\\')}`)],
    [
      'with a BOM and CRLF',
      () => editBackupText((json) => `\uFEFF${json.replaceAll('\n', '\r\n')}`),
    ],
    [
      'with indented, reordered keys',
      () => editBackupText((json) => JSON.stringify(JSON.parse(json), reverseKeys, 2)),
    ],
  ])('imports like the original: %s', async (_description, buildArchive) => {
    const context = await loadContext();

    await importArchive(context, await buildArchive());

    expect(await readAllData(context)).toMatchObject(FROZEN_DATA);
  });
});
