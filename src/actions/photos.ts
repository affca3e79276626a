import { findById, removeById, upsertById } from '@/models/collections';
import { getPregnancy, updatePregnancy } from '@/models/mare';
import type { Photo } from '@/models/photos';
import type { AppContext } from '@/storage/appContext';
import { getStoredMare } from '@/storage/mareStorage';

import { assertDateNotInFuture } from './dateGuards';
import { ActionError } from './errors';
import { assertPremium, editMare } from './guards';
import { type ImageDraft, saveWithImage } from './images';

interface PhotoReference {
  readonly mareId: string;
  readonly pregnancyId: string;
  readonly photoId: string;
}

function editPhotos(
  context: AppContext,
  { mareId, pregnancyId }: PhotoReference,
  update: (photos: readonly Photo[]) => Photo[],
): Promise<void> {
  return editMare(context, mareId, (mare) =>
    updatePregnancy(mare, pregnancyId, (pregnancy) => ({
      ...pregnancy,
      photos: update(pregnancy.photos),
    })),
  );
}

/** Adds or replaces a belly or ultrasound photo. */
export async function savePhoto(
  context: AppContext,
  reference: PhotoReference,
  input: Omit<Photo, 'id' | 'image'> & { readonly image: ImageDraft },
): Promise<void> {
  const { mareId, pregnancyId, photoId } = reference;
  assertPremium(context, 'photos');
  assertDateNotInFuture(context, input.takenDate);
  const storedPhotos = getPregnancy(getStoredMare(context, mareId), pregnancyId).photos;
  const replacedImage = findById(storedPhotos, photoId)?.image;

  await saveWithImage(context, { draft: input.image, replacedImage }, (image) => {
    if (!image) throw new ActionError(`Photo ${photoId} has no image`, 'photos.imageRequired');
    return editPhotos(context, reference, (photos) =>
      upsertById(photos, { ...input, id: photoId, image }),
    );
  });
}

export async function deletePhoto(context: AppContext, reference: PhotoReference): Promise<void> {
  assertPremium(context, 'photos');
  await editPhotos(context, reference, (photos) => removeById(photos, reference.photoId));
}
