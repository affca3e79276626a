import * as v from 'valibot';

import { idSchema, noteSchema, timestampSchema } from './fields';

export const MILK_APPEARANCES = ['none', 'clear', 'yellowSticky', 'cloudy', 'white'] as const;
export const UDDER_STATES = ['noChange', 'filling', 'full', 'waxing'] as const;
export const CALCIUM_UNITS = ['ppm', 'dH'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

/** With the longest notes, this many entries still fit one storage value on Android. */
export const MAX_LOG_ENTRIES_PER_PREGNANCY = 1000;

export interface InclusiveRange {
  readonly min: number;
  readonly max: number;
}

export const CALCIUM_PPM_RANGE: InclusiveRange = { min: 0, max: 1000 };
export const PH_RANGE: InclusiveRange = { min: 5.5, max: 8.5 };
export const TEMPERATURE_CELSIUS_RANGE: InclusiveRange = { min: 35, max: 42 };

function createRangeSchema(range: InclusiveRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

const logEntrySchema = v.object({
  id: idSchema,
  observedAt: timestampSchema,
  milk: v.optional(v.picklist(MILK_APPEARANCES)),
  udder: v.optional(v.picklist(UDDER_STATES)),
  temperatureCelsius: v.optional(createRangeSchema(TEMPERATURE_CELSIUS_RANGE)),
  calciumPpm: v.optional(v.pipe(createRangeSchema(CALCIUM_PPM_RANGE), v.integer())),
  ph: v.optional(createRangeSchema(PH_RANGE)),
  note: v.optional(noteSchema),
});

/** The entries of one pregnancy, in ascending order of `observedAt`. */
export const logSchema = v.array(logEntrySchema);

export type LogEntry = v.InferOutput<typeof logEntrySchema>;

export function isEmptyLogEntry(entry: LogEntry): boolean {
  const { milk, udder, temperatureCelsius, calciumPpm, ph, note } = entry;
  return [milk, udder, temperatureCelsius, calciumPpm, ph, note].every(
    (field) => field === undefined,
  );
}

/** Appends `tag` to `note` as a sentence of its own. */
export function appendNoteTag(note: string, tag: string): string {
  const text = note.trim();
  if (text === '') return `${tag}.`;
  return /[.,;:!?]$/.test(text) ? `${text} ${tag}.` : `${text}. ${tag}.`;
}
