import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Photo } from '@/models/photos';
import { SPACING } from '@/theme/metrics';

import { PhotoImage } from './PhotoImage';
import { PinchZoom } from './PinchZoom';

interface PhotoPagerProps {
  readonly photos: readonly Photo[];
  readonly index: number;
  readonly width: number;
  readonly onSelect: (photoId: string) => void;
}

export function PhotoPager({ photos, index, width, onSelect }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState<number>();
  const listRef = useRef<FlatList<Photo>>(null);

  function selectIndex(nextIndex: number): void {
    const photo = photos[nextIndex];
    if (photo) onSelect(photo.id);
  }

  function jumpToIndex(nextIndex: number): void {
    selectIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => selectIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo }) => (
          <View style={{ width, height }}>
            <PinchZoom>
              <PhotoImage image={photo.image} size="full" label={t(`photos.kinds.${photo.kind}`)} />
            </PinchZoom>
          </View>
        )}
        style={styles.list}
      />
      {photos.length > 1 && (
        <Row justify="center" gap="lg" style={styles.controls}>
          <IconButton
            icon="chevron-left"
            background="card"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => jumpToIndex(index - 1)}
          />
          <AppText variant="smallLabel" color="textMuted">
            {t('photos.position', { number: index + 1, total: photos.length })}
          </AppText>
          <IconButton
            icon="chevron-right"
            background="card"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => jumpToIndex(index + 1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: { paddingTop: SPACING.md },
});
