import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { deleteFoal, saveFoal } from '@/actions/foals';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Layout';
import { useServices } from '@/hooks/useAppContext';
import { useNow } from '@/hooks/useNow';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { listRunningTimers } from '@/models/foalingTimers';
import { FOAL_SEXES } from '@/models/foals';
import { getPregnancy } from '@/models/mare';
import { getLastBreedingDate } from '@/models/pregnancy';
import { DARK_THEME, ThemeContext, useTheme } from '@/theme/ThemeContext';

import { DateTimeField } from '../shared/DateTimeField';
import { createDeletion, FormScreen } from '../shared/FormScreen';
import { imageDraftSchema, PortraitField } from '../shared/PortraitField';
import { type MareScreenProps, withMare } from '../shared/withMare';

const COMMON_COLOURS = ['bay', 'chestnut', 'black', 'grey', 'dun', 'pinto'] as const;

function BirthRecord({ mare, params }: MareScreenProps<'BirthRecord'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const navigation = useNavigation();
  const now = useNow();
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const foal = useRetainedRecord(findById(pregnancy.foals, params.foalId));
  const [foalId] = useState(() => foal?.id ?? createId());
  const reference = { mareId: mare.id, pregnancyId: pregnancy.id, foalId };

  const form = useSchemaForm(
    v.object({
      sex: v.pipe(
        v.nullable(v.picklist(FOAL_SEXES)),
        v.picklist(FOAL_SEXES, t('foals.sexRequired')),
      ),
      bornAt: v.number(),
      name: createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
      colour: createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
      markings: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
      note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
      photo: imageDraftSchema,
    }),
    {
      sex: foal?.sex ?? null,
      bornAt: foal?.bornAt ?? pregnancy.foalingSession?.bornAt ?? now,
      name: foal?.name ?? '',
      colour: foal?.colour ?? '',
      markings: foal?.markings ?? '',
      note: foal?.note ?? '',
      photo: foal?.photo ?? null,
    },
  );
  const { control } = form;
  // Czech colour names change with the sex.
  const colourGender = useWatch({ control, name: 'sex' }) ?? 'colt';

  return (
    <FormScreen
      title={t('foals.birthRecord')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => ({ action: (context) => saveFoal(context, reference, values) })}
      secondarySubmissions={[
        foal && {
          ...createDeletion(t, t('foals.delete'), (context) => deleteFoal(context, reference)),
          onSuccess: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
        },
      ]}
    >
      <ChoiceField
        control={control}
        name="sex"
        label={t('foals.sex')}
        options={FOAL_SEXES}
        getLabel={(sex) => t(`foals.sexes.${sex}`)}
      />
      <DateTimeField
        control={control}
        name="bornAt"
        label={t('foaling.times.fields.bornAt')}
        minDate={getLastBreedingDate(pregnancy)}
        isPast
      />
      <TextField
        control={control}
        name="name"
        label={t('foals.name')}
        hint={t('foals.nameHint')}
        {...NAME_INPUT_PROPS}
      />
      <TextField control={control} name="colour" label={t('foals.colour')} />
      <Row isWrapping gap="sm">
        {COMMON_COLOURS.map((colourKey) => {
          const colour = t(`foals.colours.${colourGender}.${colourKey}`);
          return (
            <Chip
              key={colourKey}
              label={colour}
              onPress={() => form.setValue('colour', colour, { shouldDirty: true })}
            />
          );
        })}
      </Row>
      <TextField
        control={control}
        name="markings"
        label={t('foals.markings')}
        placeholder={t('foals.markingsExample')}
      />
      <TextField control={control} name="note" label={t('common.note')} multiline />
      <PortraitField control={control} name="photo" kind="foal" label={t('common.photo.label')} />
    </FormScreen>
  );
}

/** Stays dark while the newborn timers run, because it is then filled in beside the mare. */
function ThemedBirthRecord(props: MareScreenProps<'BirthRecord'>): ReactNode {
  const appTheme = useTheme();
  const hasRunningTimer = listRunningTimers(props.mare, useNow()).length > 0;
  return (
    <ThemeContext value={hasRunningTimer ? DARK_THEME : appTheme}>
      <BirthRecord {...props} />
    </ThemeContext>
  );
}

export const BirthRecordScreen = withMare(ThemedBirthRecord);
