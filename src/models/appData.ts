import type { Entitlement } from './entitlement';
import type { LogEntry } from './logEntries';
import type { Mare } from './mare';
import type { Settings } from './settings';

/** The user's data as held in memory. */
export interface AppData {
  readonly settings: Settings;
  readonly entitlement: Entitlement;
  /** In ascending order of `createdAt`. */
  readonly mares: readonly Mare[];
  /** Logs by pregnancy id. A log that has not been loaded is absent. */
  readonly logs: Readonly<Record<string, readonly LogEntry[]>>;
}
