import { createStore, type StoreApi } from 'zustand/vanilla';

/** The modes of each stand-in. The first is the default. */
export const STAND_IN_MODES = {
  billing: ['succeed', 'cancel', 'fail', 'stall', 'pending', 'unavailable'],
  nameService: ['succeed', 'timeout', 'fail'],
  notificationPermission: ['canAsk', 'allowed', 'blocked'],
  storageWrites: ['succeed', 'fail'],
  cameraPermission: ['allowed', 'denied'],
  phoneCalls: ['succeed', 'fail'],
} as const;

export type StandInName = keyof typeof STAND_IN_MODES;

export type StandInSettings = { [Name in StandInName]: (typeof STAND_IN_MODES)[Name][number] } & {
  clockOffsetMs: number;
};

/** Stand-ins read this store on each call; the dev panel and tests write to it. */
export type StandInControls = StoreApi<StandInSettings>;

/** Where the browser preview keeps its settings across reloads. */
export const STAND_IN_SETTINGS_KEY = 'dev:standInSettings';

export function createStandInControls(overrides: Partial<StandInSettings> = {}): StandInControls {
  return createStore<StandInSettings>(() => ({
    billing: 'succeed',
    nameService: 'succeed',
    notificationPermission: 'canAsk',
    storageWrites: 'succeed',
    cameraPermission: 'allowed',
    phoneCalls: 'succeed',
    clockOffsetMs: 0,
    ...overrides,
  }));
}
