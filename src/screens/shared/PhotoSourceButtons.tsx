import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { usePhotoPicker, useRecoveredPhoto } from '@/hooks/usePhotoPicker';
import { useTranslation } from '@/i18n/TranslationContext';
import type { PickedImage } from '@/models/photos';
import type { PhotoSource } from '@/services/photoPicker';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

interface PhotoSourceButtonsProps {
  readonly onPick: (image: PickedImage) => void;
  /** Draws full-size buttons, with Camera as the primary one. */
  readonly isMainAction?: boolean;
}

/** The Camera and Library buttons; render them inside a wrapping `Row`. */
export function PhotoSourceButtons({
  onPick,
  isMainAction = false,
}: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker();
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  useRecoveredPhoto(onPick);

  async function pickFromSource(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    const image = await pickPhoto(source);
    setActiveSource(undefined);
    if (image) onPick(image);
  }

  return SOURCES.map(({ source, icon }) => (
    <Button
      key={source}
      variant={isMainAction && source === 'camera' ? 'primary' : 'soft'}
      size={isMainAction ? 'regular' : 'small'}
      isFlexible
      icon={icon}
      label={t(`common.photo.${source}`)}
      isBusy={activeSource === source}
      isDisabled={activeSource !== undefined}
      onPress={() => pickFromSource(source)}
    />
  ));
}
