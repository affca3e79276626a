import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import * as v from 'valibot';

import type { ImageDraft } from '@/actions/images';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import type { FormBinding } from '@/components/form/TextField';
import { Row } from '@/components/Layout';
import { useImageUri } from '@/hooks/useImageUri';
import { useTranslation } from '@/i18n/TranslationContext';

import { PhotoSourceButtons } from './PhotoSourceButtons';

/** The value comes from the picker or from a record, so there is no input to validate. */
export const imageDraftSchema = v.custom<ImageDraft>(() => true);

export function PortraitField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  kind,
}: FormBinding<Input, Output, ImageDraft> & { readonly kind: 'mare' | 'foal' }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const photoUri = useImageUri(field.value, 'thumbnail');

  return (
    <Field label={label}>
      <Row>
        <Avatar name="" kind={kind} photoUri={photoUri} size={72} />
        <Row isFlexible isWrapping gap="sm">
          <PhotoSourceButtons onPick={field.onChange} />
          {photoUri ? (
            <Button
              variant="dangerText"
              size="small"
              isFlexible
              label={t('common.photo.remove')}
              onPress={() => field.onChange(null)}
            />
          ) : null}
        </Row>
      </Row>
    </Field>
  );
}
