import { useState } from 'react';

import { selectUnits } from '@/actions/settings';
import { type SchemaForm, useSchemaForm } from '@/components/form/useSchemaForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { LogEntry } from '@/models/logEntries';
import type { Unit } from '@/models/measurements';

import {
  createLogFormSchema,
  formatInputText,
  type LogFormInput,
  type LogFormOutput,
  type MeasurementName,
} from './logForm';

export interface LogForm {
  readonly form: SchemaForm<LogFormInput, LogFormOutput>;
  readonly entryId: string;
  readonly buildEntry: (values: LogFormOutput) => LogEntry;
  readonly units: Record<MeasurementName, Unit>;
  readonly switchCalciumUnit: () => void;
  readonly switchTemperatureUnit: () => void;
}

export function useLogForm(editedEntry: LogEntry | undefined): LogForm {
  const translator = useTranslation();
  const context = useAppContext();
  const { calciumUnit, temperatureUnit } = useAppState((state) => state.settings);
  const units = { calciumPpm: calciumUnit, ph: 'ph', temperatureCelsius: temperatureUnit } as const;
  const [entry] = useState<LogEntry>(
    () =>
      editedEntry ?? {
        id: context.services.createId(),
        observedAt: context.services.clock.getNow(),
      },
  );

  const formatStoredValue = (name: MeasurementName, unit: Unit = units[name]): string =>
    formatInputText(translator, entry[name], unit);

  const form = useSchemaForm(createLogFormSchema(translator, units, entry), {
    calciumPpm: formatStoredValue('calciumPpm'),
    ph: formatStoredValue('ph'),
    temperatureCelsius: formatStoredValue('temperatureCelsius'),
    milk: entry.milk ?? null,
    udder: entry.udder ?? null,
    note: entry.note ?? '',
    observedAt: entry.observedAt,
  });

  /** Converts a stored value. Typed digits stay, because the user is correcting their unit. */
  function convertField(name: MeasurementName, newUnit: Unit): void {
    if (form.getValues(name) === formatStoredValue(name)) {
      form.setValue(name, formatStoredValue(name, newUnit));
    }
    form.clearErrors(name);
  }

  return {
    form,
    entryId: entry.id,
    units,

    // A form opened from the 09:00 reminder may be filled in that evening.
    buildEntry(values) {
      const hasDefaultTime = !editedEntry && values.observedAt === entry.observedAt;
      const observedAt = hasDefaultTime ? context.services.clock.getNow() : values.observedAt;
      return { ...values, id: entry.id, observedAt };
    },

    switchCalciumUnit() {
      const newUnit = calciumUnit === 'ppm' ? 'dH' : 'ppm';
      convertField('calciumPpm', newUnit);
      void selectUnits(context, { calciumUnit: newUnit });
    },

    switchTemperatureUnit() {
      const newUnit = temperatureUnit === 'celsius' ? 'fahrenheit' : 'celsius';
      convertField('temperatureCelsius', newUnit);
      void selectUnits(context, { temperatureUnit: newUnit });
    },
  };
}
