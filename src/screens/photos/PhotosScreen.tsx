import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '@/components/ScreenFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsEditable, useIsPremium } from '@/hooks/useAppState';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';
import { PHOTO_KINDS, type PickedImage } from '@/models/photos';
import { getPhotoCaption, listPhotos, type PhotoFilter } from '@/selectors/photos';

import { PhotoTile } from './PhotoTile';
import { FEATURE_ICONS, LockedState } from '../shared/LockedState';
import { PhotoSourceButtons } from '../shared/PhotoSourceButtons';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import { type MareScreenProps, withMare } from '../shared/withMare';

const FILTERS = ['all', ...PHOTO_KINDS] as const;

function PhotoGrid({ mare, params }: MareScreenProps<'Photos'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const [selectedFilter, setSelectedFilter] = useState<PhotoFilter>('all');
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const hasPhotos = pregnancy.photos.length > 0;
  const filter = hasPhotos ? selectedFilter : 'all';

  function openForm(image: PickedImage): void {
    navigation.navigate('PhotoForm', {
      ...params,
      image,
      kind: filter === 'all' ? undefined : filter,
    });
    // The form can change the kind, and the saved photo must be visible on return.
    setSelectedFilter('all');
  }

  const albumButton = hasPhotos && (
    <IconButton
      icon={FEATURE_ICONS.album}
      background="primarySoft"
      label={t('documents.titles.album')}
      onPress={() => navigation.navigate('AlbumPreview', params, { pop: true })}
    />
  );
  return (
    <ScreenFrame
      title={t('mare.rows.photos')}
      subtitle={joinDetails(
        mare.name,
        hasPhotos && t('photos.count', { count: pregnancy.photos.length }),
      )}
      headerAccessory={albumButton}
    >
      <FlatList
        data={listPhotos(pregnancy, filter).toReversed()}
        numColumns={2}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        columnWrapperStyle={styles.row}
        renderItem={({ item: photo }) => (
          <PhotoTile
            image={photo.image}
            {...getPhotoCaption(translator, pregnancy, photo)}
            onPress={() =>
              navigation.navigate('PhotoViewer', { ...params, photoId: photo.id, filter })
            }
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <ReadOnlyNotice mare={mare} />
            {hasPhotos && (
              <SegmentedControl
                options={FILTERS}
                getLabel={(option) => t(`photos.kinds.${option}`)}
                value={filter}
                onChange={setSelectedFilter}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            figure={pregnancy.outcome === 'ongoing' ? 'mareInFoal' : 'mare'}
            title={t(`photos.empty.${filter}.title`)}
            message={t(`photos.empty.${filter}.message`)}
          />
        }
      />
      <ScreenFooter>
        {isEditable && (
          <Row isWrapping gap="sm" role="group" aria-label={t('photos.add')}>
            <PhotoSourceButtons onPick={openForm} isMainAction />
          </Row>
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

function Photos(props: MareScreenProps<'Photos'>): ReactNode {
  const { t } = useTranslation();
  if (useIsPremium()) return <PhotoGrid {...props} />;
  return (
    <Screen title={t('mare.rows.photos')} subtitle={props.mare.name}>
      <LockedState feature="photos" />
    </Screen>
  );
}

export const PhotosScreen = withMare(Photos);

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
