import { asyncKeyValueStore } from '@/adapters/asyncKeyValueStore';
import { systemClock } from '@/adapters/systemClock';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';

import { browserBackupFiles } from './browserBackupFiles';
import { mountDevPanel } from '../panel/mountDevPanel';
import { parseQuerySeed } from '../sampleData/querySeed';
import type { StandInControls } from '../standInControls';
import { createBrowserDevice } from './browserDevice';
import { browserDialogs } from './browserDialogs';
import { browserDocumentRenderer } from './browserDocumentRenderer';
import { loadBrowserFileStore } from './browserFileStore';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { browserShareSheet } from './browserShareSheet';
import { browserTimePicker } from './browserTimePicker';
import { isStorageEmpty, loadStandInControls, writeSeed } from './previewStorage';
import { createFakeBilling } from '../standIns/fakeBilling';
import { createFakeNameService } from '../standIns/fakeNameService';
import './preview.css';

function createBrowserKeyValueStore(controls: StandInControls): KeyValueStore {
  return {
    ...asyncKeyValueStore,
    async setItem(key, value) {
      if (controls.getState().storageWrites === 'fail') {
        throw new Error(`Write to key ${key} failed: storageWrites is "fail"`);
      }
      await asyncKeyValueStore.setItem(key, value);
    },
  };
}

/** Seeds storage from the query string, mounts the dev panel and returns the browser's services. */
export async function startBrowserPreview(): Promise<Services> {
  const controls = loadStandInControls();
  const clock = { ...systemClock, getNow: () => Date.now() + controls.getState().clockOffsetMs };

  const query = new URLSearchParams(window.location.search);
  if (query.has('breedingDate') && isStorageEmpty()) {
    writeSeed(parseQuerySeed(query, clock.getNow(), randomUUID), controls);
  }

  const services: Services = {
    billing: createFakeBilling(controls, {
      keyValueStore: asyncKeyValueStore,
      createId: randomUUID,
    }),
    clock,
    createId: randomUUID,
    device: createBrowserDevice(controls),
    dialogs: browserDialogs,
    documentRenderer: browserDocumentRenderer,
    backupFiles: browserBackupFiles,
    fileStore: await loadBrowserFileStore(),
    keyValueStore: createBrowserKeyValueStore(controls),
    nameService: createFakeNameService(controls, clock),
    notifier: createBrowserNotifier(clock, controls),
    photoPicker: createBrowserPhotoPicker(controls),
    shareSheet: browserShareSheet,
    timePicker: browserTimePicker,
  };
  mountDevPanel(services, controls);
  return services;
}
