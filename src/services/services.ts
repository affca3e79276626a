import type { CreateId } from '@/models/fields';

import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { DocumentRenderer } from './documentRenderer';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { NameService } from './nameService';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { TimePicker } from './timePicker';

/** Everything that depends on the phone, the network or the clock. The entry point provides it. */
export interface Services {
  readonly billing: Billing;
  readonly clock: Clock;
  readonly createId: CreateId;
  readonly device: Device;
  readonly dialogs: Dialogs;
  readonly documentRenderer: DocumentRenderer;
  readonly backupFiles: BackupFiles;
  readonly fileStore: FileStore;
  readonly keyValueStore: KeyValueStore;
  readonly nameService: NameService;
  readonly notifier: Notifier;
  readonly photoPicker: PhotoPicker;
  readonly shareSheet: ShareSheet;
  readonly timePicker: TimePicker;
}
