import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { addMare } from '@/actions/mares';
import { selectMare } from '@/actions/settings';
import { DateField } from '@/components/form/DateField';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { createRequiredTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { MAX_NAME_LENGTH } from '@/models/fields';

import { usePermissionRequest } from './usePermissionRequest';
import { createBreedingDateSchema } from '../shared/breedingDateSchema';
import { BreedingPreview } from '../shared/BreedingPreview';
import { FormScreen } from '../shared/FormScreen';
import { imageDraftSchema, PortraitField } from '../shared/PortraitField';
import { useYearConfirmation } from '../shared/useYearConfirmation';

export function AddMareScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const form = useSchemaForm(
    v.object({
      name: createRequiredTextSchema(t, MAX_NAME_LENGTH, t('mare.nameRequired')),
      breedingDate: createBreedingDateSchema(t, today),
      photo: imageDraftSchema,
    }),
    { name: '', breedingDate: '', photo: null },
  );
  const { control } = form;
  const breedingDate = useWatch({ control, name: 'breedingDate' });
  const getYearConfirmation = useYearConfirmation();
  const requestPermission = usePermissionRequest();

  function openToday(): void {
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    void requestPermission();
  }

  return (
    <FormScreen
      title={t('mare.add')}
      form={form}
      getSubmission={(values) => ({
        confirmation: getYearConfirmation(values.breedingDate),
        action: async (context) => {
          const mare = await addMare(context, values);
          await selectMare(context, mare.id);
        },
        onSuccess: openToday,
      })}
    >
      <TextField
        control={control}
        name="name"
        label={t('mare.name')}
        {...NAME_INPUT_PROPS}
        returnKeyType="done"
        autoFocus
      />
      <DateField
        control={control}
        name="breedingDate"
        label={t('breedings.date')}
        hint={t('breedings.lastDateHint')}
        today={today}
        maxDate={today}
      />
      {breedingDate ? <BreedingPreview breedingDate={breedingDate} /> : null}
      <PortraitField control={control} name="photo" kind="mare" label={t('common.photo.label')} />
    </FormScreen>
  );
}
