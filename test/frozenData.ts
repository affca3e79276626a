import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from './fakes/fakeServices';

// Released versions wrote these files, so they never change. A new schema version adds a directory.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/schemaVersion1');

export function getFixturePath(fileName: string) {
  return path.join(FIXTURE_DIRECTORY, fileName);
}

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(getFixturePath(fileName)));
}

export const FROZEN_STORE = JSON.parse(readFileSync(getFixturePath('store.json'), 'utf8'));

const getFrozenValue = (keySuffix: string) =>
  FROZEN_STORE[`foalward:generation:frozen:${keySuffix}`];

/** What the frozen store and the frozen backup both hold, in the shape of `readAllData`. */
export const FROZEN_DATA = {
  settings: getFrozenValue('settings'),
  mares: [getFrozenValue('mare:zofie'), getFrozenValue('mare:luna')],
  logs: {
    'zofie-2025': getFrozenValue('log:zofie-2025'),
    'zofie-2026': getFrozenValue('log:zofie-2026'),
  },
  photos: Object.fromEntries(
    readdirSync(getFixturePath('photos')).map((fileName) => [
      fileName,
      readFileSync(getFixturePath(`photos/${fileName}`), 'base64'),
    ]),
  ),
};

/** Returns a fake phone whose storage is the frozen store. */
export function createFrozenServices() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(FROZEN_STORE)) {
    services.keyValueStore.entries.set(key, JSON.stringify(value));
  }
  for (const fileName of Object.keys(FROZEN_DATA.photos)) {
    const uri = services.fileStore.getUri(`photos/frozen/${fileName}`);
    services.fileStore.files.set(uri, readFixture(`photos/${fileName}`));
  }
  return services;
}
