import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAlbumPdf } from '@/actions/sharing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ChipGroup } from '@/components/form/ChipGroup';
import { MeasuredWidth } from '@/components/MeasuredWidth';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import {
  buildAlbumContent,
  countAlbumVolumes,
  MAX_PHOTOS_PER_VOLUME,
} from '@/documents/albumContent';
import { useIsEditable, useIsPremium } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';
import { SPACING } from '@/theme/metrics';

import { AlbumCover } from './AlbumCover';
import { PdfActions } from './PdfActions';
import { PhotoTile } from '../photos/PhotoTile';
import { LockedState } from '../shared/LockedState';
import { type MareScreenProps, withMare } from '../shared/withMare';

const MAX_PREVIEW_PHOTO_COUNT = 6;

function AlbumPreview({ mare, params }: MareScreenProps<'AlbumPreview'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isEditable = useIsEditable(mare);
  const [selectedVolume, setSelectedVolume] = useState(1);
  const headerProps = { title: t('documents.titles.album'), subtitle: mare.name };
  if (!isPremium) {
    return (
      <Screen {...headerProps}>
        <LockedState feature="album" />
      </Screen>
    );
  }

  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const volumeCount = countAlbumVolumes(pregnancy);
  const content = buildAlbumContent(translator, mare, pregnancy, selectedVolume);
  const omittedCount = content.photos.length - MAX_PREVIEW_PHOTO_COUNT;
  const footer = (
    <PdfActions createPdf={(context, onProgress) => createAlbumPdf(context, content, onProgress)} />
  );

  return (
    <Screen {...headerProps} footer={footer}>
      {content.photos.length === 0 && (
        <Notice icon="camera-outline" message={t('sharing.album.noPhotos')}>
          {isEditable && (
            <Button
              size="small"
              label={t('sharing.album.addPhotos')}
              onPress={() => navigation.navigate('Photos', params)}
            />
          )}
        </Notice>
      )}
      {volumeCount > 1 && (
        <Notice message={t('sharing.album.volumeLimit', { limit: MAX_PHOTOS_PER_VOLUME })}>
          <ChipGroup
            role="radio"
            label={t('sharing.album.volumes')}
            options={Array.from({ length: volumeCount }, (_, index) => index + 1)}
            getLabel={(number) => t('documents.album.volume', { number })}
            selectedOptions={[selectedVolume]}
            onPress={setSelectedVolume}
          />
        </Notice>
      )}
      <Footnote text={t('sharing.pdf.previewHint')} />
      <MeasuredWidth>{(width) => <AlbumCover content={content} width={width} />}</MeasuredWidth>
      <View style={styles.grid}>
        {content.photos.slice(0, MAX_PREVIEW_PHOTO_COUNT).map((photo) => (
          <PhotoTile key={photo.image.fileName} {...photo} />
        ))}
      </View>
      {omittedCount > 0 && (
        <AppText variant="smallLabel" color="textMuted" isCentered>
          {t('sharing.pdf.morePhotos', { count: omittedCount })}
        </AppText>
      )}
    </Screen>
  );
}

export const AlbumPreviewScreen = withMare(AlbumPreview);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
});
