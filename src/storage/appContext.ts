import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppData } from '@/models/appData';
import { createEntitlement } from '@/models/entitlement';
import type { NotificationPermission } from '@/models/notifications';
import { createDefaultSettings } from '@/models/settings';
import type { Services } from '@/services/services';

import { createTaskQueue, type EnqueueTask } from './taskQueue';

export interface AppState extends AppData {
  /** `unreadable` and `newerSchema` describe the manifest: no record is loaded or writable. */
  readonly loadStatus: 'loading' | 'ready' | 'unreadable' | 'newerSchema';
  /** Empty unless `loadStatus` is `ready`. */
  readonly generation: string;
  /** Keys whose value failed to load. They are never overwritten. */
  readonly unreadableKeys: readonly string[];
  /** Mares whose state in memory is ahead of storage because a write failed. */
  readonly unsavedMareIds: readonly string[];
  readonly notificationPermission: NotificationPermission;
}

/** The first argument of every storage function and action. */
export interface AppContext {
  readonly services: Services;
  readonly store: StoreApi<AppState>;
  readonly enqueueWrite: EnqueueTask;
  /** Separate from the write queue, so that a stalled write cannot delay a timer's notification. */
  readonly notificationSync: {
    readonly enqueueTask: EnqueueTask;
    /** The serialised notifications that this process has scheduled, by id. */
    readonly signatures: Map<string, string>;
  };
}

export function createAppContext(services: Services): AppContext {
  const store = createStore<AppState>(() => ({
    loadStatus: 'loading',
    generation: '',
    unreadableKeys: [],
    unsavedMareIds: [],
    notificationPermission: 'allowed',
    settings: createDefaultSettings(services.device.getLanguage()),
    entitlement: createEntitlement('free'),
    mares: [],
    logs: {},
  }));
  return {
    services,
    store,
    enqueueWrite: createTaskQueue(),
    notificationSync: { enqueueTask: createTaskQueue(), signatures: new Map() },
  };
}
