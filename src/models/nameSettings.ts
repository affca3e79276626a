import * as v from 'valibot';

import { nameSchema, shortTextSchema } from './fields';
import { getNameKey } from './foalNames';

export const MAX_SHORTLISTED_NAMES = 50;
export const MAX_REPORTED_NAMES = 500;

const reportedNameSchema = v.object({
  givenName: nameSchema,
  /** True until the server has accepted or rejected the report. */
  isPending: v.boolean(),
});

export type ReportedName = v.InferOutput<typeof reportedNameSchema>;

/** The entries of `Settings` that belong to foal name suggestions. */
export const nameSettingsEntries = {
  studPrefix: v.optional(shortTextSchema),
  /** With their stud prefix. All mares share one shortlist. */
  shortlistedNames: v.optional(v.pipe(v.array(nameSchema), v.maxLength(MAX_SHORTLISTED_NAMES)), []),
  /** Oldest first. */
  reportedNames: v.optional(
    v.pipe(v.array(reportedNameSchema), v.maxLength(MAX_REPORTED_NAMES)),
    [],
  ),
};

export function isNameReported(reportedNames: readonly ReportedName[], givenName: string): boolean {
  const key = getNameKey(givenName);
  return reportedNames.some((reportedName) => getNameKey(reportedName.givenName) === key);
}
