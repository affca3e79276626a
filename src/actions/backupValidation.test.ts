import { describe, expect, it } from 'vitest';

import { getTranslator } from '@/i18n/translator';
import {
  editBackupData,
  editBackupText,
  importArchive,
  previewArchive,
  unzipFiles,
  zipFiles,
} from '@test/backupArchives';
import { buildLogEntry, buildMare, buildStoredImage } from '@test/builders';
import { readFixture } from '@test/frozenData';
import { loadContext } from '@test/loadContext';

import { previewImport } from './backup';
import { ActionError, getErrorMessage } from './errors';

const BACKUP = readFixture('backup.zip');
const formatError = (error) => getErrorMessage(getTranslator('en').t, error);

function flipBit(bytes, offset, bitIndex = 0) {
  return bytes.with(offset, bytes[offset] ^ (1 << bitIndex));
}

const findOffset = (content) => Buffer.from(BACKUP).indexOf(content);

async function addFiles(files) {
  return zipFiles({ ...(await unzipFiles()), ...files });
}

async function removeFile(name) {
  const files = await unzipFiles();
  delete files[name];
  return zipFiles(files);
}

/** Returns a zip of one deflated JSON file, with a 16-bit field of its central header replaced. */
async function buildZipWithHeaderField(fieldOffset, value) {
  const files = { 'backup.json': ' '.repeat(60_000) };
  const bytes = Buffer.from(await zipFiles(files, { compression: 'DEFLATE' }));
  bytes.writeUInt16LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

const buildMany = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));
const replaceLog = (entries) =>
  editBackupData(() => ({ logs: [{ pregnancyId: 'luna-1', entries }] }));

const INVALID_ARCHIVES = [
  ['a PDF', 'This is not a zip file', () => Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF')],
  ['a file of one byte', 'This is not a zip file', () => Buffer.from('P')],
  ['an empty file', 'The file is empty', () => new Uint8Array()],
  ['a truncated zip', 'The end of the file is missing', () => BACKUP.subarray(0, -1)],
  ['a zip with no JSON', 'holds no Foalward records', () => removeFile('backup.json')],
  ['another app’s JSON', 'holds no Foalward records', () => editBackupText(() => '{"horses":[]}')],
  ['two backups in one zip', 'more than one backup', () => addFiles({ 'old/backup.json': '{}' })],
  ['a zip with a password', 'has a password', () => buildZipWithHeaderField(8, 1)],
  ['an understated size', 'The zip file is damaged', () => buildZipWithHeaderField(24, 100)],
  ['an overstated size', 'The zip file is damaged', () => buildZipWithHeaderField(24, 60_001)],
  [
    'a flipped bit in the JSON',
    'records in the backup are damaged',
    () => flipBit(BACKUP, findOffset('Cassini')),
  ],
  ['truncated JSON', 'is cut short', () => editBackupText((json) => json.slice(0, 900))],
  [
    'a flipped bit in a photo',
    'photo in the backup is damaged',
    () => flipBit(BACKUP, findOffset(readFixture('photos/foal.jpg')) + 200),
  ],
  ['a missing photo', 'A photo is missing', () => removeFile('photos/belly-thumbnail.jpg')],
  [
    'a log without its pregnancy',
    'pregnancy is missing',
    () => editBackupData(({ mares }) => ({ mares: mares.slice(1) })),
  ],
  [
    'two mares with one id',
    'same record twice',
    () => editBackupData(({ mares }) => ({ mares: [...mares, buildMare({ id: 'luna' })] })),
  ],
  [
    'two pregnancies with one id',
    'same record twice',
    () => editBackupData(({ mares }) => ({ mares: [...mares, { ...mares[1], id: 'copy' }] })),
  ],
  [
    'two log entries with one id',
    'same record twice',
    () => replaceLog(buildMany(2, () => ({ id: 'a', observedAt: 0 }))),
  ],
  [
    'calcium of 5000 ppm',
    'impossible value',
    () => replaceLog([buildLogEntry('2026-08-01', { calciumPpm: 5000 })]),
  ],
  [
    'a log that Android could not read back',
    'too large to store',
    () => replaceLog(buildMany(4000, () => buildLogEntry('2026-08-01', { note: 'a'.repeat(500) }))),
  ],
  ['an entry named ../x', 'points outside the backup', () => addFiles({ '../x': 'x' })],
  ['an absolute entry name', 'points outside the backup', () => addFiles({ '/x': 'x' })],
  [
    'a newer schema',
    'newer version of Foalward',
    () => editBackupText(() => '{"format":"foalward-backup","schemaVersion":999}'),
  ],
  [
    'over 5,000 entries',
    'more than 5000 files',
    () => addFiles(Object.fromEntries(buildMany(5000, (index) => [index, '']))),
  ],
  [
    'over 1,000 photos',
    'more than 1000 photos',
    () =>
      editBackupData(() => ({
        mares: buildMany(1001, () => buildMare({ photo: buildStoredImage() })),
        logs: [],
      })),
  ],
  [
    'a photo over 10 MB',
    'larger than 10 MB',
    () => addFiles({ 'photos/foal.jpg': new Uint8Array(10_000_001) }),
  ],
  [
    'JSON over 50 MB',
    'more than 50 MB',
    () => addFiles({ 'backup.json': new Uint8Array(50_000_001) }),
  ],
];

describe('an invalid archive', () => {
  it.each(INVALID_ARCHIVES)(
    '%s is refused before any write with "%s"',
    async (_description, expectedMessage, buildArchive) => {
      const context = await loadContext({ mares: [buildMare()] });

      const message = await importArchive(context, await buildArchive()).catch(formatError);

      expect(message).toContain(expectedMessage);
      expect(context.services.disk.getWriteCount()).toBe(0);
    },
  );

  it('is refused unread when it exceeds 360 MB', async () => {
    const file = { uri: 'file:///cache/unreadable', name: 'film.zip', byteCount: 360_000_001 };

    const message = await previewImport(await loadContext(), file).catch(formatError);

    expect(message).toBe('The file is larger than 360 MB, which is the limit for a backup.');
  });
});

describe.each(['backup.zip', 'rezipped.zip'])('a flipped bit anywhere in %s', (fileName) => {
  it('is either refused with a cause or leaves the data unchanged', async () => {
    const context = await loadContext();
    const bytes = readFixture(fileName);
    const expectedData = (await previewArchive(context, bytes)).backup.data;

    for (let offset = 0; offset < bytes.length; offset += 7) {
      await previewArchive(context, flipBit(bytes, offset, offset % 8)).then(
        ({ backup }) => expect(backup.data, `offset ${offset}`).toEqual(expectedData),
        (error) => expect(error, `offset ${offset}`).toBeInstanceOf(ActionError),
      );
    }
  });
});
