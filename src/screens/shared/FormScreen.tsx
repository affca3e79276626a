import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { FieldError } from '@/components/form/Field';
import { KeyboardScreen } from '@/components/form/KeyboardScreen';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { type FormSubmission, useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translate } from '@/i18n/translator';

/** An action such as Delete, which closes the form without validating its input. */
export interface SecondarySubmission extends FormSubmission {
  readonly label: string;
  readonly isDestructive?: boolean;
}

/** Builds the Delete button of a form, which asks for confirmation with `label` as the question. */
export function createDeletion(
  t: Translate,
  label: string,
  action: FormSubmission['action'],
  message = t('common.irreversible'),
): SecondarySubmission {
  return {
    label,
    action,
    isDestructive: true,
    confirmation: {
      title: `${label}?`,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('common.deleted'),
  };
}

interface FormScreenProps<Input extends FieldValues, Output> extends ScreenHeaderProps {
  readonly form: SchemaForm<Input, Output>;
  readonly getSubmission: (values: Output) => FormSubmission;
  readonly saveLabel?: string;
  readonly secondarySubmissions?: readonly (SecondarySubmission | false | undefined)[];
  readonly children: ReactNode;
}

/** A form with Save fixed above the keyboard. A failed save shows its cause and keeps the input. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  getSubmission,
  saveLabel,
  secondarySubmissions = [],
  children,
  ...headerProps
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { isBusy, errorMessage, submitForm } = useFormSubmission(isDirty);
  const saveForm = form.handleSubmit((values) =>
    submitForm({ successMessage: t('common.saved'), ...getSubmission(values) }),
  );

  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {/* The field with the error may be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <Footnote icon="arrow-up" color="danger" text={t('common.errors.checkFields')} />
      )}
      <Button
        label={saveLabel ?? t('common.save')}
        isBusy={isBusy}
        onPress={saveForm}
        testID="save-button"
      />
    </>
  );

  return (
    <KeyboardScreen exit="close" {...headerProps} footer={footer}>
      {children}
      {secondarySubmissions.map(
        (submission) =>
          submission && (
            <Button
              key={submission.label}
              variant={submission.isDestructive ? 'dangerText' : 'text'}
              label={submission.label}
              onPress={() => submitForm(submission)}
            />
          ),
      )}
    </KeyboardScreen>
  );
}
