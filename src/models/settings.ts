import * as v from 'valibot';

import { notificationOffsetsSchema } from './checkEvents';
import { idSchema, timestampSchema } from './fields';
import { CALCIUM_UNITS, TEMPERATURE_UNITS } from './logEntries';
import { nameSettingsEntries } from './nameSettings';

export const LANGUAGES = ['en', 'cs'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  appearance: v.picklist(APPEARANCES),
  advanceDays: notificationOffsetsSchema,
  hasMonthlyNotes: v.boolean(),
  hasMilkReminder: v.boolean(),
  calciumUnit: v.picklist(CALCIUM_UNITS),
  temperatureUnit: v.picklist(TEMPERATURE_UNITS),
  selectedMareId: v.optional(idSchema),
  /** The mares that the user chose to keep editable when the plan has too few slots. */
  preferredEditableMareIds: v.array(idSchema),
  hasRequestedReview: v.boolean(),
  lastBackupAt: v.optional(timestampSchema),
  ...nameSettingsEntries,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Language = Settings['language'];

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    appearance: 'system',
    advanceDays: [1, 7],
    hasMonthlyNotes: true,
    hasMilkReminder: true,
    calciumUnit: 'ppm',
    temperatureUnit: 'celsius',
    preferredEditableMareIds: [],
    hasRequestedReview: false,
    shortlistedNames: [],
    reportedNames: [],
  };
}
