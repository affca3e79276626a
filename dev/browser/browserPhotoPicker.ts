import { createExpoPhotoPicker } from '@/adapters/expoPhotoPicker';
import type { PhotoPicker } from '@/services/photoPicker';

import type { StandInControls } from '../standInControls';
import { fetchBlob } from './browserFileStore';

export function createBrowserPhotoPicker(controls: StandInControls): PhotoPicker {
  const photoPicker = createExpoPhotoPicker(async (uri) => (await fetchBlob(uri)).size);
  return {
    ...photoPicker,
    async pickPhoto(source) {
      const isDenied = source === 'camera' && controls.getState().cameraPermission === 'denied';
      return isDenied ? { status: 'denied' } : photoPicker.pickPhoto(source);
    },
  };
}
