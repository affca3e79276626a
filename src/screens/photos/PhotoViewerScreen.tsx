import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deletePhoto } from '@/actions/photos';
import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useIsEditable } from '@/hooks/useAppState';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { getPregnancy } from '@/models/mare';
import { getPhotoCaption, listPhotos } from '@/selectors/photos';
import { DARK_THEME, ThemeContext } from '@/theme/ThemeContext';

import { PhotoPager } from './PhotoPager';
import { createDeletion } from '../shared/FormScreen';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { type MareScreenProps, withMare } from '../shared/withMare';

function PhotoViewer({ mare, params }: MareScreenProps<'PhotoViewer'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isEditable = useIsEditable(mare);
  const { errorMessage, submitForm } = useFormSubmission(false);
  const [photoId, setPhotoId] = useState(params.photoId);

  const pregnancy = getPregnancy(mare, params.pregnancyId);
  // The filter applies once, so a photo stays in the viewer when an edit changes its kind.
  const [initialPhotos] = useState(() => listPhotos(pregnancy, params.filter).toReversed());
  const storedPhotos = listPhotos(pregnancy)
    .filter(({ id }) => findById(initialPhotos, id))
    .toReversed();
  // The initial list keeps a deleted photo on the screen while it closes.
  const photos = findById(storedPhotos, photoId) ? storedPhotos : initialPhotos;
  const photo = findById(photos, photoId);
  if (!photo) return <MissingRecordScreen />;

  const reference = { mareId: mare.id, pregnancyId: pregnancy.id, photoId };
  const deletion = createDeletion(t, t('photos.delete'), (context) =>
    deletePhoto(context, reference),
  );
  const { title, details } = getPhotoCaption(translator, pregnancy, photo);
  const editButtons = isEditable && (
    <>
      <IconButton
        icon="pencil-outline"
        background="card"
        label={t('photos.edit')}
        onPress={() => navigation.navigate('PhotoForm', reference)}
      />
      <IconButton
        icon="trash-can-outline"
        background="card"
        label={deletion.label}
        onPress={() => submitForm(deletion)}
      />
    </>
  );

  return (
    <ThemeContext value={DARK_THEME}>
      <ScreenFrame
        exit="close"
        title={title}
        subtitle={joinDetails(...details)}
        headerAccessory={editButtons}
      >
        <PhotoPager
          // A new width or order invalidates the scroll offset.
          key={[width, ...photos.map(({ id }) => id)].join()}
          photos={photos}
          index={photos.indexOf(photo)}
          width={width}
          onSelect={setPhotoId}
        />
        <ScreenFooter>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          {photos.some(({ note }) => note) && (
            <ScrollView key={photoId} style={styles.note}>
              <AppText isCentered>{photo.note}</AppText>
            </ScrollView>
          )}
        </ScreenFooter>
      </ScreenFrame>
    </ThemeContext>
  );
}

export const PhotoViewerScreen = withMare(PhotoViewer);

const styles = StyleSheet.create({
  // A fixed height keeps the photo still while the user pages past notes of different lengths.
  note: { height: 74, flexGrow: 0 },
});
