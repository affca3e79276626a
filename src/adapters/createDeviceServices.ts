import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { Services } from '@/services/services';

import { alertDialogs } from './alertDialogs';
import { readAppConfig } from './appConfig';
import { asyncKeyValueStore } from './asyncKeyValueStore';
import { expoBackupFiles } from './expoBackupFiles';
import { expoDevice } from './expoDevice';
import { expoDocumentRenderer } from './expoDocumentRenderer';
import { expoFileStore } from './expoFileStore';
import { createExpoNotifier } from './expoNotifier';
import { createExpoPhotoPicker } from './expoPhotoPicker';
import { createHttpNameService } from './httpNameService';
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
    documentRenderer: expoDocumentRenderer,
    backupFiles: expoBackupFiles,
    fileStore: expoFileStore,
    keyValueStore: asyncKeyValueStore,
    nameService: createHttpNameService(appConfig.nameServiceUrl),
    notifier: createExpoNotifier(),
    photoPicker: createExpoPhotoPicker(async (uri) => new File(uri).size),
    shareSheet: systemShareSheet,
    timePicker: systemTimePicker,
  };
}
