import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { claimRecoveredPhoto, pickPhoto } from '@/actions/photoPicking';
import { useToast } from '@/components/Toast';
import { useTranslation } from '@/i18n/TranslationContext';
import type { PickedImage } from '@/models/photos';
import { parsePickerOrigin } from '@/models/pickerOrigin';
import type { PhotoSource } from '@/services/photoPicker';

import { useAppContext } from './useAppContext';
import { useConfirm } from './useConfirm';

/** Returns a function that picks a photo, and explains a refused permission or a failure. */
export function usePhotoPicker(): (source: PhotoSource) => Promise<PickedImage | undefined> {
  const context = useAppContext();
  const route = useRoute();
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function offerAppSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.photo.deniedTitle'),
      message: t('common.photo.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await context.services.device.openAppSettings();
  }

  return async (source) => {
    try {
      const result = await pickPhoto(context, source, parsePickerOrigin(route));
      if (result.status === 'picked') return result.image;
      if (result.status === 'denied') await offerAppSettings();
    } catch {
      showToast({ message: t('common.photo.failed'), isError: true });
    }
    return undefined;
  };
}

/** Calls `onRecover` with a photo that this screen was picking when Android closed the app. */
export function useRecoveredPhoto(onRecover: (image: PickedImage) => void): void {
  const context = useAppContext();
  const route = useRoute();

  const deliverPhoto = useEffectEvent(async () => {
    const image = await claimRecoveredPhoto(context, parsePickerOrigin(route));
    if (image) onRecover(image);
  });

  useEffect(() => {
    void deliverPhoto();
  }, []);
}
