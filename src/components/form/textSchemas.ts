import * as v from 'valibot';

import type { Translate } from '@/i18n/translator';
import { countCharacters, isWithinLength } from '@/models/textLength';

function createTrimmedTextSchema(t: Translate, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.normalize('NFC'),
    v.trim(),
    v.check(
      (text) => isWithinLength(text, maxLength),
      ({ input }) => t('common.errors.tooLong', { maxLength, length: countCharacters(input) }),
    ),
  );
}

export function createRequiredTextSchema(
  t: Translate,
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(createTrimmedTextSchema(t, maxLength), v.nonEmpty(emptyMessage));
}

/** Blank input becomes `undefined`. */
export function createOptionalTextSchema(
  t: Translate,
  maxLength: number,
): v.GenericSchema<string, string | undefined> {
  return v.pipe(
    createTrimmedTextSchema(t, maxLength),
    v.transform((text) => text || undefined),
  );
}
