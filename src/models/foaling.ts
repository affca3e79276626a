import * as v from 'valibot';

import { idSchema, timestampSchema } from './fields';

export const foalingSessionSchema = v.object({
  id: idSchema,
  startedAt: timestampSchema,
  stageTwoAt: v.optional(timestampSchema),
  hasWhiteSac: v.boolean(),
  hasRedBag: v.boolean(),
  bornAt: v.optional(timestampSchema),
  standAt: v.optional(timestampSchema),
  nurseAt: v.optional(timestampSchema),
  placentaAt: v.optional(timestampSchema),
});

export type FoalingSession = v.InferOutput<typeof foalingSessionSchema>;
