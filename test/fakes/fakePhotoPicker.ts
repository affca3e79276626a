import type { PhotoPicker } from '@/services/photoPicker';
import type { StandInControls } from '@dev/standInControls';

import type { FakeFileStore } from './fakeFileStore';

/** Each pick puts a new pair of files with distinct contents into the cache directory. */
export function createFakePhotoPicker(
  fileStore: FakeFileStore,
  controls: StandInControls,
): PhotoPicker {
  let pickCount = 0;

  function writeCacheFile(fileName: string) {
    const uri = `file:///cache/${fileName}`;
    fileStore.files.set(uri, Uint8Array.from(Buffer.from(`JPEG data of ${fileName}`)));
    return uri;
  }

  return {
    async pickPhoto(source) {
      if (source === 'camera' && controls.getState().cameraPermission === 'denied') {
        return { status: 'denied' };
      }
      pickCount += 1;
      const uri = writeCacheFile(`master-${pickCount}.jpg`);
      const thumbnailUri = writeCacheFile(`thumbnail-${pickCount}.jpg`);
      const byteCount = fileStore.readFile(uri).length + fileStore.readFile(thumbnailUri).length;
      return {
        status: 'picked',
        image: { uri, thumbnailUri, width: 1600, height: 1200, byteCount },
      };
    },
  };
}
