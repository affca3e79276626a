import * as v from 'valibot';

import { findById, updateById } from './collections';
import type { IsoDate, Timestamp } from './dates';
import { type CreateId, idSchema, nameSchema, shortTextSchema, timestampSchema } from './fields';
import { type StoredImage, storedImageSchema } from './photos';
import { createPregnancy, getLastBreedingDate, type Pregnancy, pregnancySchema } from './pregnancy';
import { reminderSchema } from './reminders';

export const WALLPAPER_IDS = ['meadow', 'dawn', 'harvest', 'winter', 'night'] as const;
export const BREED_TYPES = ['standard', 'american'] as const;

/** A mare with all her records except log entries, which are stored per pregnancy. */
export const mareSchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  name: nameSchema,
  photo: v.optional(storedImageSchema),
  wallpaperId: v.picklist(WALLPAPER_IDS),
  /** Shown instead of the `wallpaperId` preset when present. */
  wallpaperPhoto: v.optional(storedImageSchema),
  hasChosenWallpaper: v.boolean(),
  breedType: v.picklist(BREED_TYPES),
  vetName: v.optional(shortTextSchema),
  vetPhone: v.optional(shortTextSchema),
  isArchived: v.boolean(),
  /** Oldest first. The last one is the current pregnancy, whatever its outcome. */
  pregnancies: v.pipe(v.array(pregnancySchema), v.nonEmpty()),
  reminders: v.array(reminderSchema),
});

export type Mare = v.InferOutput<typeof mareSchema>;
export type WallpaperId = Mare['wallpaperId'];

export function createMare(
  name: string,
  breedingDate: IsoDate,
  createdAt: Timestamp,
  createId: CreateId,
): Mare {
  return {
    id: createId(),
    createdAt,
    name,
    wallpaperId: 'meadow',
    hasChosenWallpaper: false,
    breedType: 'standard',
    isArchived: false,
    pregnancies: [createPregnancy({ id: createId(), date: breedingDate }, createdAt, createId)],
    reminders: [],
  };
}

export function getCurrentPregnancy(mare: Mare): Pregnancy {
  const pregnancy = mare.pregnancies.at(-1);
  if (!pregnancy) throw new Error(`Mare ${mare.id} has an empty pregnancies array`);
  return pregnancy;
}

/** Returns the pregnancy that has `pregnancyId`, or the current one when there is none. */
export function getPregnancy(mare: Mare, pregnancyId: string | undefined): Pregnancy {
  return findById(mare.pregnancies, pregnancyId) ?? getCurrentPregnancy(mare);
}

/** Returns the last breeding date of an ongoing pregnancy, else `undefined`. */
export function getOngoingBreedingDate(mare: Mare): IsoDate | undefined {
  const pregnancy = getCurrentPregnancy(mare);
  return pregnancy.outcome === 'ongoing' ? getLastBreedingDate(pregnancy) : undefined;
}

export function updatePregnancy(
  mare: Mare,
  pregnancyId: string,
  update: (pregnancy: Pregnancy) => Pregnancy,
): Mare {
  return { ...mare, pregnancies: updateById(mare.pregnancies, pregnancyId, update) };
}

export function updateCurrentPregnancy(
  mare: Mare,
  update: (pregnancy: Pregnancy) => Pregnancy,
): Mare {
  return updatePregnancy(mare, getCurrentPregnancy(mare).id, update);
}

/** Comparator: mares in foal by earliest breeding date, then the others by `createdAt`. */
export function compareByFoalingOrder(first: Mare, second: Mare): number {
  const firstDate = getOngoingBreedingDate(first);
  const secondDate = getOngoingBreedingDate(second);
  if (firstDate === secondDate) return first.createdAt - second.createdAt;
  if (!firstDate) return 1;
  return !secondDate || firstDate < secondDate ? -1 : 1;
}

/** Returns the mares that are not archived, nearest to foaling first. */
export function listActiveMares(mares: readonly Mare[]): Mare[] {
  return mares.filter((mare) => !mare.isArchived).sort(compareByFoalingOrder);
}

/** Returns every image that the records of `mare` reference. */
export function listMareImages(mare: Mare): StoredImage[] {
  const pregnancyImages = mare.pregnancies.flatMap((pregnancy) => [
    ...pregnancy.photos.map((photo) => photo.image),
    ...pregnancy.foals.map((foal) => foal.photo),
  ]);
  return [mare.photo, mare.wallpaperPhoto, ...pregnancyImages].filter(
    (image) => image !== undefined,
  );
}
