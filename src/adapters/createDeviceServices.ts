import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { Services } from '@/services/services';

import { alertDialogs } from './alertDialogs';
import { readAppConfig } from './appConfig';
import { asyncKeyValueStore } from './asyncKeyValueStore';
import { expoDevice } from './expoDevice';
import { expoFileStore } from './expoFileStore';
import { createExpoNotifier } from './expoNotifier';
import { createExpoPhotoPicker } from './expoPhotoPicker';
import { createStoreBilling } from './storeBilling';
import { systemClock } from './systemClock';
import { systemShareSheet } from './systemShareSheet';
import { systemTimePicker } from './systemTimePicker';

export function createDeviceServices(): Services {
  const appConfig = readAppConfig();
  return {
    billing: createStoreBilling(appConfig.slotCodePublicKey),
    clock: systemClock,
    createId: randomUUID,
    device: expoDevice,
    dialogs: alertDialogs,
    fileStore: expoFileStore,
    keyValueStore: asyncKeyValueStore,
    notifier: createExpoNotifier(),
    photoPicker: createExpoPhotoPicker(async (uri) => new File(uri).size),
    shareSheet: systemShareSheet,
    timePicker: systemTimePicker,
  };
}
