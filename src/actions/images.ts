import { listMareImages } from '@/models/mare';
import {
  isWithinPhotoLimits,
  MAX_PHOTO_COUNT,
  MAX_TOTAL_PHOTO_MEGABYTES,
  type PickedImage,
  type StoredImage,
} from '@/models/photos';
import type { AppContext } from '@/storage/appContext';
import { storeImage } from '@/storage/photoStorage';

import { ActionError } from './errors';

/** The value of a form's photo field: unchanged, newly picked or empty. */
export type ImageDraft = StoredImage | PickedImage | null;

interface ImageChange {
  readonly draft: ImageDraft;
  /** The image that `draft` replaces. It does not count towards the photo limits. */
  readonly replacedImage?: StoredImage;
}

/** Stores a newly picked `draft` and passes the resulting image to `commitRecord`. */
export async function saveWithImage<Result>(
  context: AppContext,
  { draft, replacedImage }: ImageChange,
  commitRecord: (image: StoredImage | undefined) => Promise<Result>,
): Promise<Result> {
  if (draft === null || 'fileName' in draft) return commitRecord(draft ?? undefined);

  const otherImages = context.store
    .getState()
    .mares.flatMap(listMareImages)
    .filter((image) => image.fileName !== replacedImage?.fileName);
  if (!isWithinPhotoLimits([...otherImages, draft])) {
    throw new ActionError(
      `Image of ${draft.byteCount} bytes exceeds the limits with ${otherImages.length} stored`,
      'common.errors.photoLimit',
      { photoCount: MAX_PHOTO_COUNT, megabytes: MAX_TOTAL_PHOTO_MEGABYTES },
    );
  }
  return storeImage(context, draft, commitRecord);
}
