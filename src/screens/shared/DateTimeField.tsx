import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateBox } from '@/components/form/DateBox';
import { Field } from '@/components/form/Field';
import type { FormBinding } from '@/components/form/TextField';
import { Row } from '@/components/Layout';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import {
  combineDateAndTime,
  getTimeOfDay,
  type IsoDate,
  resolvePastTime,
  type TimeOfDay,
  type Timestamp,
  toIsoDate,
} from '@/models/dates';

import { TimeBox } from './TimeBox';

interface DateTimeBounds {
  /** The value records something that has already happened. */
  readonly isPast?: boolean;
  readonly minDate?: IsoDate;
}

export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isPast = false,
  minDate,
}: FormBinding<Input, Output, Timestamp | undefined> & DateTimeBounds): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const date = toIsoDate(field.value);
  const time = getTimeOfDay(field.value);

  function changeTime(newTime: TimeOfDay): void {
    field.onChange(
      isPast ? resolvePastTime(date, newTime, clock.getNow()) : combineDateAndTime(date, newTime),
    );
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row isWrapping gap="sm">
        <DateBox
          label={`${label} · ${t('common.date')}`}
          hasError={fieldState.invalid}
          selectedDate={date}
          today={today}
          minDate={minDate}
          maxDate={isPast ? today : undefined}
          onSelect={(newDate) => field.onChange(combineDateAndTime(newDate, time))}
        />
        <TimeBox
          label={`${label} · ${t('common.time')}`}
          hasError={fieldState.invalid}
          value={time}
          onChange={changeTime}
        />
      </Row>
    </Field>
  );
}
