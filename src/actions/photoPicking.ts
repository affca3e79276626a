// Android can destroy the activity while the picker is open. The origin is therefore stored before
// each pick, and the next launch keeps the pending photo until that screen claims it.
import type { PickedImage } from '@/models/photos';
import { isSameOrigin, type PickerOrigin } from '@/models/pickerOrigin';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';
import type { AppContext } from '@/storage/appContext';
import {
  deletePickerOrigin,
  deleteRecoveredPhoto,
  readPickerOrigin,
  readRecoveredPhoto,
  writePickerOrigin,
  writeRecoveredPhoto,
} from '@/storage/pickerStorage';

/** A failure to store `origin` does not prevent the pick. */
export async function pickPhoto(
  context: AppContext,
  source: PhotoSource,
  origin: PickerOrigin,
): Promise<PhotoPickResult> {
  await Promise.allSettled([writePickerOrigin(context, origin)]);
  try {
    return await context.services.photoPicker.pickPhoto(source);
  } finally {
    await Promise.allSettled([deletePickerOrigin(context)]);
  }
}

/** Stores the photo of an interrupted pick, if there is one, and resolves with its origin. */
export async function recoverPendingPhoto(context: AppContext): Promise<PickerOrigin | undefined> {
  const origin = await readPickerOrigin(context);
  if (!origin) return undefined;
  const image = await context.services.photoPicker.getPendingPhoto();
  if (image) await writeRecoveredPhoto(context, { origin, image });
  await deletePickerOrigin(context);
  return image ? origin : undefined;
}

/** Resolves, once, with the recovered photo that was picked from `origin`. Never rejects. */
export async function claimRecoveredPhoto(
  context: AppContext,
  origin: PickerOrigin,
): Promise<PickedImage | undefined> {
  const recoveredPhoto = await readRecoveredPhoto(context).catch(() => undefined);
  const { mares } = context.store.getState();
  if (!recoveredPhoto || !isSameOrigin(mares, recoveredPhoto.origin, origin)) return undefined;
  await Promise.allSettled([deleteRecoveredPhoto(context)]);
  return recoveredPhoto.image;
}
