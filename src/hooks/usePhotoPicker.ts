import { useToast } from '@/components/Toast';
import { useTranslation } from '@/i18n/TranslationContext';
import type { PickedImage } from '@/models/photos';
import type { PhotoSource } from '@/services/photoPicker';

import { useServices } from './useAppContext';
import { useConfirm } from './useConfirm';

/** Returns a function that picks a photo, and explains a refused permission or a failure. */
export function usePhotoPicker(): (source: PhotoSource) => Promise<PickedImage | undefined> {
  const { device, photoPicker } = useServices();
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function offerAppSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.photo.deniedTitle'),
      message: t('common.photo.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await device.openAppSettings();
  }

  return async (source) => {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') return result.image;
      if (result.status === 'denied') await offerAppSettings();
    } catch {
      showToast({ message: t('common.photo.failed'), isError: true });
    }
    return undefined;
  };
}
