import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker';

import { encodeMasterAndThumbnail } from './imageEncoding';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

export function createExpoPhotoPicker(getFileSize: (uri: string) => Promise<number>): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system photo picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
      if (!asset) return { status: 'cancelled' };

      const { master, thumbnail } = await encodeMasterAndThumbnail(asset.uri);
      return {
        status: 'picked',
        image: {
          uri: master.uri,
          thumbnailUri: thumbnail.uri,
          width: master.width,
          height: master.height,
          byteCount: (await getFileSize(master.uri)) + (await getFileSize(thumbnail.uri)),
        },
      };
    },
  };
}
