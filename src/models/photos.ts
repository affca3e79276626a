import * as v from 'valibot';

import { countSchema, idSchema, isoDateSchema, noteSchema } from './fields';

// A backup holds every photo, so these limits also bound the size of an archive.
export const MAX_PHOTO_COUNT = 1000;
export const MAX_TOTAL_PHOTO_MEGABYTES = 300;
export const BYTES_PER_MEGABYTE = 1_000_000;

export const photoFileNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

/** A resized JPEG and its thumbnail. File names are relative to the photo directory. */
export const storedImageSchema = v.object({
  fileName: photoFileNameSchema,
  thumbnailFileName: photoFileNameSchema,
  width: countSchema,
  height: countSchema,
  /** The size of both files together. */
  byteCount: countSchema,
});

export const PHOTO_KINDS = ['belly', 'ultrasound'] as const;

export const photoSchema = v.object({
  id: idSchema,
  kind: v.picklist(PHOTO_KINDS),
  image: storedImageSchema,
  takenDate: isoDateSchema,
  note: v.optional(noteSchema),
});

export type StoredImage = v.InferOutput<typeof storedImageSchema>;
export type Photo = v.InferOutput<typeof photoSchema>;

/** A re-encoded JPEG and its thumbnail in the cache directory, not yet part of a record. */
export interface PickedImage {
  readonly uri: string;
  readonly thumbnailUri: string;
  readonly width: number;
  readonly height: number;
  readonly byteCount: number;
}

export function getImageFileNames(image: StoredImage): string[] {
  return [image.fileName, image.thumbnailFileName];
}

export function isWithinPhotoLimits(images: readonly { readonly byteCount: number }[]): boolean {
  const totalByteCount = images.reduce((total, image) => total + image.byteCount, 0);
  return (
    images.length <= MAX_PHOTO_COUNT &&
    totalByteCount <= MAX_TOTAL_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE
  );
}
