import type { PickedImage } from '@/models/photos';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';
import type { StandInControls } from '@dev/standInControls';

import type { FakeFileStore } from './fakeFileStore';

/** Each pick puts a new pair of files with distinct contents into the cache directory. */
export function createFakePhotoPicker(fileStore: FakeFileStore, controls: StandInControls) {
  let pickCount = 0;
  let shouldInterrupt = false;
  let pendingImage: PickedImage | undefined;

  function writeCacheFile(fileName: string) {
    const uri = `file:///cache/${fileName}`;
    fileStore.files.set(uri, Uint8Array.from(Buffer.from(`JPEG data of ${fileName}`)));
    return uri;
  }

  function createImage(): PickedImage {
    pickCount += 1;
    const uri = writeCacheFile(`master-${pickCount}.jpg`);
    const thumbnailUri = writeCacheFile(`thumbnail-${pickCount}.jpg`);
    const byteCount = fileStore.readFile(uri).length + fileStore.readFile(thumbnailUri).length;
    return { uri, thumbnailUri, width: 1600, height: 1200, byteCount };
  }

  return {
    /** The next pick never resolves and becomes pending, as when Android destroys the activity. */
    interruptNextPick() {
      shouldInterrupt = true;
    },

    async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
      if (source === 'camera' && controls.getState().cameraPermission === 'denied') {
        return { status: 'denied' };
      }
      if (!shouldInterrupt) return { status: 'picked', image: createImage() };
      shouldInterrupt = false;
      pendingImage = createImage();
      return new Promise(() => {});
    },

    async getPendingPhoto() {
      const image = pendingImage;
      pendingImage = undefined;
      return image;
    },
  };
}
