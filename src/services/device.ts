import type { Language, Settings } from '@/models/settings';

export type HapticPattern = 'tap' | 'success' | 'warning';

export interface Device {
  /** Returns the first supported language in the system's preference order. */
  readonly getLanguage: () => Language;
  readonly getAppVersion: () => string;
  readonly hideSplashScreen: () => void;
  /** Applies `appearance` to the system's dialogs, pickers and keyboard. */
  readonly setAppearance: (appearance: Settings['appearance']) => void;
  /** Calls `listener` when the app returns to the foreground. Returns an unsubscribe function. */
  readonly addForegroundListener: (listener: () => void) => () => void;
  readonly playHaptic: (pattern: HapticPattern) => void;
  /** Rejects when the device cannot place a call. */
  readonly dialNumber: (dialableNumber: string) => Promise<void>;
  readonly openAppSettings: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. Absent on systems that have none. */
  readonly openAlarmSettings?: () => Promise<void>;
  readonly openWebPage: (url: string) => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  readonly acquireWakeLock: () => () => void;
  /** Never rejects. The system decides whether a dialog appears. */
  readonly requestStoreReview: () => Promise<void>;
}
