import type { ReactNode } from 'react';
import * as v from 'valibot';

import { saveMareDetails } from '@/actions/mares';
import { ChoiceField } from '@/components/form/ChoiceField';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useTranslation } from '@/i18n/TranslationContext';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { BREED_TYPES, getCurrentPregnancy } from '@/models/mare';

import { FormScreen } from '../shared/FormScreen';
import { imageDraftSchema, PortraitField } from '../shared/PortraitField';
import { type MareScreenProps, withMare } from '../shared/withMare';

function MareDetails({ mare }: MareScreenProps<'MareDetails'>): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    v.object({
      name: createRequiredTextSchema(t, MAX_NAME_LENGTH, t('mare.nameRequired')),
      photo: imageDraftSchema,
      sire: createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
      breedType: v.picklist(BREED_TYPES),
    }),
    {
      name: mare.name,
      photo: mare.photo ?? null,
      sire: getCurrentPregnancy(mare).sire ?? '',
      breedType: mare.breedType,
    },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t('mare.edit')}
      form={form}
      getSubmission={(details) => ({
        action: (context) => saveMareDetails(context, mare.id, details),
      })}
    >
      <PortraitField control={control} name="photo" kind="mare" label={t('common.photo.label')} />
      <TextField control={control} name="name" label={t('mare.name')} {...NAME_INPUT_PROPS} />
      <TextField
        control={control}
        name="sire"
        label={t('pregnancy.sire')}
        hint={t('pregnancy.sireHint')}
        {...NAME_INPUT_PROPS}
      />
      <ChoiceField
        control={control}
        name="breedType"
        label={t('mare.breedType')}
        hint={t('mare.breedTypeHint')}
        options={BREED_TYPES}
        getLabel={(breedType) => t(`mare.breedTypes.${breedType}`)}
      />
    </FormScreen>
  );
}

export const MareDetailsScreen = withMare(MareDetails);
