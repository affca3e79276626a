import type { Services } from '@/services/services';
import { buildSeedEntries, type Seed } from '@dev/sampleData/seed';
import { createStandInControls, type StandInSettings } from '@dev/standInControls';
import { createFakeNameService } from '@dev/standIns/fakeNameService';

import { createFakeBackupFiles } from './fakeBackupFiles';
import { createTestBilling } from './fakeBilling';
import { createTestId, DEFAULT_NOW } from '../builders';
import { createFakeClock } from './fakeClock';
import { createFakeDevice } from './fakeDevice';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeDisk } from './fakeDisk';
import { createFakeDocumentRenderer } from './fakeDocumentRenderer';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeTimePicker } from './fakeTimePicker';

export interface TestSetup extends Seed {
  /** A local time, such as `2027-04-09T06:40`. */
  now?: string;
  standIns?: Partial<StandInSettings>;
  documentDirectoryUri?: string;
}

/** Without any seed field, storage is empty as on a fresh install. */
export function createFakeServices(setup: TestSetup = {}) {
  const { now = DEFAULT_NOW, standIns, documentDirectoryUri, ...seed } = setup;
  const controls = createStandInControls({ notificationPermission: 'allowed', ...standIns });
  const clock = createFakeClock(now);
  const disk = createFakeDisk();
  const fileStore = createFakeFileStore(disk, documentDirectoryUri);
  const seedEntries = Object.keys(seed).length > 0 ? buildSeedEntries(seed) : [];

  const services = {
    billing: createTestBilling(controls, seed.tier),
    clock,
    createId: createTestId,
    device: createFakeDevice(controls),
    dialogs: createFakeDialogs(),
    documentRenderer: createFakeDocumentRenderer(fileStore, disk),
    backupFiles: createFakeBackupFiles(fileStore, disk),
    fileStore,
    keyValueStore: createFakeKeyValueStore(disk, seedEntries),
    nameService: createFakeNameService(controls, clock),
    notifier: createFakeNotifier(clock, controls),
    photoPicker: createFakePhotoPicker(fileStore, controls),
    shareSheet: createFakeShareSheet(),
    timePicker: createFakeTimePicker(),
  } satisfies Services;
  return { ...services, controls, disk };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
