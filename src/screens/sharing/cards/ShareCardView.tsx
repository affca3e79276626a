import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, type View } from 'react-native';

import { useImageUri } from '@/hooks/useImageUri';
import type { Mare } from '@/models/mare';
import type { StoredImage } from '@/models/photos';
import type { Pregnancy } from '@/models/pregnancy';
import type { ShareCard } from '@/selectors/keepsakes';

import { Canvas } from '../Canvas';
import { AnnouncementCard } from './AnnouncementCard';
import { CertificateCard } from './CertificateCard';
import { DayCountCard } from './DayCountCard';

/** 4:5, the portrait shape that social feeds show uncropped. */
const POST_FORMAT = { designSize: { width: 360, height: 450 }, outputWidthPx: 1440 };

/** A4 at 254 pixels an inch. */
const PRINT_FORMAT = { designSize: { width: 420, height: 594 }, outputWidthPx: 2100 };

export function getCardPhoto(mare: Mare, card: ShareCard): StoredImage | undefined {
  return card.kind === 'dayCount' ? mare.photo : card.foal.photo;
}

interface ShareCardViewProps {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
  readonly card: ShareCard;
  readonly width: number;
  /** Lays the card out at its output resolution, and receives the view to capture. */
  readonly captureRef?: Ref<View>;
  /** Called when the card's photo is displayed or has failed to load. */
  readonly onPhotoSettled?: () => void;
}

export function ShareCardView({
  mare,
  pregnancy,
  card,
  width,
  captureRef,
  onPhotoSettled,
}: ShareCardViewProps): ReactNode {
  const { designSize, outputWidthPx } = card.kind === 'certificate' ? PRINT_FORMAT : POST_FORMAT;
  const isCapturable = captureRef !== undefined;
  const uri = useImageUri(getCardPhoto(mare, card), isCapturable ? 'full' : 'thumbnail');
  const photo = uri ? (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      onDisplay={onPhotoSettled}
      onError={onPhotoSettled}
      style={StyleSheet.absoluteFill}
      testID="card-photo"
    />
  ) : undefined;
  const cardProps = { mare, pregnancy, photo };

  return (
    <Canvas
      designSize={designSize}
      width={width}
      layoutWidth={isCapturable ? outputWidthPx / PixelRatio.get() : undefined}
      captureRef={captureRef}
    >
      {card.kind === 'dayCount' && <DayCountCard {...cardProps} progress={card.progress} />}
      {card.kind === 'announcement' && <AnnouncementCard {...cardProps} foal={card.foal} />}
      {card.kind === 'certificate' && <CertificateCard {...cardProps} foal={card.foal} />}
    </Canvas>
  );
}
