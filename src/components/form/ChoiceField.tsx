import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { toggleValue } from '@/models/collections';

import { ChipGroup, type ChipOptions } from './ChipGroup';
import { Field } from './Field';
import type { FormBinding } from './TextField';

interface ChoiceFieldProps<Option> extends ChipOptions<Option> {
  /** The value is an `Option` for `single`, also `null` for `optional`, an array for `multiple`. */
  readonly selection?: 'single' | 'optional' | 'multiple';
}

export function ChoiceField<Input extends FieldValues, Output, Option extends string | number>({
  control,
  name,
  label,
  hint,
  selection = 'single',
  ...chipOptions
}: FormBinding<Input, Output, NoInfer<Option | Option[] | null>> &
  ChoiceFieldProps<Option>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = selection === 'multiple';
  const selectedOptions: Option[] = isMultiple ? field.value : [field.value];

  function selectOption(option: Option): void {
    if (isMultiple) field.onChange(toggleValue(selectedOptions, option));
    else if (selection === 'optional' && selectedOptions.includes(option)) field.onChange(null);
    else field.onChange(option);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup
        {...chipOptions}
        label={label}
        role={isMultiple ? 'checkbox' : 'radio'}
        selectedOptions={selectedOptions}
        onPress={selectOption}
      />
    </Field>
  );
}
