import * as v from 'valibot';

import { idSchema, shortTextSchema, timestampSchema } from './fields';

export const REPEAT_WEEK_COUNTS = [1, 4, 6, 8] as const;

export const reminderSchema = v.object({
  id: idSchema,
  title: v.pipe(shortTextSchema, v.nonEmpty()),
  firstAt: timestampSchema,
  repeatWeeks: v.optional(v.picklist(REPEAT_WEEK_COUNTS)),
  isActive: v.boolean(),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;
