import * as v from 'valibot';

import { createOptionalTextSchema } from '@/components/form/textSchemas';
import type { Translator } from '@/i18n/translator';
import { MAX_NOTE_LENGTH } from '@/models/fields';
import { type LogEntry, MILK_APPEARANCES, UDDER_STATES } from '@/models/logEntries';
import { convertToUnit, getUnitRange, parseMeasurement, type Unit } from '@/models/measurements';

const MAX_MEASUREMENT_LENGTH = 20;

export type MeasurementName = 'calciumPpm' | 'ph' | 'temperatureCelsius';

export interface LogFormInput extends Record<MeasurementName, string> {
  observedAt: number;
  milk: NonNullable<LogEntry['milk']> | null;
  udder: NonNullable<LogEntry['udder']> | null;
  note: string;
}

export type LogFormOutput = Omit<LogEntry, 'id'>;

/** Returns the text that an input shows for `storedValue` in `unit`. */
export function formatInputText(
  { formatNumber }: Translator,
  storedValue: number | undefined,
  unit: Unit,
): string {
  return storedValue === undefined ? '' : formatNumber(convertToUnit(storedValue, unit));
}

function createMeasurementSchema(
  translator: Translator,
  name: MeasurementName,
  unit: Unit,
  storedValue: number | undefined,
): v.GenericSchema<string, number | undefined> {
  const { t, formatNumber } = translator;
  const field = t(`log.fields.${name}`);
  const { min, max } = getUnitRange(unit);
  const range = { min: formatNumber(min), max: formatNumber(max) };

  return v.pipe(
    v.string(),
    v.maxLength(MAX_MEASUREMENT_LENGTH, t('log.errors.notNumber', { field })),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      // An untouched value is not converted back, which would round it a second time.
      if (dataset.value === formatInputText(translator, storedValue, unit)) return storedValue;

      const result = parseMeasurement(dataset.value, unit);
      if ('value' in result) return result.value;
      const { error } = result;
      addIssue({
        message:
          error === 'outOfRange'
            ? t(`log.ranges.${unit}`, range)
            : t(`log.errors.${error}`, { field }),
      });
      return NEVER;
    }),
  );
}

function createChoiceSchema<Option extends string>(
  options: readonly Option[],
): v.GenericSchema<Option | null, Option | undefined> {
  return v.pipe(
    v.nullable(v.picklist(options)),
    v.transform((option) => option ?? undefined),
  );
}

export function createLogFormSchema(
  translator: Translator,
  units: Record<MeasurementName, Unit>,
  entry: LogEntry,
): v.GenericSchema<LogFormInput, LogFormOutput> {
  const createFieldSchema = (name: MeasurementName): v.GenericSchema<string, number | undefined> =>
    createMeasurementSchema(translator, name, units[name], entry[name]);

  return v.object({
    calciumPpm: createFieldSchema('calciumPpm'),
    ph: createFieldSchema('ph'),
    temperatureCelsius: createFieldSchema('temperatureCelsius'),
    milk: createChoiceSchema(MILK_APPEARANCES),
    udder: createChoiceSchema(UDDER_STATES),
    note: createOptionalTextSchema(translator.t, MAX_NOTE_LENGTH),
    observedAt: v.number(),
  });
}
