import { type ReactNode, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { savePhoto } from '@/actions/photos';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Layout';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { isoDateSchema, MAX_NOTE_LENGTH } from '@/models/fields';
import { getCurrentPregnancy, getPregnancy } from '@/models/mare';
import { PHOTO_KINDS } from '@/models/photos';
import { getPregnancyDay } from '@/models/pregnancy';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { PhotoImage } from './PhotoImage';
import { FormScreen } from '../shared/FormScreen';
import { PhotoSourceButtons } from '../shared/PhotoSourceButtons';
import { imageDraftSchema } from '../shared/PortraitField';
import { withEditableMare } from '../shared/withEditableMare';
import type { MareScreenProps } from '../shared/withMare';

function PhotoForm({ mare, params }: MareScreenProps<'PhotoForm'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { createId } = useServices();
  const today = useToday();
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const photo = findById(pregnancy.photos, params.photoId);
  const [photoId] = useState(() => photo?.id ?? createId());
  const isCurrent = pregnancy === getCurrentPregnancy(mare);
  const defaultDate = isCurrent ? today : (pregnancy.endDate ?? today);
  const reference = { mareId: mare.id, pregnancyId: pregnancy.id, photoId };

  const form = useSchemaForm(
    v.object({
      image: imageDraftSchema,
      kind: v.picklist(PHOTO_KINDS),
      takenDate: isoDateSchema,
      note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
    }),
    {
      image: photo?.image ?? null,
      kind: photo?.kind ?? params.kind ?? 'belly',
      takenDate: photo?.takenDate ?? defaultDate,
      note: photo?.note ?? '',
    },
  );
  const { control, setValue } = form;
  const imageField = useController({ control, name: 'image' }).field;
  const day = getPregnancyDay(pregnancy, useWatch({ control, name: 'takenDate' }));

  // A picked photo is unsaved input, not a default: closing the form must ask before losing it.
  useEffect(() => {
    if (params.image) setValue('image', params.image, { shouldDirty: true });
  }, [params.image, setValue]);

  return (
    <FormScreen
      title={t(photo ? 'photos.edit' : 'photos.add')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => ({ action: (context) => savePhoto(context, reference, values) })}
    >
      <View style={[styles.picture, { backgroundColor: colors.track }]}>
        {imageField.value && <PhotoImage image={imageField.value} size="full" />}
      </View>
      <ChoiceField
        control={control}
        name="kind"
        label={t('photos.kind')}
        options={PHOTO_KINDS}
        getLabel={(kind) => t(`photos.kinds.${kind}`)}
      />
      <DateField
        control={control}
        name="takenDate"
        label={t('photos.takenDate')}
        hint={day === undefined ? t('photos.outsidePregnancy') : t('photos.pregnancyDay', { day })}
        today={today}
        maxDate={today}
      />
      <TextField control={control} name="note" label={t('common.note')} multiline />
      {photo && (
        <Field label={t('photos.replace')}>
          <Row isWrapping gap="sm">
            <PhotoSourceButtons onPick={imageField.onChange} />
          </Row>
        </Field>
      )}
    </FormScreen>
  );
}

export const PhotoFormScreen = withEditableMare(PhotoForm);

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: RADII.card, overflow: 'hidden' },
});
