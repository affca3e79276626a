import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PickedImage } from '@/models/photos';
import type { PhotoPicker } from '@/services/photoPicker';

import { encodeMasterAndThumbnail } from './imageEncoding';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

export function createExpoPhotoPicker(getFileSize: (uri: string) => Promise<number>): PhotoPicker {
  async function encodeResult(result: ImagePickerResult): Promise<PickedImage | undefined> {
    const asset = result.assets?.[0];
    if (!asset) return undefined;

    const { master, thumbnail } = await encodeMasterAndThumbnail(asset.uri);
    return {
      uri: master.uri,
      thumbnailUri: thumbnail.uri,
      width: master.width,
      height: master.height,
      byteCount: (await getFileSize(master.uri)) + (await getFileSize(thumbnail.uri)),
    };
  }

  return {
    async pickPhoto(source) {
      // The system photo picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const image = await encodeResult(await launchPicker(PICKER_OPTIONS));
      return image ? { status: 'picked', image } : { status: 'cancelled' };
    },

    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      if (!result) return undefined;
      if ('code' in result) throw new Error(`Pending pick failed with code ${result.code}`);
      return encodeResult(result);
    },
  };
}
