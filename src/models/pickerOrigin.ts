import * as v from 'valibot';

import { idSchema } from './fields';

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

/** Parsing puts the keys in the schema's order, so equal origins serialise equally. */
export function isSameOrigin(first: PickerOrigin, second: PickerOrigin): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
