import { listMareImages } from '@/models/mare';
import { getImageFileNames } from '@/models/photos';
import { getPhotoPath } from '@/storage/keys';
import { loadLog } from '@/storage/logStorage';
import { SEED_GENERATION } from '@dev/sampleData/seed';

import {
  buildFoal,
  buildFoaledPregnancy,
  buildFoalingSession,
  buildLogEntry,
  buildLogs,
  buildMare,
  buildReminder,
  buildStoredImage,
  toTimestamp,
} from './builders';
import { loadContext, reloadContext } from './loadContext';

export const PICKED_IMAGE = {
  uri: 'file:///cache/master.jpg',
  thumbnailUri: 'file:///cache/thumbnail.jpg',
  width: 1600,
  height: 1200,
  byteCount: 2,
};

export const mare = buildMare({
  photo: buildStoredImage(),
  reminders: [buildReminder({ repeatWeeks: 4 })],
  pregnancy: {
    events: [
      {
        id: 'moved-event',
        templateKey: 'boosters',
        gestationDay: 300,
        offsets: [3],
        doneDate: '2027-03-09',
      },
    ],
    photos: [{ id: 'photo-1', kind: 'belly', takenDate: '2027-01-09', image: buildStoredImage() }],
    foalingSession: buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T03:20') }),
  },
});

export const foaledMare = buildMare({
  pregnancies: [
    buildFoaledPregnancy({
      foals: [buildFoal({ photo: buildStoredImage() })],
      foalingSession: buildFoalingSession({
        bornAt: toTimestamp('2027-04-16T03:09'),
        standAt: toTimestamp('2027-04-16T03:51'),
      }),
    }),
  ],
});

export const archivedMare = buildMare({ isArchived: true });
export const logEntry = buildLogEntry('2027-04-09T08:00', { calciumPpm: 100 });

const lostPregnancyMare = buildMare({ id: 'lost-pregnancy-mare', pregnancy: { outcome: 'lost' } });
const MARES = [mare, foaledMare, archivedMare, lostPregnancyMare];

function listPhotoUris(fileStore, mares) {
  const fileNames = mares.flatMap(listMareImages).flatMap(getImageFileNames);
  return fileNames.map((fileName) => fileStore.getUri(getPhotoPath(SEED_GENERATION, fileName)));
}

/** Reads everything that a user can reach. Throws when a referenced photo file is missing. */
async function readAllData(context) {
  const { fileStore } = context.services;
  const { mares, settings, entitlement, unreadableKeys } = context.store.getState();
  const pregnancies = mares.flatMap((storedMare) => storedMare.pregnancies);
  const logs = await Promise.all(pregnancies.map(({ id }) => loadLog(context, id)));
  const photos = listPhotoUris(fileStore, mares).map(fileStore.readFile);
  return { mares, settings, entitlement, unreadableKeys, logs, photos };
}

/** Runs `runAction` on a populated install with `failures` injected, then restarts and reads it. */
export async function runWithFailures(runAction, failures = { failureCount: 0 }) {
  const context = await loadContext({
    mares: MARES,
    logs: buildLogs(mare, [logEntry]),
    tier: 'lifetime',
    standIns: { nameService: 'fail' },
    now: '2027-04-16T04:00',
  });
  const { disk, fileStore } = context.services;
  for (const uri of [
    ...listPhotoUris(fileStore, MARES),
    PICKED_IMAGE.uri,
    PICKED_IMAGE.thumbnailUri,
  ]) {
    fileStore.files.set(uri, Uint8Array.from(Buffer.from(uri)));
  }
  // Every run creates the same ids, so that the results of different runs are comparable.
  let idCount = 0;
  context.services.createId = () => `new-${(idCount += 1)}`;

  disk.failWrites(failures);
  await Promise.allSettled([runAction(context)]);
  const writeCount = disk.getWriteCount();
  disk.allowWrites();

  return { writeCount, data: await readAllData(await reloadContext(context)) };
}
