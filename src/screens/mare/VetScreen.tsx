import type { ReactNode } from 'react';
import * as v from 'valibot';

import { saveVet } from '@/actions/mares';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useTranslation } from '@/i18n/TranslationContext';
import { MAX_SHORT_TEXT_LENGTH } from '@/models/fields';

import { CallVetButton } from '../shared/CallVetButton';
import { FormScreen } from '../shared/FormScreen';
import { createOptionalPhoneSchema } from '../shared/phoneSchema';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Vet({ mare }: MareScreenProps<'Vet'>): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    v.object({
      vetPhone: createOptionalPhoneSchema(t),
      vetName: createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
    }),
    { vetPhone: mare.vetPhone ?? '', vetName: mare.vetName ?? '' },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t('vet.title')}
      subtitle={mare.name}
      form={form}
      getSubmission={(vet) => ({ action: (context) => saveVet(context, mare.id, vet) })}
    >
      <TextField
        control={control}
        name="vetPhone"
        label={t('vet.phone')}
        hint={t('vet.phoneHint')}
        inputMode="tel"
        autoFocus={!mare.vetPhone}
      />
      <TextField control={control} name="vetName" label={t('vet.name')} {...NAME_INPUT_PROPS} />
      {mare.vetPhone ? <CallVetButton mare={mare} /> : null}
    </FormScreen>
  );
}

export const VetScreen = withMare(Vet);
