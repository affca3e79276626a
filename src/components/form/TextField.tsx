import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

/** Autocorrection would replace the proper name of a horse or a person. */
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

/** Binds a control to the form field `name`, whose value has the type `Value`. */
export interface FormBinding<Input extends FieldValues, Output, Value> {
  readonly control: Control<Input, unknown, Output>;
  readonly name: FieldPathByValue<Input, Value>;
  readonly label: string;
  readonly hint?: string;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...textBoxProps
}: FormBinding<Input, Output, string> & TextBoxProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={textBoxProps.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...textBoxProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}
