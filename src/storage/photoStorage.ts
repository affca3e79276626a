import { getImageFileNames, type PickedImage, type StoredImage } from '@/models/photos';

import type { AppContext } from './appContext';
import { getPhotoPath } from './keys';

/** Never rejects: a file that no record references is harmless. */
export async function deleteImageFiles(
  { services, store }: AppContext,
  images: readonly StoredImage[],
): Promise<void> {
  const { generation } = store.getState();
  await Promise.allSettled(
    images
      .flatMap(getImageFileNames)
      .map((fileName) => services.fileStore.deleteFile(getPhotoPath(generation, fileName))),
  );
}

/**
 * Copies `pickedImage` into the photo directory under new file names, then calls `commitRecord`.
 * If either step fails, the copies are deleted and `pickedImage` remains usable for a retry.
 */
export async function storeImage<Result>(
  context: AppContext,
  pickedImage: PickedImage,
  commitRecord: (image: StoredImage) => Promise<Result>,
): Promise<Result> {
  const { createId, fileStore } = context.services;
  const { generation } = context.store.getState();
  const image: StoredImage = {
    fileName: `${createId()}.jpg`,
    thumbnailFileName: `${createId()}.jpg`,
    width: pickedImage.width,
    height: pickedImage.height,
    byteCount: pickedImage.byteCount,
  };
  try {
    await fileStore.importFile(pickedImage.uri, getPhotoPath(generation, image.fileName));
    await fileStore.importFile(
      pickedImage.thumbnailUri,
      getPhotoPath(generation, image.thumbnailFileName),
    );
    return await commitRecord(image);
  } catch (error) {
    await deleteImageFiles(context, [image]);
    throw error;
  }
}
