import * as v from 'valibot';

import { idSchema, noteSchema, shortTextSchema, timestampSchema } from './fields';
import { storedImageSchema } from './photos';

export const FOAL_SEXES = ['colt', 'filly'] as const;
export const MAX_FOALS_PER_PREGNANCY = 2;

export const foalSchema = v.object({
  id: idSchema,
  name: v.optional(shortTextSchema),
  sex: v.picklist(FOAL_SEXES),
  colour: v.optional(shortTextSchema),
  markings: v.optional(noteSchema),
  note: v.optional(noteSchema),
  photo: v.optional(storedImageSchema),
  bornAt: timestampSchema,
});

export type Foal = v.InferOutput<typeof foalSchema>;
