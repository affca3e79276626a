import * as v from 'valibot';

import { findById } from './collections';
import { idSchema } from './fields';
import { getPregnancy, type Mare } from './mare';

/** The route of a screen that opens the photo picker, reduced to the params that identify it. */
export const pickerOriginSchema = v.object({
  name: v.pipe(v.string(), v.nonEmpty()),
  params: v.optional(
    v.object({
      mareId: idSchema,
      pregnancyId: v.optional(idSchema),
      foalId: v.optional(idSchema),
      photoId: v.optional(idSchema),
    }),
  ),
});

export type PickerOrigin = v.InferOutput<typeof pickerOriginSchema>;

export function parsePickerOrigin(route: object): PickerOrigin {
  return v.parse(pickerOriginSchema, route);
}

function getOriginKey(mares: readonly Mare[], { name, params }: PickerOrigin): string {
  const mare = findById(mares, params?.mareId);
  const pregnancyId = mare && getPregnancy(mare, params?.pregnancyId).id;
  return [name, pregnancyId, params?.foalId, params?.photoId].join();
}

/** An origin without `pregnancyId` equals one with the id of the mare's current pregnancy. */
export function isSameOrigin(
  mares: readonly Mare[],
  first: PickerOrigin,
  second: PickerOrigin,
): boolean {
  return getOriginKey(mares, first) === getOriginKey(mares, second);
}
