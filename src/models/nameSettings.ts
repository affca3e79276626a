import * as v from 'valibot';

import { shortTextSchema } from './fields';

/** The entries of `Settings` that belong to foal name suggestions. */
export const nameSettingsEntries = {
  studPrefix: v.optional(shortTextSchema),
};
