import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ImageDraft } from '@/actions/images';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { useImageUri } from '@/hooks/useImageUri';
import { useTranslation } from '@/i18n/TranslationContext';
import { SPACING } from '@/theme/metrics';

interface PhotoImageProps {
  readonly image: NonNullable<ImageDraft>;
  /** A thumbnail is cropped to fill its parent, and a full photo is shown whole. */
  readonly size: 'thumbnail' | 'full';
  readonly label?: string;
}

/** Fills its parent with the photo, or with a placeholder when the file is missing. */
export function PhotoImage({ image, size, label }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const uri = useImageUri(image, size);
  const [failedUri, setFailedUri] = useState<string>();
  const isFull = size === 'full';

  if (uri !== failedUri) {
    return (
      <Image
        source={{ uri }}
        contentFit={isFull ? 'contain' : 'cover'}
        // A pinch enlarges the full photo beyond the size of its view.
        allowDownscaling={!isFull}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        accessible={label !== undefined}
        accessibilityLabel={label}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
        testID={`photo-${size}`}
      />
    );
  }
  return (
    <Column
      isFlexible
      gap="xs"
      align="center"
      justify="center"
      style={isFull ? styles.full : styles.thumbnail}
    >
      <Icon name="image-off-outline" size={isFull ? 44 : 26} color="textMuted" />
      <AppText variant={isFull ? 'label' : 'caption'} maxFontSizeMultiplier={1.3} isCentered>
        {t('photos.missing.title')}
      </AppText>
      {isFull && (
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
          {t('photos.missing.message')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { padding: SPACING.xl },
  thumbnail: { padding: SPACING.sm },
});
