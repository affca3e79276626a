import { canChangeWallpaper } from '@/models/entitlement';
import type { WallpaperId } from '@/models/mare';
import type { AppContext } from '@/storage/appContext';
import { getStoredMare } from '@/storage/mareStorage';

import { ActionError } from './errors';
import { editMare } from './guards';
import { type ImageDraft, saveWithImage } from './images';

interface WallpaperInput {
  readonly wallpaperId: WallpaperId;
  readonly wallpaperPhoto: ImageDraft;
}

/** Saving the current wallpaper again does not use up the free choice. */
export async function saveWallpaper(
  context: AppContext,
  mareId: string,
  { wallpaperId, wallpaperPhoto: draft }: WallpaperInput,
): Promise<void> {
  const replacedImage = getStoredMare(context, mareId).wallpaperPhoto;
  await saveWithImage(context, { draft, replacedImage }, (wallpaperPhoto) =>
    editMare(context, mareId, (mare) => {
      const isSamePhoto = wallpaperPhoto?.fileName === mare.wallpaperPhoto?.fileName;
      if (isSamePhoto && wallpaperId === mare.wallpaperId) return mare;
      if (!canChangeWallpaper(context.store.getState().entitlement, mare)) {
        throw new ActionError(
          `Mare ${mareId} has used her free choice`,
          'common.errors.premiumOnly',
        );
      }
      return { ...mare, wallpaperId, wallpaperPhoto, hasChosenWallpaper: true };
    }),
  );
}
